import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceAdapters } from '@adapters/device/createDeviceAdapters';
import { parseReleaseSettings } from '@adapters/device/releaseSettings';
import { createAppServices } from '@services/appServices';

import { App } from './src/App';

// The app hides the splash screen once its first screen is ready.
void preventAutoHideAsync();

// Expo inlines a variable only where it is spelled out in full.
const settings = parseReleaseSettings({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

const services = createAppServices(
  createDeviceAdapters({
    apiUrl: settings.EXPO_PUBLIC_API_URL,
    operatorName: settings.EXPO_PUBLIC_OPERATOR_NAME,
    contactEmail: settings.EXPO_PUBLIC_CONTACT_EMAIL,
    sentryDsn: settings.EXPO_PUBLIC_SENTRY_DSN,
  })
);

registerRootComponent(() => createElement(App, { services }));
