import { randomUUID } from 'node:crypto';

import { WebSocket } from 'ws';

import type { Adapters } from '@adapters/Adapters';
import { openSocket } from '@adapters/device/socket';
import type { SharedFile } from '@adapters/output';
import type { PickedPhoto } from '@adapters/photos';
import type { KeyValueStore } from '@adapters/storage';
import type { Permission } from '@adapters/system';

import { createDevConfiguration } from '../../dev/devConfiguration';
import { createFakeAppleCredential } from '../../dev/stand-ins/createFakeAppleCredential';
import { createFakeBilling } from '../../dev/stand-ins/createFakeBilling';
import { createFakeFileStore } from '../../dev/stand-ins/createFakeFileStore';
import { createFakeLinks } from '../../dev/stand-ins/createFakeLinks';
import { applySwitches } from '../../dev/switches/applySwitches';
import { createSwitchStore, type Switches } from '../../dev/switches/switchStore';
import { createSqlJsEngine } from './createSqlJsEngine';
import { loadTestGraphics, readAppFont } from './graphics';
import { createTemporaryUri, readUriBytes, sharpImageEncoder } from './images';

// Node 20 has no WebSocket client of its own.
Object.assign(globalThis, { WebSocket });

export type TestAdapters = Awaited<ReturnType<typeof createTestAdapters>>;

export interface TestDeviceOptions {
  /** Without it the device starts offline. */
  apiUrl?: string;
  /** Another device's `storage`, to simulate a restart of the app. */
  storage?: ReturnType<typeof createDeviceStorage>;
  switches?: Partial<Switches>;
}

function createDeviceStorage() {
  return {
    databases: new Map(),
    files: new Map<string, Blob>(),
    secrets: new Map<string, string>(),
    preferences: new Map<string, string>(),
  };
}

function createMapStore(values: Map<string, string>): KeyValueStore {
  return {
    get: async key => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async key => void values.delete(key),
  };
}

/** Returns the adapters, with the simulated device's controls and recordings under `device`. */
export async function createTestAdapters(
  overrides: Partial<Adapters> = {},
  { apiUrl, storage = createDeviceStorage(), switches: initialSwitches }: TestDeviceOptions = {}
) {
  const switches = createSwitchStore({ isOffline: !apiUrl, ...initialSwitches });
  const preferenceStore = createMapStore(storage.preferences);
  const files = await createFakeFileStore(storage.files);
  const billing = await createFakeBilling(preferenceStore, switches, randomUUID);
  const links = createFakeLinks(null, async url => void device.openedUrls.push(url));
  const foregroundListeners = new Set<() => void>();

  const device = {
    storage,
    switches,
    billing,
    setSwitches: (values: Partial<Switches>) => switches.setState(values),
    deliverUrl: links.deliverUrl,
    enterForeground: () => foregroundListeners.forEach(listener => listener()),
    /** Set it to stop the clock at an instant. */
    currentTime: null as Date | null,
    /** The camera and the library return these in order, and then a cancellation. */
    queuedPhotos: [] as PickedPhoto[],
    sharedFiles: [] as (SharedFile & { bytes: Uint8Array })[],
    savedPhotos: [] as Uint8Array[],
    printedHtml: [] as string[],
    requestedPermissions: [] as Permission[],
    openedUrls: [] as string[],
    capturedErrors: [] as unknown[],
    installId: null as string | null,
    hapticCount: 0,
  };
  const takeQueuedPhoto = async () => device.queuedPhotos.shift() ?? null;

  const adapters: Adapters = {
    configuration: createDevConfiguration(apiUrl ?? 'http://server.invalid', 'GB'),
    createId: randomUUID,
    getCurrentTime: () => new Date(device.currentTime ?? Date.now()),
    sqlEngine: createSqlJsEngine(storage.databases),
    files,
    secureStore: createMapStore(storage.secrets),
    preferenceStore,
    network: {
      fetch: (input, init) => fetch(input, init),
      openSocket,
      connectivity: { isOnline: () => true, subscribe: () => () => {} },
    },
    photoPicker: {
      takePhoto: takeQueuedPhoto,
      pickFromLibrary: takeQueuedPhoto,
      getPendingPhoto: async () => null,
    },
    imageEncoder: sharpImageEncoder,
    photoLibrary: { savePhoto: async uri => void device.savedPhotos.push(await readUriBytes(uri)) },
    Viewfinder: () => null,
    loadGraphics: loadTestGraphics,
    printer: {
      async printToPdf(html, pageSize) {
        device.printedHtml.push(html);
        // Loaded on demand, because most test files print nothing.
        const { printHtml } = require('../../dev/print-service/printHtml');
        return createTemporaryUri(await printHtml(html, pageSize));
      },
      readFontBase64: async fontName => readAppFont(fontName).toString('base64'),
    },
    shareSheet: {
      async shareFile(file) {
        device.sharedFiles.push({ ...file, bytes: await files.readBytes(file.path) });
      },
    },
    billing,
    permissions: {
      async request(permission) {
        device.requestedPermissions.push(permission);
        return true;
      },
      openSettings: () => links.openUrl('app-settings:'),
    },
    links,
    lifecycle: {
      onForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    haptics: { playLightImpact: () => void device.hapticCount++ },
    DatePicker: () => null,
    crashReporter: {
      captureError: error => void device.capturedErrors.push(error),
      setInstallId: installId => void (device.installId = installId),
    },
    appleSignIn: {
      requestCredential: async nonce => createFakeAppleCredential(nonce),
      Button: () => null,
    },
    trackingPrompt: null,
    ...overrides,
  };
  return { ...applySwitches(adapters, switches), device };
}
