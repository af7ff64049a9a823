import { uniq } from 'es-toolkit';
import { delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/services/file-store';
import { concatBytes } from '@/utils/bytes';

async function listPathsUnder(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directory}/`));
}

/** Keeps files in IndexedDB under their paths, so they survive a reload. */
export const browserFileStore: FileStore = {
  writeFile: (path, bytes) => set(path, bytes.slice()),

  async openFileWriter(path) {
    const chunks: Uint8Array[] = [];
    return { writeBytes: async (bytes) => void chunks.push(bytes), close: () => set(path, concatBytes(chunks)) };
  },

  async readFile(path) {
    const bytes = await get<Uint8Array>(path);
    if (!bytes) throw new Error(`File does not exist: path=${path}`);
    return bytes;
  },

  deletePath: async (path) => delMany([path, ...(await listPathsUnder(path))]),

  async listDirectory(path) {
    const paths = await listPathsUnder(path);
    return uniq(paths.map((childPath) => childPath.slice(path.length + 1).replace(/\/.*/, '')));
  },

  async getFreeByteCount() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },

  getUri: (path) => `indexeddb:/${path}`,
};
