import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';

import type { Graphics } from '@adapters/output';
import { AppError } from '@domain/AppError';
import type { Size } from '@domain/geometry';
import type { Rectangle } from '@domain/pinLabelLayout';
import { LIGHT_COLORS, type ColorName } from '@styles/colors';

interface SkiaObject {
  dispose(): void;
}

/** An image being drawn. Its coordinates are layout units, whatever the output's resolution. */
export interface Drawing {
  graphics: Graphics;
  canvas: SkCanvas;
  pixelsPerUnit: number;
  /** Returns `object`, which is disposed when the drawing ends. */
  track<T extends SkiaObject>(object: T): T;
}

export interface JpegOutput {
  /** In pixels. */
  width: number;
  /** From 0 to 1. */
  quality: number;
}

/** Images use the light palette in both themes. */
export function createPaint(drawing: Drawing, color: ColorName): SkPaint {
  const { skia } = drawing.graphics;
  const paint = drawing.track(skia.Paint());
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(LIGHT_COLORS[color]));
  return paint;
}

export function drawPill(drawing: Drawing, rectangle: Rectangle, paint: SkPaint): void {
  const radius = rectangle.height / 2;
  drawing.canvas.drawRRect({ rect: rectangle, rx: radius, ry: radius }, paint);
}

/** Runs `draw` on a canvas of `layoutSize`. Only pixels are encoded, so no photo's metadata is. */
export function drawJpeg(
  graphics: Graphics,
  layoutSize: Size,
  { width, quality }: JpegOutput,
  draw: (drawing: Drawing) => void
): Uint8Array {
  const pixelsPerUnit = width / layoutSize.width;
  const height = Math.round(layoutSize.height * pixelsPerUnit);
  const surface = graphics.skia.Surface.Make(width, height);
  if (!surface) {
    throw new AppError('render_failed', `a surface of ${width}×${height} could not be allocated`);
  }

  const objects: SkiaObject[] = [surface];
  function track<T extends SkiaObject>(object: T): T {
    objects.push(object);
    return object;
  }

  try {
    const canvas = surface.getCanvas();
    canvas.clear(graphics.skia.Color(LIGHT_COLORS.background));
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    draw({ graphics, canvas, pixelsPerUnit, track });
    const image = track(surface.makeImageSnapshot());
    return image.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100));
  } finally {
    objects.reverse().forEach(object => object.dispose());
  }
}
