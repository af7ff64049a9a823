import JSZip from 'jszip';

import type { FileStore, StorePath } from '@/services/file-store';
import { concatBytes } from '@/utils/bytes';

import { checkCancellation } from './cancellation';

export interface ZipEntry {
  /** Path inside the zip. */
  name: string;
  filePath: StorePath;
}

interface ZipEncoder {
  /** Takes the content of the next entry and returns the archive bytes that it produced. */
  encodeEntry(content: Uint8Array): Promise<Uint8Array>;
  /** Returns the remaining archive bytes. */
  finish(): Promise<Uint8Array>;
}

/** JSZip writes the UTC fields of a date, and unzip tools read them as local time. */
function getLocalTimeAsUtc(): Date {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
}

/**
 * JSZip's stream inputs need Node's Buffer, and an archive retains every input that it is given. Each entry is
 * therefore a pending promise, removed from the archive once the stream exists and resolved when its turn comes.
 */
function createZipEncoder(names: string[]): ZipEncoder {
  const zip = new JSZip();
  const contentResolvers: ((content: Uint8Array) => void)[] = [];
  const options = { createFolders: false, date: getLocalTimeAsUtc() };
  for (const name of names)
    zip.file(name, new Promise<Uint8Array>((resolve) => contentResolvers.push(resolve)), options);
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: false });
  for (const name of names) zip.remove(name);

  const chunks: Uint8Array[] = [];
  let pendingEntry: { resolve: () => void; reject: (error: Error) => void } | undefined;
  const ended = new Promise<void>((resolve) => stream.on('end', resolve));
  stream.on('error', (error) => pendingEntry?.reject(error));
  // Without streamFiles, all chunks of an entry are emitted in one synchronous run.
  stream.on('data', (chunk) => {
    chunks.push(chunk);
    pendingEntry?.resolve();
  });
  stream.resume();

  return {
    async encodeEntry(content) {
      await new Promise<void>((resolve, reject) => {
        pendingEntry = { resolve, reject };
        contentResolvers.shift()?.(content);
      });
      return concatBytes(chunks.splice(0));
    },
    async finish() {
      await ended;
      return concatBytes(chunks.splice(0));
    },
  };
}

/** Streams `entries` into a zip at `zipPath`, with one entry in memory at a time. Returns the zip's byte count. */
export async function writeZip(
  fileStore: FileStore,
  zipPath: StorePath,
  entries: ZipEntry[],
  { signal, onEntryWritten }: { signal: AbortSignal; onEntryWritten: (entryCount: number) => void },
): Promise<number> {
  const encoder = createZipEncoder(entries.map((entry) => entry.name));
  const writer = await fileStore.openFileWriter(zipPath);
  let byteCount = 0;
  const appendBytes = async (bytes: Uint8Array): Promise<void> => {
    if (bytes.length > 0) await writer.writeBytes(bytes);
    byteCount += bytes.length;
  };

  try {
    for (const [index, { filePath }] of entries.entries()) {
      await appendBytes(await encoder.encodeEntry(await fileStore.readFile(filePath)));
      onEntryWritten(index + 1);
      await checkCancellation(signal);
    }
    await appendBytes(await encoder.finish());
    return byteCount;
  } finally {
    await writer.close();
  }
}
