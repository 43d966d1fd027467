import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { FramedPhoto } from '@components/molecules/FramedPhoto';
import type { Remake } from '@domain/entities';
import { getPaneSize } from '@domain/geometry';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

const PANE_WIDTH = 120;

interface ReferenceRequiredNoticeProps {
  remake: Remake;
  onDismiss(): void;
}

export function ReferenceRequiredNotice({
  remake,
  onDismiss,
}: ReferenceRequiredNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <View style={styles.panes}>
        <View style={[styles.emptyPane, { borderColor: colors.outline }]}>
          <AppIcon name='image-plus-outline' size={32} color='onSurfaceVariant' />
        </View>
        <FramedPhoto
          remake={remake}
          crop={remake.crop}
          width={PANE_WIDTH}
          borderRadius={RADII.small}
        />
      </View>
      <AppText color='onSurfaceVariant' style={layout.centerText}>
        {t('plaza.post.needsReference')}
      </AppText>
      <PillButton label={t('plaza.post.dismiss')} onPress={onDismiss} />
    </>
  );
}

const styles = StyleSheet.create({
  panes: { ...layout.row, justifyContent: 'center', marginVertical: SPACING.sm },
  emptyPane: {
    ...layout.center,
    ...getPaneSize(PANE_WIDTH),
    borderRadius: RADII.small,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
