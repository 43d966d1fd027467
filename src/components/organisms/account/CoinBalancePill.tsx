import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { CoinIcon } from '@components/atomic/CoinIcon';
import { Touchable } from '@components/atomic/Touchable';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface CoinBalancePillProps {
  balance: number;
  onPress(): void;
}

export function CoinBalancePill({ balance, onPress }: CoinBalancePillProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={t('coins.count', { count: balance })}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.pill, { backgroundColor: colors.surfaceVariant }]}>
        <CoinIcon />
        <AppText variant='labelLarge' maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {balance}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginRight: SPACING.sm },
  pill: {
    ...layout.row,
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
});
