import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';

import { createDeviceServices } from '@/services/expo/create-device-services';

jest.mock('expo-document-picker');
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
}));

const services = createDeviceServices();
const { filePicker, fileStore } = services;

async function createCacheFile(name) {
  await fileStore.writeFile(`cache/picked/${name}`, Uint8Array.of(7, 8));
  return fileStore.getUri(`cache/picked/${name}`);
}

it('asks the photo picker for original bytes in selection order', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  const files = await filePicker.pickPhotos({ allowsMultiple: true });

  expect(files).toEqual([]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
  });
});

it('names a photo after its file when the picker gives no name', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: await createCacheFile('1234.heic'), fileName: null }] });

  expect(await filePicker.pickPhotos({ allowsMultiple: false })).toMatchObject([{ name: '1234.heic', byteCount: 2 }]);
});

it('reads the cached copy of a picked document', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: await createCacheFile('copy'), name: 'logo.png' }] });

  const [file] = await filePicker.pickFiles({ allowsMultiple: false, mimeType: 'image/*' });

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: 'image/*', multiple: false, copyToCacheDirectory: true });
  expect([file.name, ...(await file.readBytes())]).toEqual(['logo.png', 7, 8]);
});

it.each([
  ['denied', true],
  ['undetermined', false],
  ['granted', false],
])('reads the photo status %s as denied: %s', async (status, expected) => {
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status });

  expect(await filePicker.isPhotoAccessDenied()).toBe(expected);
});

it('shares a zip with its types and the iPad anchor', async () => {
  const anchor = { x: 1, y: 2, width: 3, height: 4 };

  await services.shareSheet.shareFile('cache/run/icons.zip', { fileType: 'zip', anchor });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*icons\.zip$/), {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
    anchor,
  });
});

it('releases the manipulator’s objects and file after transcoding', async () => {
  const uri = await createCacheFile('transcoded.png');
  const image = { saveAsync: async () => ({ uri }), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  const bytes = await services.transcodeToPng('documents/sources/a.heic');

  expect([...bytes]).toEqual([7, 8]);
  expect([image.release.mock.calls.length, context.release.mock.calls.length]).toEqual([1, 1]);
  expect(await fileStore.listDirectory('cache/picked')).not.toContain('transcoded.png');
});

it('copies an Android drawable to a file before it reads it', async () => {
  const localUri = await createCacheFile('ExponentAsset.png');
  const drawable = {
    name: 'aloft',
    type: 'png',
    hash: 'a1',
    uri: 'assets_samples_aloft',
    localUri: 'assets_samples_aloft',
  };
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ ...drawable, downloadAsync: async () => drawable });
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri });

  expect([...(await services.readAssetBytes(1))]).toEqual([7, 8]);
});

it('releases the wake lock under the tag that acquired it', () => {
  const releaseWakeLock = services.acquireWakeLock();

  releaseWakeLock();

  expect([activateKeepAwakeAsync.mock.calls, deactivateKeepAwake.mock.calls]).toEqual([[['export']], [['export']]]);
});
