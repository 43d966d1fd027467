import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCleanups } from '../support/cleanups';
import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';
import {
  captureScene,
  HEIGHTS_BY_WIDTH,
  type CaptureOptions,
  type Screenshot,
} from './captureScene';
import { openKitchenDriver } from './openKitchenDriver';
import { KITCHEN_NAMES, type Scene } from './Scene';
import { SCENES } from './scenes';
import { writeContactSheets } from './writeContactSheets';
import { writeReadmeStrip } from './writeReadmeStrip';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'artifacts/screenshots');
const USAGE = `Usage: npm run screenshots -- [options]

Captures each scene and runs axe-core on it. Exits with 1 on a serious violation.

  --screen PATTERN  scenes whose name matches this regular expression, such as "^plaza|longText"
  --width WIDTH     320, 390 or 820; repeatable; all by default
  --theme THEME     light or dark; repeatable; both by default
  --readme          write docs/images/screens.jpg instead`;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      screen: { type: 'string', default: '' },
      width: { type: 'string', multiple: true, default: ['320', '390', '820'] },
      theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
      readme: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  const scenes = SCENES.filter(scene => new RegExp(values.screen, 'i').test(scene.name));
  if (scenes.length === 0) throw new Error(`--screen ${values.screen} matches no scene`);
  if (!values.width.every(width => width in HEIGHTS_BY_WIDTH)) {
    throw new Error(`--width must be 320, 390 or 820, got ${values.width}`);
  }
  if (!values.theme.every(theme => ['light', 'dark'].includes(theme))) {
    throw new Error(`--theme must be light or dark, got ${values.theme}`);
  }
  return { ...values, scenes, widths: values.width.map(Number), themes: values.theme };
}

function reportFailure(scene: Scene, message: string) {
  console.error(`  FAIL ${scene.name}: ${message}`);
  process.exitCode = 1;
}

/** A scene that fails to open is reported, and the others are still captured. */
async function captureScenes(scenes: Scene[], options: CaptureOptions) {
  const screenshots: Screenshot[] = [];
  for (const kitchenName of KITCHEN_NAMES) {
    const kitchenScenes = scenes.filter(scene => scene.kitchenName === kitchenName);
    if (kitchenScenes.length === 0) continue;
    const driver = await openKitchenDriver(kitchenName);
    for (const scene of kitchenScenes) {
      console.log(scene.name);
      try {
        const result = await captureScene(driver, scene, options);
        screenshots.push(...result.screenshots);
        result.violations.forEach(violation => reportFailure(scene, violation));
      } catch (error) {
        reportFailure(scene, error.message);
      }
    }
    await driver.close().catch(error => reportFailure(kitchenScenes.at(-1), error.message));
  }
  return screenshots.sort((a, b) => a.sceneName.localeCompare(b.sceneName, 'en'));
}

async function writeScreenshots(screenshots: Screenshot[]) {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const variant of new Set(screenshots.map(screenshot => screenshot.variant))) {
    const variantScreenshots = screenshots.filter(screenshot => screenshot.variant === variant);
    await mkdir(path.join(OUTPUT_DIRECTORY, variant), { recursive: true });
    for (const { sceneName, bytes } of variantScreenshots) {
      await writeFile(path.join(OUTPUT_DIRECTORY, variant, `${sceneName}.jpg`), bytes);
    }
    await writeContactSheets(variantScreenshots, OUTPUT_DIRECTORY, variant);
  }
  console.log(
    `Wrote ${screenshots.length} screenshots and their contact sheets to ${OUTPUT_DIRECTORY}`
  );
}

async function main() {
  const options = parseOptions();
  if (options.help) {
    console.log(USAGE);
  } else if (options.readme) {
    await writeReadmeStrip();
  } else {
    await writeScreenshots(await captureScenes(options.scenes, options));
  }
}

main()
  .catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(runCleanups);
