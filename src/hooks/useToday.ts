import { useSyncExternalStore } from 'react';

import { toCalendarDate, type CalendarDate } from '@domain/calendarDates';

import { useAdapters } from './useServices';

/** The device's date, read again on each render and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const adapters = useAdapters();
  return useSyncExternalStore(
    listener => adapters.lifecycle.onForeground(listener),
    () => toCalendarDate(adapters.getCurrentTime())
  );
}
