import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listUnresolvedImports } from '../support/listUnresolvedImports';
import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';
import { RELEASE_VARIABLES, runExpo } from '../support/runExpo';

const EXPORT_TIMEOUT_MS = 900_000;
/** expo-asset tests for this export before it calls it; it is absent without tree shaking too. */
const OPTIONAL_IMPORT = 'setCustomSourceTransformer';

describe.each(['ios', 'android'])('the tree-shaken %s bundle', platform => {
  let bundle: string;

  beforeAll(async () => {
    const bundlePath = path.join(REPOSITORY_DIRECTORY, 'artifacts', `release.${platform}.js`);
    // The command that Xcode and Gradle run before they compile the bundle to bytecode.
    const options = `--platform ${platform} --dev false --minify false --entry-file index.ts`;
    await runExpo(['export:embed', ...options.split(' '), '--bundle-output', bundlePath], {
      variables: RELEASE_VARIABLES,
    });
    bundle = readFileSync(bundlePath, 'utf8');
  }, EXPORT_TIMEOUT_MS);

  it('keeps every export that it imports', () => {
    expect(listUnresolvedImports(bundle).filter(name => name !== OPTIONAL_IMPORT)).toEqual([]);
  });

  it('would fail that check without one of its exports', () => {
    const damagedBundle = bundle.replace('exports.AppIcon = AppIcon;', '');

    expect(listUnresolvedImports(damagedBundle)).toContain('AppIcon');
  });

  it('keeps the side effect that installs Skia', () => {
    expect(bundle.includes('SkiaModule.install()')).toBe(true);
  });

  it('leaves out the Skia renderer, which the app does not use', () => {
    expect(bundle.includes('skiaReconciler')).toBe(false);
  });
});
