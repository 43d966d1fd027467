import { format } from 'date-fns/format';

import { countDaysBetween, toLocalDate, type CalendarDate } from '@domain/calendarDates';
import type { Attempt } from '@domain/entities';

import { i18n } from './i18n';

/** `9 Jan`, `Sat 9 Jan` and `9 January`. */
type DateStyle = 'short' | 'medium' | 'long';

/** The year is left out of a date less than this many days ago, where it is unambiguous. */
const YEARLESS_DAY_COUNT = 300;

/** With `today` null the year is always included, as a file that outlives the year needs. */
export function formatDate(
  date: CalendarDate,
  style: DateStyle,
  today: CalendarDate | null
): string {
  const isRecent = today !== null && countDaysBetween(date, today) < YEARLESS_DAY_COUNT;
  return format(toLocalDate(date), i18n.t(`dates.patterns.${style}${isRecent ? '' : 'WithYear'}`));
}

export function formatWeekday(date: CalendarDate): string {
  return format(toLocalDate(date), i18n.t('dates.patterns.weekday'));
}

/** `Today`, `Last night`, a weekday within the last week, or the short date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) {
    return i18n.t('dates.today');
  }
  if (dayCount === 1) {
    return i18n.t('dates.lastNight');
  }
  return dayCount > 1 && dayCount < 7 ? formatWeekday(date) : formatDate(date, 'short', today);
}

/** `Try 4 · 9 Jan`. */
export function formatAttemptLabel(
  { attemptNumber, cookedOn }: Pick<Attempt, 'attemptNumber' | 'cookedOn'>,
  today: CalendarDate | null
): string {
  return i18n.t('common.attemptWithDate', {
    attemptNumber,
    date: formatDate(cookedOn, 'short', today),
  });
}
