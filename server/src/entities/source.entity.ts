import type { Source, SourceFormat } from '@lorefinch/core';
import { Column, Entity, ForeignKey, PrimaryColumn, Unique } from 'typeorm';
import { BotEntity } from './bot.entity.ts';

@Entity('sources')
@Unique(['botId', 'id'])
export class SourceEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BotEntity, { onDelete: 'CASCADE' })
  botId!: string;

  @Column('text')
  name!: string;

  @Column('text')
  format!: SourceFormat;

  @Column('integer', { nullable: true })
  pages!: number | null;

  @Column('integer', { array: true, default: [] })
  textlessPages!: number[];

  @Column('integer')
  characters!: number;

  @Column('integer')
  passageCount!: number;

  @Column('text')
  preview!: string;

  @Column('timestamptz')
  createdAt!: Date;
}

export function toSource(source: SourceEntity): Source {
  const { id, botId, name, format, pages, textlessPages, characters, preview } = source;
  const createdAt = source.createdAt.toISOString();
  return { id, botId, name, format, pages, textlessPages, characters, preview, createdAt };
}
