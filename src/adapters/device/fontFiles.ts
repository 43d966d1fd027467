import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { FONT_ASSETS } from '@styles/fonts';

import type { FontName } from '../output';

export async function loadFontFile(fontName: FontName): Promise<File> {
  // On Android a bundled font is a resource until it has been copied to the cache.
  const { localUri } = await Asset.fromModule(FONT_ASSETS[fontName]).downloadAsync();
  if (!localUri) throw new Error(`font "${fontName}" has no local file`);
  return new File(localUri);
}
