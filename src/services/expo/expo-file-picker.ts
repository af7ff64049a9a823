import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { FilePicker, PickedFile } from '../file-picker';

function createPickedFile(uri: string, name: string | null | undefined): PickedFile {
  const file = new File(uri);
  return { name: name ?? file.name, byteCount: file.size, readBytes: () => file.bytes() };
}

export const expoFilePicker: FilePicker = {
  async pickPhotos({ allowsMultiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: allowsMultiple,
      // iOS returns the original bytes only with these three values; otherwise it re-encodes the image.
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.fileName));
  },

  async pickFiles({ allowsMultiple, mimeType }) {
    const { assets } = await getDocumentAsync({ type: mimeType, multiple: allowsMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.name));
  },

  async isPhotoAccessDenied() {
    const { status } = await getMediaLibraryPermissionsAsync();
    return status === PermissionStatus.DENIED;
  },

  openSettings,
};
