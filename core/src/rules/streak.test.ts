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

describe('streakOf', () => {
  it('equals counting day by day, in whatever order the days arrive', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(40), { minLength: 1, maxLength: 60 }), (offsets) => {
        let [current, longest, last] = [0, 0, -9];
        for (const offset of offsets.toSorted((a, b) => a - b)) {
          if (offset !== last) current = offset === last + 1 ? current + 1 : 1;
          longest = Math.max(longest, current);
          last = offset;
        }
        const days = offsets.map((offset) => shiftDay('2028-02-10', offset));
        const today = shiftDay('2028-02-10', last);
        expect(streakOf(days, today)).toEqual({ current, longest, lastStudyDate: today });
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
