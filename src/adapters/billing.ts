import type { Unsubscribe } from './network';

export interface StorePack {
  productId: string;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
}

export interface StoreTransaction {
  store: 'appStore' | 'playStore';
  transactionId: string;
  productId: string;
  /** The App Store's signed transaction, or the Play purchase token. */
  receipt: string;
}

export type PurchaseUpdate =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending'; productId: string };

export type PurchaseResult = PurchaseUpdate | { status: 'cancelled' };

/** The platform's store. Methods reject with the `AppError` code `store_unavailable` or `purchase_failed`. */
export interface Billing {
  listPacks(productIds: string[]): Promise<StorePack[]>;
  /** The store writes `kitchenId` into the receipt. */
  buy(productId: string, kitchenId: string): Promise<PurchaseResult>;
  /** Reports purchases that change outside a `buy` call, such as an approved pending one. */
  onUpdate(listener: (update: PurchaseUpdate) => void): Unsubscribe;
  listUnfinished(): Promise<PurchaseUpdate[]>;
  /** Call only after the server has credited the transaction; the store then stops reporting it. */
  finish(transaction: StoreTransaction): Promise<void>;
}
