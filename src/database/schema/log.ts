import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { QualityRatings } from '@domain/entities';
import type { Alignment, Crop } from '@domain/geometry';

import { syncColumns } from './syncColumns';

export const dishes = sqliteTable(
  'dishes',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** `name` after `normalizeSearchText`; also the sort key. */
    searchName: text().notNull(),
    coverFileName: text(),
    coverThumbnailFileName: text(),
    referenceRemakeId: text(),
    bestRemakeId: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...syncColumns,
    // Derived from the dish's remakes by `updateDishSummaries`, so that lists aggregate nothing.
    remakeCount: integer().notNull().default(0),
    latestRemakeId: text(),
    lastCookedOn: text(),
  },
  table => [
    index('dishes_by_cover').on(table.coverFileName),
    index('dishes_by_cover_thumbnail').on(table.coverThumbnailFileName),
    index('dishes_unsynced')
      .on(table.syncState)
      .where(sql`sync_state <> 'synced'`),
  ]
);

export const remakes = sqliteTable(
  'remakes',
  {
    id: text().primaryKey(),
    dishId: text()
      .notNull()
      .references(() => dishes.id, { onDelete: 'cascade' }),
    cookedOn: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...syncColumns,
    photoFileName: text().notNull(),
    thumbnailFileName: text().notNull(),
    photoWidth: integer().notNull(),
    photoHeight: integer().notNull(),
    referenceRemakeId: text(),
    crop: text({ mode: 'json' }).$type<Crop>().notNull(),
    alignment: text({ mode: 'json' }).$type<Alignment>().notNull(),
    qualityRatings: text({ mode: 'json' }).$type<QualityRatings>(),
    pantryNote: text().notNull(),
    methodNote: text().notNull(),
    vsLastNote: text().notNull(),
    /** The notes, pin labels and stove notes after `normalizeSearchText`. */
    searchText: text().notNull(),
  },
  table => [
    index('remakes_by_dish').on(
      table.dishId,
      table.deletionState,
      table.cookedOn,
      table.createdAt,
      table.id
    ),
    index('remakes_by_date').on(table.deletionState, table.cookedOn, table.createdAt, table.id),
    index('remakes_by_photo').on(table.photoFileName),
    index('remakes_by_thumbnail').on(table.thumbnailFileName),
    index('remakes_unsynced')
      .on(table.syncState)
      .where(sql`sync_state <> 'synced'`),
  ]
);

export const pins = sqliteTable(
  'pins',
  {
    remakeId: text()
      .notNull()
      .references(() => remakes.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    id: text().notNull(),
    label: text().notNull(),
    x: real().notNull(),
    y: real().notNull(),
    note: text(),
    voiceFileName: text(),
    createdAt: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.remakeId, table.sortIndex] }),
    index('pins_by_creation').on(table.createdAt),
    index('pins_by_voice_note')
      .on(table.voiceFileName)
      .where(sql`voice_file_name IS NOT NULL`),
  ]
);
