import type { Billing, PurchaseUpdate, StoreTransaction } from '@adapters/billing';
import type { KeyValueStore } from '@adapters/storage';
import { AppError } from '@domain/AppError';

import type { SwitchStore } from '../switches/switchStore';

export interface FakeBilling extends Billing {
  /** With `isAppClosed`, no listener is called, so the app finds the purchases at its next launch. */
  approvePendingPurchases(options?: { isAppClosed?: boolean }): Promise<void>;
  /** Delivers the latest paid transaction again, as a store does when `finish` was lost. */
  replayLastPurchase(): Promise<void>;
}

interface Purchase {
  status: 'pending' | 'purchased' | 'finished';
  transaction: StoreTransaction;
}

const STORAGE_KEY = 'dev.purchases';

const DISPLAY_PRICES: Record<string, string> = {
  coins_20: '$0.99',
  coins_45: '$1.99',
  coins_70: '$2.99',
  coins_125: '$4.99',
  coins_210: '$7.99',
  coins_280: '$9.99',
  coins_450: '$14.99',
  coins_640: '$19.99',
  coins_1000: '$29.99',
};

function toUpdate({ status, transaction }: Purchase): PurchaseUpdate {
  return status === 'pending'
    ? { status, productId: transaction.productId }
    : { status: 'purchased', transaction };
}

/** A store whose receipts only the dev server accepts. Its purchases persist in `storage`. */
export async function createFakeBilling(
  storage: KeyValueStore,
  switches: SwitchStore,
  createId: () => string
): Promise<FakeBilling> {
  const purchases = JSON.parse((await storage.get(STORAGE_KEY)) ?? '[]') as Purchase[];
  const listeners = new Set<(update: PurchaseUpdate) => void>();

  const savePurchases = (): Promise<void> => storage.set(STORAGE_KEY, JSON.stringify(purchases));
  const emitUpdate = (purchase: Purchase): void =>
    listeners.forEach(listener => listener(toUpdate(purchase)));

  function assertAvailable(): void {
    if (switches.getState().purchaseOutcome === 'unavailable') {
      throw new AppError('store_unavailable', 'purchaseOutcome is "unavailable"');
    }
  }

  return {
    async listPacks(productIds) {
      assertAvailable();
      return productIds.flatMap(productId => {
        const displayPrice = DISPLAY_PRICES[productId];
        return displayPrice ? [{ productId, displayPrice }] : [];
      });
    },
    async buy(productId, kitchenId) {
      assertAvailable();
      const { purchaseOutcome } = switches.getState();
      if (purchaseOutcome === 'cancel') return { status: 'cancelled' };
      if (purchaseOutcome === 'fail') {
        throw new AppError('purchase_failed', 'purchaseOutcome is "fail"');
      }
      const transactionId = createId();
      const receipt = `fake-receipt:${transactionId}:${productId}:${kitchenId}`;
      const purchase: Purchase = {
        status: purchaseOutcome === 'pending' ? 'pending' : 'purchased',
        transaction: { store: 'appStore', transactionId, productId, receipt },
      };
      purchases.push(purchase);
      await savePurchases();
      return toUpdate(purchase);
    },
    onUpdate(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async listUnfinished() {
      assertAvailable();
      return purchases.filter(({ status }) => status !== 'finished').map(toUpdate);
    },
    async finish({ transactionId }) {
      const purchase = purchases.find(item => item.transaction.transactionId === transactionId);
      if (purchase) purchase.status = 'finished';
      await savePurchases();
    },
    async approvePendingPurchases({ isAppClosed = false } = {}) {
      const approvedPurchases = purchases.filter(({ status }) => status === 'pending');
      for (const purchase of approvedPurchases) purchase.status = 'purchased';
      await savePurchases();
      if (!isAppClosed) approvedPurchases.forEach(emitUpdate);
    },
    async replayLastPurchase() {
      const purchase = purchases.findLast(({ status }) => status !== 'pending');
      if (!purchase) throw new Error('there is no paid purchase to replay');
      purchase.status = 'purchased';
      await savePurchases();
      emitUpdate(purchase);
    },
  };
}
