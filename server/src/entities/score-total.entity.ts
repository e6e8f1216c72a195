import type { Day, ScoreTotal } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ThreadEntity } from './thread.entity.ts';

/** A day's full attempts with one bot, added up so that progress need not read them all. */
@Entity('score_totals')
@Index(['userId', 'day'])
@ForeignKey(() => ThreadEntity, ['userId', 'botId'], ['userId', 'botId'], { onDelete: 'CASCADE' })
export class ScoreTotalEntity implements ScoreTotal {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  botId!: string;

  @PrimaryColumn('date')
  day!: Day;

  @Column('integer')
  taken!: number;

  @Column('integer')
  scored!: number;

  @Column('integer')
  scoreSum!: number;
}
