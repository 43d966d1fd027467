import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`: the same day in every time zone. String order is date order. */
export type CalendarDate = string;

/** Returns the day that `instant` falls on in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone, for formatting and date pickers. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(earlier: CalendarDate, later: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(later), toLocalDate(earlier));
}
