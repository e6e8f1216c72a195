import type { Note } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { BotEntity } from './bot.entity.ts';
import { MessageEntity } from './message.entity.ts';
import { UserEntity } from './user.entity.ts';

@Entity('notes')
@Index(['userId', 'createdAt', 'id'])
@Index(['botId', 'userId', 'createdAt', 'id'])
@Index('notes_search_idx', { synchronize: false })
export class NoteEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => BotEntity, { onDelete: 'SET NULL' })
  botId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => MessageEntity, { onDelete: 'SET NULL' })
  @Index()
  messageId!: string | null;

  @Column('text')
  text!: string;

  /** The text as a search compares it. */
  @Column('text', { select: false })
  foldedText!: string;

  @Column('uuid')
  revision!: string;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  updatedAt!: Date;
}

export function toNote(note: NoteEntity): Note {
  return {
    id: note.id,
    userId: note.userId,
    botId: note.botId,
    messageId: note.messageId,
    text: note.text,
    revision: note.revision,
    createdAt: note.createdAt.toISOString(),
    updatedAt: note.updatedAt.toISOString(),
  };
}
