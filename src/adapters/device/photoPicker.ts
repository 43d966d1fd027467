import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../photos';
import { readExifDateTime } from './exifDateTime';
import { toPhotoError } from './fileErrors';

// At quality 1 the picker copies the file instead of decoding and compressing it at full size.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true };

function toPickedPhoto(result: ImagePickerResult): PickedPhoto | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, exifDateTime: readExifDateTime(asset.exif) } : null;
}

async function launchPicker(launch: typeof launchCameraAsync): Promise<PickedPhoto | null> {
  try {
    return toPickedPhoto(await launch(PICKER_OPTIONS));
  } catch (error) {
    throw toPhotoError(error);
  }
}

export const photoPicker: PhotoPicker = {
  takePhoto: () => launchPicker(launchCameraAsync),
  pickFromLibrary: () => launchPicker(launchImageLibraryAsync),
  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhoto(result) : null;
  },
};
