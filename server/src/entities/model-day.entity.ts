import type { Day } from '@lorefinch/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** How much of a day's ceiling on model calls the servers have taken between them. */
@Entity('model_days')
export class ModelDayEntity {
  /** In UTC. */
  @PrimaryColumn('date')
  date!: Day;

  @Column('integer')
  reservedCalls!: number;
}
