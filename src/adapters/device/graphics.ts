import { Skia } from '@shopify/react-native-skia';

import type { Graphics } from '../output';
import { loadFontFile } from './fontFiles';
import { createFontProvider, FONT_NAMES, SKIA_FONT_FAMILIES } from './fontProvider';

let graphics: Promise<Graphics> | undefined;

async function createGraphics(): Promise<Graphics> {
  const fonts = await Promise.all(
    FONT_NAMES.map(async fontName => ({
      family: SKIA_FONT_FAMILIES[fontName],
      data: Skia.Data.fromBytes(await (await loadFontFile(fontName)).bytes()),
    }))
  );
  return { skia: Skia, fontProvider: createFontProvider(Skia, fonts), fallbackFontFamilies: [] };
}

export function loadGraphics(): Promise<Graphics> {
  graphics ??= createGraphics().catch((error: unknown) => {
    // A full disk can prevent the fonts' copy to the cache, so the next call tries again.
    graphics = undefined;
    throw error;
  });
  return graphics;
}
