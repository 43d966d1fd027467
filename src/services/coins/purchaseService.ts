import type { PurchaseUpdate, StoreTransaction } from '@adapters/billing';
import { unwrapResponse } from '@api/ApiClient';
import { ApiError } from '@api/ApiError';

import type { KitchenContext } from '../Kitchen';
import { createKitchenQueue } from './createKitchenQueue';
import { loadPurchaseState, savePurchaseState, type DeliveryProblem } from './purchaseState';

export interface CoinPack {
  productId: string;
  coinCount: number;
  /** Null when the store does not offer the pack. */
  displayPrice: string | null;
}

export type PurchaseOutcome =
  | { status: 'credited'; coinCount: number }
  | { status: 'alreadyCredited' | 'pending' | 'cancelled' | DeliveryProblem };

const REMEMBERED_TRANSACTION_COUNT = 50;

/** Android returns to the foreground as `buy` resolves, so one purchase can arrive twice at once. */
const enqueueJob = createKitchenQueue();

/** Returns the server's packs in order. An unavailable store leaves them without prices. */
export async function loadCoinPacks(kitchen: KitchenContext): Promise<CoinPack[]> {
  const packs = await unwrapResponse(kitchen.api.GET('/coins/packs'));
  const [listing] = await Promise.allSettled([
    kitchen.adapters.billing.listPacks(packs.map(pack => pack.productId)),
  ]);
  const storePacks = listing.status === 'fulfilled' ? listing.value : [];
  return packs
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map(({ productId, coins }) => ({
      productId,
      coinCount: coins,
      displayPrice: storePacks.find(pack => pack.productId === productId)?.displayPrice ?? null,
    }));
}

function getDeliveryProblem(error: unknown): DeliveryProblem {
  const code = error instanceof ApiError ? error.code : null;
  if (code === 'receipt_for_another_kitchen') {
    return 'otherKitchen';
  }
  return code === 'invalid_receipt' ? 'rejected' : 'undelivered';
}

async function recordPendingPurchase(kitchen: KitchenContext, productId: string): Promise<void> {
  const state = await loadPurchaseState(kitchen);
  const others = state.pendingPurchases.filter(item => item.productId !== productId);
  const reportedAt = kitchen.adapters.getCurrentTime().getTime();
  await savePurchaseState(kitchen, {
    ...state,
    pendingPurchases: [...others, { productId, reportedAt }],
  });
}

/** Finishes the transaction only after the server confirms. Until then the store keeps reporting it. */
async function deliverTransaction(
  kitchen: KitchenContext,
  transaction: StoreTransaction
): Promise<PurchaseOutcome> {
  const { billing, crashReporter } = kitchen.adapters;
  const { store, productId, receipt, transactionId } = transaction;
  const state = await loadPurchaseState(kitchen);
  const pendingPurchases = state.pendingPurchases.filter(item => item.productId !== productId);

  const [verification] = await Promise.allSettled([
    unwrapResponse(kitchen.api.POST('/purchases/verify', { body: { store, productId, receipt } })),
  ]);
  if (verification.status === 'rejected') {
    const deliveryProblem = getDeliveryProblem(verification.reason);
    await savePurchaseState(kitchen, { ...state, pendingPurchases, deliveryProblem });
    return { status: deliveryProblem };
  }

  // The coins are credited either way; an unfinished transaction only comes back as a replay.
  await billing.finish(transaction).catch(crashReporter.captureError);
  if (state.deliveredTransactionIds.includes(transactionId)) {
    return { status: 'alreadyCredited' };
  }
  await savePurchaseState(kitchen, {
    pendingPurchases,
    deliveryProblem: null,
    deliveredTransactionIds: [...state.deliveredTransactionIds, transactionId].slice(
      -REMEMBERED_TRANSACTION_COUNT
    ),
  });
  return { status: 'credited', coinCount: verification.value.creditedCoinCount };
}

async function applyUpdate(
  kitchen: KitchenContext,
  update: PurchaseUpdate
): Promise<PurchaseOutcome> {
  if (update.status === 'purchased') {
    return deliverTransaction(kitchen, update.transaction);
  }
  await recordPendingPurchase(kitchen, update.productId);
  return { status: 'pending' };
}

export function handlePurchaseUpdate(
  kitchen: KitchenContext,
  update: PurchaseUpdate
): Promise<PurchaseOutcome> {
  return enqueueJob(kitchen, () => applyUpdate(kitchen, update));
}

/** Rejects with `store_unavailable` or `purchase_failed` when the store took no payment. */
export async function buyPack(
  kitchen: KitchenContext,
  productId: string
): Promise<PurchaseOutcome> {
  const result = await kitchen.adapters.billing.buy(productId, kitchen.id);
  return result.status === 'cancelled' ? result : handlePurchaseUpdate(kitchen, result);
}

export function deliverUnfinishedPurchases(kitchen: KitchenContext): Promise<PurchaseOutcome[]> {
  return enqueueJob(kitchen, async () => {
    const updates = await kitchen.adapters.billing.listUnfinished();
    const state = await loadPurchaseState(kitchen);
    // A problem ends without a delivery when the store withdraws the purchase, as on a refund.
    if (state.deliveryProblem && updates.every(update => update.status === 'pending')) {
      await savePurchaseState(kitchen, { ...state, deliveryProblem: null });
    }
    const outcomes: PurchaseOutcome[] = [];
    for (const update of updates) {
      outcomes.push(await applyUpdate(kitchen, update));
    }
    return outcomes;
  });
}
