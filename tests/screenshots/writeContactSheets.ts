import path from 'node:path';

import sharp from 'sharp';

import type { Screenshot } from './captureScene';

/** In pixels. */
const MAX_SHEET_SIZE = { width: 2500, height: 1900 };
const MAX_SCREENSHOT_WIDTH = 400;
const GAP = 12;
const LABEL_HEIGHT = 28;

function renderLabel(text: string, width: number) {
  return Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT}"><text y="20" font-family="sans-serif" font-size="18" fill="white">${text}</text></svg>`
  );
}

function shrinkScreenshot(bytes: Buffer) {
  return sharp(bytes)
    .resize({ width: MAX_SCREENSHOT_WIDTH, withoutEnlargement: true })
    .png()
    .toBuffer();
}

/** Writes screenshots of one size as labelled grids named `<name>-<page number>.jpg`. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  outputDirectory: string,
  name: string
) {
  const images = await Promise.all(screenshots.map(({ bytes }) => shrinkScreenshot(bytes)));
  const { width, height } = await sharp(images[0]).metadata();
  const cell = { width: width + GAP, height: height + LABEL_HEIGHT + GAP };
  const columnCount = Math.floor(MAX_SHEET_SIZE.width / cell.width);
  const pageSize = columnCount * Math.floor(MAX_SHEET_SIZE.height / cell.height);

  for (let pageIndex = 0; pageIndex * pageSize < screenshots.length; pageIndex++) {
    const page = screenshots.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
    const layers = page.flatMap(({ sceneName }, index) => {
      const left = GAP + (index % columnCount) * cell.width;
      const top = Math.floor(index / columnCount) * cell.height;
      return [
        { input: renderLabel(sceneName, width), left, top },
        { input: images[pageIndex * pageSize + index], left, top: top + LABEL_HEIGHT },
      ];
    });
    const size = {
      width: GAP + Math.min(page.length, columnCount) * cell.width,
      height: Math.ceil(page.length / columnCount) * cell.height,
    };
    await sharp({ create: { ...size, channels: 3, background: '#555' } })
      .composite(layers)
      .toFile(path.join(outputDirectory, `${name}-${pageIndex + 1}.jpg`));
  }
}
