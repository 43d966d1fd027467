import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { CoinIcon } from '@components/atomic/CoinIcon';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface BalanceCardProps {
  /** Null when unknown. */
  balance: number | null;
  /** False when the server could not be asked. */
  isCurrent: boolean;
}

export function BalanceCard({ balance, isCurrent }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  // The dark theme's primary is too pale behind a gold coin.
  const backgroundColor = dark ? colors.primaryContainer : colors.primary;
  const color = dark ? 'onSurface' : 'onPrimary';
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <CoinIcon size={52} />
      <View style={layout.fill}>
        <AppText
          variant='headlineLarge'
          color={color}
          aria-live='polite'
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {balance === null ? t('coins.unknownBalance') : t('coins.count', { count: balance })}
        </AppText>
        <AppText variant='bodySmall' color={color}>
          {isCurrent || balance === null ? t('coins.balanceHint') : t('coins.lastKnownHint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, gap: SPACING.lg, padding: 20, borderRadius: RADII.card },
});
