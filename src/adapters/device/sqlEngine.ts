import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlEngine, SqlValue } from '../storage';

async function runQuery(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[]
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    rows = await result.getAllAsync();
  } catch (error) {
    // `finalizeAsync` rejects after a failed step, which would replace `error`.
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

export const sqlEngine: SqlEngine = {
  async open(databaseName) {
    const database = await openDatabaseAsync(databaseName);
    return {
      query: (sql, parameters) => runQuery(database, sql, parameters),
      executeScript: sql => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },
  delete: databaseName => deleteDatabaseAsync(databaseName),
};
