import {
  averageScoreOf,
  daysEnding,
  PROGRESS_DAYS,
  quizFiguresOf,
  streakOf,
  type Progress,
  type StudyDay,
  type StudyInput,
} from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { clamp } from 'date-fns/clamp';
import { EntityManager, In } from 'typeorm';
import { notLeftBy } from '../bots/membership.ts';
import { ChangeFeed } from '../changes/change-feed.service.ts';
import { Clock } from '../runtime/clock.ts';
import { UsageService } from '../usage/usage.service.ts';
import { countedDay, creditedDay } from '../users/counted-day.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { ScoreTotalEntity } from './score-total.entity.ts';
import { latestScores, totalsByBot } from './score-totals.ts';

const scoresOf = (attempts: { score: number }[]) => attempts.map(({ score }) => score);

@Injectable()
export class ProgressService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly usage: UsageService,
    private readonly clock: Clock,
  ) {}

  /** For studying whose quiz or card was deleted before the result could be sent. */
  creditDay(userId: string, { studiedAt }: StudyInput): Promise<StudyDay> {
    return this.feed.write(userId, async (write) => {
      const now = this.clock.now();
      const at = clamp(studiedAt, { start: write.user.createdAt, end: now });
      const day = creditedDay(write.user, at, now);
      await this.usage.markStudied(write, day);
      return { id: day };
    });
  }

  async of(user: UserEntity): Promise<Progress> {
    const today = countedDay(user, this.clock.now());
    const dates = daysEnding(today, PROGRESS_DAYS);
    const [studiedDays, botTotals, dayTotals, latest] = await Promise.all([
      this.usage.studiedDays(user.id),
      totalsByBot(this.db, user.id),
      this.db.findBy(ScoreTotalEntity, { userId: user.id, day: In(dates), ...notLeftBy(user.id) }),
      latestScores(this.db, user.id),
    ]);
    return {
      streak: streakOf(studiedDays, today),
      ...quizFiguresOf(botTotals, scoresOf(latest)),
      bots: botTotals.map(({ botId, ...total }) => ({
        botId,
        ...quizFiguresOf([total], scoresOf(latest.filter((attempt) => attempt.botId === botId))),
      })),
      days: dates.map((date) => ({
        date,
        averageScore: averageScoreOf(dayTotals.filter(({ day }) => day === date)),
        studied: studiedDays.includes(date),
      })),
    };
  }
}
