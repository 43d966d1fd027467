import { listComparisons } from '@database/repositories/remakeListRepository';
import type { RemakeCursor } from '@database/repositories/remakeRepository';
import type { Comparison } from '@domain/entities';

import type { KitchenContext } from '../Kitchen';

export const REMAKE_PAGE_SIZE = 20;

export interface RemakePage {
  comparisons: Comparison[];
  /** Null on the last page. */
  nextCursor: RemakeCursor | null;
}

/** Returns the remakes older than `before` that match `searchText`, newest first. */
export async function loadRemakePage(
  kitchen: KitchenContext,
  searchText: string,
  before: RemakeCursor | null
): Promise<RemakePage> {
  // One extra row tells whether another page follows.
  const rows = await kitchen.database.read(executor =>
    listComparisons(executor, searchText, { before, limit: REMAKE_PAGE_SIZE + 1 })
  );
  const comparisons = rows.slice(0, REMAKE_PAGE_SIZE);
  const last = rows.length > REMAKE_PAGE_SIZE ? comparisons.at(-1)?.remake : undefined;
  return {
    comparisons,
    nextCursor: last ? { cookedOn: last.cookedOn, createdAt: last.createdAt, id: last.id } : null,
  };
}
