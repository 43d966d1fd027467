import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export function fetchNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage) {
    // By default a page fetch cancels a running refetch, which would leave the loaded pages stale.
    void query.fetchNextPage({ cancelRefetch: false });
  }
}
