import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import { useMediaUri } from '@hooks/useMediaUri';
import { useAppTheme } from '@styles/theme';

interface MediaImageProps {
  fileName: string;
  /** Shown while `fileName` decodes or downloads; normally the thumbnail. */
  placeholderFileName?: string;
  style: StyleProp<ImageStyle>;
}

/** A photo of the kitchen's media directory. Decorative: its container carries the label. */
export function MediaImage({
  fileName,
  placeholderFileName,
  style,
}: MediaImageProps): ReactElement {
  const { colors } = useAppTheme();
  const uri = useMediaUri(fileName);
  const placeholderUri = useMediaUri(placeholderFileName ?? null);
  return (
    <Image
      source={uri}
      placeholder={placeholderUri}
      placeholderContentFit='cover'
      // A recycled list row must not show its previous photo.
      recyclingKey={fileName}
      cachePolicy='memory'
      // A full photo keeps its resolution, because a transform enlarges it after decoding.
      allowDownscaling={placeholderFileName === undefined}
      alt=''
      aria-hidden
      pointerEvents='none'
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
    />
  );
}
