import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { SearchExcerptText } from '@components/molecules/SearchExcerptText';
import type { DishSummary } from '@domain/dishList';
import { findSearchExcerpt } from '@domain/search';
import { useToday } from '@hooks/useToday';
import { RADII, SPACING } from '@styles/metrics';
import { formatDishActivity } from '@translations/dishLabels';

import { DishThumbnail } from './DishThumbnail';

export const DISH_PHOTO_STYLE = { aspectRatio: 0.88, borderRadius: RADII.card } as const;

interface DishCardProps {
  dish: DishSummary;
  searchText: string;
  onPress(): void;
  onLongPress(): void;
}

export function DishCard({ dish, searchText, onPress, onLongPress }: DishCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { matchedAttempt } = dish;
  const excerpt = matchedAttempt && findSearchExcerpt(matchedAttempt, dish.name, searchText);
  return (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.card}>
      <DishThumbnail fileName={dish.thumbnailFileName} style={DISH_PHOTO_STYLE} />
      <View style={styles.caption}>
        <AppText variant='titleMedium' numberOfLines={2}>
          {dish.name}
        </AppText>
        {excerpt ? (
          <SearchExcerptText
            label={t('common.attempt', { attemptNumber: matchedAttempt.attemptNumber })}
            excerpt={excerpt}
          />
        ) : (
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {formatDishActivity(dish, today)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  caption: { paddingHorizontal: 2 },
});
