import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { requestPermissionsAsync as requestMediaLibraryPermissions } from 'expo-media-library';

import type { Permission, Permissions } from '../system';

const IS_WRITE_ONLY = true;

const PERMISSION_REQUESTS: Record<Permission, () => Promise<{ granted: boolean }>> = {
  camera: requestCameraPermissionsAsync,
  microphone: requestRecordingPermissionsAsync,
  savePhotos: () => requestMediaLibraryPermissions(IS_WRITE_ONLY, []),
};

export const permissions: Permissions = {
  request: async permission => (await PERMISSION_REQUESTS[permission]()).granted,
  openSettings,
};
