import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Small JSON values of one kitchen, such as the sync cursor. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
