import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { PinDot } from '@components/atomic/PinDot';
import { FramedPhoto } from '@components/molecules/FramedPhoto';
import { FRAME_ASPECT_RATIO, mapPhotoToFrame } from '@domain/geometry';
import type { PinnedPhoto } from '@domain/merge/conflicts';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { layout } from '@styles/layout';
import { RADII } from '@styles/metrics';

interface PinnedPhotoPreviewProps {
  version: PinnedPhoto;
}

export function PinnedPhotoPreview({ version }: PinnedPhotoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <>
      <View style={styles.frame} onLayout={handleLayout}>
        {size && <FramedPhoto remake={version} width={size.width} />}
        {version.pins.map(pin => {
          const { x, y } = mapPhotoToFrame(pin, version);
          return (
            <View key={pin.id} style={[styles.pin, { left: `${x * 100}%`, top: `${y * 100}%` }]}>
              <PinDot />
            </View>
          );
        })}
      </View>
      <AppText variant='bodySmall' color='onSurfaceVariant'>
        {t('sync.conflict.pinCount', { count: version.pins.length })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: FRAME_ASPECT_RATIO, borderRadius: RADII.small, overflow: 'hidden' },
  // A box without size centers its overflowing child on its position.
  pin: { ...layout.center, position: 'absolute', width: 0, height: 0 },
});
