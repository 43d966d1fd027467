import { useQuery } from '@tanstack/react-query';

import { fetchLedgerPage } from '@services/coins/ledgerService';

import { useKitchen } from './useKitchen';

export function useCoinBalance(): number | null {
  const kitchen = useKitchen();
  const ledger = useQuery({ queryKey: ['coins'], queryFn: () => fetchLedgerPage(kitchen, null) });
  return ledger.data?.balance ?? null;
}
