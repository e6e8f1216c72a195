import { daysEnding, PROGRESS_DAYS, streakOf, type Progress } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../runtime/clock.ts';
import { UsageService } from '../usage/usage.service.ts';
import { countedDay } from '../users/counted-day.ts';
import type { UserEntity } from '../users/user.entity.ts';

// The server stores no quiz attempts, so every user's figures are those of an empty list.
const WITHOUT_ATTEMPTS = { quizzesTaken: 0, averageScore: null, improvement: null, bots: [] };

@Injectable()
export class ProgressService {
  constructor(
    private readonly usage: UsageService,
    private readonly clock: Clock,
  ) {}

  async of(user: UserEntity): Promise<Progress> {
    const today = countedDay(user, this.clock.now());
    const studiedDays = new Set(await this.usage.studiedDays(user.id));
    return {
      streak: streakOf(studiedDays, today),
      ...WITHOUT_ATTEMPTS,
      days: daysEnding(today, PROGRESS_DAYS).map((date) => ({
        date,
        averageScore: WITHOUT_ATTEMPTS.averageScore,
        studied: studiedDays.has(date),
      })),
    };
  }
}
