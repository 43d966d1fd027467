import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';

import type { KitchenContext } from '../Kitchen';

/** Why a paid purchase has not been credited. */
export type DeliveryProblem = 'undelivered' | 'otherKitchen' | 'rejected';

/** What the Coin pot says about purchases. The store and the server never depend on it. */
export interface PurchaseState {
  /** StoreKit lists no pending purchases, so the phone remembers them. Times are epoch milliseconds. */
  pendingPurchases: { productId: string; reportedAt: number }[];
  /** The server answers a replay like the original, so only this tells the two apart. */
  deliveredTransactionIds: string[];
  deliveryProblem: DeliveryProblem | null;
}

const PURCHASE_STATE: Setting<PurchaseState> = {
  key: 'purchases',
  defaultValue: { pendingPurchases: [], deliveredTransactionIds: [], deliveryProblem: null },
};

/** Neither store reports a declined purchase. An Ask to Buy request expires after 24 hours. */
const PENDING_LIFETIME_MS = 24 * 60 * 60 * 1000;

export async function loadPurchaseState(kitchen: KitchenContext): Promise<PurchaseState> {
  const state = await kitchen.database.read(executor => readSetting(executor, PURCHASE_STATE));
  const oldestTime = kitchen.adapters.getCurrentTime().getTime() - PENDING_LIFETIME_MS;
  const pendingPurchases = state.pendingPurchases.filter(item => item.reportedAt > oldestTime);
  return { ...state, pendingPurchases };
}

export async function savePurchaseState(
  kitchen: KitchenContext,
  state: PurchaseState
): Promise<void> {
  await kitchen.database.write(executor => writeSetting(executor, PURCHASE_STATE, state));
  kitchen.changes.emit({ topic: 'coins', origin: 'local' });
}
