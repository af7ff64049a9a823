import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createSkiaImageRenderer } from '@/rendering/skia/skia-image-renderer';

import type { AppServices } from '../app-services';
import { expoFilePicker } from './expo-file-picker';
import { expoFileStore } from './expo-file-store';
import { expoShareSheet } from './expo-share-sheet';
import { transcodeToPng } from './transcode-to-png';

const WAKE_LOCK_TAG = 'export';

async function readAssetBytes(moduleId: number): Promise<Uint8Array> {
  // In an Android release build, fromModule marks an image as downloaded and sets localUri to a drawable name, which
  // File cannot open. A new Asset copies the resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`Asset has no localUri: moduleId=${moduleId}`);
  return new File(localUri).bytes();
}

function acquireWakeLock(): () => void {
  void activateKeepAwakeAsync(WAKE_LOCK_TAG);
  return () => void deactivateKeepAwake(WAKE_LOCK_TAG);
}

export function createDeviceServices(): AppServices {
  return {
    fileStore: expoFileStore,
    keyValueStore: AsyncStorage,
    filePicker: expoFilePicker,
    shareSheet: expoShareSheet,
    imageRenderer: createSkiaImageRenderer(expoFileStore, readAssetBytes),
    transcodeToPng,
    readAssetBytes,
    acquireWakeLock,
  };
}
