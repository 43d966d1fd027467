import type { Adapters } from '@adapters/Adapters';
import type { Network, Socket } from '@adapters/network';
import type { Printer } from '@adapters/output';
import type { FileStore } from '@adapters/storage';
import type { Permissions } from '@adapters/system';
import { AppError } from '@domain/AppError';

import type { SwitchStore } from './switchStore';

function wrapNetwork(network: Network, switches: SwitchStore): Network {
  const isOffline = (): boolean => switches.getState().isOffline;
  const subscribeToSwitch = (listener: () => void): (() => void) =>
    switches.subscribe((current, previous) => {
      if (current.isOffline !== previous.isOffline) listener();
    });

  return {
    fetch: (input, init) =>
      isOffline()
        ? Promise.reject(new TypeError('Network request failed'))
        : network.fetch(input, init),
    openSocket(url, listeners): Socket {
      if (isOffline()) {
        setTimeout(() => listeners.onClose());
        return { send: () => undefined, close: () => undefined };
      }
      const unsubscribe = subscribeToSwitch(() => socket.close());
      const socket = network.openSocket(url, {
        ...listeners,
        onClose() {
          unsubscribe();
          listeners.onClose();
        },
      });
      return socket;
    },
    connectivity: {
      isOnline: () => !isOffline() && network.connectivity.isOnline(),
      subscribe(listener) {
        const subscriptions = [
          subscribeToSwitch(listener),
          network.connectivity.subscribe(listener),
        ];
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
      },
    },
  };
}

function wrapFiles(files: FileStore, switches: SwitchStore): FileStore {
  async function writeUnlessFull(path: string, write: () => Promise<void>): Promise<void> {
    if (switches.getState().isStorageFull) {
      throw new AppError('storage_full', `cannot write "${path}": isStorageFull is on`);
    }
    await write();
  }

  return {
    ...files,
    moveFromUri: (uri, path) => writeUnlessFull(path, () => files.moveFromUri(uri, path)),
    writeBytes: (path, bytes) => writeUnlessFull(path, () => files.writeBytes(path, bytes)),
  };
}

function wrapPrinter(printer: Printer, switches: SwitchStore): Printer {
  return {
    ...printer,
    printToPdf: (html, pageSize) =>
      switches.getState().isPrinterFailing
        ? Promise.reject(new Error('cannot print: isPrinterFailing is on'))
        : printer.printToPdf(html, pageSize),
  };
}

function wrapPermissions(permissions: Permissions, switches: SwitchStore): Permissions {
  return {
    ...permissions,
    request: async permission =>
      !switches.getState().deniedPermissions.includes(permission) &&
      (await permissions.request(permission)),
  };
}

/** Returns adapters that behave as `adapters` do, except where a switch simulates a failure. */
export function applySwitches(adapters: Adapters, switches: SwitchStore): Adapters {
  return {
    ...adapters,
    network: wrapNetwork(adapters.network, switches),
    files: wrapFiles(adapters.files, switches),
    printer: wrapPrinter(adapters.printer, switches),
    permissions: wrapPermissions(adapters.permissions, switches),
  };
}
