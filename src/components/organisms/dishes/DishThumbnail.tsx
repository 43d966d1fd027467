import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MediaImage } from '@components/atomic/MediaImage';
import { PhotoPlaceholder } from '@components/molecules/PhotoPlaceholder';

interface DishThumbnailProps {
  fileName: string | null;
  style: StyleProp<ViewStyle>;
}

export function DishThumbnail({ fileName, style }: DishThumbnailProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {fileName ? (
        <MediaImage fileName={fileName} style={StyleSheet.absoluteFill} />
      ) : (
        <PhotoPlaceholder icon='silverware-variant' style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
