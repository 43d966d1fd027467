import { between, inArray } from 'drizzle-orm';

import type { CalendarDate } from '@domain/calendarDates';
import type { Attempt, Dish } from '@domain/entities';
import { getWeekEnd } from '@domain/isoWeeks';

import type { Executor } from '../Database';
import { dishes, remakes } from '../schema/log';
import { mapDishRow } from './dishRepository';
import { listAttempts } from './remakeRepository';

export interface WeekEntry {
  dish: Dish;
  remake: Attempt;
}

/** Lists the week's remakes with their dishes, oldest first. */
export async function listWeekEntries(
  executor: Executor,
  weekStart: CalendarDate
): Promise<WeekEntry[]> {
  const attempts = await listAttempts(executor, {
    where: between(remakes.cookedOn, weekStart, getWeekEnd(weekStart)),
  });
  const dishIds = [...new Set(attempts.map(attempt => attempt.dishId))];
  const rows = await executor.select().from(dishes).where(inArray(dishes.id, dishIds));
  const dishesById = new Map(rows.map(row => [row.id, mapDishRow(row)]));
  return attempts.reverse().flatMap(remake => {
    const dish = dishesById.get(remake.dishId);
    return dish ? [{ dish, remake }] : [];
  });
}
