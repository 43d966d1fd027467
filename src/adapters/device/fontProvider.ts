import type { Skia, SkData, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { FontName } from '../output';

export const SKIA_FONT_FAMILIES: Record<FontName, string> = {
  heading: 'Lora',
  body: 'Figtree',
  bodyBold: 'Figtree',
};

export const FONT_NAMES = Object.keys(SKIA_FONT_FAMILIES) as FontName[];

export interface FontFile {
  family: string;
  data: SkData;
}

export function createFontProvider(skia: typeof Skia, fonts: FontFile[]): SkTypefaceFontProvider {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const { family, data } of fonts) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`a font file of family "${family}" could not be decoded`);
    fontProvider.registerFont(typeface, family);
  }
  return fontProvider;
}
