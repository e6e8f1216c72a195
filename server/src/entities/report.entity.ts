import type { Report } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ArtefactEntity } from './artefact.entity.ts';
import { ThreadEntity } from './thread.entity.ts';

@Entity('reports')
@Index(['artefactId', 'userId'])
@ForeignKey(() => ThreadEntity, ['userId', 'botId'], ['userId', 'botId'], { onDelete: 'CASCADE' })
export class ReportEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('text')
  id!: string;

  @Column('uuid')
  botId!: string;

  @Column('uuid')
  @ForeignKey(() => ArtefactEntity, { onDelete: 'CASCADE' })
  artefactId!: string;

  @Column('integer')
  questionIndex!: number;
}

export function toReport({ id, botId, artefactId, questionIndex }: ReportEntity): Report {
  return { id, botId, artefactId, questionIndex };
}
