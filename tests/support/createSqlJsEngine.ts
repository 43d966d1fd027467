import initializeSqlJs, { type Database } from 'sql.js';

import type { SqlEngine, SqlValue } from '@adapters/storage';

let sqlJs: ReturnType<typeof initializeSqlJs> | undefined;

/**
 * Real SQLite in memory. `open` copies the committed state of the name's previous connection, so a
 * restart without a `close` loses exactly the open transaction.
 */
export function createSqlJsEngine(databases: Map<string, Database>): SqlEngine {
  return {
    async open(databaseName) {
      const { Database } = await (sqlJs ??= initializeSqlJs());
      const database = new Database(databases.get(databaseName)?.export());
      databases.set(databaseName, database);
      let isClosed = false;

      function getOpenDatabase() {
        if (isClosed) throw new Error(`database "${databaseName}" is closed`);
        return database;
      }

      return {
        async query(sql, parameters) {
          const statement = getOpenDatabase().prepare(sql, parameters);
          try {
            const rows: SqlValue[][] = [];
            while (statement.step()) rows.push([...statement.get()] as SqlValue[]);
            return rows;
          } finally {
            statement.free();
          }
        },
        executeScript: async sql => void getOpenDatabase().exec(sql),
        close: async () => void (isClosed = true),
      };
    },
    delete: async databaseName => void databases.delete(databaseName),
  };
}
