import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ShareSheet } from '@adapters/output';
import type { PhotoLibrary, PickedPhoto } from '@adapters/photos';
import type { FileStore } from '@adapters/storage';

import { readBlobFromUri } from './blobs';

/** A copy of a file that left the app. */
export interface OutputFile {
  uri: string;
  name: string;
  title: string;
  mimeType: string;
}

type SystemSheet =
  | { kind: 'share'; file: OutputFile; close(): void }
  | { kind: 'camera'; close(photo: PickedPhoto | null): void }
  | { kind: 'settings'; close(): void };

interface SystemUiState {
  sheet: SystemSheet | null;
  sharedFiles: OutputFile[];
  savedPhotos: OutputFile[];
}

/** What the operating system would show over the app: the share sheet, the camera and Settings. */
export interface FakeSystemUi {
  store: StoreApi<SystemUiState>;
  shareSheet: ShareSheet;
  photoLibrary: PhotoLibrary;
  showFile(file: OutputFile): Promise<void>;
  takePhoto(): Promise<PickedPhoto | null>;
  openSettings(): Promise<void>;
}

export function createFakeSystemUi(files: FileStore): FakeSystemUi {
  const store = createStore<SystemUiState>(() => ({
    sheet: null,
    sharedFiles: [],
    savedPhotos: [],
  }));

  /** Resolves when the sheet closes, as the phone's APIs do. */
  async function showSheet<Result>(
    createSheet: (close: (result: Result) => void) => SystemSheet
  ): Promise<Result> {
    const result = await new Promise<Result>(resolve => {
      store.setState({ sheet: createSheet(resolve) });
    });
    store.setState({ sheet: null });
    return result;
  }

  async function copyFile(file: OutputFile): Promise<OutputFile> {
    const blob = new Blob([await readBlobFromUri(file.uri)], { type: file.mimeType });
    return { ...file, uri: URL.createObjectURL(blob) };
  }

  const showFile = (file: OutputFile): Promise<void> =>
    showSheet<void>(close => ({ kind: 'share', file, close }));

  return {
    store,
    showFile,
    takePhoto: () => showSheet<PickedPhoto | null>(close => ({ kind: 'camera', close })),
    openSettings: () => showSheet<void>(close => ({ kind: 'settings', close })),
    shareSheet: {
      async shareFile({ path, mimeType, title }) {
        const name = path.slice(path.lastIndexOf('/') + 1);
        const file = await copyFile({ uri: files.getUri(path), name, title, mimeType });
        store.setState(state => ({ sharedFiles: [...state.sharedFiles, file] }));
        await showFile(file);
      },
    },
    photoLibrary: {
      async savePhoto(uri) {
        const name = `Photo ${store.getState().savedPhotos.length + 1}.jpg`;
        const photo = await copyFile({ uri, name, title: 'Photos', mimeType: 'image/jpeg' });
        store.setState(state => ({ savedPhotos: [...state.savedPhotos, photo] }));
      },
    },
  };
}
