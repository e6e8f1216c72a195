import type { Streak } from '../schemas/progress.ts';
import { shiftDay, type Day } from './days.ts';

/**
 * The streak follows from the set of studied days alone, so the order in which devices report
 * them can't change it. One that was last fed before yesterday stands at 0.
 */
export function streakOf(studiedDays: Iterable<Day>, today: Day): Streak {
  let lastStudyDate: Day | null = null;
  let run = 0;
  let longest = 0;
  for (const day of [...new Set(studiedDays)].sort()) {
    run = lastStudyDate === shiftDay(day, -1) ? run + 1 : 1;
    longest = Math.max(longest, run);
    lastStudyDate = day;
  }
  const isAlive = lastStudyDate !== null && lastStudyDate >= shiftDay(today, -1);
  return { current: isAlive ? run : 0, longest, lastStudyDate };
}
