import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { FramedPhoto } from '@components/molecules/FramedPhoto';
import type { CalendarDate } from '@domain/calendarDates';
import type { WeekDay } from '@hooks/useWeek';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { formatDate, formatWeekday } from '@translations/dateLabels';

import { Sheet } from './Sheet';

const PHOTO_WIDTH = 60;

interface WeekDaySheetProps {
  day: WeekDay;
  today: CalendarDate;
  onSelect(remakeId: string): void;
  onClose(): void;
}

export function WeekDaySheet({ day, today, onSelect, onClose }: WeekDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const title = `${formatWeekday(day.date)} ${formatDate(day.date, 'long', today)}`;
  return (
    <Sheet title={title} onClose={onClose}>
      {day.entries.map(({ dish, remake }) => {
        const attemptLabel = t('common.attempt', { attemptNumber: remake.attemptNumber });
        return (
          <Touchable key={remake.id} onPress={() => onSelect(remake.id)} style={styles.row}>
            <FramedPhoto remake={remake} width={PHOTO_WIDTH} borderRadius={RADII.small} />
            <View style={styles.text}>
              <AppText variant='titleMedium' numberOfLines={2}>
                {dish.name}
              </AppText>
              <AppText variant='bodySmall' color='onSurfaceVariant' numberOfLines={2}>
                {[attemptLabel, remake.vsLastNote].filter(Boolean).join(' · ')}
              </AppText>
            </View>
            <AppIcon name='chevron-right' color='onSurfaceVariant' />
          </Touchable>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
