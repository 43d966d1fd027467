import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { buildRemakeListRows, type RemakeListRow } from '@domain/remakeList';
import { loadRemakePage, type RemakePage } from '@services/log/remakeListService';

import { useKitchen } from './useKitchen';

/**
 * The list holds one window of at most this many pages. That bounds its memory, and the work of
 * reloading it after a change, however far back the cook has gone.
 */
const WINDOW_PAGE_COUNT = 25;

type Cursor = RemakePage['nextCursor'];

interface RemakeWindow {
  rows: RemakeListRow[];
  /** Where the next window starts; null until this one is full. */
  olderCursor: Cursor;
}

export interface RemakeList {
  query: UseInfiniteQueryResult<RemakeWindow>;
  /** Changes when the rows are replaced instead of extended. */
  windowKey: string;
  showOlder: (() => void) | null;
  showNewer: (() => void) | null;
}

function selectWindow({ pages }: InfiniteData<RemakePage>): RemakeWindow {
  return {
    rows: buildRemakeListRows(pages.flatMap(page => page.comparisons)),
    olderCursor: pages[WINDOW_PAGE_COUNT - 1]?.nextCursor ?? null,
  };
}

export function useRemakeList(searchText: string): RemakeList {
  const kitchen = useKitchen();
  // The start of each window that the cook has moved to. Another search begins at the newest again.
  const [history, setHistory] = useState({ searchText, cursors: [] as Cursor[] });
  const cursors = history.searchText === searchText ? history.cursors : [];
  const startCursor = cursors.at(-1) ?? null;

  const query = useInfiniteQuery({
    queryKey: ['log', 'remakeList', searchText, startCursor],
    queryFn: ({ pageParam }) => loadRemakePage(kitchen, searchText, pageParam),
    initialPageParam: startCursor,
    getNextPageParam: (page, pages) => (pages.length < WINDOW_PAGE_COUNT ? page.nextCursor : null),
    select: selectWindow,
    placeholderData: keepPreviousData,
    gcTime: 0,
    // While another screen covers the list, edits only mark it stale; it reloads once, on return.
    enabled: useIsFocused(),
  });
  const olderCursor = query.isPlaceholderData ? null : (query.data?.olderCursor ?? null);

  return {
    query,
    windowKey: `${cursors.length}:${searchText}`,
    showOlder:
      olderCursor && (() => setHistory({ searchText, cursors: [...cursors, olderCursor] })),
    showNewer: startCursor && (() => setHistory({ searchText, cursors: cursors.slice(0, -1) })),
  };
}
