import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../output';
import { fileStore } from './fileStore';

export const shareSheet: ShareSheet = {
  shareFile: ({ path, mimeType, title }) =>
    shareAsync(fileStore.getUri(path), { mimeType, dialogTitle: title }),
};
