import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftDay } from './days.ts';
import { dueDayOf, newReviewItem, reviewItemId, withReview } from './schedule.ts';

const FIRST_DAY = '2028-02-20';
const entries = fc
  .record({
    id: fc.uuid(),
    day: fc.nat(25).map((offset) => shiftDay(FIRST_DAY, offset)),
    rating: fc.constantFrom('again', 'knew'),
  })
  .map((entry) => ({ ...entry, at: `${entry.day}T09:00:00.000Z` }));
const logs = fc.uniqueArray(entries, { selector: ({ id }) => id, minLength: 1, maxLength: 20 });
const logsInTwoOrders = logs.chain((log) =>
  fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length })),
);
const itemAfter = (log) => log.reduce(withReview, newReviewItem({ id: 'quiz', botId: 'bot' }, 0));

/** The days to wait after each rating, when each is given on the day that it is due. */
function intervalsOf(ratings) {
  const log = [];
  return ratings.map((rating) => {
    const day = log.length > 0 ? dueDayOf(log) : FIRST_DAY;
    log.push({ day, rating });
    return (Date.parse(dueDayOf(log)) - Date.parse(day)) / 86_400_000;
  });
}

describe('the schedule', () => {
  it('is the same in whatever order, and however often, the ratings arrive', () => {
    fc.assert(
      fc.property(logsInTwoOrders, ([log, shuffled]) => {
        expect(itemAfter([...shuffled, ...log])).toEqual(itemAfter(log));
        expect(dueDayOf(shuffled)).toBe(dueDayOf(log));
      }),
    );
  });

  it('brings a miss back the next day, and what was known later than that', () => {
    fc.assert(
      fc.property(logs, (log) => {
        const last = log
          .map(({ day }) => day)
          .sort()
          .at(-1);
        if (log.some(({ day, rating }) => day === last && rating === 'again')) {
          expect(dueDayOf(log)).toBe(shiftDay(last, 1));
        } else {
          expect(dueDayOf(log) > shiftDay(last, 1)).toBe(true);
        }
      }),
    );
  });

  it('gains nothing from knowing an item again on a day when it was rated', () => {
    fc.assert(
      fc.property(logs, (log) => {
        const repeats = log.map(({ day }) => ({ day, rating: 'knew' }));
        expect(dueDayOf([...log, ...repeats])).toBe(dueDayOf(log));
      }),
    );
  });

  it('waits longer each time, and starts low again after a lapse', () => {
    expect(intervalsOf(['again', 'knew', 'knew', 'knew', 'knew'])).toEqual([1, 3, 8, 22, 54]);
    expect(intervalsOf(['knew', 'knew', 'knew', 'again', 'knew'])).toEqual([3, 14, 57, 1, 5]);
  });
});

it('names an item as any UUID library would, since stored ids depend on it', () => {
  expect(reviewItemId('0b9f6c1e-52a4-4d37-8a10-7c3e5d2f9b64', 3)).toBe(
    '57e45714-97f6-5f97-84e5-784a8cfe8496',
  );
});
