import { Asset } from 'expo-media-library';

import type { PhotoLibrary } from '../photos';

export const photoLibrary: PhotoLibrary = {
  async savePhoto(uri) {
    await Asset.create(uri);
  },
};
