import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, FileWriter, StorePath } from '../file-store';

// Segments are passed separately so that expo-file-system percent-encodes each one.
function getUri(path: StorePath): string {
  const [root, ...names] = path.split('/');
  return Paths.join(root === 'documents' ? Paths.document : Paths.cache, ...names);
}

function getFile(path: StorePath): File {
  return new File(getUri(path));
}

function getDirectory(path: StorePath): Directory {
  return new Directory(getUri(path));
}

// A handle reports a full disk as an error; File.write with `append` does not on iOS.
async function openFileWriter(path: StorePath): Promise<FileWriter> {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  return {
    writeBytes: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export const expoFileStore: FileStore = {
  openFileWriter,

  async writeFile(path, bytes) {
    const writer = await openFileWriter(path);
    try {
      await writer.writeBytes(bytes);
    } finally {
      await writer.close();
    }
  },

  readFile: async (path) => getFile(path).bytes(),

  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(getUri(path));
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,

  getUri,
};
