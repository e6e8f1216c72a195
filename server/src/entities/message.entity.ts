import type {
  ArtefactRequest,
  Citation,
  Message,
  MessageRole,
  MessageStatus,
} from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn, Unique } from 'typeorm';
import { ArtefactEntity } from './artefact.entity.ts';
import { ThreadEntity } from './thread.entity.ts';

@Entity('messages')
@Unique(['userId', 'botId', 'seq'])
@ForeignKey(() => ThreadEntity, ['userId', 'botId'], ['userId', 'botId'], { onDelete: 'CASCADE' })
export class MessageEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @Column('uuid')
  botId!: string;

  @Column('integer')
  seq!: number;

  @Column('text')
  role!: MessageRole;

  @Column('text')
  text!: string;

  @Column('text')
  status!: MessageStatus;

  @Column('uuid', { nullable: true, unique: true })
  replyToId!: string | null;

  @Column('boolean')
  stopped!: boolean;

  @Column('text', { nullable: true })
  refusal!: string | null;

  @Column('json', { nullable: true })
  request!: ArtefactRequest | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => ArtefactEntity, { onDelete: 'SET NULL' })
  @Index()
  artefactId!: string | null;

  /** Copies, so that a reply can still be checked once its source has been removed. */
  @Column('jsonb', { default: [] })
  citations!: Citation[];

  @Column('timestamptz')
  createdAt!: Date;
}

export function toMessage({ createdAt, ...fields }: MessageEntity): Message {
  return { ...fields, createdAt: createdAt.toISOString() };
}
