import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { IconAction } from '@components/atomic/IconAction';
import { useAdapters } from '@hooks/useServices';
import type { Snapshot } from '@hooks/useSnapshotList';
import { SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatSnapshotAge } from '@translations/plazaLabels';

import { SnapshotImage } from './SnapshotImage';

interface SnapshotCardProps {
  snapshot: Snapshot;
  onEnlarge(): void;
  onOpenActions(): void;
}

export function SnapshotCard({
  snapshot,
  onEnlarge,
  onOpenActions,
}: SnapshotCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const adapters = useAdapters();
  const { dishName, caption, createdAt, isAuthor } = snapshot;
  const age = formatSnapshotAge(createdAt, adapters.getCurrentTime());

  return (
    <Card role='article' aria-label={dishName}>
      <SnapshotImage snapshot={snapshot} onEnlarge={onEnlarge} />
      <View style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>
        <View style={styles.text}>
          <View style={styles.heading}>
            <AppText variant='labelLarge' numberOfLines={1} style={styles.name}>
              {dishName}
            </AppText>
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {age}
            </AppText>
            {isAuthor && (
              <AppText variant='labelMedium' color='primary'>
                {t('plaza.snapshot.own')}
              </AppText>
            )}
          </View>
          {caption !== '' && <AppText numberOfLines={8}>{caption}</AppText>}
        </View>
        <IconAction
          icon='dots-horizontal'
          color='onSurfaceVariant'
          label={t('plaza.snapshot.actions', { dishName })}
          onPress={onOpenActions}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', borderTopWidth: 1, padding: 2, paddingLeft: 14 },
  text: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  name: { maxWidth: '100%' },
});
