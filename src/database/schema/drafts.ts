import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RemakeDraft } from '@domain/remakeForm';

/** Unsaved forms. The photo's file names have their own columns so that media clean-up sees them. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  values: text({ mode: 'json' }).$type<RemakeDraft>().notNull(),
  photoFileName: text(),
  thumbnailFileName: text(),
  updatedAt: text().notNull(),
});
