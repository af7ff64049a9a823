import prettyBytes from 'pretty-bytes';

import { formatCount } from '@/utils/format-text';

const MAX_FILE_COUNT = 5000;
export const MAX_ZIP_BYTE_COUNT = 2_000_000_000;
/** Android counts space that is reserved for the system as free. */
const FREE_SPACE_MARGIN_BYTE_COUNT = 10_000_000;

export interface ExportBlock {
  cause: 'limit' | 'storage';
  title: string;
  message: string;
}

/** Returns a message that names the limit when `fileCount` exceeds it; otherwise null. */
export function validateFileCount(fileCount: number): string | null {
  if (fileCount <= MAX_FILE_COUNT) return null;
  return `This export has ${formatCount(fileCount, 'file')}, and the limit is 5,000. Export it in parts.`;
}

/** Returns why an export cannot start, or null if it can. A null `freeByteCount` is unknown and blocks nothing. */
export function getExportBlock(
  fileCount: number,
  estimatedByteCount: number,
  freeByteCount: number | null,
): ExportBlock | null {
  if (fileCount === 0) return { cause: 'limit', title: 'Nothing to export', message: 'Switch on at least one kit.' };
  const fileCountMessage = validateFileCount(fileCount);
  if (fileCountMessage) return { cause: 'limit', title: 'Too many files', message: fileCountMessage };
  if (estimatedByteCount > MAX_ZIP_BYTE_COUNT) {
    const message = `This export is about ${prettyBytes(estimatedByteCount)}, and the limit is 2 GB. Export it in parts.`;
    return { cause: 'limit', title: 'Export is too large', message };
  }

  // The rendered files and the zip exist together until packaging ends.
  const requiredByteCount = 2 * estimatedByteCount + FREE_SPACE_MARGIN_BYTE_COUNT;
  if (freeByteCount === null || freeByteCount >= requiredByteCount) return null;
  const message = `This export needs about ${prettyBytes(requiredByteCount)} while it runs, and ${prettyBytes(freeByteCount)} is free. Free up some space, then try again.`;
  return { cause: 'storage', title: 'Not enough storage', message };
}
