import { and, asc, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { DishFilter, DishSortOrder, DishSummary } from '@domain/dishList';
import type { Attempt, Dish } from '@domain/entities';
import { parseSearchTerms } from '@domain/search';

import type { Executor } from '../Database';
import { dishes, remakes } from '../schema/log';
import { mapDishRow } from './dishRepository';
import { findAttempt, findAttemptsById } from './remakeRepository';

const SORT_KEYS: Record<DishSortOrder, SQL[]> = {
  // A dish without remakes sorts by the day it was added, so that a new one is in view.
  lastCooked: [
    desc(sql`coalesce(${dishes.lastCookedOn}, date(${dishes.createdAt}, 'localtime'))`),
    desc(dishes.createdAt),
  ],
  name: [asc(dishes.searchName)],
  remakeCount: [desc(dishes.remakeCount), asc(dishes.searchName)],
};

const thumbnailFileName = sql<string | null>`coalesce(
  dishes.cover_thumbnail_file_name,
  (SELECT thumbnail_file_name FROM remakes WHERE remakes.id = dishes.latest_remake_id)
)`;

/** `instr` has no wildcards, so `%` and `_` in a term match only themselves. */
function buildSearch(terms: string[]): { isNameMatch: SQL; matchedRemakeId: SQL<string | null> } {
  const isInName = (term: string) => sql`instr(dishes.search_name, ${term})`;
  const isInRemake = (term: string) => sql`(${isInName(term)} OR instr(search_text, ${term}))`;
  const isNameMatch = and(...terms.map(isInName)) ?? sql`TRUE`;
  return {
    isNameMatch,
    matchedRemakeId: sql`CASE WHEN NOT ${isNameMatch} THEN (
      SELECT remakes.id FROM remakes
      WHERE dish_id = dishes.id AND remakes.deletion_state IS NULL
        AND ${and(...terms.map(isInRemake)) ?? sql`TRUE`}
      ORDER BY cooked_on DESC, remakes.created_at DESC, remakes.id DESC LIMIT 1
    ) END`,
  };
}

/** In a search, dishes whose name matches come first. */
export async function listDishSummaries(
  executor: Executor,
  { searchText, sortOrder }: DishFilter,
  page: { offset: number; limit: number }
): Promise<DishSummary[]> {
  const { isNameMatch, matchedRemakeId } = buildSearch(parseSearchTerms(searchText));
  const rows = await executor
    .select({
      id: dishes.id,
      name: dishes.name,
      remakeCount: dishes.remakeCount,
      lastCookedOn: dishes.lastCookedOn,
      thumbnailFileName,
      matchedRemakeId,
    })
    .from(dishes)
    .where(and(isNull(dishes.deletionState), sql`(${isNameMatch} OR ${matchedRemakeId} NOT NULL)`))
    .orderBy(sql`NOT ${isNameMatch}`, ...SORT_KEYS[sortOrder], asc(dishes.id))
    .limit(page.limit)
    .offset(page.offset);
  const attempts = await findAttemptsById(
    executor,
    rows.map(row => row.matchedRemakeId)
  );
  return rows.map(({ matchedRemakeId: remakeId, ...summary }) => ({
    ...summary,
    matchedAttempt: (remakeId && attempts.get(remakeId)) || null,
  }));
}

export async function findDishesById(
  executor: Executor,
  dishIds: string[]
): Promise<Map<string, Dish>> {
  const rows = await executor
    .select()
    .from(dishes)
    .where(and(inArray(dishes.id, dishIds), isNull(dishes.deletionState)));
  return new Map(rows.map(row => [row.id, mapDishRow(row)]));
}

export async function findFirstAttempt(
  executor: Executor,
  dishId: string
): Promise<Attempt | null> {
  const row = await executor
    .select({ id: remakes.id })
    .from(remakes)
    .where(and(eq(remakes.dishId, dishId), isNull(remakes.deletionState)))
    .orderBy(asc(remakes.cookedOn), asc(remakes.createdAt), asc(remakes.id))
    .limit(1)
    .get();
  return findAttempt(executor, row?.id ?? null);
}
