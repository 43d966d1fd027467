import { unwrapResponse } from '@api/ApiClient';
import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';

import type { KitchenContext } from '../Kitchen';
import { getKitchenDirectory } from '../kitchenPaths';
import { listStoredSnapshotIds, type Snapshot } from './storedPages';

/** Besides the images of the stored first pages. An image takes about 200 kB. */
export const MAX_RECENT_IMAGE_COUNT = 60;

/** Ids of the snapshots whose images may be on this phone, most recently used first. */
const CACHED_IDS: Setting<string[]> = { key: 'plaza.cachedImageIds', defaultValue: [] };

function getImagePath(kitchenId: string, snapshotId: string): string {
  return `${getKitchenDirectory(kitchenId)}/plaza/${snapshotId}.jpg`;
}

/** Marks an image as the most recently used, and evicts those that this puts over the limit. */
function recordImageUse(kitchen: KitchenContext, snapshotId: string): Promise<void> {
  return kitchen.database.write(async executor => {
    const storedIds = await listStoredSnapshotIds(executor);
    const cachedIds = [...new Set([snapshotId, ...(await readSetting(executor, CACHED_IDS))])];
    const evictedIds = cachedIds
      .filter(id => !storedIds.includes(id))
      .slice(MAX_RECENT_IMAGE_COUNT);
    for (const id of evictedIds) {
      await kitchen.adapters.files.deleteFile(getImagePath(kitchen.id, id));
    }
    const remainingIds = cachedIds.filter(id => !evictedIds.includes(id));
    await writeSetting(executor, CACHED_IDS, remainingIds);
  });
}

/** Takes only the key from `imageUrl`, so that the session token goes to no other host. */
async function downloadImage({ api }: KitchenContext, imageUrl: string): Promise<Uint8Array> {
  const key = imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
  const request = api.GET('/media/{key}', { params: { path: { key } }, parseAs: 'arrayBuffer' });
  return new Uint8Array(await unwrapResponse(request));
}

/** Returns a local URI of the snapshot's image, and downloads it first unless it is cached. */
export async function loadSnapshotImageUri(
  kitchen: KitchenContext,
  snapshot: Pick<Snapshot, 'id' | 'imageUrl'>
): Promise<string> {
  const { files } = kitchen.adapters;
  const path = getImagePath(kitchen.id, snapshot.id);
  const bytes = (await files.exists(path)) ? null : await downloadImage(kitchen, snapshot.imageUrl);
  // Recorded before the write, so that no file exists that eviction does not know.
  await recordImageUse(kitchen, snapshot.id);
  if (bytes) {
    await files.writeBytes(path, bytes);
  }
  return files.getUri(path);
}
