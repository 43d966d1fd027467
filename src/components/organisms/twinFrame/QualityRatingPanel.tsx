import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { QUALITIES, RATINGS, type Attempt, type Quality, type Rating } from '@domain/entities';
import { applyRating } from '@domain/qualityRatings';
import { useAttempt, useUpdateRemake } from '@hooks/useRemake';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';

import { RatingTile } from './RatingTile';

interface QualityRatingPanelProps {
  remake: Attempt;
  reference: Attempt;
}

export function QualityRatingPanel({ remake, reference }: QualityRatingPanelProps): ReactElement {
  const { t } = useTranslation();
  const updateRemake = useUpdateRemake(remake.id);
  const [openQuality, setOpenQuality] = useState<Quality | null>(null);

  const ratings = remake.qualityRatings;
  const isOutdated = ratings !== null && ratings.comparedRemakeId !== reference.id;
  const compared = useAttempt(isOutdated ? ratings.comparedRemakeId : null);
  const openRating = openQuality && ratings && !isOutdated ? ratings[openQuality] : null;

  function rateQuality(quality: Quality, rating: Rating | null): void {
    const change = { comparedRemakeId: reference.id, quality, rating };
    updateRemake.mutate(current => ({
      qualityRatings: applyRating(current.qualityRatings, change),
    }));
    setOpenQuality(null);
  }

  function renderChoices(quality: Quality): ReactElement {
    const question = t('twinFrame.ratingQuestion', {
      quality: t(`common.qualities.${quality}.name`),
      attemptNumber: reference.attemptNumber,
    });
    return (
      <View>
        <View style={styles.question}>
          <AppText variant='labelMedium' style={layout.fill}>
            {question}
          </AppText>
          {openRating && (
            <PillButton
              variant='text'
              label={t('twinFrame.clearRating')}
              onPress={() => rateQuality(quality, null)}
            />
          )}
        </View>
        <SegmentedControl
          label={question}
          options={RATINGS.map(value => ({
            value,
            label: t(`common.qualities.${quality}.${value}`),
          }))}
          value={openRating}
          onChange={rating => rateQuality(quality, rating)}
        />
      </View>
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.tiles}>
        {QUALITIES.map(quality => (
          <RatingTile
            key={quality}
            quality={quality}
            rating={ratings?.[quality] ?? null}
            isExpanded={quality === openQuality}
            onPress={() => setOpenQuality(quality === openQuality ? null : quality)}
          />
        ))}
      </View>
      {isOutdated && compared.isSuccess && (
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {compared.data
            ? t('twinFrame.ratedAgainst', { attemptNumber: compared.data.attemptNumber })
            : t('twinFrame.ratedAgainstDeleted')}
          {openQuality && ` ${t('twinFrame.ratingRestarts')}`}
        </AppText>
      )}
      {openQuality && renderChoices(openQuality)}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  question: { ...layout.row, minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.xs },
});
