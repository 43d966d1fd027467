import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  isNetworkError,
  loadSnapshotPage,
  type SnapshotPage,
} from '@services/plaza/snapshotListService';
import type { Snapshot, SnapshotListName } from '@services/plaza/storedPages';

import { useIsOnline } from './useIsOnline';
import { useKitchen } from './useKitchen';
import { useSnapshotImagePrefetch } from './useSnapshotImage';

export type { Snapshot };
export type SnapshotPages = InfiniteData<SnapshotPage>;

export interface SnapshotListState {
  query: UseInfiniteQueryResult<SnapshotPages>;
  snapshots: Snapshot[];
  /** True without a connection, and when the server could not be reached over one. */
  isOffline: boolean;
  isRefreshing: boolean;
  /** Loads the first page again and drops the later ones. */
  refresh(): void;
}

const FEED_STALE_TIME_MS = 60_000;

function getStaleTime(listName: SnapshotListName, pages: SnapshotPage[]): number {
  // A reload would move the posts under a cook who has scrolled past the first page.
  if (listName === 'feed' && pages.length > 1) {
    return Infinity;
  }
  return listName === 'account' || pages[0]?.isStored ? 0 : FEED_STALE_TIME_MS;
}

export function useSnapshotList(listName: SnapshotListName): SnapshotListState {
  const kitchen = useKitchen();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = ['plaza', listName];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadSnapshotPage(kitchen, listName, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    staleTime: ({ state }) => getStaleTime(listName, state.data?.pages ?? []),
    // A tab stays mounted; this reloads a stale list when the cook returns to it, and only then.
    enabled: useIsFocused(),
  });
  const refresh = useMutation({
    async mutationFn() {
      queryClient.setQueryData<SnapshotPages>(
        queryKey,
        data => data && { pages: data.pages.slice(0, 1), pageParams: [null] }
      );
      await query.refetch();
    },
  });

  const firstPage = query.data?.pages[0];
  useSnapshotImagePrefetch(firstPage?.isStored ? undefined : firstPage?.items);

  return {
    query,
    snapshots: query.data?.pages.flatMap(page => page.items) ?? [],
    isOffline: !isOnline || (firstPage ? firstPage.isStored : isNetworkError(query.error)),
    isRefreshing: refresh.isPending,
    refresh: () => refresh.mutate(),
  };
}
