import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { CoinIcon } from '@components/atomic/CoinIcon';
import { Touchable } from '@components/atomic/Touchable';
import type { CoinPack } from '@services/coins/purchaseService';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

/** Three to a row. */
export const PACK_TILE_FRAME = {
  flexBasis: '30%',
  flexGrow: 1,
  minHeight: 72,
  borderRadius: RADII.field,
} as const;

interface PackTileProps {
  pack: CoinPack;
  /** The store is waiting for an approval or a payment. */
  isPending: boolean;
  isBuying: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function PackTile({
  pack: { coinCount, displayPrice },
  isPending,
  isBuying,
  isDisabled,
  onPress,
}: PackTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const price = isPending
    ? t('coins.packs.pending')
    : (displayPrice ?? t('coins.packs.unavailable'));
  const surface = {
    backgroundColor: colors.surface,
    borderColor: isBuying ? colors.primary : colors.outlineVariant,
  };
  return (
    <Touchable
      aria-label={t('coins.packs.buyLabel', { coinCount, price })}
      aria-busy={isBuying}
      disabled={isDisabled || displayPrice === null}
      onPress={isBuying ? undefined : onPress}
      style={[styles.tile, surface]}
    >
      <View style={styles.amount}>
        <CoinIcon size={14} />
        <AppText variant='titleLarge' maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {coinCount}
        </AppText>
      </View>
      {isBuying ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <AppText
          variant='labelMedium'
          color={isPending ? 'secondary' : 'primary'}
          style={layout.centerText}
        >
          {price}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...PACK_TILE_FRAME, ...layout.center, borderWidth: 1, padding: SPACING.xs },
  amount: { ...layout.wrapRow, justifyContent: 'center', gap: SPACING.xs },
});
