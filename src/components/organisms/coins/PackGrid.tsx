import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@components/atomic/Skeleton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { InlineNotice } from '@components/molecules/InlineNotice';
import { useIsOnline } from '@hooks/useIsOnline';
import { useBuyPack, useCoinPacks, usePurchaseState } from '@hooks/usePurchases';
import { SPACING } from '@styles/metrics';

import { DeliveryNotice } from './DeliveryNotice';
import { PACK_TILE_FRAME, PackTile } from './PackTile';

const SKELETON_COUNT = 9;

/** The coin packs, with the state of the store and of the purchases under way. */
export function PackGrid(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const packs = useCoinPacks();
  const purchase = useBuyPack();
  const purchaseState = usePurchaseState();

  const pendingProductIds = purchaseState?.pendingPurchases.map(item => item.productId) ?? [];
  const isStoreUnavailable = packs.data?.every(pack => pack.displayPrice === null);
  const reloadPacks = () => void packs.refetch();

  function renderAvailabilityNotice(): ReactElement | null {
    if (!isOnline) {
      return <InlineNotice icon='cloud-off-outline' message={t('coins.packs.offline')} />;
    }
    if (packs.isError) {
      return <ErrorNotice error={packs.error} onRetry={reloadPacks} />;
    }
    return isStoreUnavailable ? (
      <InlineNotice
        tone='warning'
        icon='store-off-outline'
        message={t('coins.packs.storeUnavailable')}
        action={{ label: t('common.retry'), onPress: reloadPacks }}
      />
    ) : null;
  }

  return (
    <>
      {renderAvailabilityNotice()}
      {packs.isPending && isOnline && (
        <View accessible role='progressbar' aria-label={t('common.loading')} style={styles.grid}>
          {Array.from({ length: SKELETON_COUNT }, (_, index) => (
            <Skeleton key={index} style={PACK_TILE_FRAME} />
          ))}
        </View>
      )}
      {packs.data && (
        <View style={styles.grid}>
          {packs.data.map(pack => {
            const isBuying = purchase.isPending && purchase.variables === pack.productId;
            return (
              <PackTile
                key={pack.productId}
                pack={pack}
                isPending={pendingProductIds.includes(pack.productId)}
                isBuying={isBuying}
                isDisabled={!isOnline || (purchase.isPending && !isBuying)}
                onPress={() => purchase.mutate(pack.productId)}
              />
            );
          })}
        </View>
      )}
      {purchase.isError && <ErrorNotice error={purchase.error} />}
      {purchase.data?.status === 'cancelled' && (
        <InlineNotice message={t('coins.purchase.cancelled')} />
      )}
      {purchaseState?.deliveryProblem && <DeliveryNotice problem={purchaseState.deliveryProblem} />}
      {pendingProductIds.length > 0 && (
        <InlineNotice tone='warning' icon='clock-outline' message={t('coins.purchase.pending')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
