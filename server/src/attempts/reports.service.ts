import {
  grade,
  marksOf,
  reportId,
  type Artefact,
  type Attempt,
  type Regraded,
  type Report,
  type ReportParams,
} from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { requireQuiz } from '../artefacts/access.ts';
import { notLeftBy } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { receiveOnce } from '../changes/receipts.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { AttemptEntity, toAttempt } from '../entities/attempt.entity.ts';
import { ReportEntity, toReport } from '../entities/report.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { recountDays } from '../progress/score-totals.ts';

@Injectable()
export class ReportsService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
  ) {}

  async load(userId: string, ids: string[]): Promise<Report[]> {
    const where = { userId, id: In(ids), ...notLeftBy(userId) };
    return (await this.db.findBy(ReportEntity, where)).map(toReport);
  }

  /** The indexes of the questions that the user has reported in a quiz. */
  async reportedIn({ db, user }: UserWrite, artefactId: string): Promise<number[]> {
    const reports = await db.findBy(ReportEntity, { artefactId, userId: user.id });
    return reports.map(({ questionIndex }) => questionIndex);
  }

  set(
    userId: string,
    params: ReportParams,
    isReported: boolean,
    changeId?: string,
  ): Promise<Regraded> {
    return this.feed.write(userId, async (write) => {
      const quiz = await requireQuiz(write.db, userId, params.id);
      const questionIndex = Number(params.index);
      if (questionIndex >= quiz.payload.questions.length) throw ApiError.notFound('question');

      const key = { userId, id: reportId(quiz.id, questionIndex) };
      const report = { ...key, artefactId: quiz.id, botId: quiz.botId, questionIndex };
      if (!changeId || (await receiveOnce(write, changeId))) {
        if (isReported) await insertIfNew(write.db, ReportEntity, report);
        else await write.db.delete(ReportEntity, key);
      }
      // Also after a resend, whose sender has to learn how the report stands now.
      write.changed('reports', key.id, quiz.botId);
      return { attempts: await this.regrade(write, quiz) };
    });
  }

  private async regrade(write: UserWrite, quiz: Artefact<'quiz'>): Promise<Attempt[]> {
    const { db, user, changed } = write;
    const reported = await this.reportedIn(write, quiz.id);
    const attempts = await db.find(AttemptEntity, {
      where: { artefactId: quiz.id, userId: user.id },
      order: { finishedAt: 'DESC', seq: 'DESC' },
    });
    for (const attempt of attempts) {
      const figures = grade(marksOf(quiz.payload.questions, attempt), reported);
      await db.update(AttemptEntity, { id: attempt.id }, figures);
      Object.assign(attempt, figures);
      changed('attempts', attempt.id, quiz.botId);
    }
    const days = attempts.map(({ day }) => day);
    await recountDays(write, quiz.botId, days);
    return attempts.map(toAttempt);
  }
}
