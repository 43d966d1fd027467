import type { Unsubscribe } from '@adapters/network';
import { AppError } from '@domain/AppError';

import { resumeExports, type ExportOutcome } from '../exports/exportPipeline';
import type { Kitchen } from '../Kitchen';
import {
  deliverUnfinishedPurchases,
  handlePurchaseUpdate,
  type PurchaseOutcome,
} from './purchaseService';

interface RecoveryListeners {
  onExport(outcome: ExportOutcome): void;
  onPurchase(outcome: PurchaseOutcome): void;
}

/**
 * Settles unfinished exports and purchases now, on reconnect and on foreground, and delivers
 * the store's updates as they arrive. Whatever fails stays unfinished for the next occasion.
 */
export function startCoinRecovery(kitchen: Kitchen, listeners: RecoveryListeners): Unsubscribe {
  const { billing, network, lifecycle, crashReporter } = kitchen.adapters;
  let isStopped = false;

  /** After the stop, the listeners and the database belong to a session that has ended. */
  async function reportOutcomes<T>(
    task: Promise<T[]>,
    listener: (outcome: T) => void
  ): Promise<void> {
    try {
      const outcomes = await task;
      if (!isStopped) {
        outcomes.forEach(outcome => listener(outcome));
      }
    } catch (error) {
      if (!isStopped && !(error instanceof AppError)) {
        crashReporter.captureError(error);
      }
    }
  }

  function settleUnfinished(): void {
    if (network.connectivity.isOnline()) {
      void reportOutcomes(deliverUnfinishedPurchases(kitchen), listeners.onPurchase);
      void reportOutcomes(resumeExports(kitchen), listeners.onExport);
    }
  }

  const subscriptions = [
    billing.onUpdate(update => {
      const delivery = handlePurchaseUpdate(kitchen, update).then(outcome => [outcome]);
      void reportOutcomes(delivery, listeners.onPurchase);
    }),
    network.connectivity.subscribe(settleUnfinished),
    lifecycle.onForeground(settleUnfinished),
  ];
  settleUnfinished();

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
