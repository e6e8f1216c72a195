import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getLocales } from 'expo-localization';
import { currentLanguage, i18n } from './config';
import { regionalLocale } from './languages';

const DAYS_NAMED_BY_WEEKDAY = 6;

// A formatter is slow to make, so each is made once a language, when it is first needed.
function formatter(options: Intl.DateTimeFormatOptions) {
  const formats: Record<string, Intl.DateTimeFormat> = {};
  return (instant: Date | string) => {
    const format = (formats[i18n.language] ??= new Intl.DateTimeFormat(
      regionalLocale(currentLanguage(), getLocales()),
      options,
    ));
    // Each stands alone as a label, and Portuguese writes its days and months in lower case.
    return format.format(new Date(instant)).replace(/^./, (first) => first.toUpperCase());
  };
}

export const formatTime = formatter({ timeStyle: 'short' });
export const formatWeekday = formatter({ weekday: 'long' });
export const formatWeekdayInitial = formatter({ weekday: 'narrow' });
export const formatDateName = formatter({ day: 'numeric', month: 'long' });
export const formatMonth = formatter({ month: 'long', year: 'numeric' });
const formatShortWeekday = formatter({ weekday: 'short' });
export const formatDayAndMonth = formatter({ day: 'numeric', month: 'short' });
const formatFullDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

function formatOtherDay(instant: Date | string, now: Date, weekday: typeof formatWeekday) {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo > 0 && daysAgo <= DAYS_NAMED_BY_WEEKDAY) return weekday(instant);
  const isThisYear = new Date(instant).getFullYear() === now.getFullYear();
  return isThisYear ? formatDayAndMonth(instant) : formatFullDate(instant);
}

/** A day as a heading: "Today", "Yesterday", "Monday", "2 Jan" or "2 Jan 2025". */
export function formatDay(instant: Date | string, now = new Date()): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo === 0) return i18n.t('common.today');
  if (daysAgo === 1) return i18n.t('common.yesterday');
  return formatOtherDay(instant, now, formatWeekday);
}

/** When something happened, short enough for a list: "14:02", "Mon" or "2 Jan". */
export function formatWhen(instant: Date | string, now = new Date()): string {
  const isToday = differenceInCalendarDays(now, instant) === 0;
  return isToday ? formatTime(instant) : formatOtherDay(instant, now, formatShortWeekday);
}
