import type { AppServices } from '@/services/app-services';
import type { PickedFile } from '@/services/file-picker';
import { formatList, quoteText } from '@/utils/format-text';
import { getUserMessage } from '@/utils/user-facing-error';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import type { SourceImage } from '../source-image';
import { importSourceImage, type ValidateSize } from './import-source-image';

interface BatchOptions {
  validateSize?: ValidateSize;
  onProgress: (fileIndex: number) => void;
}

interface BatchResult {
  sources: SourceImage[];
  /** Names the refused files and the causes; null when every file was imported. */
  errorMessage: string | null;
}

/** Imports one file at a time, so at most one is decoded. A refused file does not affect the others. */
export async function importBatch(
  files: PickedFile[],
  services: AppServices,
  options: BatchOptions,
): Promise<BatchResult> {
  const sources: SourceImage[] = [];
  const namesByCause = new Map<string, string[]>();
  for (const [fileIndex, file] of files.entries()) {
    options.onProgress(fileIndex);
    await yieldToEventLoop();
    try {
      sources.push(await importSourceImage(file, services, options.validateSize));
    } catch (error) {
      const cause = getUserMessage(error, 'This file couldn’t be read. Try picking it again.');
      namesByCause.set(cause, [...(namesByCause.get(cause) ?? []), quoteText(file.name)]);
    }
  }

  const messages = [...namesByCause].map(([cause, names]) =>
    files.length === 1 ? cause : `Skipped ${formatList(names)}. ${cause}`,
  );
  return { sources, errorMessage: messages.join('\n') || null };
}
