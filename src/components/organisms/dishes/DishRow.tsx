import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import type { DishSummary } from '@domain/dishList';
import { useToday } from '@hooks/useToday';
import { layout } from '@styles/layout';
import { RADII } from '@styles/metrics';
import { formatDishActivity } from '@translations/dishLabels';

import { DishThumbnail } from './DishThumbnail';

interface DishRowProps {
  dish: DishSummary;
  onPress(): void;
}

export function DishRow({ dish, onPress }: DishRowProps): ReactElement {
  const today = useToday();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <DishThumbnail fileName={dish.thumbnailFileName} style={styles.thumbnail} />
      <View style={layout.fill}>
        <AppText variant='titleMedium' numberOfLines={2}>
          {dish.name}
        </AppText>
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {formatDishActivity(dish, today)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 14 },
  thumbnail: { width: 56, height: 56, borderRadius: RADII.small },
});
