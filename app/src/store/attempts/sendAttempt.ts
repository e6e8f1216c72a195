import type { Attempt, ReviewItem } from '@lorefinch/core';
import type { UserCache } from '@/services/cache/userCache';
import { toFailure } from '@/services/failure';
import type { Changes } from '@/services/records';
import type { AttemptChange } from '@/services/records/outbox';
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
