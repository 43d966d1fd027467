import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadAccount, type Account } from '@services/accountService';

import { useKitchen } from './useKitchen';

const ACCOUNT_STALE_TIME_MS = 30_000;

export function useAccount(): UseQueryResult<Account> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['account'],
    queryFn: () => loadAccount(kitchen),
    staleTime: ACCOUNT_STALE_TIME_MS,
  });
}
