import sharp from 'sharp';

import type { Point, Size } from '@domain/geometry';

import { decodeImage } from './images';

/** A photo whose red and green channels are each pixel's x and y. `blue` tells photos apart. */
export function createCoordinateJpeg({ width, height }: Size, blue = 255) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    pixels[3 * index] = Math.round((255 * (index % width)) / (width - 1));
    pixels[3 * index + 1] = Math.round((255 * Math.floor(index / width)) / (height - 1));
    pixels[3 * index + 2] = blue;
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

type DecodedImage = Awaited<ReturnType<typeof decodeImage>>;

/** Returns the point of a coordinate photo that `image` shows at `point`. Both are from 0 to 1. */
export function readPhotoPoint(image: DecodedImage, { x, y }: Point) {
  const [red, green] = image.getColorAt(x, y);
  return { x: red / 255, y: green / 255 };
}

export function getDistance(first: Point, second: Point) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Points spread over a pane, clear of its edges. */
export const PANE_SAMPLE_POINTS = [0.15, 0.5, 0.85].flatMap(x =>
  [0.2, 0.5, 0.8].map(y => ({ x, y }))
);

/** Returns the center of the pin-colored pixels, from 0 to 1, or null when there are none. */
export function findPinDot(image: DecodedImage) {
  const pinColor = [0xe8, 0x62, 0x2a];
  const sum = { x: 0, y: 0, pixelCount: 0 };
  const step = Math.ceil(image.width / 250);
  for (let row = 0; row < image.height; row += step) {
    for (let column = 0; column < image.width; column += step) {
      const color = image.getColorAt(column / (image.width - 1), row / (image.height - 1));
      if (color.every((value, channel) => Math.abs(value - pinColor[channel]) < 24)) {
        sum.x += (column + 0.5) / image.width;
        sum.y += (row + 0.5) / image.height;
        sum.pixelCount++;
      }
    }
  }
  return sum.pixelCount > 0 ? { x: sum.x / sum.pixelCount, y: sum.y / sum.pixelCount } : null;
}

/** Returns the point of a coordinate photo under a pin's dot, as the mean of the points above and below it. */
export function readPhotoPointUnderDot(image: DecodedImage, dot: Point) {
  const [above, below] = [-0.1, 0.1].map(offset =>
    readPhotoPoint(image, { x: dot.x, y: dot.y + offset })
  );
  return { x: (above.x + below.x) / 2, y: (above.y + below.y) / 2 };
}

/** Cuts one pane out of a composite of any size. */
export async function decodeCompositePane(jpegBytes: Uint8Array, role: 'reference' | 'remake') {
  const region = { left: role === 'reference' ? 0 : 543, top: 180, width: 537, height: 716 };
  return decodeImage(await sharp(jpegBytes).resize(1080).extract(region).png().toBuffer());
}

/** Values for `addDishWithRemakes`: a landscape reference, and a cropped, rotated portrait remake. */
export async function createTransformedRemakes(pins: object[] = []) {
  return [
    {
      jpeg: await createCoordinateJpeg({ width: 800, height: 600 }, 160),
      alignment: { offsetX: -0.05, offsetY: 0.04, scale: 1.3, rotationRadians: -0.2 },
    },
    {
      jpeg: await createCoordinateJpeg({ width: 600, height: 800 }),
      alignment: { offsetX: 0.06, offsetY: -0.03, scale: 1.15, rotationRadians: 0.35 },
      crop: { x: 0.25, y: 0.15, w: 0.6, h: 0.6 },
      pins,
    },
  ];
}
