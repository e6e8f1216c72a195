import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar day as `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;

// Days are reckoned on the UTC calendar, where every one has 24 hours.
const dayAt = (utcTime: number): Day => new Date(utcTime).toISOString().slice(0, 10);

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export function localDay(instant: Date, timeZone: string): Day {
  return dayAt(instant.getTime() + tzOffset(timeZone, instant) * millisecondsInMinute);
}

export function shiftDay(day: Day, by: number): Day {
  return dayAt(Date.parse(day) + by * millisecondsInDay);
}

/** The `length` days that end with `last`, oldest first. */
export function daysEnding(last: Day, length: number): Day[] {
  return Array.from({ length }, (_, index) => shiftDay(last, index + 1 - length));
}

/** The local midnight at which `day` is over. */
export function endOfLocalDay(day: Day, timeZone: string): Date {
  const next = new Date(shiftDay(day, 1));
  const midnight = new TZDate(
    next.getUTCFullYear(),
    next.getUTCMonth(),
    next.getUTCDate(),
    timeZone,
  );
  return new Date(midnight.getTime());
}
