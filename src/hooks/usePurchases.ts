import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  buyPack,
  deliverUnfinishedPurchases,
  loadCoinPacks,
  type CoinPack,
  type PurchaseOutcome,
} from '@services/coins/purchaseService';
import { loadPurchaseState, type PurchaseState } from '@services/coins/purchaseState';
import { showSnackbar } from '@stores/snackbarStore';
import { i18n } from '@translations/i18n';

import { useKitchen } from './useKitchen';

/** Only a credit interrupts the cook. The Coin pot shows every other outcome. */
export function announcePurchase(outcome: PurchaseOutcome): void {
  if (outcome.status === 'credited') {
    const count = outcome.coinCount;
    showSnackbar({
      text:
        count > 0
          ? i18n.t('coins.purchase.credited', { count })
          : i18n.t('coins.purchase.creditedNothing'),
    });
  }
}

/** No change topic affects the packs. The store's prices are read again on each visit. */
export function useCoinPacks(): UseQueryResult<CoinPack[]> {
  const kitchen = useKitchen();
  return useQuery({ queryKey: ['coinPacks'], queryFn: () => loadCoinPacks(kitchen), staleTime: 0 });
}

export function usePurchaseState(): PurchaseState | undefined {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['coins', 'purchaseState'],
    queryFn: () => loadPurchaseState(kitchen),
    staleTime: 0,
  }).data;
}

/** Takes a product id. */
export function useBuyPack(): UseMutationResult<PurchaseOutcome, Error, string> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: (productId: string) => buyPack(kitchen, productId),
    onSuccess: announcePurchase,
    meta: { showsErrorInline: true },
  });
}

export function useDeliverPurchases(): UseMutationResult<PurchaseOutcome[], Error, void> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: () => deliverUnfinishedPurchases(kitchen),
    onSuccess: outcomes => outcomes.forEach(announcePurchase),
  });
}
