import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { CoinIcon } from '@components/atomic/CoinIcon';
import { layout } from '@styles/layout';

interface CoinAmountProps {
  /** Null when unknown. */
  amount: number | null;
  /** Lines up the coins of stacked amounts. */
  minNumberWidth?: number;
}

export function CoinAmount({ amount, minNumberWidth }: CoinAmountProps): ReactElement {
  return (
    <View style={layout.row}>
      <CoinIcon />
      <AppText variant='labelLarge' style={[styles.number, { minWidth: minNumberWidth }]}>
        {amount ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { textAlign: 'right' },
});
