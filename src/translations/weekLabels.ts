import { format } from 'date-fns/format';

import { toLocalDate, type CalendarDate } from '@domain/calendarDates';
import { getWeekEnd } from '@domain/isoWeeks';

import { formatDate } from './dateLabels';
import { i18n } from './i18n';

/**
 * `4 – 10 January` or `28 Dec – 3 Jan`. With `today` null the year is always included, as a file
 * that outlives the year needs.
 */
export function formatWeekRange(
  weekStart: CalendarDate,
  today: CalendarDate | null = null
): string {
  const weekEnd = getWeekEnd(weekStart);
  const [startDate, endDate] = [toLocalDate(weekStart), toLocalDate(weekEnd)];
  if (startDate.getMonth() === endDate.getMonth()) {
    return i18n.t('account.week.range', {
      start: startDate.getDate(),
      end: formatDate(weekEnd, 'long', today),
    });
  }
  const showsStartYear = today === null && startDate.getFullYear() !== endDate.getFullYear();
  return i18n.t('account.week.range', {
    start: format(startDate, i18n.t(`dates.patterns.short${showsStartYear ? 'WithYear' : ''}`)),
    end: formatDate(weekEnd, 'short', today),
  });
}

/** `Mon`. */
export function formatShortWeekday(date: CalendarDate): string {
  return format(toLocalDate(date), i18n.t('account.week.weekdayPattern'));
}
