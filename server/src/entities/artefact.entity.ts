import type { Artefact, ArtefactType, Payloads } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ThreadEntity } from './thread.entity.ts';

@Entity('artefacts')
@Index(['userId', 'botId', 'createdAt', 'id'])
@Index(['botId', 'shared'])
@ForeignKey(() => ThreadEntity, ['userId', 'botId'], ['userId', 'botId'], { onDelete: 'CASCADE' })
export class ArtefactEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @Column('uuid')
  botId!: string;

  @Column('text')
  type!: ArtefactType;

  @Column('text')
  title!: string;

  @Column('text')
  topic!: string;

  @Column('json')
  payload!: object;

  /** Lets a page be cut to size before its payloads are read. */
  @Column('integer')
  payloadBytes!: number;

  @Column('boolean')
  building!: boolean;

  @Column('integer', { nullable: true })
  questionCount!: number | null;

  /** Members can read it. A quiz's earlier versions follow its latest in this. */
  @Column('boolean', { default: false })
  shared!: boolean;

  /** Always the latest version, however many came between. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ArtefactEntity, { onDelete: 'CASCADE' })
  @Index()
  replacedById!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}

export const payloadColumns = (payload: Payloads[ArtefactType]) => ({
  payload,
  payloadBytes: Buffer.byteLength(JSON.stringify(payload)),
});

export function toArtefact(artefact: ArtefactEntity): Artefact {
  return {
    id: artefact.id,
    userId: artefact.userId,
    botId: artefact.botId,
    type: artefact.type,
    title: artefact.title,
    topic: artefact.topic,
    payload: artefact.payload,
    building: artefact.building,
    questionCount: artefact.questionCount,
    shared: artefact.shared && artefact.replacedById === null,
    replacedById: artefact.replacedById,
    createdAt: artefact.createdAt.toISOString(),
  } as Artefact;
}
