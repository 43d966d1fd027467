import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPORT_STATUSES, type ExportRequest } from '@domain/exports';

/** This phone's exports, finished or not. They do not sync, and outlive their remakes. */
export const exportRecords = sqliteTable(
  'exports',
  {
    id: text().primaryKey(),
    request: text({ mode: 'json' }).$type<ExportRequest>().notNull(),
    sourceId: text().notNull(),
    title: text().notNull(),
    attemptLabel: text(),
    fileName: text().notNull(),
    status: text({ enum: EXPORT_STATUSES }).notNull(),
    renderCount: integer().notNull(),
    coinEntryId: text(),
    createdAt: text().notNull(),
  },
  table => [index('exports_by_source').on(table.sourceId)]
);
