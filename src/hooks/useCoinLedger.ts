import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  fetchLedgerPage,
  loadCachedLedger,
  loadEntryTitle,
  type LedgerEntry,
  type LedgerPage,
} from '@services/coins/ledgerService';

import { useKitchen } from './useKitchen';

export interface CoinLedger {
  /** The last known values until the server answers; null when it never has. */
  balance: number | null;
  entries: LedgerEntry[] | null;
  isLoading: boolean;
  query: UseInfiniteQueryResult<LedgerPage[]>;
}

export function useCoinLedger(): CoinLedger {
  const kitchen = useKitchen();
  const query = useInfiniteQuery({
    queryKey: ['coins', 'ledger'],
    queryFn: ({ pageParam }) => fetchLedgerPage(kitchen, pageParam),
    initialPageParam: null as LedgerPage['nextCursor'],
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages,
    staleTime: 0,
  });
  const cache = useQuery({
    queryKey: ['coins', 'cachedLedger'],
    queryFn: () => loadCachedLedger(kitchen),
    staleTime: 0,
  });

  const pages = query.data ?? (cache.data ? [cache.data] : null);
  return {
    balance: pages?.[0]?.balance ?? null,
    entries: pages?.flatMap(page => page.entries) ?? null,
    isLoading: !pages && (query.isPending || cache.isPending),
    query,
  };
}

/** The name of the dish or week that an entry paid for. */
export function useLedgerEntryTitle(entry: LedgerEntry): string | null {
  const kitchen = useKitchen();
  const title = useQuery({
    queryKey: ['log', 'ledgerEntryTitle', entry.sourceId],
    queryFn: () => loadEntryTitle(kitchen, entry),
  });
  return title.data ?? null;
}
