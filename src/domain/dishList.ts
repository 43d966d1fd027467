import type { CalendarDate } from './calendarDates';
import type { Attempt, Dish } from './entities';

export const DISH_SORT_ORDERS = ['lastCooked', 'name', 'remakeCount'] as const;
export type DishSortOrder = (typeof DISH_SORT_ORDERS)[number];

export interface DishFilter {
  /** As the cook typed it; empty selects every dish. */
  searchText: string;
  sortOrder: DishSortOrder;
}

export interface DishSummary extends Pick<Dish, 'id' | 'name'> {
  remakeCount: number;
  lastCookedOn: CalendarDate | null;
  /** The cover's, or else the latest remake's. */
  thumbnailFileName: string | null;
  /** The newest remake that matches the search; null when the dish's name alone matches. */
  matchedAttempt: Attempt | null;
}

export interface DishOverview {
  dish: Dish;
  remakeCount: number;
  firstAttempt: Attempt | null;
  latestAttempt: Attempt | null;
}
