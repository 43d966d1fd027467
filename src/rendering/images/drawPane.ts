import type { SkImage } from '@shopify/react-native-skia';
import { ClipOp, FilterMode, MipmapMode } from '@shopify/react-native-skia/lib/module/skia/types';

import { AppError } from '@domain/AppError';
import {
  getPaneSize,
  getPhotoPlacement,
  type AlignedPhoto,
  type Crop,
  type Point,
} from '@domain/geometry';
import type { Rectangle } from '@domain/pinLabelLayout';

import { createPaint, type Drawing } from './Drawing';

/** A remake with the contents of its photo's file. */
export type WithJpeg<T> = T & { jpegBytes: Uint8Array };

/** A 3:4 rectangle of a drawing, and the region of the frame that fills it. */
export interface Pane extends Point {
  width: number;
  crop: Crop;
  cornerRadius?: number;
}

const CATMULL_ROM = { B: 0, C: 0.5 };

/** Scales the canvas instead of calling `drawImageRect`, whose strict bounds turn mipmaps off. */
function drawResampledImage(drawing: Drawing, image: SkImage, destination: Rectangle): void {
  const { canvas } = drawing;
  const paint = createPaint(drawing, 'onSurface');
  const isEnlarged = Math.floor(destination.width * drawing.pixelsPerUnit) > image.width();

  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(destination.width / image.width(), destination.height / image.height());
  // A cubic filter keeps an enlargement sharp, but it aliases a reduction, which needs mipmaps.
  if (isEnlarged) {
    canvas.drawImageCubic(image, 0, 0, CATMULL_ROM.B, CATMULL_ROM.C, paint);
  } else {
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
  }
  canvas.restore();
}

/** Decodes the photo and releases it again, so that a drawing holds one decoded photo at a time. */
function drawJpegBytes(drawing: Drawing, jpegBytes: Uint8Array, destination: Rectangle): void {
  const { skia } = drawing.graphics;
  const image = skia.Image.MakeImageFromEncoded(drawing.track(skia.Data.fromBytes(jpegBytes)));
  if (!image) {
    throw new AppError('render_failed', `a photo of ${jpegBytes.length} bytes is not a JPEG`);
  }
  try {
    drawResampledImage(drawing, image, destination);
  } finally {
    image.dispose();
  }
}

/** Draws a photo lined up and cropped as Twin Frame shows it. */
export function drawPane(drawing: Drawing, source: WithJpeg<AlignedPhoto>, pane: Pane): void {
  const { canvas } = drawing;
  const { cornerRadius = 0 } = pane;
  const outline = { x: pane.x, y: pane.y, ...getPaneSize(pane.width) };
  const { centerX, centerY, width, height, rotationRadians } = getPhotoPlacement(
    source,
    pane.crop,
    pane.width
  );

  canvas.save();
  canvas.clipRRect({ rect: outline, rx: cornerRadius, ry: cornerRadius }, ClipOp.Intersect, true);
  canvas.drawPaint(createPaint(drawing, 'surfaceVariant'));
  canvas.translate(pane.x + centerX, pane.y + centerY);
  canvas.rotate((rotationRadians * 180) / Math.PI, 0, 0);
  drawJpegBytes(drawing, source.jpegBytes, { x: -width / 2, y: -height / 2, width, height });
  canvas.restore();
}
