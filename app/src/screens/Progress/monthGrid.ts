import { shiftDay, type Day } from '@lorefinch/core';
import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

/** A month is known by its first day. */
export const monthOf = (day: Day): Day => `${day.slice(0, -2)}01`;

export const adjacentMonth = (month: Day, way: number): Day =>
  monthOf(shiftDay(month, way < 0 ? -1 : getDaysInMonth(parseISO(month))));

/** The whole weeks that cover a month. `firstWeekday` is 0 for Sunday. */
export function monthGrid(month: Day, firstWeekday: number): Day[] {
  const first = parseISO(month);
  const lead = (first.getDay() - firstWeekday + daysInWeek) % daysInWeek;
  const weeks = Math.ceil((lead + getDaysInMonth(first)) / daysInWeek);
  return Array.from({ length: weeks * daysInWeek }, (_, cell) => shiftDay(month, cell - lead));
}
