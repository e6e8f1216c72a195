import { localDay, type Day } from '@lorefinch/core';
import { clamp } from 'date-fns/clamp';
import type { UserEntity } from '../entities/user.entity.ts';

/** The user's local day, except that a change of time zone never moves it backwards. */
export function countedDay({ timeZone, dayAtZoneChange }: UserEntity, now: Date): Day {
  const day = localDay(now, timeZone);
  return dayAtZoneChange && dayAtZoneChange > day ? dayAtZoneChange : day;
}

/**
 * When something was done, as on a device that was offline, and the day that it counts for. The
 * device's clock is believed only between `earliest` and now.
 */
export function creditedTime(
  user: UserEntity,
  claimed: string,
  { earliest, now }: { earliest: Date | string; now: Date },
): { at: Date; day: Day } {
  const at = clamp(claimed, { start: earliest, end: now });
  const day = localDay(at, user.timeZone);
  return { at, day: day === localDay(now, user.timeZone) ? countedDay(user, now) : day };
}
