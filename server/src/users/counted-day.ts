import { localDay, type Day } from '@lorefinch/core';
import type { UserEntity } from './user.entity.ts';

/** The user's local day, except that a change of time zone never moves it backwards. */
export function countedDay({ timeZone, dayAtZoneChange }: UserEntity, now: Date): Day {
  const day = localDay(now, timeZone);
  return dayAtZoneChange && dayAtZoneChange > day ? dayAtZoneChange : day;
}

/** The day for something done at an earlier time, as on a device that was offline. */
export function creditedDay(user: UserEntity, doneAt: Date, now: Date): Day {
  const day = localDay(doneAt, user.timeZone);
  return day === localDay(now, user.timeZone) ? countedDay(user, now) : day;
}
