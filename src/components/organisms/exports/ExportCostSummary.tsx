import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';

import { CoinAmount } from '../coins/CoinAmount';

const DIGIT_WIDTH = 10;

interface ExportCostSummaryProps {
  cost: number;
  /** Null when unknown. */
  balance: number | null;
}

export function ExportCostSummary({ cost, balance }: ExportCostSummaryProps): ReactElement {
  const { t } = useTranslation();
  const minNumberWidth = String(Math.max(cost, balance ?? 0)).length * DIGIT_WIDTH;
  const renderRow = (label: string, amount: number | null) => (
    <View accessible role='listitem' style={layout.row}>
      <AppText color='onSurfaceVariant' style={layout.fill}>
        {label}
      </AppText>
      <CoinAmount amount={amount} minNumberWidth={minNumberWidth} />
    </View>
  );
  return (
    <View role='list' style={styles.rows}>
      {renderRow(t('exportFiles.cost'), cost)}
      {renderRow(t('exportFiles.balance'), balance)}
      {balance !== null &&
        balance >= cost &&
        renderRow(t('exportFiles.remainingBalance'), balance - cost)}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
});
