export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

interface PickOptions {
  allowsMultiple: boolean;
}

/** Each pick resolves with no files when the user cancels, and rejects when the picker fails. */
export interface FilePicker {
  pickPhotos(options: PickOptions): Promise<PickedFile[]>;
  pickFiles(options: PickOptions & { mimeType: string }): Promise<PickedFile[]>;
  /** Reads the permission status without prompting. */
  isPhotoAccessDenied(): Promise<boolean>;
  openSettings(): Promise<void>;
}
