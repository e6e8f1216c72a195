import type { Day, Plan, Role, ThemeChoice, User } from '@lorefinch/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  email!: string;

  @Column('text')
  passwordHash!: string;

  @Column('text')
  role!: Role;

  @Column('boolean')
  onboarded!: boolean;

  @Column('text')
  goal!: string;

  @Column('text')
  theme!: ThemeChoice;

  @Column('text')
  plan!: Plan;

  @Column('text')
  timeZone!: string;

  /** The day that was being counted when the user last changed time zone. */
  @Column('date', { nullable: true })
  dayAtZoneChange!: Day | null;

  /** The head of the user's change feed. */
  @Column('integer')
  lastChangeSeq!: number;

  @Column('timestamptz')
  createdAt!: Date;
}

export function toUser(user: UserEntity): User {
  return {
    id: user.id,
    email: user.email,
    role: user.role,
    onboarded: user.onboarded,
    goal: user.goal,
    theme: user.theme,
    plan: user.plan,
    timeZone: user.timeZone,
    createdAt: user.createdAt.toISOString(),
  };
}
