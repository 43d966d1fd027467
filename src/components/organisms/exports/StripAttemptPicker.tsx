import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { AttemptFilmstrip } from '@components/molecules/AttemptFilmstrip';
import { FramedPhoto } from '@components/molecules/FramedPhoto';
import { InlineNotice } from '@components/molecules/InlineNotice';
import type { Attempt } from '@domain/entities';
import { MAX_STRIP_ATTEMPT_COUNT } from '@domain/exports';
import { useDishAttempts } from '@hooks/useRemake';
import { useToday } from '@hooks/useToday';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatAttemptLabel } from '@translations/dateLabels';

const THUMBNAIL_WIDTH = 52;

interface StripAttemptPickerProps {
  dishId: string;
  /** Never empty. */
  selectedIds: string[];
  isDisabled: boolean;
  onChange(selectedIds: string[]): void;
}

/** Chooses the attempts of a Chapter strip from all of the dish's, newest first. */
export function StripAttemptPicker({
  dishId,
  selectedIds,
  isDisabled,
  onChange,
}: StripAttemptPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const today = useToday();
  const pages = useDishAttempts(dishId);
  const [limit, setLimit] = useState<'minimum' | 'maximum' | null>(null);
  const maxCount = MAX_STRIP_ATTEMPT_COUNT;

  function toggleAttempt(remakeId: string): void {
    const changedIds = selectedIds.includes(remakeId)
      ? selectedIds.filter(id => id !== remakeId)
      : [...selectedIds, remakeId];
    if (changedIds.length === 0) {
      setLimit('minimum');
    } else if (changedIds.length > maxCount) {
      setLimit('maximum');
    } else {
      setLimit(null);
      onChange(changedIds);
    }
  }

  function renderAttempt(attempt: Attempt): ReactElement {
    const isSelected = selectedIds.includes(attempt.id);
    return (
      <Touchable
        role='checkbox'
        aria-checked={isSelected}
        aria-label={formatAttemptLabel(attempt, today)}
        disabled={isDisabled}
        onPress={() => toggleAttempt(attempt.id)}
        style={styles.item}
      >
        <View style={!isSelected && styles.unselected}>
          <FramedPhoto remake={attempt} width={THUMBNAIL_WIDTH} borderRadius={RADII.small} />
        </View>
        <View style={[styles.check, { backgroundColor: colors.surface }]}>
          <AppIcon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={20}
            color={isSelected ? 'primary' : 'outline'}
          />
        </View>
        <AppText
          variant='labelSmall'
          color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {t('common.attempt', { attemptNumber: attempt.attemptNumber })}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role='group' aria-label={t('exportFiles.picker.title')} style={styles.picker}>
      <View style={styles.header}>
        <AppText variant='labelLarge'>{t('exportFiles.picker.title')}</AppText>
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {t('exportFiles.picker.count', { selectedCount: selectedIds.length, maxCount })}
        </AppText>
      </View>
      <View style={styles.filmstrip}>
        <AttemptFilmstrip attempts={pages.data ?? []} pages={pages} renderAttempt={renderAttempt} />
      </View>
      {limit && <InlineNotice message={t(`exportFiles.picker.${limit}`, { maxCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  header: { ...layout.wrapRow, justifyContent: 'space-between' },
  filmstrip: { height: 100 },
  item: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs, paddingRight: 10 },
  unselected: { opacity: 0.5 },
  check: { position: 'absolute', top: 0, right: SPACING.xs, borderRadius: RADII.pill },
});
