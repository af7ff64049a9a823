import type { FileStore, StorePath } from '@/services/file-store';
import { quoteText } from '@/utils/format-text';
import { UserFacingError } from '@/utils/user-facing-error';

import type { ImageReference } from '../scene';
import { decodeImageOrThrow } from './decode-image';
import { ImagePyramid } from './image-pyramid';

async function readSourceBytes(fileStore: FileStore, path: StorePath, displayName: string): Promise<Uint8Array> {
  try {
    return await fileStore.readFile(path);
  } catch (cause) {
    throw new UserFacingError(`${quoteText(displayName)} can no longer be read. Pick it again.`, { cause });
  }
}

export async function loadOriginal(fileStore: FileStore, image: ImageReference): Promise<ImagePyramid> {
  const bytes = await readSourceBytes(fileStore, image.path, image.displayName);
  return new ImagePyramid(decodeImageOrThrow(bytes, image.hasColorProfile));
}

export async function loadPreview(fileStore: FileStore, image: ImageReference): Promise<ImagePyramid> {
  const bytes = await readSourceBytes(fileStore, image.previewPath, image.displayName);
  return new ImagePyramid(decodeImageOrThrow(bytes, false));
}
