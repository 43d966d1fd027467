import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';

import { createFontProvider, SKIA_FONT_FAMILIES, FONT_NAMES } from '@adapters/device/fontProvider';
import type { FontName, Graphics } from '@adapters/output';

/** CanvasKit has no system fonts, so `fallbackFonts` must cover every other script and emoji. */
export function createCanvasKitGraphics(
  canvasKit: CanvasKit,
  appFonts: Record<FontName, Uint8Array>,
  fallbackFonts: Uint8Array[]
): Graphics {
  // The package declares the same API twice, once for each of its builds.
  const skia = JsiSkApi(canvasKit) as unknown as Graphics['skia'];
  const appFiles = FONT_NAMES.map(fontName => ({
    family: SKIA_FONT_FAMILIES[fontName],
    data: skia.Data.fromBytes(appFonts[fontName]),
  }));
  const fallbackFiles = fallbackFonts.map((bytes, index) => ({
    family: `Fallback ${index}`,
    data: skia.Data.fromBytes(bytes),
  }));
  return {
    skia,
    fontProvider: createFontProvider(skia, [...appFiles, ...fallbackFiles]),
    fallbackFontFamilies: fallbackFiles.map(({ family }) => family),
  };
}
