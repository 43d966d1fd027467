import type { CoverPhoto, Dish, Remake } from './entities';

export const MEDIA_KINDS = ['thumbnail', 'photo', 'voiceNote'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export function buildMediaFileName(id: string, kind: MediaKind): string {
  return `${id}.${kind === 'voiceNote' ? 'm4a' : 'jpg'}`;
}

export interface MediaFile {
  fileName: string;
  kind: MediaKind;
}

function listPhotoFiles({ fileName, thumbnailFileName }: CoverPhoto): MediaFile[] {
  return [
    { fileName, kind: 'photo' },
    { fileName: thumbnailFileName, kind: 'thumbnail' },
  ];
}

export function listDishFiles({ coverPhoto }: Dish): MediaFile[] {
  return coverPhoto ? listPhotoFiles(coverPhoto) : [];
}

export function listRemakeFiles({ photo, pins }: Remake): MediaFile[] {
  const voiceNotes = pins.flatMap(({ voiceFileName }): MediaFile[] =>
    voiceFileName === null ? [] : [{ fileName: voiceFileName, kind: 'voiceNote' }]
  );
  return [...listPhotoFiles(photo), ...voiceNotes];
}
