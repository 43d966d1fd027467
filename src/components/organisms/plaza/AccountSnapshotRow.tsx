import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { IconAction } from '@components/atomic/IconAction';
import { Tag } from '@components/atomic/Tag';
import { useAdapters } from '@hooks/useServices';
import type { Snapshot } from '@hooks/useSnapshotList';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatSnapshotAge } from '@translations/plazaLabels';

import { SnapshotImage } from './SnapshotImage';

interface AccountSnapshotRowProps {
  snapshot: Snapshot;
  onEnlarge(): void;
  onDelete(): void;
}

export function AccountSnapshotRow({
  snapshot,
  onEnlarge,
  onDelete,
}: AccountSnapshotRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const adapters = useAdapters();
  const { dishName, caption, createdAt, status } = snapshot;

  return (
    <Card role='article' aria-label={dishName} style={styles.card}>
      <View style={styles.summary}>
        <SnapshotImage
          snapshot={snapshot}
          onEnlarge={onEnlarge}
          style={[styles.image, { borderColor: colors.outlineVariant }]}
        />
        <View style={styles.text}>
          <AppText variant='titleMedium' numberOfLines={2}>
            {dishName}
          </AppText>
          {caption !== '' && (
            <AppText variant='bodySmall' numberOfLines={3}>
              {caption}
            </AppText>
          )}
          <View style={styles.footer}>
            <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.fill}>
              {formatSnapshotAge(createdAt, adapters.getCurrentTime())}
            </AppText>
            <IconAction
              icon='trash-can-outline'
              color='onSurfaceVariant'
              label={t('plaza.delete.label', { dishName })}
              onPress={onDelete}
            />
          </View>
        </View>
      </View>
      {status === 'hidden' && (
        <View style={layout.wrapRow}>
          <Tag tone='error' icon='eye-off-outline' label={t('plaza.locker.hidden')} />
          <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.shrink}>
            {t('plaza.locker.hiddenExplanation')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, gap: 10 },
  summary: { flexDirection: 'row', gap: SPACING.md },
  image: { width: 120, height: 120, borderRadius: RADII.small, borderWidth: 1 },
  text: { flex: 1, gap: 2, paddingTop: 2 },
  footer: { ...layout.row, marginTop: 'auto', marginRight: -6, marginBottom: -6 },
});
