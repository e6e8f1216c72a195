import type { Attempt, Report, ReviewItem } from '@lorefinch/core';
import type { Api } from '@/services/api';
import type { UserCache } from '@/services/cache/userCache';
import { ignoreNotFound, toFailure } from '@/services/failure';
import type { AttemptChange, Changes } from '@/services/records';
import type { Account } from '../context';

/**
 * Foreseen items stand in until a sync brings the server's own. After a lost answer, a sync may
 * have brought or deleted those already, and none will do so again.
 */
async function stillAwaited(cache: UserCache, saved: Attempt, foreseen: ReviewItem[]) {
  if (!saved.artefactId || !(await cache.find('artefacts', saved.artefactId))) return [];
  const cached = await Promise.all(foreseen.map(({ id }) => cache.find('reviewItems', id)));
  return foreseen.filter((_, place) => !cached[place]?.log.some(({ id }) => id === saved.id));
}

export async function sendAttempt(
  { api, cache }: Account,
  { attempt, foreseen }: AttemptChange,
): Promise<Changes> {
  const { id, artefactId, answers, timerSec, durationSec, finishedAt } = attempt;
  const questionIndexes = attempt.questionIndexes ?? undefined;
  const saved = await api.attempts
    .create({ id, artefactId, answers, questionIndexes, timerSec, durationSec, finishedAt })
    .catch(async (error: unknown) => {
      // A deleted quiz can't be graded, but the learner did study that day.
      if (toFailure(error).code === 'not_found') await api.progress.creditDay(finishedAt);
      throw error;
    });
  const reviewItems = await stillAwaited(cache, saved, foreseen);
  return { changed: { attempts: [saved], reviewItems, studyDays: [{ id: saved.day }] } };
}

/** A report on a quiz that has since been deleted is dropped. */
export async function sendReport(
  api: Api,
  report: Report,
  isReported: boolean,
  changeId: string,
): Promise<Changes> {
  const regraded = await api.artefacts
    .setReported(report, isReported, changeId)
    .catch(ignoreNotFound);
  return regraded && isReported
    ? { changed: { ...regraded, reports: [report] } }
    : { changed: regraded, deleted: [{ kind: 'reports', id: report.id }] };
}
