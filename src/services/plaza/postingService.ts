import { unwrapResponse } from '@api/ApiClient';
import { ApiError } from '@api/ApiError';
import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';
import type { Comparison, Remake } from '@domain/entities';

import { withTemporaryJpeg } from '../imageService';
import type { KitchenContext } from '../Kitchen';
import { emitPlazaChange } from './snapshotActions';
import type { Snapshot } from './storedPages';

export interface NewPost {
  comparison: Pick<Comparison, 'dish' | 'remake'>;
  caption: string;
  /** The composite that the cook previewed. */
  jpegBytes: Uint8Array;
}

export interface PostDraft {
  caption: string;
  hasAcceptedRules: boolean;
}

/** A post that the server has not confirmed. It may be published all the same, if the reply was lost. */
interface UnconfirmedPost {
  snapshotId: string;
  remakeUpdatedAt: string;
}

const HAS_ACCEPTED_RULES: Setting<boolean> = { key: 'plaza.hasAcceptedRules', defaultValue: false };

function getCaptionSetting(remakeId: string): Setting<string | null> {
  return { key: `plaza.caption.${remakeId}`, defaultValue: null };
}

function getUnconfirmedPostSetting(remakeId: string): Setting<UnconfirmedPost | null> {
  return { key: `plaza.unconfirmedPost.${remakeId}`, defaultValue: null };
}

export function loadPostDraft(kitchen: KitchenContext, remakeId: string): Promise<PostDraft> {
  return kitchen.database.read(async executor => ({
    caption: (await readSetting(executor, getCaptionSetting(remakeId))) ?? '',
    hasAcceptedRules: await readSetting(executor, HAS_ACCEPTED_RULES),
  }));
}

export function saveCaptionDraft(
  kitchen: KitchenContext,
  remakeId: string,
  caption: string
): Promise<void> {
  return kitchen.database.write(executor =>
    writeSetting(executor, getCaptionSetting(remakeId), caption === '' ? null : caption)
  );
}

export function acceptPlazaRules(kitchen: KitchenContext): Promise<void> {
  return kitchen.database.write(executor => writeSetting(executor, HAS_ACCEPTED_RULES, true));
}

/** Returns the same id until the server confirms it or the remake is edited, also after a restart. */
function reserveSnapshotId(kitchen: KitchenContext, remake: Remake): Promise<string> {
  const setting = getUnconfirmedPostSetting(remake.id);
  return kitchen.database.write(async executor => {
    const unconfirmed = await readSetting(executor, setting);
    if (unconfirmed?.remakeUpdatedAt === remake.updatedAt) {
      return unconfirmed.snapshotId;
    }
    const snapshotId = kitchen.adapters.createId();
    await writeSetting(executor, setting, { snapshotId, remakeUpdatedAt: remake.updatedAt });
    return snapshotId;
  });
}

function releaseSnapshotId(kitchen: KitchenContext, remakeId: string): Promise<void> {
  return kitchen.database.write(executor =>
    writeSetting(executor, getUnconfirmedPostSetting(remakeId), null)
  );
}

async function uploadImage(kitchen: KitchenContext, path: string): Promise<string> {
  const form = await kitchen.adapters.files.createUploadBody(path);
  const request = kitchen.api.POST('/media', { body: { file: path }, bodySerializer: () => form });
  return (await unwrapResponse(request)).key;
}

async function createSnapshot(
  kitchen: KitchenContext,
  post: NewPost,
  imageKey: string
): Promise<Snapshot> {
  const { dish, remake } = post.comparison;
  const id = await reserveSnapshotId(kitchen, remake);
  const body = { id, remakeId: remake.id, dishName: dish.name, caption: post.caption, imageKey };
  try {
    return await unwrapResponse(kitchen.api.POST('/plaza', { body }));
  } catch (error) {
    // The unconfirmed post was published and the cook has deleted it since, so this one is new.
    if (error instanceof ApiError && error.code === 'snapshot_deleted') {
      await releaseSnapshotId(kitchen, remake.id);
      return createSnapshot(kitchen, post, imageKey);
    }
    throw error;
  }
}

/** Safe to call again after any failure: the server publishes a snapshot id once. */
export async function publishPost(kitchen: KitchenContext, post: NewPost): Promise<Snapshot> {
  const remakeId = post.comparison.remake.id;
  const imageKey = await withTemporaryJpeg(kitchen, post.jpegBytes, path =>
    uploadImage(kitchen, path)
  );
  const snapshot = await createSnapshot(kitchen, post, imageKey);
  await saveCaptionDraft(kitchen, remakeId, '');
  await releaseSnapshotId(kitchen, remakeId);
  emitPlazaChange(kitchen);
  return snapshot;
}
