import type { ApiSchemas } from '@api/ApiClient';
import type { Executor } from '@database/Database';
import {
  cancelDeletionsWithUnseenRemakes,
  listSurvivingRemakeIds,
  removeDishes,
  removeRemakes,
  repeatDeletions,
} from '@database/repositories/deletionRepository';
import { listStoredDishes } from '@database/repositories/dishRepository';
import { storeEditedDish, storeEditedRemake } from '@database/repositories/localEditRepository';
import { listStoredRemakes } from '@database/repositories/remakeRepository';
import { findSyncRows } from '@database/repositories/syncStateRepository';
import type { MediaFile } from '@domain/mediaFiles';
import {
  createSyncEntry,
  reconcile,
  type LocalVersion,
  type ServerVersion,
} from '@domain/merge/reconcile';
import { isDeepEqual } from '@domain/merge/versions';

import type { KitchenContext } from '../Kitchen';
import { mapApiDish, mapApiRemake } from './apiRecords';
import { addFilesAsCandidates, findLocalVersions, storeLocalVersions } from './localVersions';
import { registerPageFiles } from './mediaKeys';
import { addNotice } from './noticeService';
import { DISH_TYPE, REMAKE_TYPE, type LogRecord, type RecordType } from './recordTypes';

/** Replaces synced rows and merges into unsynced ones. Returns whether any row was written. */
async function applyVersions<T extends LogRecord>(
  executor: Executor,
  type: RecordType<T>,
  remoteVersions: ServerVersion<T>[]
): Promise<boolean> {
  const ids = remoteVersions.map(version => version.record.id);
  const rows = await findSyncRows(executor, type.kind, ids);
  const unsyncedIds = [...rows.values()]
    .filter(row => row.syncState !== 'synced')
    .map(row => row.id);
  const localVersions = await findLocalVersions(executor, type, unsyncedIds);

  const synced: LocalVersion<T>[] = [];
  const unsynced: LocalVersion<T>[] = [];
  for (const remote of remoteVersions) {
    const row = rows.get(remote.record.id);
    const local = localVersions.get(remote.record.id);
    if (local) {
      const { record, entry, isSynced } = reconcile(local, remote, type.merge);
      const isDeleted = row?.deletionState === 'undoable' || row?.deletionState === 'confirmed';
      if (isSynced && !isDeleted) {
        synced.push({ record, entry });
      } else if (!isDeepEqual({ record, entry }, local)) {
        unsynced.push({ record, entry });
      }
    } else if (row?.revision !== remote.revision) {
      synced.push({ record: remote.record, entry: createSyncEntry(remote) });
    }
  }
  await storeLocalVersions(executor, type, synced, 'synced');
  await storeLocalVersions(executor, type, unsynced, 'local');
  const mergedVersions = remoteVersions.filter(({ record }) => localVersions.has(record.id));
  await addFilesAsCandidates(executor, type, mergedVersions);
  return synced.length + unsynced.length > 0;
}

/**
 * The server lists a deleted dish's remakes before the dish, so a remake that is still here was
 * never seen by the phone that deleted it. It moves to a new dish of the same name.
 */
async function recoverRemakes(
  executor: Executor,
  { adapters }: KitchenContext,
  deletedDishIds: string[]
): Promise<void> {
  for (const { id, name } of await listStoredDishes(executor, deletedDishIds)) {
    const remakes = await listStoredRemakes(executor, await listSurvivingRemakeIds(executor, id));
    if (remakes.length === 0) {
      continue;
    }
    const dishId = adapters.createId();
    const updatedAt = adapters.getCurrentTime().toISOString();
    await storeEditedDish(executor, {
      id: dishId,
      name,
      coverPhoto: null,
      referenceRemakeId: null,
      bestRemakeId: null,
      createdAt: updatedAt,
      updatedAt,
    });
    for (const remake of remakes) {
      await storeEditedRemake(executor, { ...remake, dishId, referenceRemakeId: null, updatedAt });
    }
    await addNotice(executor, { type: 'remakesRecovered', dishId, dishName: name });
  }
}

/** Must run in the transaction that stores the page's cursor. */
export async function applyPage(
  executor: Executor,
  kitchen: KitchenContext,
  page: ApiSchemas['SyncPage']
): Promise<{ isLogChanged: boolean; missingFiles: MediaFile[] }> {
  const { keys, missingFiles } = await registerPageFiles(executor, page);
  const dishVersions = page.dishes.map(dish => mapApiDish(dish, keys));
  const remakeVersions = page.remakes.map(remake => mapApiRemake(remake, keys));
  const hasWrittenDishes = await applyVersions(executor, DISH_TYPE, dishVersions);
  const hasWrittenRemakes = await applyVersions(executor, REMAKE_TYPE, remakeVersions);

  const dishIds = page.dishes.map(dish => dish.id);
  await repeatDeletions(executor, [...dishIds, ...page.remakes.map(remake => remake.id)]);
  for (const { id, name } of await cancelDeletionsWithUnseenRemakes(executor, dishIds)) {
    await addNotice(executor, { type: 'deletionRefused', dishId: id, dishName: name });
  }

  const hasRemovedRemakes = await removeRemakes(executor, page.deletedRemakeIds);
  await recoverRemakes(executor, kitchen, page.deletedDishIds);
  const hasRemovedDishes = await removeDishes(executor, page.deletedDishIds);
  return {
    isLogChanged: hasWrittenDishes || hasWrittenRemakes || hasRemovedRemakes || hasRemovedDishes,
    missingFiles,
  };
}
