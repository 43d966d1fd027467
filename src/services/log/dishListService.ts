import { listDishSummaries } from '@database/repositories/dishListRepository';
import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';
import type { DishFilter, DishSortOrder, DishSummary } from '@domain/dishList';

import type { KitchenContext } from '../Kitchen';

/** Fills whole rows of a grid with two or three columns. */
export const DISH_PAGE_SIZE = 24;

const SORT_ORDER: Setting<DishSortOrder> = { key: 'dishSortOrder', defaultValue: 'lastCooked' };

export function loadDishPage(
  kitchen: KitchenContext,
  filter: DishFilter,
  pageIndex: number
): Promise<DishSummary[]> {
  const page = { offset: pageIndex * DISH_PAGE_SIZE, limit: DISH_PAGE_SIZE };
  return kitchen.database.read(executor => listDishSummaries(executor, filter, page));
}

export function loadDishSortOrder(kitchen: KitchenContext): Promise<DishSortOrder> {
  return kitchen.database.read(executor => readSetting(executor, SORT_ORDER));
}

export function saveDishSortOrder(kitchen: KitchenContext, order: DishSortOrder): Promise<void> {
  return kitchen.database.write(executor => writeSetting(executor, SORT_ORDER, order));
}
