import type { ApiSchemas } from '@api/ApiClient';
import type { Executor } from '@database/Database';
import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';

export type Snapshot = ApiSchemas['Snapshot'];

const SNAPSHOT_LIST_NAMES = ['feed', 'account'] as const;
/** `account` is the cook's own posts. */
export type SnapshotListName = (typeof SNAPSHOT_LIST_NAMES)[number];

function getPageSetting(listName: SnapshotListName): Setting<Snapshot[] | null> {
  return { key: `plaza.firstPage.${listName}`, defaultValue: null };
}

/** Returns the list's first page as it was last loaded, or null when it never was. */
export function readStoredPage(
  executor: Executor,
  listName: SnapshotListName
): Promise<Snapshot[] | null> {
  return readSetting(executor, getPageSetting(listName));
}

export function writeStoredPage(
  executor: Executor,
  listName: SnapshotListName,
  snapshots: Snapshot[]
): Promise<void> {
  return writeSetting(executor, getPageSetting(listName), snapshots);
}

export async function listStoredSnapshotIds(executor: Executor): Promise<string[]> {
  const pages = await Promise.all(SNAPSHOT_LIST_NAMES.map(name => readStoredPage(executor, name)));
  return pages.flatMap(page => page ?? []).map(snapshot => snapshot.id);
}

export async function removeStoredSnapshot(executor: Executor, snapshotId: string): Promise<void> {
  for (const listName of SNAPSHOT_LIST_NAMES) {
    const page = await readStoredPage(executor, listName);
    if (page) {
      const remaining = page.filter(snapshot => snapshot.id !== snapshotId);
      await writeStoredPage(executor, listName, remaining);
    }
  }
}
