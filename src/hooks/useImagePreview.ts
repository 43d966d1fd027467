import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createJpegDataUri } from '@domain/dataUri';
import type { Attempt, Comparison, Dish } from '@domain/entities';
import {
  PLAZA_COMPOSITE_OPTIONS,
  renderChapterStripJpeg,
  renderCompositeJpeg,
} from '@services/imageService';

import { useKitchen } from './useKitchen';

export interface ImagePreview {
  jpegBytes: Uint8Array;
  uri: string;
}

/** Lets a sheet open, or a quick series of choices end, before drawing blocks the thread. */
const RENDER_DELAY_MS = 300;

/** Leaves out `syncState`, so that a sync in the background draws nothing again. */
function getContentKey(attempt: Attempt | null): unknown {
  return attempt && { ...attempt, syncState: null };
}

/** `contentKey` holds everything that is drawn, so no change topic needs to invalidate it. */
function useImagePreview(
  contentKey: unknown[],
  renderJpeg: () => Promise<Uint8Array>
): UseQueryResult<ImagePreview> {
  return useQuery({
    queryKey: ['imagePreview', ...contentKey],
    async queryFn({ signal }) {
      await new Promise(resolve => setTimeout(resolve, RENDER_DELAY_MS));
      if (signal.aborted) {
        throw new Error('the preview was cancelled before it was drawn');
      }
      const jpegBytes = await renderJpeg();
      return { jpegBytes, uri: createJpegDataUri(jpegBytes) };
    },
    gcTime: 0,
  });
}

/** The composite exactly as the Plaza receives it. */
export function useCompositePreview(comparison: Comparison): UseQueryResult<ImagePreview> {
  const kitchen = useKitchen();
  const { dish, remake, reference } = comparison;
  return useImagePreview(
    ['composite', dish.name, getContentKey(remake), getContentKey(reference)],
    () => renderCompositeJpeg(kitchen, comparison, PLAZA_COMPOSITE_OPTIONS)
  );
}

export function useChapterStripPreview(
  dish: Dish,
  attempts: Attempt[]
): UseQueryResult<ImagePreview> {
  const kitchen = useKitchen();
  return useImagePreview(['chapterStrip', dish, attempts.map(getContentKey)], () =>
    renderChapterStripJpeg(kitchen, dish, attempts, { isPreview: true })
  );
}
