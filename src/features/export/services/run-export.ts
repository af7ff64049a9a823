import { groupBy, noop } from 'es-toolkit';

import { getFilename } from '@/formats/file-names';
import { listImages } from '@/rendering/scene-images';
import type { AppServices } from '@/services/app-services';
import { createExportDirectoryPath, WORK_DIRECTORY_NAME } from '@/services/export-directories';
import type { StorePath } from '@/services/file-store';
import { getUserMessage, UserFacingError } from '@/utils/user-facing-error';

import { type ExportPlan, listPngRequests, type Output } from '../export-plan';
import { checkCancellation } from './cancellation';
import { MAX_ZIP_BYTE_COUNT } from './export-limits';
import { OutputWriter, STORAGE_ADVICE } from './output-writer';
import { writeZip, type ZipEntry } from './write-zip';

export type ExportProgress =
  | { state: 'rendering'; doneCount: number; filename: string; doneCountByGroupId: Record<string, number> }
  | { state: 'packaging'; doneCount: number };

type ExportResult =
  | { state: 'done'; zipPath: StorePath; zipByteCount: number }
  | { state: 'failed'; message: string }
  | { state: 'cancelled' };

export type ExportRun = { state: 'idle' } | ExportProgress | ExportResult;

interface ExportOptions {
  services: Pick<AppServices, 'fileStore' | 'imageRenderer'>;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

interface RenderTask {
  groupId: string;
  output: Output;
}

/** Makes outputs with the same sources adjacent, so that each source is decoded once. */
function listRenderTasks(plan: ExportPlan): RenderTask[] {
  const tasks = plan.groups.flatMap((group) => group.outputs.map((output) => ({ groupId: group.id, output })));
  const getSourceKey = ({ output }: RenderTask): string => {
    const images = listImages(listPngRequests(output).flatMap((request) => request.scene.layers));
    return images.map((image) => image.path).join();
  };
  return Object.values(groupBy(tasks, getSourceKey)).flat();
}

async function renderOutputs(plan: ExportPlan, directory: StorePath, options: ExportOptions): Promise<ZipEntry[]> {
  const { services, signal, onProgress } = options;
  const session = services.imageRenderer.openSession();
  const writer = new OutputWriter(services.fileStore, session, directory);
  const entries: ZipEntry[] = [];
  let doneCountByGroupId: Record<string, number> = {};
  let byteCount = 0;

  try {
    for (const { groupId, output } of listRenderTasks(plan)) {
      const filename = getFilename(output.path);
      onProgress({ state: 'rendering', doneCount: entries.length, filename, doneCountByGroupId });
      await checkCancellation(signal);

      const file = await writer.writeOutput(output).catch((cause: unknown) => {
        const reason = getUserMessage(cause, 'Your phone may be low on memory.');
        throw new UserFacingError(`${filename} couldn’t be created. ${reason}`, { cause });
      });
      byteCount += file.byteCount;
      if (byteCount > MAX_ZIP_BYTE_COUNT)
        throw new UserFacingError('This export is over the 2 GB limit. Export it in parts.');

      entries.push({ name: output.path, filePath: file.path });
      doneCountByGroupId = { ...doneCountByGroupId, [groupId]: (doneCountByGroupId[groupId] ?? 0) + 1 };
    }
    return entries;
  } finally {
    session.dispose();
  }
}

/** Renders and zips `plan`. It never rejects; a run that fails or is cancelled leaves no file. */
export async function runExport(plan: ExportPlan, options: ExportOptions): Promise<ExportResult> {
  const { services, signal, onProgress } = options;
  const { fileStore } = services;
  const exportDirectory = createExportDirectoryPath();
  const workDirectory: StorePath = `${exportDirectory}/${WORK_DIRECTORY_NAME}`;
  const zipPath: StorePath = `${exportDirectory}/${plan.zipName}.zip`;

  try {
    const entries = await renderOutputs(plan, workDirectory, options);
    const onEntryWritten = (doneCount: number): void => onProgress({ state: 'packaging', doneCount });
    onEntryWritten(0);
    const zipByteCount = await writeZip(fileStore, zipPath, entries, { signal, onEntryWritten });
    await fileStore.deletePath(workDirectory);
    return { state: 'done', zipPath, zipByteCount };
  } catch (error) {
    // If this deletion fails too, the next launch removes the directory.
    await fileStore.deletePath(exportDirectory).catch(noop);
    if (signal.aborted) return { state: 'cancelled' };
    return { state: 'failed', message: getUserMessage(error, `The zip couldn’t be saved. ${STORAGE_ADVICE}`) };
  }
}
