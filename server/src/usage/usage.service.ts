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
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../runtime/clock.ts';
import { countedDay } from '../users/counted-day.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { UsageDayEntity } from './usage-day.entity.ts';

/** What a user did on each day: how many AI calls, and whether they studied. */
@Injectable()
export class UsageService {
  constructor(
    private readonly db: EntityManager,
    private readonly clock: Clock,
  ) {}

  async today(user: UserEntity): Promise<Usage> {
    const allowance = this.allowanceOf(user);
    const day = await this.db.findOneBy(UsageDayEntity, { userId: user.id, date: allowance.date });
    return { ...allowance, aiCalls: day?.aiCalls ?? 0 };
  }

  /** Counts one call, or refuses it at the limit. Returns the day that was charged. */
  async reserveCall({ db, user }: UserWrite): Promise<Day> {
    const { date, limit, resetsAt } = this.allowanceOf(user);
    const reserved = await db.sql<unknown[]>`
      INSERT INTO usage_days AS used ("userId", date, "aiCalls", studied)
      VALUES (${user.id}, ${date}, 1, false)
      ON CONFLICT ("userId", date) DO UPDATE SET "aiCalls" = used."aiCalls" + 1
        WHERE used."aiCalls" < ${limit}
      RETURNING 1`;
    if (reserved.length > 0) return date;
    throw new ApiError('daily_limit', `Today's ${limit} AI calls are used up.`, { resetsAt });
  }

  async refundCall({ db, user }: UserWrite, date: Day): Promise<void> {
    await db.decrement(UsageDayEntity, { userId: user.id, date }, 'aiCalls', 1);
  }

  async markStudied({ db, user, changed }: UserWrite): Promise<void> {
    const date = countedDay(user, this.clock.now());
    const marked = await db.sql<unknown[]>`
      INSERT INTO usage_days AS used ("userId", date, studied) VALUES (${user.id}, ${date}, true)
      ON CONFLICT ("userId", date) DO UPDATE SET studied = true WHERE NOT used.studied
      RETURNING 1`;
    if (marked.length > 0) changed('studyDays', date);
  }

  async studiedDays(userId: string): Promise<Day[]> {
    const days = await this.db.sql<{ day: Day }[]>`
      SELECT to_char(date, 'YYYY-MM-DD') AS day FROM usage_days
      WHERE "userId" = ${userId} AND studied`;
    return days.map(({ day }) => day);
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
