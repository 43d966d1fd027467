import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@components/atomic/Card';
import { PillButton } from '@components/atomic/PillButton';
import { Skeleton } from '@components/atomic/Skeleton';
import { InlineNotice } from '@components/molecules/InlineNotice';
import type { CoinLedger } from '@hooks/useCoinLedger';
import { useIsOnline } from '@hooks/useIsOnline';
import { RADII, SPACING } from '@styles/metrics';

import { LedgerRow } from './LedgerRow';

interface LedgerHistoryProps {
  ledger: CoinLedger;
}

export function LedgerHistory({
  ledger: { entries, isLoading, query },
}: LedgerHistoryProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const loadNextPage = () => void query.fetchNextPage();
  return (
    <>
      {!entries && !isLoading && !isOnline && (
        <InlineNotice icon='history' message={t('coins.history.offline')} />
      )}
      {isLoading && <Skeleton style={styles.skeleton} />}
      {entries && (
        <Card role='list' aria-label={t('coins.history.title')} style={styles.card}>
          {entries.map(entry => (
            <View key={entry.id} role='listitem'>
              <LedgerRow entry={entry} />
            </View>
          ))}
        </Card>
      )}
      {query.isError && isOnline && (
        <InlineNotice
          icon='history'
          message={t(`coins.history.${entries ? 'incomplete' : 'loadFailed'}`)}
          action={{
            label: t('common.retry'),
            onPress: query.isFetchNextPageError ? loadNextPage : () => void query.refetch(),
          }}
        />
      )}
      {query.hasNextPage && !query.isError && (
        <PillButton
          variant='tonal'
          label={t('coins.history.showMore')}
          isLoading={query.isFetchingNextPage}
          isDisabled={!isOnline}
          onPress={loadNextPage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  skeleton: { height: 120, borderRadius: RADII.card },
});
