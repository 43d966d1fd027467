import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { startCoinRecovery } from '@services/coins/coinRecovery';
import {
  listUnrecordedSpends,
  refundSpends,
  type SpentExport,
} from '@services/exports/exportPayments';
import type { ExportOutcome } from '@services/exports/exportPipeline';

import { useAnnounceExport } from './useExports';
import { useKitchen } from './useKitchen';
import { announcePurchase } from './usePurchases';

/** Settles unfinished exports and purchases for as long as the caller is mounted. */
export function useCoinRecovery(): void {
  const kitchen = useKitchen();
  const announceExport = useAnnounceExport();
  const handleExport = useEffectEvent((outcome: ExportOutcome) => {
    // The cook did not ask for this run, so only a result is worth an interruption.
    if (outcome.status !== 'interrupted') {
      announceExport(outcome);
    }
  });

  useEffect(
    () =>
      startCoinRecovery(kitchen, {
        onExport: outcome => handleExport(outcome),
        onPurchase: announcePurchase,
      }),
    [kitchen]
  );
}

/** Read once a launch. Under the `coins` topic it would list another phone's every running export. */
export function useUnrecordedSpends(): SpentExport[] {
  const kitchen = useKitchen();
  const spends = useQuery({
    queryKey: ['unrecordedSpends'],
    queryFn: () => listUnrecordedSpends(kitchen),
  });
  return spends.data ?? [];
}

export function useRefundSpends(): UseMutationResult<void, Error, SpentExport[]> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: (spends: SpentExport[]) => refundSpends(kitchen, spends),
    meta: { showsErrorInline: true },
  });
}
