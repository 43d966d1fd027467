import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { MediaImage } from '@components/atomic/MediaImage';
import { Touchable } from '@components/atomic/Touchable';
import { toLocalDate, type CalendarDate } from '@domain/calendarDates';
import type { WeekDay } from '@hooks/useWeek';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatDate } from '@translations/dateLabels';
import { formatShortWeekday } from '@translations/weekLabels';

/** Seven columns leave no space for larger text. */
const MAX_TEXT_SCALE = 1.15;
/** Extends the touch target over the weekday and the gaps between tiles. */
const TILE_HIT_SLOP = { top: 22, left: 2, right: 2 };

interface WeekDayCellProps {
  day: WeekDay;
  today: CalendarDate;
  onPress(): void;
}

export function WeekDayCell({ day, today, onPress }: WeekDayCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const latest = day.entries.at(-1);
  const isToday = day.date === today;
  const textColor = isToday ? 'primary' : 'onSurfaceVariant';
  const label = t('account.week.day', {
    count: day.entries.length,
    date: formatDate(day.date, 'medium', today),
    moreCount: day.entries.length - 1,
    dishName: latest?.dish.name ?? '',
  });
  const weekday = (
    <AppText
      variant={isToday ? 'labelMedium' : 'bodySmall'}
      color={textColor}
      numberOfLines={1}
      aria-hidden
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={layout.centerText}
    >
      {formatShortWeekday(day.date)}
    </AppText>
  );

  if (!latest) {
    const backgroundColor = isToday ? colors.primaryContainer : colors.surfaceVariant;
    return (
      <View accessible role='img' aria-label={label} style={styles.cell}>
        {weekday}
        <View style={[styles.tile, layout.center, { backgroundColor }]}>
          <AppText variant='bodySmall' color={textColor} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {toLocalDate(day.date).getDate()}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.cell}>
      {weekday}
      <Touchable aria-label={label} hitSlop={TILE_HIT_SLOP} onPress={onPress} style={styles.tile}>
        <MediaImage
          fileName={latest.remake.photo.thumbnailFileName}
          style={StyleSheet.absoluteFill}
        />
        {day.entries.length > 1 && (
          <View style={[styles.badge, { backgroundColor: colors.photoScrim }]}>
            <AppText
              variant='labelSmall'
              color='onPhotoScrim'
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {t('account.week.moreCount', { count: day.entries.length - 1 })}
            </AppText>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: SPACING.xs, paddingHorizontal: 2 },
  tile: { aspectRatio: 3 / 4, borderRadius: RADII.small, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
