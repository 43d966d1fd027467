import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { MediaImage } from '@components/atomic/MediaImage';
import type { Photo } from '@domain/entities';
import {
  DEFAULT_ALIGNMENT,
  FULL_CROP,
  getPaneSize,
  getPhotoPlacement,
  type Alignment,
  type Crop,
} from '@domain/geometry';
import { useAppTheme } from '@styles/theme';

interface PaneProps {
  photo: Photo;
  alignment: Alignment | DerivedValue<Alignment>;
  crop: Crop | DerivedValue<Crop>;
  /** The pane is 3:4. */
  width: number;
  /** Without a label the photo is decorative. */
  label?: string;
  isTransparent?: boolean;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A full-resolution photo whose alignment and crop may change on the UI thread. */
export function Pane({
  photo,
  alignment,
  crop,
  width,
  label,
  isTransparent = false,
  children,
}: PaneProps): ReactElement {
  const { colors } = useAppTheme();
  // The image is laid out once, at this size; a transform does the rest, so nothing lays out again.
  const base = getPhotoPlacement({ photo, alignment: DEFAULT_ALIGNMENT }, FULL_CROP, width);

  const photoStyle = useAnimatedStyle(() => {
    const placement = getPhotoPlacement(
      { photo, alignment: 'scale' in alignment ? alignment : alignment.get() },
      'w' in crop ? crop : crop.get(),
      width
    );
    return {
      transform: [
        { translateX: placement.centerX - base.width / 2 },
        { translateY: placement.centerY - base.height / 2 },
        { rotate: `${placement.rotationRadians}rad` },
        { scale: placement.width / base.width },
      ],
    };
  });

  const background = !isTransparent && { backgroundColor: colors.surface };
  return (
    <View style={[styles.pane, getPaneSize(width), background]}>
      <View
        accessible={!!label}
        role={label ? 'img' : undefined}
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[{ width: base.width, height: base.height }, photoStyle]}>
          <MediaImage
            fileName={photo.fileName}
            placeholderFileName={photo.thumbnailFileName}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
});
