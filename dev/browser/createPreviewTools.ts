import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as indexedDb from 'idb-keyval';

import type { Adapters } from '@adapters/Adapters';
import { imageEncoder } from '@adapters/device/imageEncoder';
import { lifecycle } from '@adapters/device/lifecycle';
import { createNetwork } from '@adapters/device/network';
import { photoPicker } from '@adapters/device/photoPicker';
import { sqlEngine } from '@adapters/device/sqlEngine';
import type { Graphics } from '@adapters/output';
import { FONT_ASSETS } from '@styles/fonts';

import { createDevTools, type DevTools } from '../createDevTools';
import { createDevConfiguration } from '../devConfiguration';
import { createFakeAppleCredential } from '../stand-ins/createFakeAppleCredential';
import { createFakeFileStore } from '../stand-ins/createFakeFileStore';
import { createFakeKeyValueStore } from '../stand-ins/createFakeKeyValueStore';
import { createFakeLinks } from '../stand-ins/createFakeLinks';
import { createFakePrinter } from '../stand-ins/createFakePrinter';
import { createFakeSystemUi, type FakeSystemUi } from '../stand-ins/createFakeSystemUi';
import { FakeAppleButton } from '../stand-ins/FakeAppleButton';
import { FakeDatePicker } from '../stand-ins/FakeDatePicker';
import { FakeViewfinder } from '../stand-ins/FakeViewfinder';
import { takeLaunchUrl } from './launchUrl';
import { previewSettings } from './previewSettings';

export interface PreviewTools extends DevTools {
  systemUi: FakeSystemUi;
}

let graphics: Promise<Graphics> | undefined;

function loadGraphics(): Promise<Graphics> {
  graphics ??= import('./loadCanvasKitGraphics').then(module => module.loadCanvasKitGraphics());
  return graphics;
}

export async function createPreviewTools(): Promise<PreviewTools> {
  const files = await createFakeFileStore({
    entries: () => indexedDb.entries<string, Blob>(),
    set: indexedDb.set,
    delete: indexedDb.del,
  });
  const systemUi = createFakeSystemUi(files);
  const links = createFakeLinks(takeLaunchUrl(), async url => void window.open(url));

  const adapters: Omit<Adapters, 'billing'> = {
    configuration: createDevConfiguration(previewSettings.apiUrl, getLocales()[0].regionCode),
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    sqlEngine,
    files,
    secureStore: createFakeKeyValueStore(localStorage, 'secure:'),
    preferenceStore: createFakeKeyValueStore(localStorage, 'preference:'),
    network: createNetwork(),
    photoPicker: { ...photoPicker, takePhoto: systemUi.takePhoto },
    imageEncoder,
    photoLibrary: systemUi.photoLibrary,
    Viewfinder: FakeViewfinder,
    loadGraphics,
    printer: createFakePrinter(
      previewSettings.printServiceUrl,
      fontName => Asset.fromModule(FONT_ASSETS[fontName]).uri
    ),
    shareSheet: systemUi.shareSheet,
    permissions: { request: async () => true, openSettings: systemUi.openSettings },
    links,
    lifecycle,
    haptics: { playLightImpact: () => undefined },
    DatePicker: FakeDatePicker,
    crashReporter: { captureError: console.error, setInstallId: () => undefined },
    appleSignIn: {
      requestCredential: async nonce => createFakeAppleCredential(nonce),
      Button: FakeAppleButton,
    },
    trackingPrompt: null,
  };
  return { ...(await createDevTools(adapters, links.deliverUrl)), systemUi };
}
