import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { EncodedImage, ImageEncoder, JpegOptions } from '../photos';
import { toPhotoError } from './fileErrors';

/** Releases `context`, which holds a decoded copy of the image. */
export async function saveContextAsJpeg(
  context: ImageManipulatorContext,
  quality: number
): Promise<EncodedImage> {
  try {
    const image = await context.renderAsync();
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    return { uri, width, height };
  } finally {
    context.release();
  }
}

async function saveAsJpeg(source: ImageRef, options: JpegOptions): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source);
  // The decoder's size limit is a hint, so the exact limit is applied here.
  if (Math.max(source.width, source.height) * source.scale > options.maxEdgeLength) {
    const longEdge = source.width > source.height ? 'width' : 'height';
    context.resize({ [longEdge]: options.maxEdgeLength });
  }
  return saveContextAsJpeg(context, options.quality);
}

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, options) {
    try {
      // expo-image downsamples while it decodes. The manipulator's own loader would hold a
      // 48-megapixel photo at full size, 190 MB a copy.
      const source = await Image.loadAsync(sourceUri, {
        maxWidth: options.maxEdgeLength,
        maxHeight: options.maxEdgeLength,
      });
      return await saveAsJpeg(source, options).finally(() => source.release());
    } catch (error) {
      throw toPhotoError(error);
    }
  },
};
