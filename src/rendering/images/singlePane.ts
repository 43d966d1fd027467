import type { Graphics } from '@adapters/output';
import type { Remake } from '@domain/entities';
import { clamp, getPaneSize, type AlignedPhoto, type Crop } from '@domain/geometry';

import { drawJpeg, type JpegOutput } from './Drawing';
import { drawPane, type WithJpeg } from './drawPane';
import { drawPins } from './drawPins';

const PANE = { x: 0, y: 0, width: 1080 };
const PANE_SIZE = getPaneSize(PANE.width);
/** In pixels. The minimum keeps labels sharp under a tight crop; the maximum is a whole imported photo. */
const PINNED_PHOTO_WIDTH = { min: 1080, max: 1920 };
const PINNED_PHOTO_QUALITY = 0.92;

export function drawPlainPane(
  graphics: Graphics,
  source: WithJpeg<AlignedPhoto>,
  crop: Crop,
  output: JpegOutput
): Uint8Array {
  return drawJpeg(graphics, PANE_SIZE, output, drawing =>
    drawPane(drawing, source, { ...PANE, crop })
  );
}

/** Returns the pane width at which one pixel of the photo is one pixel of the output. */
function getPinnedPhotoWidth({ photo, alignment, crop }: Remake): number {
  const width = (Math.min(photo.width, photo.height) * crop.w) / alignment.scale;
  // A multiple of 3 gives a 3:4 pane a whole height.
  return 3 * Math.round(clamp(width, PINNED_PHOTO_WIDTH.min, PINNED_PHOTO_WIDTH.max) / 3);
}

/** The remake's pane with its pins, as Twin Frame shows it. */
export function drawPinnedPhoto(graphics: Graphics, remake: WithJpeg<Remake>): Uint8Array {
  const pane = { ...PANE, crop: remake.crop };
  const output = { width: getPinnedPhotoWidth(remake), quality: PINNED_PHOTO_QUALITY };

  return drawJpeg(graphics, PANE_SIZE, output, drawing => {
    drawPane(drawing, remake, pane);
    drawPins(drawing, remake, pane);
  });
}
