import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import type { DishOverview } from '@domain/dishList';
import { getTextLength } from '@domain/text';
import { useToday } from '@hooks/useToday';
import { COMPACT_TEXT_SCALE } from '@styles/metrics';
import { formatDate } from '@translations/dateLabels';

/** A longer name is set smaller, so that the photos stay in view. */
const MAX_LARGE_NAME_LENGTH = 24;

interface DishHeadingProps {
  overview: DishOverview;
}

export function DishHeading({ overview }: DishHeadingProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { dish, remakeCount, firstAttempt } = overview;
  const isLongName = getTextLength(dish.name) > MAX_LARGE_NAME_LENGTH;
  return (
    <View>
      <AppText
        role='heading'
        variant={isLongName ? 'headlineSmall' : 'headlineLarge'}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
      >
        {dish.name}
      </AppText>
      {firstAttempt && (
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {t('dishes.detail.summary', {
            count: remakeCount,
            date: formatDate(firstAttempt.cookedOn, 'long', today),
          })}
        </AppText>
      )}
    </View>
  );
}
