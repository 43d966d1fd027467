import type { SqlConnection } from '@adapters/storage';

import migrationScripts from './migrations/bundle.json';
import { runInTransaction } from './runInTransaction';

/** `PRAGMA user_version` holds the number of applied migrations. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);

  for (const [index, script] of migrationScripts.entries()) {
    if (index >= appliedCount) {
      await runInTransaction(connection, () =>
        connection.executeScript(`${script};\nPRAGMA user_version = ${index + 1}`)
      );
    }
  }
}
