import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { useDownloadStatus, useSyncPhase, useSyncStatus } from '@hooks/useSyncStatus';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatPhaseMessage } from '@translations/syncLabels';

import { DownloadProgress } from './DownloadProgress';
import { PHASE_ICONS } from './phaseIcons';

const TONES = {
  normal: { background: 'primaryContainer', foreground: 'primary' },
  paused: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  warning: { background: 'secondaryContainer', foreground: 'secondary' },
} as const;

export function BackupStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const phase = useSyncPhase();
  const status = useSyncStatus();
  const downloads = useDownloadStatus();
  const icon = PHASE_ICONS[phase];
  const { background, foreground } = TONES[icon.tone];
  const plateColor = { backgroundColor: colors[background] };
  return (
    <Card style={styles.card}>
      <View style={styles.plate}>
        <View style={[styles.rim, plateColor]} />
        <View style={[styles.well, plateColor]}>
          <AppIcon name={icon.name} size={36} color={foreground} />
        </View>
      </View>
      <AppText role='heading' aria-live='polite' variant='headlineSmall' style={layout.centerText}>
        {t(`sync.phases.${phase}`)}
      </AppText>
      <AppText color='onSurfaceVariant' style={styles.message}>
        {formatPhaseMessage(phase, status, downloads)}
      </AppText>
      {downloads.missingCount > 0 && <DownloadProgress downloads={downloads} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl, gap: SPACING.sm },
  plate: { padding: SPACING.md, marginBottom: SPACING.xs },
  rim: { position: 'absolute', inset: 0, borderRadius: RADII.pill, opacity: 0.45 },
  well: { ...layout.center, width: 72, height: 72, borderRadius: RADII.pill },
  message: { textAlign: 'center', maxWidth: 360 },
});
