import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Tag } from '@components/atomic/Tag';
import { Touchable } from '@components/atomic/Touchable';
import { AttemptFilmstrip } from '@components/molecules/AttemptFilmstrip';
import { FramedPhoto } from '@components/molecules/FramedPhoto';
import type { Attempt, Dish } from '@domain/entities';
import { useAttempt, useDishAttempts } from '@hooks/useRemake';
import { useToday } from '@hooks/useToday';
import { COMPACT_TEXT_SCALE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatAttemptLabel, formatDate } from '@translations/dateLabels';

const THUMBNAIL_WIDTH = 84;

interface AttemptPickerProps {
  dish: Dish;
  selectedRemakeId: string | null;
  /** The remake that the reference is for. */
  excludedRemakeId?: string | null;
  /** Marked "Last". */
  previousRemakeId?: string | null;
  onSelect(attempt: Attempt): void;
}

/** A filmstrip of a dish's attempts: the previous and the best one, then the rest, newest first. */
export function AttemptPicker({
  dish,
  selectedRemakeId,
  excludedRemakeId,
  previousRemakeId,
  onSelect,
}: AttemptPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const today = useToday();
  const pages = useDishAttempts(dish.id);
  const previous = useAttempt(previousRemakeId ?? null).data;
  const best = useAttempt(dish.bestRemakeId).data;

  const ordered = [previous, best, ...(pages.data ?? [])].filter(attempt => !!attempt);
  const attemptsById = new Map(ordered.map(attempt => [attempt.id, attempt]));
  const attempts = [...attemptsById.values()].filter(attempt => attempt.id !== excludedRemakeId);

  function renderAttempt(attempt: Attempt): ReactElement {
    const isSelected = attempt.id === selectedRemakeId;
    const marks = [
      ...(attempt.id === previous?.id ? [t('twinFrame.last')] : []),
      ...(attempt.id === best?.id ? [t('common.best')] : []),
    ];
    return (
      <Touchable
        role='radio'
        aria-checked={isSelected}
        aria-label={[formatAttemptLabel(attempt, today), ...marks].join(', ')}
        onPress={() => onSelect(attempt)}
        style={styles.item}
      >
        <View style={[styles.ring, { borderColor: isSelected ? colors.primary : 'transparent' }]}>
          <FramedPhoto remake={attempt} width={THUMBNAIL_WIDTH} borderRadius={RADII.small} />
          <View style={styles.marks}>
            {marks.map(mark => (
              <Tag key={mark} tone='onPhoto' label={mark} />
            ))}
          </View>
        </View>
        <AppText
          variant='labelMedium'
          color={isSelected ? 'primary' : 'onSurface'}
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {t('common.attempt', { attemptNumber: attempt.attemptNumber })}
        </AppText>
        <AppText
          variant='bodySmall'
          color='onSurfaceVariant'
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {formatDate(attempt.cookedOn, 'short', today)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role='radiogroup' aria-label={t('common.reference')} style={styles.strip}>
      <AttemptFilmstrip attempts={attempts} pages={pages} renderAttempt={renderAttempt} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 168 },
  item: { alignItems: 'center', marginRight: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.field },
  marks: { position: 'absolute', top: 6, left: 6, gap: 2, alignItems: 'flex-start' },
});
