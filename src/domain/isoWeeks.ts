import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from './calendarDates';

export const DAYS_PER_WEEK = 7;

/** Returns the Monday of the ISO week that holds `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(toLocalDate(date)));
}

export function getWeekEnd(weekStart: CalendarDate): CalendarDate {
  return addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDays(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(weekStart, index));
}

/** `2027-W01`. Around New Year, the week's year differs from the date's. */
export function getIsoWeekId(date: CalendarDate): string {
  const localDate = toLocalDate(date);
  return `${getISOWeekYear(localDate)}-W${String(getISOWeek(localDate)).padStart(2, '0')}`;
}
