import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { useSnapshotImageUri } from '@hooks/useSnapshotImage';
import type { Snapshot } from '@hooks/useSnapshotList';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface SnapshotImageProps {
  snapshot: Snapshot;
  onEnlarge(): void;
  style?: StyleProp<ViewStyle>;
}

/** A post's square image. A tap enlarges it, or loads it again after a failure. */
export function SnapshotImage({ snapshot, onEnlarge, style }: SnapshotImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const image = useSnapshotImageUri(snapshot);
  const { dishName } = snapshot;
  const frame = [styles.frame, { backgroundColor: colors.surfaceVariant }, style];

  if (image.isError) {
    return (
      <Touchable
        aria-label={t('plaza.snapshot.reloadImage', { dishName })}
        onPress={() => void image.refetch()}
        style={[frame, styles.failure]}
      >
        <AppIcon name='image-refresh-outline' size={28} color='onSurfaceVariant' />
        <AppText
          variant='bodySmall'
          color='onSurfaceVariant'
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={layout.centerText}
        >
          {t('plaza.snapshot.imageUnavailable')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('plaza.snapshot.enlarge', { dishName })}
      aria-busy={image.isPending}
      onPress={image.isPending ? undefined : onEnlarge}
      style={frame}
    >
      <Image
        source={image.data ?? null}
        recyclingKey={snapshot.id}
        cachePolicy='memory'
        alt=''
        aria-hidden
        pointerEvents='none'
        style={layout.fill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden' },
  failure: { ...layout.center, gap: SPACING.xs, padding: SPACING.sm },
});
