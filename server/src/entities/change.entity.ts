import type { RecordKind } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { BotEntity } from './bot.entity.ts';
import { UserEntity } from './user.entity.ts';

/** When a record last changed for a user. The row outlives its record, to report the deletion. */
@Entity('changes')
@Index(['userId', 'seq'])
@Index(['userId', 'kind', 'seq'])
export class ChangeEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('text')
  kind!: RecordKind;

  @PrimaryColumn('text')
  recordId!: string;

  @Column('integer')
  seq!: number;

  /** The row goes when this bot does, because the bot's deletion stands for its children's. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => BotEntity, { onDelete: 'CASCADE' })
  @Index()
  parentBotId!: string | null;
}
