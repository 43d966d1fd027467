import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withIosSourceMap } from './scripts/withIosSourceMap';
import { parseReleaseSettings } from './src/adapters/device/releaseSettings';
import { DARK_COLORS, LIGHT_COLORS } from './src/styles/colors';

// The app checks its settings at launch too; here a mistake fails the build instead.
if (process.env.APP_VARIANT === 'release') parseReleaseSettings(process.env);

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.twinplate';
const ICON_DIRECTORY = './src/assets/icons';

const cameraPermission =
  'Twinplate uses the camera to photograph your plate, so that you can compare it with an earlier try.';
const microphonePermission =
  'Twinplate uses the microphone to record a voice note of up to 30 seconds on a pin.';
const photosPermission =
  'Twinplate opens only the photos that you choose, such as tonight’s plate for a remake.';
const savePhotosPermission = 'Twinplate adds a pinned photo to your library when you tap Save.';
const userTrackingPermission =
  'Crash reports will carry a random ID for this install, so that we can tell, for example, one phone crashing ten times from ten phones crashing once. It is never used for ads.';

/** The union of the dependencies' own privacy manifests. */
const API_ACCESS_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
  'PurchaseHistory',
  'CrashData',
  'DeviceID',
];
const DATA_TYPES_WITHOUT_ACCOUNT = ['CrashData', 'DeviceID'];

const config: ExpoConfig = {
  name: 'Twinplate',
  slug: 'twinplate',
  scheme: 'twinplate',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ICON_DIRECTORY}/icon.png`,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_ACCESS_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(dataType => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: !DATA_TYPES_WITHOUT_ACCOUNT.includes(dataType),
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ICON_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: LIGHT_COLORS.primary,
    },
    // Libraries add these. The app picks through the system's picker and shows no ads.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${ICON_DIRECTORY}/splash.png`,
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: `${ICON_DIRECTORY}/splash.png`, backgroundColor: DARK_COLORS.background },
      },
    ],
    ['expo-tracking-transparency', { userTrackingPermission }],
    // Uploads source maps, and fails the build without SENTRY_ORG, SENTRY_PROJECT and the token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default withIosSourceMap(config);
