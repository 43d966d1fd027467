import type { Executor } from '@database/Database';
import { listStoredDishes, upsertDishes } from '@database/repositories/dishRepository';
import { listStoredRemakes, upsertRemakes } from '@database/repositories/remakeRepository';
import type { RecordKind } from '@database/repositories/syncStateRepository';
import type { Dish, Remake } from '@domain/entities';
import { listDishFiles, listRemakeFiles, type MediaFile } from '@domain/mediaFiles';
import { mergeDish, mergeRemake } from '@domain/merge/mergeRecords';
import type { MergeRecord, ServerVersion } from '@domain/merge/reconcile';

import { buildDishWrite, buildRemakeWrite, mapApiDish, mapApiRemake } from './apiRecords';
import type { MediaKeys } from './mediaKeys';
import { sendRequest, type SyncContext } from './SyncContext';

export type LogRecord = Dish | Remake;

/** Everything in which the sync of dishes differs from that of remakes. */
export interface RecordType<T extends LogRecord> {
  kind: RecordKind;
  merge: MergeRecord<T>;
  listFiles(record: T): MediaFile[];
  listStored(executor: Executor, ids: string[]): Promise<T[]>;
  upsert(executor: Executor, records: T[]): Promise<void>;
  /** `write.revision` is the revision that the record is based on. */
  upload(context: SyncContext, write: ServerVersion<T>, keys: MediaKeys): Promise<ServerVersion<T>>;
}

export const DISH_TYPE: RecordType<Dish> = {
  kind: 'dish',
  merge: mergeDish,
  listFiles: listDishFiles,
  listStored: listStoredDishes,
  upsert: upsertDishes,
  async upload({ api, signal }, write, keys) {
    const params = { path: { id: write.record.id } };
    const body = buildDishWrite(write, keys);
    const reply = await sendRequest(signal, options =>
      api.PUT('/dishes/{id}', { ...options, params, body })
    );
    return mapApiDish(reply, keys);
  },
};

export const REMAKE_TYPE: RecordType<Remake> = {
  kind: 'remake',
  merge: mergeRemake,
  listFiles: listRemakeFiles,
  listStored: listStoredRemakes,
  upsert: upsertRemakes,
  async upload({ api, signal }, write, keys) {
    const params = { path: { id: write.record.id } };
    const body = buildRemakeWrite(write, keys);
    const reply = await sendRequest(signal, options =>
      api.PUT('/remakes/{id}', { ...options, params, body })
    );
    return mapApiRemake(reply, keys);
  },
};
