import { unwrapResponse } from '@api/ApiClient';
import { AppError } from '@domain/AppError';

import type { KitchenContext } from '../Kitchen';
import {
  readStoredPage,
  writeStoredPage,
  type Snapshot,
  type SnapshotListName,
} from './storedPages';

export interface SnapshotPage {
  items: Snapshot[];
  nextCursor: string | null;
  /** True when the server was unreachable, and this is the first page as it was last loaded. */
  isStored: boolean;
}

const LIST_PATHS = { feed: '/plaza', account: '/account/snapshots' } as const;

export function isNetworkError(error: unknown): boolean {
  return error instanceof AppError && error.code === 'network_unreachable';
}

async function requestPage(
  { api }: KitchenContext,
  listName: SnapshotListName,
  cursor?: string
): Promise<SnapshotPage> {
  const page = await unwrapResponse(
    api.GET(LIST_PATHS[listName], { params: { query: { cursor } } })
  );
  return { ...page, isStored: false };
}

async function loadFirstPage(
  kitchen: KitchenContext,
  listName: SnapshotListName
): Promise<SnapshotPage> {
  try {
    const page = await requestPage(kitchen, listName);
    await kitchen.database.write(executor => writeStoredPage(executor, listName, page.items));
    return page;
  } catch (error) {
    const items =
      isNetworkError(error) &&
      (await kitchen.database.read(executor => readStoredPage(executor, listName)));
    if (!items) {
      throw error;
    }
    return { items, nextCursor: null, isStored: true };
  }
}

/** Returns one page, newest first. With `cursor` null it is the first, which also loads offline. */
export function loadSnapshotPage(
  kitchen: KitchenContext,
  listName: SnapshotListName,
  cursor: string | null
): Promise<SnapshotPage> {
  return cursor === null
    ? loadFirstPage(kitchen, listName)
    : requestPage(kitchen, listName, cursor);
}
