import { not, sql, type Column, type SQL } from 'drizzle-orm';

import type { Executor } from '../Database';
import { drafts } from '../schema/drafts';
import { dishes, pins, remakes } from '../schema/log';
import { cleanupCandidates, syncEntries } from '../schema/sync';
import { isInList } from '../statements';

/** Each branch is an index lookup. */
function isNamedByRow(fileName: Column | string): SQL {
  return sql`(
    EXISTS (SELECT 1 FROM ${remakes} WHERE photo_file_name = ${fileName})
    OR EXISTS (SELECT 1 FROM ${remakes} WHERE thumbnail_file_name = ${fileName})
    OR EXISTS (SELECT 1 FROM ${dishes} WHERE cover_file_name = ${fileName})
    OR EXISTS (SELECT 1 FROM ${dishes} WHERE cover_thumbnail_file_name = ${fileName})
    OR EXISTS (SELECT 1 FROM ${pins} WHERE voice_file_name = ${fileName})
  )`;
}

function isNamedByDraftOrConflict(fileName: Column | string): SQL {
  return sql`(
    EXISTS (SELECT 1 FROM ${drafts} WHERE ${fileName} IN (photo_file_name, thumbnail_file_name))
    OR EXISTS (SELECT 1 FROM ${syncEntries} WHERE conflict IS NOT NULL AND instr(conflict, ${fileName}))
  )`;
}

export async function isFileNamed(executor: Executor, fileName: string): Promise<boolean> {
  const [isNamed] = await executor.get<[number]>(
    sql`SELECT ${isNamedByRow(fileName)} OR ${isNamedByDraftOrConflict(fileName)}`
  );
  return isNamed === 1;
}

export async function addCleanupCandidates(executor: Executor, fileNames: string[]): Promise<void> {
  await executor.run(
    sql`INSERT OR IGNORE INTO ${cleanupCandidates} SELECT value FROM json_each(${JSON.stringify(fileNames)})`
  );
}

/** Must precede every write that overwrites or removes these dishes. */
export async function addDishFilesAsCandidates(
  executor: Executor,
  dishIds: string[]
): Promise<void> {
  const coveredDishes = sql`${dishes} WHERE ${isInList(dishes.id, dishIds)} AND cover_file_name IS NOT NULL`;
  await executor.run(sql`
    INSERT OR IGNORE INTO ${cleanupCandidates}
    SELECT cover_file_name FROM ${coveredDishes}
    UNION ALL SELECT cover_thumbnail_file_name FROM ${coveredDishes}`);
}

/** Must precede every write that overwrites or removes these remakes. */
export async function addRemakeFilesAsCandidates(
  executor: Executor,
  remakeIds: string[]
): Promise<void> {
  await executor.run(sql`
    INSERT OR IGNORE INTO ${cleanupCandidates}
    SELECT photo_file_name FROM ${remakes} WHERE ${isInList(remakes.id, remakeIds)}
    UNION ALL SELECT thumbnail_file_name FROM ${remakes} WHERE ${isInList(remakes.id, remakeIds)}
    UNION ALL SELECT voice_file_name FROM ${pins}
      WHERE ${isInList(pins.remakeId, remakeIds)} AND +voice_file_name IS NOT NULL`);
}

/**
 * Forgets the candidates that a row names, and returns those that nothing names. A file of a draft
 * or a conflict stays a candidate, because those end without adding their files again.
 */
export async function collectUnnamedFiles(executor: Executor): Promise<string[]> {
  const { fileName } = cleanupCandidates;
  await executor.delete(cleanupCandidates).where(isNamedByRow(fileName));
  const rows = await executor
    .select()
    .from(cleanupCandidates)
    .where(not(isNamedByDraftOrConflict(fileName)));
  return rows.map(row => row.fileName);
}

export async function removeCleanupCandidates(
  executor: Executor,
  fileNames: string[]
): Promise<void> {
  await executor.delete(cleanupCandidates).where(isInList(cleanupCandidates.fileName, fileNames));
}
