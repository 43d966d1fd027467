import sharp from 'sharp';

import type { ImageEncoder } from '@adapters/photos';
import { AppError } from '@domain/AppError';

import { readBlobBytes, readBlobFromUri } from '../../dev/stand-ins/blobs';

/** The colors of a generated photo's top left, top right, bottom left and bottom right. */
export const QUADRANT_COLORS = ['#d02020', '#20a040', '#2040d0', '#f0d030'];

/** Returns a sharp pipeline, for tests that need metadata or another format. */
export function createQuadrantImage({ width = 300, height = 400, colors = QUADRANT_COLORS } = {}) {
  const rectangles = colors.map(
    (color, index) =>
      `<rect x="${index % 2}" y="${Math.floor(index / 2)}" width="1" height="1" fill="${color}"/>`
  );
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${rectangles.join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

export function createJpeg(options?: Parameters<typeof createQuadrantImage>[0]) {
  return createQuadrantImage(options).jpeg().toBuffer();
}

/** Returns the URI of a temporary file, as the picker and the recorder do. */
export function createTemporaryUri(bytes: Uint8Array) {
  return URL.createObjectURL(new Blob([bytes]));
}

export async function readUriBytes(uri: string) {
  return readBlobBytes(await readBlobFromUri(uri));
}

/** Decodes an image. `getColorAt` takes fractions of its width and height and returns `[r, g, b]`. */
export async function decodeImage(bytes: Uint8Array) {
  const { data, info } = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return {
    width,
    height,
    getColorAt(x: number, y: number) {
      const offset =
        (Math.round(y * (height - 1)) * width + Math.round(x * (width - 1))) * channels;
      return [...data.subarray(offset, offset + channels)];
    },
  };
}

export const sharpImageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, { maxEdgeLength, quality }) {
    const { data, info } = await sharp(await readUriBytes(sourceUri))
      .autoOrient()
      .resize(maxEdgeLength, maxEdgeLength, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer({ resolveWithObject: true })
      .catch(cause => {
        throw new AppError('photo_unreadable', `"${sourceUri}" is not an image`, { cause });
      });
    return { uri: createTemporaryUri(data), width: info.width, height: info.height };
  },
};
