import type { Day } from '@lorefinch/core';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from './user.entity.ts';

@Entity('usage_days')
export class UsageDayEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('date')
  date!: Day;

  @Column('integer', { default: 0 })
  aiCalls!: number;

  @Column('boolean')
  studied!: boolean;
}
