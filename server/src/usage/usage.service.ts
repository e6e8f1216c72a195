import {
  DAILY_AI_CALLS,
  endOfLocalDay,
  type Day,
  type StudyDay,
  type Usage,
} from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { UsageDayEntity } from '../entities/usage-day.entity.ts';
import type { UserEntity } from '../entities/user.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../runtime/clock.ts';
import { countedDay } from '../users/counted-day.ts';

/** What a user did on each day: how many AI calls, and whether they studied. */
@Injectable()
export class UsageService {
  constructor(
    private readonly db: EntityManager,
    private readonly clock: Clock,
  ) {}

  async today(user: UserEntity): Promise<Usage> {
    const allowance = this.allowanceOf(user);
    const [day] = await this.db.sql<Pick<Usage, 'aiCalls'>[]>`
      SELECT "aiCalls" FROM usage_days WHERE "userId" = ${user.id} AND date = ${allowance.date}`;
    return { ...allowance, aiCalls: day?.aiCalls ?? 0 };
  }

  /**
   * Marks today as studied and counts `aiCalls` against the limit, or refuses and does neither.
   * Returns the day.
   */
  async recordStudy({ db, user, changed }: UserWrite, aiCalls = 0): Promise<Day> {
    const { date, limit, resetsAt } = this.allowanceOf(user);
    const recorded = await db.sql<unknown[]>`
      INSERT INTO usage_days AS used ("userId", date, "aiCalls", studied)
      VALUES (${user.id}, ${date}, ${aiCalls}, true)
      ON CONFLICT ("userId", date) DO UPDATE
        SET "aiCalls" = used."aiCalls" + excluded."aiCalls", studied = true
        WHERE excluded."aiCalls" = 0 OR used."aiCalls" + excluded."aiCalls" <= ${limit}
      RETURNING 1`;
    if (recorded.length === 0) {
      throw new ApiError('daily_limit', `Today's ${limit} AI calls are used up.`, { resetsAt });
    }
    changed('studyDays', date);
    return date;
  }

  async markStudied({ db, user, changed }: UserWrite, date: Day): Promise<void> {
    await db.upsert(UsageDayEntity, { userId: user.id, date, studied: true }, ['userId', 'date']);
    changed('studyDays', date);
  }

  async refundCall({ db, user }: UserWrite, date: Day): Promise<void> {
    await db.decrement(UsageDayEntity, { userId: user.id, date }, 'aiCalls', 1);
  }

  async studiedDays(userId: string): Promise<Day[]> {
    const days = await this.db.sql<Pick<UsageDayEntity, 'date'>[]>`
      SELECT date FROM usage_days WHERE "userId" = ${userId} AND studied`;
    return days.map(({ date }) => date);
  }

  async loadStudyDays(userId: string, ids: Day[]): Promise<StudyDay[]> {
    const days = await this.db.findBy(UsageDayEntity, { userId, date: In(ids), studied: true });
    return days.map(({ date }) => ({ id: date }));
  }

  private allowanceOf(user: UserEntity): Omit<Usage, 'aiCalls'> {
    const date = countedDay(user, this.clock.now());
    const resetsAt = endOfLocalDay(date, user.timeZone).toISOString();
    return { date, limit: DAILY_AI_CALLS[user.plan], resetsAt };
  }
}
