import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconAction } from '@components/atomic/IconAction';
import { useBackButton } from '@hooks/useBackButton';
import { useImageZoom } from '@hooks/useImageZoom';
import { useModalOverlay } from '@hooks/useModalOverlay';
import { useSnapshotImageUri } from '@hooks/useSnapshotImage';
import type { Snapshot } from '@hooks/useSnapshotList';
import { DARK_COLORS } from '@styles/colors';
import { layout } from '@styles/layout';
import { GUTTER } from '@styles/metrics';

interface SnapshotViewerProps {
  snapshot: Snapshot;
  onClose(): void;
}

/** A post's image over the whole screen. Dark in both themes, as Twin Frame is. */
export function SnapshotViewer({ snapshot, onClose }: SnapshotViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { data: uri } = useSnapshotImageUri(snapshot);
  const edgeLength = Math.min(width, height);
  const zoom = useImageZoom(edgeLength, { width, height }, onClose);
  const control = { color: 'onPhotoScrim', style: styles.control } as const;
  useBackButton(onClose);
  useModalOverlay();

  return (
    <Portal>
      <View
        role='dialog'
        aria-modal
        onAccessibilityEscape={onClose}
        aria-label={snapshot.dishName}
        style={styles.backdrop}
      >
        <StatusBar style='light' />
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} style={[layout.fill, layout.center]}>
            <Animated.View
              accessible
              role='img'
              aria-label={t('plaza.snapshot.imageLabel', { dishName: snapshot.dishName })}
              style={[{ width: edgeLength, height: edgeLength }, zoom.style]}
            >
              <Image
                source={uri}
                cachePolicy='memory'
                allowDownscaling={false}
                alt=''
                aria-hidden
                pointerEvents='none'
                style={layout.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.controls, { top: insets.top + 6 }]}>
          <IconAction {...control} icon='close' label={t('common.close')} onPress={onClose} />
          <IconAction
            {...control}
            icon='magnify-plus-outline'
            label={t('plaza.snapshot.zoom')}
            onPress={zoom.toggleZoom}
          />
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.background,
  },
  controls: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  control: { backgroundColor: DARK_COLORS.surfaceVariant },
});
