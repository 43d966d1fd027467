import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface InstalledPackage {
  name: string;
  license: string;
  directory: string;
}

interface Manifest {
  license: string;
  dependencies?: Record<string, string>;
}

/** Expo and React Native declare these as dependencies, but they run only during a build. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro|plist|prebuild|schema)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@sentry\/(babel|cli)/,
  /^@types\//,
  /^babel-/,
  /^metro(?!-runtime$)/,
  /^(commander|expo-modules-autolinking|hermes-compiler|tinyglobby|xml2js|yargs)$/,
];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** `require.resolve` cannot be used, because `exports` hides many packages' manifests. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) {
    return directory;
  }
  if (path.dirname(fromDirectory) === fromDirectory) {
    throw new Error(`package ${name} is not installed; run "npm ci"`);
  }
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

/** Lists the project's direct and transitive production dependencies, once per name, sorted. */
export function listShippedPackages(projectDirectory: string): InstalledPackage[] {
  const packagesByName = new Map<string, InstalledPackage>();
  // A Set's iterator also visits the entries that are added during the loop.
  const directories = new Set([projectDirectory]);
  for (const dependentDirectory of directories) {
    const names = Object.keys(readManifest(dependentDirectory).dependencies ?? {}).filter(
      name => !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name))
    );
    for (const name of names) {
      const directory = findPackageDirectory(name, dependentDirectory);
      directories.add(directory);
      if (!packagesByName.has(name)) {
        packagesByName.set(name, { name, directory, license: readManifest(directory).license });
      }
    }
  }
  return [...packagesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
