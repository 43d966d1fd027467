import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { countDaysBetween, type CalendarDate } from '@domain/calendarDates';
import { useToday } from '@hooks/useToday';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';
import { formatDate, formatRelativeDate, formatWeekday } from '@translations/dateLabels';

interface DateHeaderProps {
  date: CalendarDate;
}

/** `Last night` and `Sat 9 Jan`, `Thursday` and `7 Jan`, or `19 December` and `Saturday`. */
function formatLabels(date: CalendarDate, today: CalendarDate): [string, string] {
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 0 || dayCount >= 7) {
    return [formatDate(date, 'long', today), formatWeekday(date)];
  }
  return [
    formatRelativeDate(date, today),
    formatDate(date, dayCount > 1 ? 'short' : 'medium', today),
  ];
}

export function DateHeader({ date }: DateHeaderProps): ReactElement {
  const [title, detail] = formatLabels(date, useToday());
  return (
    <View style={styles.header}>
      <AppText role='heading' variant='titleLarge'>
        {title}
      </AppText>
      <AppText variant='bodySmall' color='onSurfaceVariant'>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layout.wrapRow,
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
