import { and, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { Attempt, Pin, Remake } from '@domain/entities';
import { normalizeSearchText } from '@domain/text';

import type { Executor } from '../Database';
import { remakes } from '../schema/log';
import { buildUpsertAssignments, isInList, splitIntoBatches } from '../statements';
import { addRemakeFilesAsCandidates } from './cleanupRepository';
import { updateDishSummaries } from './dishRepository';
import { listPinsByRemake, replacePins } from './pinRepository';

/** A remake's sort key. Attempts are numbered, and "previous" is decided, in this order. */
export type RemakeCursor = Pick<Remake, 'cookedOn' | 'createdAt' | 'id'>;

export interface AttemptQuery {
  where?: SQL;
  /** Selects only remakes older than this one. */
  before?: RemakeCursor | null;
  limit?: number;
}

/** Counts back from the dish's total, so that recent attempts cost the same however many precede them. */
const attemptNumber = sql<number>`(SELECT remake_count FROM dishes WHERE dishes.id = remakes.dish_id) - (
  SELECT count(*) FROM remakes AS later
  WHERE later.dish_id = remakes.dish_id AND later.deletion_state IS NULL
    AND (later.cooked_on, later.created_at, later.id)
      > (remakes.cooked_on, remakes.created_at, remakes.id)
)`;

const ATTEMPT_COLUMNS = { ...getTableColumns(remakes), attemptNumber };

function mapRemakeRow(row: typeof remakes.$inferSelect, pins: Pin[]): Remake {
  return {
    id: row.id,
    dishId: row.dishId,
    cookedOn: row.cookedOn,
    photo: {
      fileName: row.photoFileName,
      thumbnailFileName: row.thumbnailFileName,
      width: row.photoWidth,
      height: row.photoHeight,
    },
    pantryNote: row.pantryNote,
    methodNote: row.methodNote,
    vsLastNote: row.vsLastNote,
    referenceRemakeId: row.referenceRemakeId,
    crop: row.crop,
    alignment: row.alignment,
    qualityRatings: row.qualityRatings,
    pins,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

function buildRemakeRow(remake: Remake): typeof remakes.$inferInsert {
  const { photo, pantryNote, methodNote, vsLastNote } = remake;
  const pinTexts = remake.pins.flatMap(pin => [pin.label, pin.note ?? '']);
  return {
    id: remake.id,
    dishId: remake.dishId,
    cookedOn: remake.cookedOn,
    photoFileName: photo.fileName,
    thumbnailFileName: photo.thumbnailFileName,
    photoWidth: photo.width,
    photoHeight: photo.height,
    pantryNote,
    methodNote,
    vsLastNote,
    searchText: normalizeSearchText([pantryNote, methodNote, vsLastNote, ...pinTexts].join('\n')),
    referenceRemakeId: remake.referenceRemakeId,
    crop: remake.crop,
    alignment: remake.alignment,
    qualityRatings: remake.qualityRatings,
    createdAt: remake.createdAt,
    updatedAt: remake.updatedAt,
  };
}

async function mapAttemptRows(
  executor: Executor,
  rows: (typeof remakes.$inferSelect & { attemptNumber: number })[]
): Promise<Attempt[]> {
  const pinsByRemakeId = await listPinsByRemake(
    executor,
    rows.map(row => row.id)
  );
  return rows.map(row => ({
    ...mapRemakeRow(row, pinsByRemakeId.get(row.id) ?? []),
    attemptNumber: row.attemptNumber,
    syncState: row.syncState,
  }));
}

/** Lists remakes that are not deleted, newest first, with their pins and attempt numbers. */
export async function listAttempts(executor: Executor, query: AttemptQuery): Promise<Attempt[]> {
  const { where, before, limit = -1 } = query;
  const isOlder = before
    ? sql`(${remakes.cookedOn}, ${remakes.createdAt}, ${remakes.id}) < (${before.cookedOn}, ${before.createdAt}, ${before.id})`
    : undefined;
  const rows = await executor
    .select(ATTEMPT_COLUMNS)
    .from(remakes)
    .where(and(isNull(remakes.deletionState), where, isOlder))
    .orderBy(desc(remakes.cookedOn), desc(remakes.createdAt), desc(remakes.id))
    .limit(limit);
  return mapAttemptRows(executor, rows);
}

export function listDishAttempts(
  executor: Executor,
  dishId: string,
  page: Omit<AttemptQuery, 'where'>
): Promise<Attempt[]> {
  return listAttempts(executor, { ...page, where: eq(remakes.dishId, dishId) });
}

/** Null ids and missing or deleted remakes have no entry in the result. */
export async function findAttemptsById(
  executor: Executor,
  remakeIds: (string | null)[]
): Promise<Map<string, Attempt>> {
  const ids = remakeIds.filter(id => id !== null);
  if (ids.length === 0) {
    return new Map();
  }
  const rows = await executor
    .select(ATTEMPT_COLUMNS)
    .from(remakes)
    // The unary plus stops the planner from scanning `remakes_by_date`, which begins with this column.
    .where(and(inArray(remakes.id, ids), sql`+${remakes.deletionState} IS NULL`));
  const attempts = await mapAttemptRows(executor, rows);
  return new Map(attempts.map(attempt => [attempt.id, attempt]));
}

export async function findAttempt(
  executor: Executor,
  remakeId: string | null
): Promise<Attempt | null> {
  const [attempt] = (await findAttemptsById(executor, [remakeId])).values();
  return attempt ?? null;
}

/** Includes remakes whose deletion has not been synced. */
export async function listStoredRemakes(
  executor: Executor,
  remakeIds: string[]
): Promise<Remake[]> {
  const rows = await executor.select().from(remakes).where(isInList(remakes.id, remakeIds));
  const pinsByRemakeId = await listPinsByRemake(executor, remakeIds);
  return rows.map(row => mapRemakeRow(row, pinsByRemakeId.get(row.id) ?? []));
}

export async function listDishIdsOfRemakes(
  executor: Executor,
  remakeIds: string[]
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ dishId: remakes.dishId })
    .from(remakes)
    .where(isInList(remakes.id, remakeIds));
  return rows.map(row => row.dishId);
}

/** Inserts or overwrites the remakes' content and pins. Sync columns keep their values. */
export async function upsertRemakes(executor: Executor, records: Remake[]): Promise<void> {
  const ids = records.map(remake => remake.id);
  // A remake that is recovered from a deleted dish moves to another one.
  const previousDishIds = await listDishIdsOfRemakes(executor, ids);
  await addRemakeFilesAsCandidates(executor, ids);
  for (const batch of splitIntoBatches(records.map(buildRemakeRow))) {
    await executor
      .insert(remakes)
      .values(batch)
      .onConflictDoUpdate({ target: remakes.id, set: buildUpsertAssignments(batch[0] ?? {}) });
  }
  await replacePins(executor, records);
  await updateDishSummaries(executor, [...previousDishIds, ...records.map(({ dishId }) => dishId)]);
}
