import type { ApiSchemas } from '@api/ApiClient';
import type { CoverPhoto, Dish, Remake } from '@domain/entities';
import type { ServerVersion } from '@domain/merge/reconcile';

import type { MediaKeys } from './mediaKeys';

/** The API's thumbnail is optional; without one, lists show the photo. */
function mapPhotoKeys(photoKey: string, thumbnailKey: string | null, keys: MediaKeys): CoverPhoto {
  return {
    fileName: keys.getFileName(photoKey),
    thumbnailFileName: keys.getFileName(thumbnailKey ?? photoKey),
  };
}

export function mapApiDish(dish: ApiSchemas['Dish'], keys: MediaKeys): ServerVersion<Dish> {
  const { coverPhotoRemoteKey: photoKey, coverThumbnailRemoteKey: thumbnailKey } = dish;
  return {
    revision: dish.revision,
    record: {
      id: dish.id,
      name: dish.name,
      coverPhoto: photoKey === null ? null : mapPhotoKeys(photoKey, thumbnailKey, keys),
      referenceRemakeId: dish.referenceRemakeId,
      bestRemakeId: dish.bestRemakeId,
      createdAt: dish.createdAt,
      updatedAt: dish.updatedAt,
    },
  };
}

export function mapApiRemake(remake: ApiSchemas['Remake'], keys: MediaKeys): ServerVersion<Remake> {
  return {
    revision: remake.revision,
    record: {
      id: remake.id,
      dishId: remake.dishId,
      cookedOn: remake.cookedOn,
      photo: {
        ...mapPhotoKeys(remake.photoRemoteKey, remake.thumbnailRemoteKey, keys),
        width: remake.photoWidth,
        height: remake.photoHeight,
      },
      pantryNote: remake.pantryNote,
      methodNote: remake.methodNote,
      vsLastNote: remake.vsLastNote,
      referenceRemakeId: remake.referenceRemakeId,
      crop: remake.crop,
      alignment: remake.alignment,
      qualityRatings: remake.qualityRatings,
      pins: remake.pins.map(({ id, label, x, y, note, voiceRemoteKey, createdAt }) => {
        const voiceFileName = voiceRemoteKey && keys.getFileName(voiceRemoteKey);
        return { id, label, x, y, note, voiceFileName, createdAt };
      }),
      createdAt: remake.createdAt,
      updatedAt: remake.updatedAt,
    },
  };
}

export function buildDishWrite(
  { record, revision }: ServerVersion<Dish>,
  keys: MediaKeys
): ApiSchemas['DishWrite'] {
  const { id: _id, coverPhoto, ...fields } = record;
  return {
    ...fields,
    baseRevision: revision,
    coverPhotoRemoteKey: coverPhoto && keys.getRemoteKey(coverPhoto.fileName),
    coverThumbnailRemoteKey: coverPhoto && keys.getRemoteKey(coverPhoto.thumbnailFileName),
  };
}

export function buildRemakeWrite(
  { record, revision }: ServerVersion<Remake>,
  keys: MediaKeys
): ApiSchemas['RemakeWrite'] {
  const { id: _id, photo, pins, ...fields } = record;
  return {
    ...fields,
    baseRevision: revision,
    photoRemoteKey: keys.getRemoteKey(photo.fileName),
    thumbnailRemoteKey: keys.getRemoteKey(photo.thumbnailFileName),
    photoWidth: photo.width,
    photoHeight: photo.height,
    pins: pins.map(({ voiceFileName, ...pin }) => ({
      ...pin,
      voiceRemoteKey: voiceFileName && keys.getRemoteKey(voiceFileName),
    })),
  };
}
