import { and, asc, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { DishFilter, DishSortOrder, DishSummary } from '@domain/dishList';
import type { Attempt, Dish } from '@domain/entities';
import { parseSearchTerms } from '@domain/search';

import type { Executor } from '../Database';
import { dishes, remakes } from '../schema/log';
import { buildNameMatch, buildRemakeMatch } from '../searchConditions';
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

function buildDishMatch(terms: string[]): SQL {
  // Reading the table in order takes half the time of visiting it dish by dish through an index.
  return sql`(${buildNameMatch(terms)} OR dishes.id IN (
    SELECT dish_id FROM remakes NOT INDEXED
    WHERE remakes.deletion_state IS NULL AND ${buildRemakeMatch(terms)}
  ))`;
}

function buildMatchedRemakeId(terms: string[]): SQL<string | null> {
  return sql`CASE WHEN NOT ${buildNameMatch(terms)} THEN (
    SELECT remakes.id FROM remakes
    WHERE dish_id = dishes.id AND remakes.deletion_state IS NULL AND ${buildRemakeMatch(terms)}
    ORDER BY cooked_on DESC, remakes.created_at DESC, remakes.id DESC LIMIT 1
  ) END`;
}

/** In a search, dishes whose name matches come first. */
export async function listDishSummaries(
  executor: Executor,
  { searchText, sortOrder }: DishFilter,
  page: { offset: number; limit: number }
): Promise<DishSummary[]> {
  const terms = parseSearchTerms(searchText);
  const sortKeys = [sql`NOT ${buildNameMatch(terms)}`, ...SORT_KEYS[sortOrder], asc(dishes.id)];
  // The page is chosen first, so that only its dishes have a thumbnail and a match looked up.
  const pageIds = executor
    .select({ id: dishes.id })
    .from(dishes)
    .where(and(isNull(dishes.deletionState), buildDishMatch(terms)))
    .orderBy(...sortKeys)
    .limit(page.limit)
    .offset(page.offset);
  const rows = await executor
    .select({
      id: dishes.id,
      name: dishes.name,
      remakeCount: dishes.remakeCount,
      lastCookedOn: dishes.lastCookedOn,
      thumbnailFileName,
      matchedRemakeId: buildMatchedRemakeId(terms),
    })
    .from(dishes)
    .where(inArray(dishes.id, pageIds))
    .orderBy(...sortKeys);
  const attempts = await findAttemptsById(
    executor,
    rows.map(row => row.matchedRemakeId)
  );
  return rows.map(({ matchedRemakeId, ...summary }) => ({
    ...summary,
    matchedAttempt: attempts.get(matchedRemakeId ?? '') ?? null,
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
