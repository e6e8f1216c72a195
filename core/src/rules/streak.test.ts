import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { endOfLocalDay, localDay, shiftDay } from './days.ts';
import { streakOf } from './streak.ts';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

describe('days', () => {
  it('gives the day that Intl gives, in every zone', () => {
    fc.assert(
      fc.property(instants, zones, (instant, timeZone) => {
        expect(localDay(instant, timeZone)).toBe(instant.toLocaleDateString('sv', { timeZone }));
      }),
    );
  });

  it('ends a day at the first instant of the next, also where the clocks change at midnight', () => {
    fc.assert(
      fc.property(instants, zones, (instant, timeZone) => {
        const day = localDay(instant, timeZone);
        const end = endOfLocalDay(day, timeZone);
        expect(localDay(new Date(end.getTime() - 1), timeZone)).toBe(day);
        expect(localDay(end, timeZone)).toBe(shiftDay(day, 1));
      }),
      {
        examples: [
          [new Date('2027-09-04T16:00Z'), 'America/Santiago'],
          [new Date('2027-04-03T16:00Z'), 'America/Santiago'],
        ],
      },
    );
  });
});

/** Keeps a counter as each session happens, with a calendar that shares no code with the rule's. */
function countDayByDay(sessions, timeZone) {
  let [current, longest, lastStudyDate] = [0, 0, null];
  for (const session of sessions.toSorted((a, b) => a - b)) {
    const today = session.toLocaleDateString('sv', { timeZone });
    const daysSince = (Date.parse(today) - Date.parse(lastStudyDate)) / 86_400_000;
    if (daysSince !== 0) current = daysSince === 1 ? current + 1 : 1;
    longest = Math.max(longest, current);
    lastStudyDate = today;
  }
  return { current, longest, lastStudyDate };
}

describe('streakOf', () => {
  it('equals counting day by day, in any zone and in whatever order the sessions arrive', () => {
    const quarterHours = fc.array(fc.nat(14 * 96), { minLength: 1, maxLength: 25, size: 'max' });
    fc.assert(
      fc.property(instants, quarterHours, zones, (start, offsets, timeZone) => {
        const sessions = offsets.map((offset) => new Date(start.getTime() + offset * 900_000));
        const counted = countDayByDay(sessions, timeZone);
        const days = sessions.map((session) => localDay(session, timeZone));
        expect(streakOf(days, counted.lastStudyDate)).toEqual(counted);
      }),
    );
  });

  it('lasts through the next day and then shows 0', () => {
    const days = ['2027-03-01', '2027-03-02', '2027-03-03'];
    expect(streakOf(days, '2027-03-04').current).toBe(3);
    expect(streakOf(days, '2027-03-05')).toEqual({
      current: 0,
      longest: 3,
      lastStudyDate: '2027-03-03',
    });
  });
});
