// Imported as `@lorefinch/core/schedule`, which keeps its libraries out of the app's first load.
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { v5 as nameBasedUuid } from 'uuid';
import type { Artefact } from '../schemas/artefact.ts';
import type { ReviewEntry, ReviewItem } from '../schemas/review.ts';
import { shiftDay, type Day } from './days.ts';

/** A question's index in its quiz, or a card's id. */
type Part = number | string;
type UnscheduledItem = Omit<ReviewItem, 'dueDay'>;

// Without fuzz, the server and every device reach the same day.
const scheduler = fsrs({ enable_fuzz: false, enable_short_term: false });

/** Follows from what the item stands for, so a device knows it without asking. */
export const reviewItemId = (artefactId: string, part: Part): string =>
  nameBasedUuid(`lorefinch:${artefactId}/${part}`, nameBasedUuid.URL);

/** An item before its first rating, to hand to `withReview`. */
export function newReviewItem(
  { id, botId }: Pick<Artefact, 'id' | 'botId'>,
  part: Part,
): UnscheduledItem {
  const item = { id: reviewItemId(id, part), botId, artefactId: id, log: [] };
  return typeof part === 'number'
    ? { ...item, kind: 'question', questionIndex: part, cardId: null }
    : { ...item, kind: 'card', questionIndex: null, cardId: part };
}

/**
 * Replays a log that has at least one entry, in any order. A day is one review, failed if any of
 * its ratings is `again`: knowing an answer just after seeing it says nothing of memory.
 */
export function dueDayOf(log: readonly Pick<ReviewEntry, 'day' | 'rating'>[]): Day {
  const days = [...new Set(log.map(({ day }) => day))].sort();
  const failed = new Set(log.filter(({ rating }) => rating === 'again').map(({ day }) => day));
  const lastDay = days.at(-1);
  if (!lastDay) throw new RangeError('An item with no rating has no due day.');
  if (failed.has(lastDay)) return shiftDay(lastDay, 1);

  let memory = createEmptyCard();
  for (const day of days) {
    const grade = failed.has(day) ? Rating.Again : Rating.Good;
    memory = scheduler.next(memory, new Date(day), grade).card;
  }
  return shiftDay(lastDay, memory.scheduled_days);
}

const oldestFirst = (a: ReviewEntry, b: ReviewEntry) =>
  Date.parse(a.at) - Date.parse(b.at) || (a.id < b.id ? -1 : 1);

/** Adds an entry to the log, unless it is there already, and schedules the item. */
export function withReview(item: UnscheduledItem, entry: ReviewEntry): ReviewItem {
  const isLogged = item.log.some(({ id }) => id === entry.id);
  const log = isLogged ? item.log : [...item.log, entry].sort(oldestFirst);
  return { ...item, log, dueDay: dueDayOf(log) };
}
