import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@components/atomic/Skeleton';
import { LoadingState } from '@components/molecules/LoadingState';
import { SPACING } from '@styles/metrics';

import { DISH_PHOTO_STYLE } from './DishCard';

export function DishGridSkeleton(): ReactElement {
  const card = (
    <View style={styles.card}>
      <Skeleton style={DISH_PHOTO_STYLE} />
      <Skeleton style={styles.name} />
    </View>
  );
  const row = (
    <View style={styles.row}>
      {card}
      {card}
    </View>
  );
  return (
    <LoadingState>
      {row}
      {row}
    </LoadingState>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.xl },
  card: { flex: 1, gap: SPACING.sm },
  name: { width: '70%', height: 18 },
});
