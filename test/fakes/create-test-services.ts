import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { createSkiaImageRenderer } from '@/rendering/skia/skia-image-renderer';

import { InMemoryFileStore } from './in-memory-file-store';
import { createKeyValueStore } from './in-memory-key-value-store';

async function readAssetBytes(path) {
  return new Uint8Array(readFileSync(path));
}

/** In-memory services with real Skia. sharp stands in for the system's image decoder. */
export function createTestServices() {
  const fileStore = new InMemoryFileStore();
  const releaseWakeLock = jest.fn();
  return {
    fileStore,
    keyValueStore: createKeyValueStore(),
    filePicker: {
      pickPhotos: jest.fn(async () => []),
      pickFiles: jest.fn(async () => []),
      isPhotoAccessDenied: jest.fn(async () => false),
      openSettings: jest.fn(),
    },
    shareSheet: { isAvailable: jest.fn(async () => true), shareFile: jest.fn() },
    imageRenderer: createSkiaImageRenderer(fileStore, readAssetBytes),
    transcodeToPng: jest.fn(
      async (path) =>
        new Uint8Array(
          await sharp(Buffer.from(await fileStore.readFile(path)))
            .png()
            .toBuffer(),
        ),
    ),
    readAssetBytes,
    acquireWakeLock: jest.fn(() => releaseWakeLock),
    releaseWakeLock,
  };
}
