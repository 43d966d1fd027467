import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@components/atomic/Skeleton';
import { GUTTER, RADII, SPACING } from '@styles/metrics';

interface LoadingStateProps {
  /** Skeletons in the shape of the content; by default a picture and two rows. */
  children?: ReactNode;
}

export function LoadingState({ children }: LoadingStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role='progressbar' aria-label={t('common.loading')} style={styles.container}>
      {children ?? (
        <>
          <Skeleton style={styles.picture} />
          <Skeleton style={styles.row} />
          <Skeleton style={styles.row} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: GUTTER, gap: SPACING.md },
  picture: { height: 220, borderRadius: RADII.card },
  row: { height: 72, borderRadius: RADII.card },
});
