import type { CalendarDate } from '@domain/calendarDates';
import type { DishSummary } from '@domain/dishList';

import { formatRelativeDate } from './dateLabels';
import { i18n } from './i18n';

/** `4 remakes · Last night`, or `0 remakes`. */
export function formatDishActivity(
  { remakeCount, lastCookedOn }: DishSummary,
  today: CalendarDate
): string {
  const countLabel = i18n.t('dishes.remakeCount', { count: remakeCount });
  return lastCookedOn ? `${countLabel} · ${formatRelativeDate(lastCookedOn, today)}` : countLabel;
}
