import type { UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import type { ImagePreview } from '@hooks/useImagePreview';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

/** Leaves the rest of a sheet in view. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.38;

interface JpegPreviewProps {
  preview: UseQueryResult<ImagePreview>;
  /** Width divided by height. */
  aspectRatio: number;
  label: string;
}

/** A rendered image in a sheet, with its progress and error states. */
export function JpegPreview({ preview, aspectRatio, label }: JpegPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();

  if (preview.isError && !preview.isFetching) {
    return <ErrorNotice error={preview.error} onRetry={() => void preview.refetch()} />;
  }

  const maxWidth = windowHeight * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio;
  const frame = {
    aspectRatio,
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.outlineVariant,
  };
  return (
    // Yoga applies `aspectRatio` before `maxWidth`, so they go on separate views.
    <View style={[layout.column, { maxWidth }]}>
      <View style={[styles.frame, frame]}>
        {preview.data ? (
          <View accessible role='img' aria-label={label} style={layout.fill}>
            <Image
              source={preview.data.uri}
              cachePolicy='none'
              alt=''
              aria-hidden
              style={layout.fill}
            />
          </View>
        ) : (
          <View
            accessible
            role='progressbar'
            aria-label={t('images.rendering')}
            style={styles.progress}
          >
            <ActivityIndicator color={colors.primary} aria-hidden />
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {t('images.rendering')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: RADII.small, borderWidth: 1, overflow: 'hidden' },
  progress: { ...layout.center, flex: 1, gap: SPACING.sm },
});
