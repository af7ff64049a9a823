import type { FileStore } from '@/services/file-store';
import type { LoadableStore } from '@/services/storage/persisted-store';

import { getSourcePath, SOURCES_DIRECTORY } from '../source-image';

/** Deletes each stored source whose name is in no value or backup. Rejects, deleting nothing, if a store is unreadable. */
export async function deleteUnreferencedSources(fileStore: FileStore, stores: LoadableStore[]): Promise<void> {
  const texts = await Promise.all(stores.map((store) => store.readAllText()));
  for (const filename of await fileStore.listDirectory(SOURCES_DIRECTORY)) {
    if (!texts.some((text) => text.includes(filename))) await fileStore.deletePath(getSourcePath(filename));
  }
}
