import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CalendarDate } from '@domain/calendarDates';
import { loadWeek, type WeekDay } from '@services/log/weekService';

import { useKitchen } from './useKitchen';

export type { WeekDay };

/** The previous week's days stay while another week loads, so that paging does not flicker. */
export function useWeek(weekStart: CalendarDate): UseQueryResult<WeekDay[]> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['log', 'week', weekStart],
    queryFn: () => loadWeek(kitchen, weekStart),
    placeholderData: keepPreviousData,
  });
}
