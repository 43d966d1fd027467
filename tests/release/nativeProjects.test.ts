import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';
import { RELEASE_VARIABLES, runExpo } from '../support/runExpo';

let projectDirectory: string;

function readProjectFile(file: string) {
  return readFileSync(path.join(projectDirectory, file), 'utf8');
}

function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }) {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  return [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g)]
    .filter(([, , attributes]) => attributes.includes('tools:node="remove"') === isBlocked)
    .map(([, name]) => name);
}

function readIosUsageDescriptions() {
  const infoPlist = readProjectFile('ios/Twinplate/Info.plist');
  const entries = infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g);
  return Object.fromEntries([...entries].map(([, name, text]) => [name, text]));
}

// In a copy, so that a developer's own android/ and ios/ stay as they are.
beforeAll(async () => {
  projectDirectory = await createTemporaryDirectory();
  for (const name of ['app.config.ts', 'package.json', 'modules', 'scripts', 'src']) {
    const source = path.join(REPOSITORY_DIRECTORY, name);
    cpSync(source, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules')
  );
  await runExpo(['prebuild', '--no-install'], {
    directory: projectDirectory,
    variables: RELEASE_VARIABLES,
  });
});

it('requests only the Android permissions that the features need', () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('blocks the media-read and advertising permissions that libraries declare', () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual(
    expect.arrayContaining([
      'AD_ID',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ])
  );
});

it('declares only the iOS permissions that the features need', () => {
  // A build phase of expo-dev-launcher removes LocalNetwork from release builds.
  expect(Object.keys(readIosUsageDescriptions()).sort()).toEqual([
    'Camera',
    'LocalNetwork',
    'Microphone',
    'PhotoLibrary',
    'PhotoLibraryAdd',
    'UserTracking',
  ]);
});

it('leaves no iOS permission with a library’s default text', () => {
  const texts = Object.values(readIosUsageDescriptions());

  expect(texts.filter(text => text.startsWith('Allow '))).toEqual([]);
});

it('declares no background mode', () => {
  expect(readProjectFile('ios/Twinplate/Info.plist')).not.toContain('UIBackgroundModes');
});

it.each([
  ['ios/Twinplate/Info.plist', '<string>twinplate</string>'],
  ['android/app/src/main/AndroidManifest.xml', 'android:scheme="twinplate"'],
  ['ios/Twinplate/Twinplate.entitlements', 'com.apple.developer.applesignin'],
  ['ios/Twinplate/PrivacyInfo.xcprivacy', 'NSPrivacyAccessedAPICategoryDiskSpace'],
  ['ios/Twinplate.xcodeproj/project.pbxproj', 'SOURCEMAP_FILE = "$(DERIVED_FILE_DIR)/'],
])('generates %s with %s', (file, expectedText) => {
  expect(readProjectFile(file)).toContain(expectedText);
});

it.each(['apple', 'android'])('autolinks the billing module on %s', platform => {
  const modulesJson = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: REPOSITORY_DIRECTORY, encoding: 'utf8' }
  );

  expect(modulesJson).toContain('StoreBillingModule');
});

it('refuses to configure a release whose API address is not HTTPS', async () => {
  const variables = { ...RELEASE_VARIABLES, EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  await expect(runExpo(['config'], { variables })).rejects.toThrow('EXPO_PUBLIC_API_URL');
});
