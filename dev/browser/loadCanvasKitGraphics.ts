import koreanFont from '@fontsource/gowun-dodum/files/gowun-dodum-korean-400-normal.woff2';
import emojiFont from '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2';
import arabicFont from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2';
import chineseFont from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2';
import cyrillicFont from '@fontsource/noto-sans/files/noto-sans-cyrillic-400-normal.woff2';
import greekFont from '@fontsource/noto-sans/files/noto-sans-greek-400-normal.woff2';
import vietnameseFont from '@fontsource/noto-sans/files/noto-sans-vietnamese-400-normal.woff2';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type { Graphics } from '@adapters/output';
import { FONT_ASSETS } from '@styles/fonts';

import { readBlobBytes, readBlobFromUri } from '../stand-ins/blobs';
import { createCanvasKitGraphics } from '../stand-ins/createCanvasKitGraphics';

const FALLBACK_FONTS = [
  greekFont,
  cyrillicFont,
  vietnameseFont,
  arabicFont,
  emojiFont,
  chineseFont,
  koreanFont,
];

async function readAsset(asset: number): Promise<Uint8Array> {
  return readBlobBytes(await readBlobFromUri(Asset.fromModule(asset).uri));
}

export async function loadCanvasKitGraphics(): Promise<Graphics> {
  const [canvasKit, heading, body, bodyBold, fallbackFonts] = await Promise.all([
    initializeCanvasKit({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
    readAsset(FONT_ASSETS.heading),
    readAsset(FONT_ASSETS.body),
    readAsset(FONT_ASSETS.bodyBold),
    Promise.all(FALLBACK_FONTS.map(readAsset)),
  ]);
  return createCanvasKitGraphics(canvasKit, { heading, body, bodyBold }, fallbackFonts);
}
