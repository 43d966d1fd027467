import { addCleanupCandidates } from '@database/repositories/cleanupRepository';
import type { Photo } from '@domain/entities';
import { buildMediaFileName, type MediaKind } from '@domain/mediaFiles';

import type { KitchenContext } from '../Kitchen';
import { getMediaPath } from '../kitchenPaths';

const PHOTO_OPTIONS = { maxEdgeLength: 2560, quality: 0.88 };
/** Fills a dish card on a 3× screen. */
const THUMBNAIL_OPTIONS = { maxEdgeLength: 720, quality: 0.8 };

async function storeMediaFile(
  { id, adapters, database }: KitchenContext,
  sourceUri: string,
  kind: MediaKind
): Promise<string> {
  const fileName = buildMediaFileName(adapters.createId(), kind);
  // Registered first, so that a crash cannot leave a file that clean-up does not know.
  await database.write(executor => addCleanupCandidates(executor, [fileName]));
  await adapters.files.moveFromUri(sourceUri, getMediaPath(id, fileName));
  return fileName;
}

export async function importPhoto(kitchen: KitchenContext, sourceUri: string): Promise<Photo> {
  const { imageEncoder } = kitchen.adapters;
  const photo = await imageEncoder.encodeJpeg(sourceUri, PHOTO_OPTIONS);
  // Encoding from the reduced photo decodes the full-size source only once.
  const thumbnail = await imageEncoder.encodeJpeg(photo.uri, THUMBNAIL_OPTIONS);
  return {
    fileName: await storeMediaFile(kitchen, photo.uri, 'photo'),
    thumbnailFileName: await storeMediaFile(kitchen, thumbnail.uri, 'thumbnail'),
    width: photo.width,
    height: photo.height,
  };
}

/** Moves a recording out of the cache and returns its file name. */
export function importVoiceNote(kitchen: KitchenContext, recordingUri: string): Promise<string> {
  return storeMediaFile(kitchen, recordingUri, 'voiceNote');
}
