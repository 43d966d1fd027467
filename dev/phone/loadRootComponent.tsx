import { openURL } from 'expo-linking';
import type { ComponentType } from 'react';

import { createDeviceAdapters } from '@adapters/device/createDeviceAdapters';

import { createDevTools } from '../createDevTools';
import { DEV_OPERATOR } from '../devConfiguration';
import { PhoneApp } from './PhoneApp';

export async function loadRootComponent(): Promise<ComponentType> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const adapters = createDeviceAdapters({ ...DEV_OPERATOR, apiUrl });
  const crashReporter = { ...adapters.crashReporter, captureError: console.error };
  const tools = await createDevTools({ ...adapters, crashReporter }, url => void openURL(url));
  return function PhoneRoot() {
    return <PhoneApp tools={tools} />;
  };
}
