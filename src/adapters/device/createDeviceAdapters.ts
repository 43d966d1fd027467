import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { Platform } from 'react-native';

import { storeBillingModule } from '../../../modules/store-billing';
import type { Adapters, Configuration } from '../Adapters';
import type { TrackingPrompt } from '../system';
import { appleSignIn } from './appleSignIn';
import { createBilling } from './billing';
import { CameraViewfinder } from './CameraViewfinder';
import { createCrashReporter } from './crashReporter';
import { fileStore } from './fileStore';
import { loadGraphics } from './graphics';
import { imageEncoder } from './imageEncoder';
import { preferenceStore, secureStore } from './keyValueStores';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { shareSheet } from './shareSheet';
import { sqlEngine } from './sqlEngine';
import { SystemDatePicker } from './SystemDatePicker';

interface DeviceSettings extends Pick<Configuration, 'apiUrl' | 'operatorName' | 'contactEmail'> {
  sentryDsn?: string;
}

const trackingPrompt: TrackingPrompt = {
  requestConsent: async () => (await requestTrackingPermissionsAsync()).granted,
  isConsentGranted: async () => (await getTrackingPermissionsAsync()).granted,
};

export function createDeviceAdapters({ sentryDsn, ...settings }: DeviceSettings): Adapters {
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  const crashReporter = createCrashReporter(sentryDsn, appVersion);
  const isIos = Platform.OS === 'ios';

  return {
    configuration: { ...settings, appVersion, regionCode: getLocales()[0].regionCode },
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    sqlEngine,
    files: fileStore,
    secureStore,
    preferenceStore,
    network: createNetwork(),
    photoPicker,
    imageEncoder,
    photoLibrary,
    Viewfinder: CameraViewfinder,
    loadGraphics,
    printer,
    shareSheet,
    billing: createBilling(storeBillingModule),
    permissions,
    links,
    lifecycle,
    haptics: {
      playLightImpact: () =>
        void impactAsync(ImpactFeedbackStyle.Light).catch(crashReporter.captureError),
    },
    DatePicker: SystemDatePicker,
    crashReporter,
    appleSignIn: isIos ? appleSignIn : null,
    // On Android the library answers "granted" without asking.
    trackingPrompt: isIos ? trackingPrompt : null,
  };
}
