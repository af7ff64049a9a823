import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { StorePath } from '../file-store';
import { expoFileStore } from './expo-file-store';

export async function transcodeToPng(path: StorePath): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(expoFileStore.getUri(path));
  let image: ImageRef | undefined;
  let pngFile: File | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    pngFile = new File(uri);
    return await pngFile.bytes();
  } finally {
    image?.release();
    context.release();
    pngFile?.delete();
  }
}
