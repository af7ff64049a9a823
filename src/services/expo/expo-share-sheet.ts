import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../share-sheet';
import { expoFileStore } from './expo-file-store';

const FILE_TYPES = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const expoShareSheet: ShareSheet = {
  isAvailable: isAvailableAsync,
  shareFile: (path, { fileType, anchor }) =>
    shareAsync(expoFileStore.getUri(path), { ...FILE_TYPES[fileType], anchor }),
};
