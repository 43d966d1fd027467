import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';
import { captureScene } from './captureScene';
import { openKitchenDriver } from './openKitchenDriver';
import { SCENES } from './scenes';

const SCENE_NAMES = [
  'dishes-full',
  'twinFrame-full',
  'pinEditor-full',
  'remakes-full',
  'plaza-full',
];
const OUTPUT_PATH = path.join(REPOSITORY_DIRECTORY, 'docs/images/screens.jpg');
const MAX_BYTE_COUNT = 400_000;

/** In pixels of the strip. */
const SCREEN = { width: 468, height: 1013, radius: 44 };
const GAP = 28;

function roundCorners(bytes: Buffer) {
  const { width, height, radius } = SCREEN;
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  return sharp(bytes)
    .resize(width, height)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

export async function writeReadmeStrip() {
  const driver = await openKitchenDriver('sample', 2);
  const layers = [];
  for (const [index, name] of SCENE_NAMES.entries()) {
    const scene = SCENES.find(candidate => candidate.name === name);
    const { screenshots } = await captureScene(driver, scene, { widths: [390], themes: ['light'] });
    const input = await roundCorners(screenshots[0].bytes);
    layers.push({ input, left: GAP + index * (SCREEN.width + GAP), top: GAP });
  }

  const size = {
    width: GAP + layers.length * (SCREEN.width + GAP),
    height: SCREEN.height + 2 * GAP,
  };
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  const { size: byteCount } = await sharp({
    create: { ...size, channels: 3, background: '#E4DCCE' },
  })
    .composite(layers)
    .jpeg({ quality: 80, mozjpeg: true })
    .toFile(OUTPUT_PATH);
  if (byteCount > MAX_BYTE_COUNT) {
    throw new Error(`${OUTPUT_PATH} has ${byteCount} bytes, more than ${MAX_BYTE_COUNT}`);
  }
  console.log(`Wrote ${OUTPUT_PATH}`);
}
