/** A path relative to one of the app's directories. The absolute iOS container path changes between app updates. */
export type StorePath = `${'documents' | 'cache'}/${string}`;

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileStore {
  /** Creates missing parent directories. */
  writeFile(path: StorePath, bytes: Uint8Array): Promise<void>;
  /** Creates the file and its missing parent directories. */
  openFileWriter(path: StorePath): Promise<FileWriter>;
  readFile(path: StorePath): Promise<Uint8Array>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: StorePath): Promise<void>;
  /** Returns the names of the direct children; none for a missing directory. */
  listDirectory(path: StorePath): Promise<string[]>;
  /** Returns null when the system does not report free space. */
  getFreeByteCount(): Promise<number | null>;
  getUri(path: StorePath): string;
}
