import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { ICON_GLYPHS } from '../src/styles/iconGlyphs';

export function buildIconFont(): Promise<Buffer> {
  const fullFont = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  return subsetFont(fullFont, Object.values(ICON_GLYPHS).join(''), { targetFormat: 'truetype' });
}
