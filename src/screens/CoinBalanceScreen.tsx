import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Skeleton } from '@components/atomic/Skeleton';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { BalanceCard } from '@components/organisms/coins/BalanceCard';
import { LedgerHistory } from '@components/organisms/coins/LedgerHistory';
import { PackGrid } from '@components/organisms/coins/PackGrid';
import { Screen } from '@components/templates/Screen';
import { useCoinLedger } from '@hooks/useCoinLedger';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';

export function CoinBalanceScreen(): ReactElement {
  const { t } = useTranslation();
  const ledger = useCoinLedger();
  const { balance, isLoading, query } = ledger;
  return (
    <Screen>
      <ScreenHeader title={t('coins.title')} />
      <ScrollView tabIndex={0} contentContainerStyle={layout.scrollContent}>
        {isLoading ? (
          <Skeleton style={styles.balanceSkeleton} />
        ) : (
          <BalanceCard balance={balance} isCurrent={!query.isError} />
        )}
        <AppText role='heading' variant='titleLarge' style={styles.heading}>
          {t('coins.packs.title')}
        </AppText>
        <PackGrid />
        <AppText role='heading' variant='titleLarge' style={styles.heading}>
          {t('coins.history.title')}
        </AppText>
        <LedgerHistory ledger={ledger} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  balanceSkeleton: { height: 98, borderRadius: RADII.card },
  heading: { marginTop: SPACING.xs },
});
