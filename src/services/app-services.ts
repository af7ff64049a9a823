import type { ImageRenderer } from '@/rendering/image-renderer';

import type { FilePicker } from './file-picker';
import type { FileStore, StorePath } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { ShareSheet } from './share-sheet';

/** Everything that the app needs from its platform. An entry point passes an implementation to `<App>`. */
export interface AppServices {
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  imageRenderer: ImageRenderer;
  /** Decodes a format that Skia has no codec for (HEIC, AVIF, TIFF) and returns it as an upright PNG. */
  transcodeToPng(path: StorePath): Promise<Uint8Array>;
  readAssetBytes(moduleId: number): Promise<Uint8Array>;
  /** Disables the idle timer until the returned function is called. */
  acquireWakeLock(): () => void;
}
