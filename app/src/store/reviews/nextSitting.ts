import type { Day, ReviewItem } from '@lorefinch/core';
import { dueItems, queuedItems } from '@/services/cache/reviewQueries';
import type { UserCache } from '@/services/cache/userCache';
import { REVIEW_RUN_ID, type ReviewRun } from '@/services/records/reviewRun';
import { sittingOf } from '../decks/sitting';

// A week away shouldn't be a wall.
const MOST_IN_A_SITTING = 30;

interface NextSitting {
  /** Today's run, if the sitting goes on from it. */
  resumed?: ReviewRun;
  /** What is still to be asked. */
  left: ReviewItem[];
}

/** Keeps what the run has asked, and takes the rest afresh, since the queue may have changed. */
async function refreshed(cache: UserCache, run: ReviewRun, due: ReviewItem[]): Promise<ReviewRun> {
  const asked = new Set(run.ratings.map(({ cardId }) => cardId));
  if (run.answered) asked.add(run.answered.itemId);
  const unasked = due.filter(({ id }) => !asked.has(id)).slice(0, MOST_IN_A_SITTING - asked.size);
  return { ...run, items: [...(await queuedItems(cache, [...asked])), ...unasked] };
}

export async function nextSitting(cache: UserCache, today: Day): Promise<NextSitting> {
  const due = await dueItems(cache, today, MOST_IN_A_SITTING);
  const run = await cache.find('reviewRuns', REVIEW_RUN_ID);
  if (run?.day !== today) return { left: due };

  const resumed = await refreshed(cache, run, due);
  const left = sittingOf(resumed.items, resumed.ratings).queue;
  return left.length === 0 && due.length > 0 ? { left: due } : { resumed, left };
}
