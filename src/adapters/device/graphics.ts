import { Skia } from '@shopify/react-native-skia';

import type { Graphics } from '../output';
import { loadFontFile } from './fontFiles';
import { createFontProvider, FONT_NAMES, SKIA_FONT_FAMILIES } from './fontProvider';

let graphics: Graphics | undefined;

async function createGraphics(): Promise<Graphics> {
  const fonts = await Promise.all(
    FONT_NAMES.map(async fontName => ({
      family: SKIA_FONT_FAMILIES[fontName],
      data: Skia.Data.fromBytes(await (await loadFontFile(fontName)).bytes()),
    }))
  );
  return { skia: Skia, fontProvider: createFontProvider(Skia, fonts), fallbackFontFamilies: [] };
}

export async function loadGraphics(): Promise<Graphics> {
  graphics ??= await createGraphics();
  return graphics;
}
