import type { StorePath } from './file-store';

export interface ShareOptions {
  fileType: 'zip' | 'json';
  /** Window rectangle that the iPad popover points at. */
  anchor?: { x: number; y: number; width: number; height: number };
}

export interface ShareSheet {
  isAvailable(): Promise<boolean>;
  /** Resolves when the sheet closes, which can be before the receiver has read the file. */
  shareFile(path: StorePath, options: ShareOptions): Promise<void>;
}
