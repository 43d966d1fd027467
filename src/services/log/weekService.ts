import { listWeekEntries, type WeekEntry } from '@database/repositories/weekRepository';
import type { CalendarDate } from '@domain/calendarDates';
import { listWeekDays } from '@domain/isoWeeks';

import type { KitchenContext } from '../Kitchen';

export interface WeekDay {
  date: CalendarDate;
  /** In the order that they were logged. */
  entries: WeekEntry[];
}

/** Returns the seven days from the Monday `weekStart`. */
export async function loadWeek(
  kitchen: KitchenContext,
  weekStart: CalendarDate
): Promise<WeekDay[]> {
  const entries = await kitchen.database.read(executor => listWeekEntries(executor, weekStart));
  return listWeekDays(weekStart).map(date => ({
    date,
    entries: entries.filter(({ remake }) => remake.cookedOn === date),
  }));
}
