import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@adapters/storage';
import { createJobQueue } from '@domain/jobQueue';

import { applyMigrations } from './applyMigrations';
import { runInTransaction } from './runInTransaction';

/** What repositories run their statements on. */
export type Executor = SqliteRemoteDatabase;

/**
 * One connection whose jobs run one at a time, so that a read never sees an open transaction.
 * A job must not call `read` or `write`: it would wait for itself.
 */
export interface Database {
  read<T>(job: (executor: Executor) => Promise<T>): Promise<T>;
  /** Runs `job` in a transaction. */
  write<T>(job: (executor: Executor) => Promise<T>): Promise<T>;
  /** Closes the connection after the queued jobs. */
  close(): Promise<void>;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.executeScript('PRAGMA journal_mode = WAL');
  await applyMigrations(connection);
  await connection.executeScript('PRAGMA foreign_keys = ON');

  const executor = drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.query(sql, parameters);
      // For `get`, drizzle expects the row itself, or undefined, in `rows`.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' }
  );

  const enqueueJob = createJobQueue();
  return {
    read: job => enqueueJob(() => job(executor)),
    write: job => enqueueJob(() => runInTransaction(connection, () => job(executor))),
    close: () => enqueueJob(() => connection.close()),
  };
}
