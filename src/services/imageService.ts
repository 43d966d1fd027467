import type { Graphics } from '@adapters/output';
import { AppError } from '@domain/AppError';
import type { Attempt, Comparison, Dish, Photo, Remake } from '@domain/entities';
import type { Crop } from '@domain/geometry';
import { drawChapterStrip } from '@rendering/images/chapterStrip';
import { drawComposite } from '@rendering/images/composite';
import type { WithJpeg } from '@rendering/images/drawPane';
import { drawPinnedPhoto, drawPlainPane } from '@rendering/images/singlePane';

import type { Kitchen, KitchenContext } from './Kitchen';
import { getKitchenDirectory, getMediaPath } from './kitchenPaths';

export interface CompositeOptions {
  /** In pixels. */
  edgeLength: number;
  /** From 0 to 1. */
  quality: number;
}

export const PLAZA_COMPOSITE_OPTIONS: CompositeOptions = { edgeLength: 1080, quality: 0.85 };

const CHAPTER_STRIP_OUTPUT = { pixelsPerUnit: 1.25, quality: 0.92 };
const CHAPTER_STRIP_PREVIEW_OUTPUT = { pixelsPerUnit: 0.4, quality: 0.85 };
const PANE_QUALITY = 0.88;
/** Two frames at 60 Hz. */
const PROGRESS_PAINT_DELAY_MS = 33;

async function attachJpeg<T extends { photo: Photo }>(
  { id, adapters, sync }: Kitchen,
  remake: T,
  file: 'fileName' | 'thumbnailFileName' = 'fileName'
): Promise<WithJpeg<T>> {
  const path = getMediaPath(id, remake.photo[file]);
  if (!(await adapters.files.exists(path))) {
    await sync.downloadMediaFile(remake.photo[file]);
  }
  return { ...remake, jpegBytes: await adapters.files.readBytes(path) };
}

/** Drawing blocks the JavaScript thread, so the caller's progress indicator gets to paint first. */
async function prepareGraphics({ adapters }: Kitchen): Promise<Graphics> {
  const [graphics] = await Promise.all([
    adapters.loadGraphics(),
    new Promise(resolve => setTimeout(resolve, PROGRESS_PAINT_DELAY_MS)),
  ]);
  return graphics;
}

export async function renderCompositeJpeg(
  kitchen: Kitchen,
  comparison: Comparison,
  { edgeLength, quality }: CompositeOptions
): Promise<Uint8Array> {
  if (!comparison.reference) {
    throw new AppError('invalid_reference', `remake ${comparison.remake.id} has no reference`);
  }
  const [graphics, reference, remake] = await Promise.all([
    prepareGraphics(kitchen),
    attachJpeg(kitchen, comparison.reference),
    attachJpeg(kitchen, comparison.remake),
  ]);
  const content = { dishName: comparison.dish.name, reference, remake };
  return drawComposite(graphics, content, { width: edgeLength, quality });
}

/** `attempts` may be in any order. A preview is small and is drawn from thumbnails. */
export async function renderChapterStripJpeg(
  kitchen: Kitchen,
  dish: Dish,
  attempts: Attempt[],
  { isPreview }: { isPreview: boolean }
): Promise<Uint8Array> {
  if (attempts.length === 0) {
    throw new AppError('record_not_found', `attempts of dish ${dish.id} is empty`);
  }
  const file = isPreview ? 'thumbnailFileName' : 'fileName';
  const [graphics, sources] = await Promise.all([
    prepareGraphics(kitchen),
    Promise.all(attempts.map(attempt => attachJpeg(kitchen, attempt, file))),
  ]);
  sources.sort((first, second) => first.attemptNumber - second.attemptNumber);
  const output = isPreview ? CHAPTER_STRIP_PREVIEW_OUTPUT : CHAPTER_STRIP_OUTPUT;
  return drawChapterStrip(graphics, { dish, attempts: sources }, output);
}

/** One 3:4 pane without pins, `width` pixels wide. */
export async function renderPaneJpeg(
  kitchen: Kitchen,
  remake: Pick<Remake, 'photo' | 'alignment'>,
  crop: Crop,
  width: number
): Promise<Uint8Array> {
  const [graphics, source] = await Promise.all([
    prepareGraphics(kitchen),
    attachJpeg(kitchen, remake),
  ]);
  return drawPlainPane(graphics, source, crop, { width, quality: PANE_QUALITY });
}

/** Writes `jpegBytes` to a file for an API that takes only files, and deletes it after `action`. */
export async function withTemporaryJpeg<T>(
  { id, adapters }: KitchenContext,
  jpegBytes: Uint8Array,
  action: (path: string) => Promise<T>
): Promise<T> {
  const path = `${getKitchenDirectory(id)}/temporary/${adapters.createId()}.jpg`;
  await adapters.files.writeBytes(path, jpegBytes);
  try {
    return await action(path);
  } finally {
    await adapters.files.deleteFile(path);
  }
}

/** Adds the remake's pane with its pins to the photo library. Needs the `savePhotos` permission. */
export async function savePinnedPhoto(kitchen: Kitchen, remake: Remake): Promise<void> {
  const { files, photoLibrary } = kitchen.adapters;
  const [graphics, source] = await Promise.all([
    prepareGraphics(kitchen),
    attachJpeg(kitchen, remake),
  ]);
  await withTemporaryJpeg(kitchen, drawPinnedPhoto(graphics, source), path =>
    photoLibrary.savePhoto(files.getUri(path))
  );
}
