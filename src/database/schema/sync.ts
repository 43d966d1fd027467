import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MEDIA_KINDS } from '@domain/mediaFiles';

/** A `SyncEntry` for each dish and remake that the server holds or has been sent. */
export const syncEntries = sqliteTable(
  'sync_entries',
  {
    id: text().primaryKey(),
    revision: integer().notNull(),
    isBaseLost: integer({ mode: 'boolean' }).notNull(),
    conflict: text({ mode: 'json' }),
    sent: text({ mode: 'json' }),
    base: text({ mode: 'json' }).notNull(),
  },
  table => [
    index('sync_entries_with_conflict')
      .on(table.id)
      .where(sql`conflict IS NOT NULL`),
  ]
);

/** The ids of deleted records, so that a server restored from a backup cannot bring them back. */
export const tombstones = sqliteTable('tombstones', {
  id: text().primaryKey(),
});

/** `missing` files wait for their download; `removed` files are named by no record. */
const MEDIA_STATES = ['stored', 'missing', 'removed'] as const;
export type MediaState = (typeof MEDIA_STATES)[number];

/** The files that have a key on the server. A row outlives its file, which keeps its name stable. */
export const remoteFiles = sqliteTable(
  'remote_files',
  {
    fileName: text().primaryKey(),
    remoteKey: text().notNull().unique(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    state: text({ enum: MEDIA_STATES }).notNull(),
  },
  table => [
    index('remote_files_missing')
      .on(table.state)
      .where(sql`state = 'missing'`),
  ]
);

/** Files that were imported, or whose record changed, since the last clean-up. */
export const cleanupCandidates = sqliteTable('cleanup_candidates', {
  fileName: text().primaryKey(),
});
