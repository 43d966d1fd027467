import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@components/atomic/MediaImage';
import type { Remake } from '@domain/entities';
import { FULL_CROP, getPaneSize, getPhotoPlacement, type Crop } from '@domain/geometry';
import { useAppTheme } from '@styles/theme';

interface FramedPhotoProps {
  remake: Pick<Remake, 'photo' | 'alignment'>;
  crop?: Crop;
  /** The pane is 3:4. */
  width: number;
  borderRadius?: number;
}

/** A remake's thumbnail, lined up and cropped as Twin Frame shows it. */
export function FramedPhoto({
  remake,
  crop = FULL_CROP,
  width,
  borderRadius,
}: FramedPhotoProps): ReactElement {
  const { colors } = useAppTheme();
  const placement = getPhotoPlacement(remake, crop, width);
  const pane = { ...getPaneSize(width), borderRadius, backgroundColor: colors.surfaceVariant };
  return (
    <View style={[styles.pane, pane]}>
      <MediaImage
        fileName={remake.photo.thumbnailFileName}
        style={{
          position: 'absolute',
          left: placement.centerX - placement.width / 2,
          top: placement.centerY - placement.height / 2,
          width: placement.width,
          height: placement.height,
          transform: [{ rotate: `${placement.rotationRadians}rad` }],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
});
