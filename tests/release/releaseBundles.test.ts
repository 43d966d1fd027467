import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';
import { RELEASE_VARIABLES, runExpo } from '../support/runExpo';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dist');
const EXPORT_TIMEOUT_MS = 900_000;

function readOutputJson(file: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

// Xcode and Gradle also compile an unminified bundle.
beforeAll(
  () =>
    runExpo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--no-minify'], {
      variables: RELEASE_VARIABLES,
    }),
  EXPORT_TIMEOUT_MS
);

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  const getMetadata = () => readOutputJson('metadata.json').fileMetadata[platform];
  const listSources = (): string[] => readOutputJson(`${getMetadata().bundle}.map`).sources;

  it('is under 6 MB of bytecode', () => {
    expect(statSync(path.join(OUTPUT_DIRECTORY, getMetadata().bundle)).size).toBeLessThan(6e6);
  });

  it('holds the device adapters', () => {
    expect(listSources()).toContain('/src/adapters/device/createDeviceAdapters.ts');
  });

  it('holds nothing from dev/ or tests/', () => {
    expect(listSources().filter(source => /^\/(dev|tests)\//.test(source))).toEqual([]);
  });

  it('holds only the three text fonts and the one icon font', () => {
    expect(getMetadata().assets.filter(asset => asset.ext === 'ttf')).toHaveLength(4);
  });
});
