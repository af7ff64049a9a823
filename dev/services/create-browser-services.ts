import { noop } from 'es-toolkit';
import { Asset } from 'expo-asset';

import { getFilename } from '@/formats/file-names';
import { createSkiaImageRenderer } from '@/rendering/skia/skia-image-renderer';
import type { AppServices } from '@/services/app-services';
import type { PickedFile } from '@/services/file-picker';
import type { StorePath } from '@/services/file-store';

import { browserFileStore } from './browser-file-store';

async function readBytes(body: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await body.arrayBuffer());
}

async function readBlob(path: StorePath): Promise<Blob> {
  return new Blob([(await browserFileStore.readFile(path)).slice()]);
}

async function readAssetBytes(moduleId: number): Promise<Uint8Array> {
  return readBytes(await fetch(Asset.fromModule(moduleId).uri));
}

function openFileChooser(mimeType: string, allowsMultiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeType,
    multiple: allowsMultiple,
  });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => ({
          name: file.name,
          byteCount: file.size,
          readBytes: () => readBytes(file),
        })),
      );
    input.click();
  });
}

async function downloadFile(path: StorePath): Promise<void> {
  const href = URL.createObjectURL(await readBlob(path));
  Object.assign(document.createElement('a'), { href, download: getFilename(path) }).click();
  URL.revokeObjectURL(href);
}

/** Decodes what the browser can: AVIF everywhere, HEIC and TIFF only in Safari. */
async function transcodeToPng(path: StorePath): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(await readBlob(path));
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return readBytes(await canvas.convertToBlob());
}

export function createBrowserServices(): AppServices {
  return {
    fileStore: browserFileStore,
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    filePicker: {
      pickPhotos: ({ allowsMultiple }) => openFileChooser('image/*', allowsMultiple),
      pickFiles: ({ mimeType, allowsMultiple }) => openFileChooser(mimeType, allowsMultiple),
      isPhotoAccessDenied: async () => false,
      openSettings: async () => alert('A phone opens Settings here.'),
    },
    shareSheet: { isAvailable: async () => true, shareFile: downloadFile },
    imageRenderer: createSkiaImageRenderer(browserFileStore, readAssetBytes),
    transcodeToPng,
    readAssetBytes,
    acquireWakeLock: () => noop,
  };
}
