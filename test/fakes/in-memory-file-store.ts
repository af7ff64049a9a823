export class InMemoryFileStore {
  files = new Map();
  freeByteCount = 50_000_000_000;

  async writeFile(path, bytes) {
    this.files.set(path, Uint8Array.from(bytes));
  }

  async openFileWriter(path) {
    const chunks = [];
    this.files.set(path, new Uint8Array());
    return {
      writeBytes: async (bytes) => void chunks.push(bytes),
      close: async () => void this.files.set(path, new Uint8Array(Buffer.concat(chunks))),
    };
  }

  async readFile(path) {
    if (!this.files.has(path)) throw new Error(`File does not exist: path=${path}`);
    return this.files.get(path);
  }

  async deletePath(path) {
    for (const filePath of [path, ...this.listPaths(path)]) this.files.delete(filePath);
  }

  async listDirectory(path) {
    return [...new Set(this.listPaths(path).map((filePath) => filePath.slice(path.length + 1).split('/')[0]))];
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }

  getUri(path) {
    return `file:///app/${path}`;
  }

  /** Returns the path of every file under `directory`. */
  listPaths(directory) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}
