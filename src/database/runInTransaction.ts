import type { SqlConnection } from '@adapters/storage';

export async function runInTransaction<T>(
  connection: SqlConnection,
  job: () => Promise<T>
): Promise<T> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await job();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
