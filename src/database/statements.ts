import { sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** Keeps a multi-row statement of up to 32 columns below SQLite's 32,766 parameters. */
const MAX_BATCH_SIZE = 1000;

export function splitIntoBatches<T>(rows: T[]): T[][] {
  return Array.from({ length: Math.ceil(rows.length / MAX_BATCH_SIZE) }, (_, index) =>
    rows.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE)
  );
}

/** Like `inArray`, but binds `values` as one parameter, so their number is not limited. */
export function isInList(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Builds the `set` of an upsert that overwrites the columns that `row` has. */
export function buildUpsertAssignments(row: object): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(row)
      .filter(key => key !== 'id')
      .map(key => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`])
  );
}
