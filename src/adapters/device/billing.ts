import { AppError } from '@domain/AppError';

import type { StoreBillingModule } from '../../../modules/store-billing';
import type { Billing } from '../billing';
import { getErrorCode } from './errorCodes';

/** `storeModule` is null in a binary that was built without it; the store is then unavailable. */
export function createBilling(storeModule: StoreBillingModule | null): Billing {
  async function callStore<Result>(
    call: (module: StoreBillingModule) => Promise<Result>
  ): Promise<Result> {
    if (!storeModule) {
      throw new AppError('store_unavailable', 'the StoreBilling native module is not linked');
    }
    try {
      return await call(storeModule);
    } catch (cause) {
      const nativeCode = getErrorCode(cause);
      const code = nativeCode === 'ERR_STORE_UNAVAILABLE' ? 'store_unavailable' : 'purchase_failed';
      throw new AppError(code, `the store rejected the call with ${nativeCode}`, { cause });
    }
  }

  return {
    listPacks: productIds => callStore(module => module.listPacks(productIds)),
    buy: (productId, kitchenId) => callStore(module => module.buy(productId, kitchenId)),
    listUnfinished: () => callStore(module => module.listUnfinished()),
    finish: transaction => callStore(module => module.finish(transaction.transactionId)),
    onUpdate(listener) {
      const subscription = storeModule?.addListener('onPurchaseUpdate', listener);
      return () => subscription?.remove();
    },
  };
}
