import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { useKitchen } from '@hooks/useKitchen';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { email } = useKitchen();
  return (
    <Card style={styles.card}>
      <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
        <AppIcon name='chef-hat' color='primary' />
      </View>
      <View style={layout.fill}>
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {t('settings.signedInAs')}
        </AppText>
        <AppText variant='labelLarge' selectable>
          {email ?? t('settings.appleAccount')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, gap: SPACING.md, padding: SPACING.lg },
  badge: { ...layout.center, width: 48, height: 48, borderRadius: 24 },
});
