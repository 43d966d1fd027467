import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import type { DownloadStatus } from '@domain/syncPhase';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface DownloadProgressProps {
  downloads: DownloadStatus;
}

export function DownloadProgress({ downloads }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { downloadedCount, missingCount } = downloads;
  const totalCount = downloadedCount + missingCount;
  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('sync.downloadProgressLabel')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={downloadedCount}
      style={styles.progress}
    >
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.bar, { flex: downloadedCount, backgroundColor: colors.primary }]} />
        <View style={{ flex: missingCount }} />
      </View>
      <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
        {t('sync.downloadProgress', { downloadedCount, totalCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 360, gap: SPACING.sm, marginTop: SPACING.md },
  track: { flexDirection: 'row', height: SPACING.sm, borderRadius: RADII.pill },
  bar: { minWidth: SPACING.sm, borderRadius: RADII.pill },
});
