import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Unsaved forms. The photo's file names have their own columns so that media clean-up sees them. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  values: text({ mode: 'json' }).notNull(),
  photoFileName: text(),
  thumbnailFileName: text(),
  updatedAt: text().notNull(),
});
