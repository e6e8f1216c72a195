import type { Bot, LessonStats } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { requireOwned } from '../bots/access.ts';
import { BotsService } from '../bots/bots.service.ts';
import { ApiError } from '../http/api-error.ts';
import { classFigures } from './class-figures.ts';
import { unusedCode } from './join-code.ts';

/** The teacher's side of a lesson. */
@Injectable()
export class LessonsService {
  constructor(
    private readonly db: EntityManager,
    private readonly bots: BotsService,
  ) {}

  publish(userId: string, botId: string): Promise<Bot> {
    return this.bots.revise(userId, botId, async ({ db, user }, { joinCode }) => {
      if (user.role !== 'teacher') throw new ApiError('forbidden', 'Only a teacher can publish.');
      return { isLesson: true, joinCode: joinCode ?? (await unusedCode(db)) };
    });
  }

  unpublish(userId: string, botId: string): Promise<Bot> {
    return this.bots.revise(userId, botId, () => ({ joinCode: null }));
  }

  /** Reads one snapshot, so that the figures agree with each other. */
  stats(userId: string, botId: string): Promise<LessonStats> {
    return this.db.transaction('REPEATABLE READ', async (db) => {
      await requireOwned(db, userId, botId);
      return classFigures(db, botId);
    });
  }
}
