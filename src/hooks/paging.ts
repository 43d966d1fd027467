import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** By default a page fetch cancels a running refetch, which would leave the loaded pages stale. */
const JOIN_RUNNING_FETCH = { cancelRefetch: false };

/** Loads the next page, after the refetch if one is running. A failure shows in `query.error`. */
export function fetchNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage) {
    const refetch = query.isRefetching ? query.refetch(JOIN_RUNNING_FETCH) : Promise.resolve();
    void refetch.then(() => query.fetchNextPage(JOIN_RUNNING_FETCH));
  }
}
