import { createId } from '@/utils/create-id';

import type { FileStore, StorePath } from './file-store';

const EXPORTS_DIRECTORY = 'cache/exports';
/** The share sheet can close before its receiver has read the file, so a finished export is kept this long. */
const RETENTION_MS = 60 * 60 * 1000;

/** Holds a run's rendered files. It exists until the zip is complete, so it also marks an interrupted run. */
export const WORK_DIRECTORY_NAME = 'work';

export function createExportDirectoryPath(): StorePath {
  return `${EXPORTS_DIRECTORY}/${Date.now()}-${createId()}`;
}

/** Deletes interrupted and expired exports. It runs at launch, when no export is in progress. */
export async function deleteStaleExports(fileStore: FileStore): Promise<void> {
  for (const name of await fileStore.listDirectory(EXPORTS_DIRECTORY)) {
    const path: StorePath = `${EXPORTS_DIRECTORY}/${name}`;
    const isRecent = Date.now() - parseInt(name, 10) < RETENTION_MS;
    const isInterrupted = (await fileStore.listDirectory(path)).includes(WORK_DIRECTORY_NAME);
    if (isInterrupted || !isRecent) await fileStore.deletePath(path);
  }
}
