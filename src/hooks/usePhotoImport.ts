import { useMutation } from '@tanstack/react-query';

import type { PickedPhoto } from '@adapters/photos';
import type { RemakeFormTarget } from '@domain/remakeForm';
import {
  importPickedPhoto,
  pickPhoto,
  type ImportedPhoto,
  type PhotoSource,
} from '@services/log/photoPickService';

import { useKitchen } from './useKitchen';
import { usePermission, type PermissionRequest } from './usePermission';

interface PhotoImportOptions {
  onImported(imported: ImportedPhoto, isFromLibrary: boolean): void;
  /** The form that reopens, with the photo, when the app is killed while a picker is open. */
  recoveryTarget?: RemakeFormTarget;
}

export interface PhotoImport {
  openCamera(): void;
  openLibrary(): void;
  /** Imports a photo that the app's own camera took. */
  importPhoto(picked: PickedPhoto): void;
  cameraPermission: PermissionRequest;
  isImporting: boolean;
  error: Error | null;
}

export function usePhotoImport({ onImported, recoveryTarget }: PhotoImportOptions): PhotoImport {
  const kitchen = useKitchen();
  const cameraPermission = usePermission('camera');
  const { mutate, isPending, error } = useMutation({
    meta: { showsErrorInline: true },
    async mutationFn(source: PhotoSource | PickedPhoto) {
      if (source === 'camera' && !(await cameraPermission.request())) {
        return null;
      }
      const picked =
        typeof source === 'string' ? await pickPhoto(kitchen, source, recoveryTarget) : source;
      return picked && importPickedPhoto(kitchen, picked);
    },
    onSuccess: (imported, source) => imported && onImported(imported, source === 'library'),
  });
  return {
    openCamera: () => mutate('camera'),
    openLibrary: () => mutate('library'),
    importPhoto: picked => mutate(picked),
    cameraPermission,
    isImporting: isPending,
    error,
  };
}
