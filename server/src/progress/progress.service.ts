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
import { EntityManager } from 'typeorm';
import { ChangeFeed } from '../changes/change-feed.service.ts';
import type { UserEntity } from '../entities/user.entity.ts';
import { Clock } from '../runtime/clock.ts';
import { UsageService } from '../usage/usage.service.ts';
import { countedDay, creditedTime } from '../users/counted-day.ts';
import { latestScores, scoresByBot, totalsByDay } from './score-totals.ts';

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
      const { day } = creditedTime(write.user, studiedAt, { earliest: write.user.createdAt, now });
      await this.usage.markStudied(write, day);
      return { id: day };
    });
  }

  async of(user: UserEntity): Promise<Progress> {
    const today = countedDay(user, this.clock.now());
    const dates = daysEnding(today, PROGRESS_DAYS);
    const [studiedDays, bots, dayTotals, latest] = await Promise.all([
      this.usage.studiedDays(user.id),
      scoresByBot(this.db, user.id),
      totalsByDay(this.db, user.id, dates),
      latestScores(this.db, user.id),
    ]);
    return {
      streak: streakOf(studiedDays, today),
      ...quizFiguresOf(bots, latest),
      bots: bots.map((bot) => ({ botId: bot.botId, ...quizFiguresOf([bot], bot.latest) })),
      days: dates.map((date) => ({
        date,
        averageScore: averageScoreOf(dayTotals.filter(({ day }) => day === date)),
        studied: studiedDays.includes(date),
      })),
    };
  }
}
