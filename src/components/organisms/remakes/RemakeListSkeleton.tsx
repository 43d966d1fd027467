import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@components/atomic/Skeleton';
import { LoadingState } from '@components/molecules/LoadingState';
import { RADII, SPACING } from '@styles/metrics';

export function RemakeListSkeleton(): ReactElement {
  return (
    <LoadingState>
      <Skeleton style={styles.date} />
      <Skeleton style={styles.card} />
      <Skeleton style={styles.card} />
      <Skeleton style={styles.date} />
      <Skeleton style={styles.card} />
    </LoadingState>
  );
}

const styles = StyleSheet.create({
  date: { width: 120, height: 22, marginTop: SPACING.sm },
  card: { height: 110, borderRadius: RADII.card },
});
