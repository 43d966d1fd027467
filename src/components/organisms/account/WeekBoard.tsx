import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { IconAction } from '@components/atomic/IconAction';
import { Skeleton } from '@components/atomic/Skeleton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ExportButton } from '@components/organisms/exports/ExportButton';
import { addCalendarDays } from '@domain/calendarDates';
import { DAYS_PER_WEEK, getWeekStart } from '@domain/isoWeeks';
import { useToday } from '@hooks/useToday';
import { useWeek } from '@hooks/useWeek';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';
import { formatWeekRange } from '@translations/weekLabels';

import { WeekDays } from './WeekDays';

export function WeekBoard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Counts back from the current week, so that the board follows the date into a new week.
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addCalendarDays(getWeekStart(today), -weekOffset * DAYS_PER_WEEK);
  const week = useWeek(weekStart);
  const range = formatWeekRange(weekStart, today);
  const remakeCount = week.data?.flatMap(day => day.entries).length;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role='heading' variant='titleLarge'>
            {t('account.week.title')}
          </AppText>
          <AppText variant='bodySmall' color='onSurfaceVariant' aria-live='polite'>
            {remakeCount ? t('account.week.summary', { range, count: remakeCount }) : range}
          </AppText>
        </View>
        <IconAction
          icon='chevron-left'
          label={t('account.week.previous')}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
        <IconAction
          icon='chevron-right'
          label={t('account.week.next')}
          isDisabled={weekOffset === 0}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
      </View>
      {week.isPending && <Skeleton style={styles.skeleton} />}
      {week.isError && <ErrorNotice error={week.error} onRetry={() => void week.refetch()} />}
      {week.isSuccess && <WeekDays days={week.data} today={today} />}
      {remakeCount === 0 && (
        <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
          {t(weekOffset === 0 ? 'account.week.emptyCurrent' : 'account.week.emptyEarlier')}
        </AppText>
      )}
      <ExportButton
        label={t('account.week.export')}
        request={{ type: 'weekBoard', weekStart }}
        style={styles.exportButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  titles: { flex: 1, paddingLeft: SPACING.xs, paddingTop: SPACING.xs },
  skeleton: { height: 80 },
  exportButton: { minHeight: MIN_TOUCH_SIZE },
});
