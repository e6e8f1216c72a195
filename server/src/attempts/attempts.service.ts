import { randomUUID } from 'node:crypto';
import {
  grade,
  marksOf,
  type Artefact,
  type Attempt,
  type AttemptInput,
  type AttemptQuery,
  type Page,
} from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { findUnsharedQuiz, requireQuiz } from '../artefacts/access.ts';
import { dropReviewItems } from '../artefacts/dependants.ts';
import { onCorrectedQuestions } from '../artefacts/versions.ts';
import { notLeftBy, requireThread } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { AttemptEntity, toAttempt } from '../entities/attempt.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { newestFirst, timePosition, toPage } from '../http/paging.ts';
import { recountDays } from '../progress/score-totals.ts';
import { queueMisses } from '../reviews/queue.ts';
import { Clock } from '../runtime/clock.ts';
import { UsageService } from '../usage/usage.service.ts';
import { creditedTime } from '../users/counted-day.ts';
import { checkSitting } from './check-sitting.ts';
import { ReportsService } from './reports.service.ts';

@Injectable()
export class AttemptsService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly reports: ReportsService,
    private readonly usage: UsageService,
    private readonly clock: Clock,
  ) {}

  async list(
    userId: string,
    { botId, artefactId, ...query }: AttemptQuery,
  ): Promise<Page<Attempt>> {
    if (botId) await requireThread(this.db, userId, botId);
    if (artefactId) await requireQuiz(this.db, userId, artefactId);
    const attempts = this.db
      .createQueryBuilder(AttemptEntity, 'attempt')
      .where({ userId, ...(botId && { botId }), ...(artefactId && { artefactId }) })
      .andWhere(notLeftBy(userId));
    const found = (await newestFirst(attempts, 'finishedAt', query)).map(toAttempt);
    return toPage(found, Number(query.limit), ({ finishedAt, id }) => timePosition(finishedAt, id));
  }

  async load(userId: string, ids: string[]): Promise<Attempt[]> {
    const where = { userId, id: In(ids), ...notLeftBy(userId) };
    return (await this.db.findBy(AttemptEntity, where)).map(toAttempt);
  }

  create(userId: string, { id = randomUUID(), ...input }: AttemptInput): Promise<Attempt> {
    return this.feed.write(userId, async (write) => {
      const stored = await write.db.findOneBy(AttemptEntity, { id, userId });
      if (stored) return toAttempt(stored);

      // An attempt made offline can arrive after its quiz was unshared.
      const unshared = await findUnsharedQuiz(write.db, userId, input.artefactId);
      const quiz = unshared ?? (await requireQuiz(write.db, userId, input.artefactId));
      const attempt = await this.graded(write, quiz, id, input);
      if (!(await insertIfNew(write.db, AttemptEntity, attempt)))
        throw ApiError.notFound('attempt');
      write.changed('attempts', id, attempt.botId);
      await recountDays(write, attempt.botId, [attempt.day]);
      if (!unshared) {
        await queueMisses(write, quiz, toAttempt(attempt));
        await this.dropCorrectedMisses(write, quiz);
      }
      await this.usage.markStudied(write, attempt.day);
      return toAttempt(attempt);
    });
  }

  /** An attempt can arrive after its quiz was corrected. A faulty question isn't worth learning. */
  private async dropCorrectedMisses(write: UserWrite, quiz: Artefact<'quiz'>): Promise<void> {
    if (!quiz.replacedById) return;
    const userId = write.user.id;
    const { payload } = await requireQuiz(write.db, userId, quiz.replacedById);
    await dropReviewItems(write, quiz.botId, {
      userId,
      ...onCorrectedQuestions(quiz, payload.questions),
    });
  }

  private async graded(
    write: UserWrite,
    quiz: Artefact<'quiz'>,
    id: string,
    input: AttemptInput,
  ): Promise<AttemptEntity> {
    const { db, user } = write;
    const sitting = { answers: input.answers, questionIndexes: input.questionIndexes ?? null };
    checkSitting(quiz, sitting);

    const marks = marksOf(quiz.payload.questions, sitting);
    const now = this.clock.now();
    const { at, day } = creditedTime(user, input.finishedAt, { earliest: quiz.createdAt, now });
    return db.create(AttemptEntity, {
      id,
      userId: user.id,
      botId: quiz.botId,
      artefactId: quiz.id,
      title: quiz.title,
      topic: quiz.topic,
      ...sitting,
      ...grade(marks, await this.reports.reportedIn(write, quiz.id)),
      correctBeforeReports: grade(marks, []).correct,
      timerSec: input.timerSec ?? null,
      durationSec: input.durationSec,
      finishedAt: at,
      day,
      seq: user.lastChangeSeq,
    });
  }
}
