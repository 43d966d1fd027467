import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FontName, Graphics } from '@adapters/output';

import { REPOSITORY_DIRECTORY } from './repositoryPaths';

const APP_FONT_FILES = {
  heading: '@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf',
  body: '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  bodyBold: '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf',
};

const FALLBACK_FONT_SUBSETS = [
  ['noto-sans', 'greek'],
  ['noto-sans', 'cyrillic'],
  ['noto-sans', 'vietnamese'],
  ['noto-sans-arabic', 'arabic'],
  ['noto-color-emoji', 'emoji'],
  ['noto-sans-sc', 'chinese-simplified'],
  ['gowun-dodum', 'korean'],
];

function readPackageFile(file: string) {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, 'node_modules', file));
}

export function readAppFont(fontName: FontName) {
  return readPackageFile(APP_FONT_FILES[fontName]);
}

async function createGraphics(): Promise<Graphics> {
  // Loaded on demand, because most test files draw nothing.
  const canvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  const { createCanvasKitGraphics } = require('../../dev/stand-ins/createCanvasKitGraphics');
  return createCanvasKitGraphics(
    canvasKit,
    {
      heading: readAppFont('heading'),
      body: readAppFont('body'),
      bodyBold: readAppFont('bodyBold'),
    },
    FALLBACK_FONT_SUBSETS.map(([font, subset]) =>
      readPackageFile(`@fontsource/${font}/files/${font}-${subset}-400-normal.woff2`)
    )
  );
}

let graphics: Promise<Graphics> | undefined;

export function loadTestGraphics() {
  return (graphics ??= createGraphics());
}
