import { compact } from 'es-toolkit';
import { useState } from 'react';

import type { BannerContent } from '@/components/ui/banner';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import type { PickedFile } from '@/services/file-picker';
import { playHaptic } from '@/services/haptics';
import { useServices } from '@/services/services-context';
import { getUserMessage, UserFacingError } from '@/utils/user-facing-error';

import { importBatch } from '../services/import-batch';
import type { ValidateSize } from '../services/import-source-image';
import type { SourceImage } from '../source-image';

type SourceOrigin = 'photos' | 'files' | 'sample';

export interface ImportRequest {
  /** Title of the sheet that offers the origins. */
  title: string;
  allowsMultiple?: boolean;
  samples?: { name: string; moduleId: number }[];
  /** Returns the reason to refuse the whole selection before any file is read, or null. */
  validateSelection?: (filenames: string[]) => string | null;
  validateSize?: ValidateSize;
  onImport: (sources: [SourceImage, ...SourceImage[]]) => void;
  /** Adds "Remove image" to the sheet. */
  onRemove?: () => void;
}

export interface SourceImporter {
  importFrom: (origin: SourceOrigin, request: ImportRequest) => void;
  /** The request whose origin sheet is open. */
  sheetRequest: ImportRequest | null;
  setSheetRequest: (request: ImportRequest | null) => void;
  /** Describes the import in progress; null when there is none. */
  progressLabel: string | null;
  banners: BannerContent[];
}

export function useSourceImporter(): SourceImporter {
  const services = useServices();
  const { filePicker, readAssetBytes } = services;
  const { isPending, runAction } = useExclusiveAction();
  const [sheetRequest, setSheetRequest] = useState<ImportRequest | null>(null);
  const [batchLabel, setBatchLabel] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);

  async function pickFiles(
    origin: SourceOrigin,
    { samples = [], allowsMultiple = false }: ImportRequest,
  ): Promise<PickedFile[]> {
    if (origin === 'sample') {
      return samples.map(({ name, moduleId }) => ({ name, byteCount: 0, readBytes: () => readAssetBytes(moduleId) }));
    }
    if (origin === 'photos') {
      const isDenied = await filePicker.isPhotoAccessDenied();
      setIsPhotoAccessDenied(isDenied);
      if (!isDenied) return filePicker.pickPhotos({ allowsMultiple });
    }
    return filePicker.pickFiles({ allowsMultiple, mimeType: 'image/*' });
  }

  async function runImport(origin: SourceOrigin, request: ImportRequest): Promise<void> {
    setErrorMessage(null);
    try {
      const files = await pickFiles(origin, request);
      const refusal = request.validateSelection?.(files.map((file) => file.name));
      if (refusal) throw new UserFacingError(refusal);

      const result = await importBatch(files, services, {
        validateSize: request.validateSize,
        onProgress: (fileIndex) =>
          setBatchLabel(files.length > 1 ? `Importing ${fileIndex + 1} of ${files.length}` : null),
      });
      const [firstSource, ...otherSources] = result.sources.map((source) => ({
        ...source,
        isSample: origin === 'sample',
      }));
      if (firstSource) request.onImport([firstSource, ...otherSources]);
      if (result.errorMessage) throw new UserFacingError(result.errorMessage);
    } catch (error) {
      playHaptic('blocked');
      setErrorMessage(getUserMessage(error, 'Your selection couldn’t be opened. Try again.'));
    } finally {
      setBatchLabel(null);
    }
  }

  const banners = compact<BannerContent | false>([
    errorMessage !== null && { status: 'error', message: errorMessage, onDismiss: () => setErrorMessage(null) },
    isPhotoAccessDenied && {
      status: 'notice',
      message: 'Photo access is off, so Files opened instead.',
      action: { label: 'Allow Photos in Settings', onPress: () => filePicker.openSettings() },
      onDismiss: () => setIsPhotoAccessDenied(false),
    },
  ]);

  return {
    importFrom: (origin, request) => void runAction(() => runImport(origin, request)),
    sheetRequest,
    setSheetRequest,
    progressLabel: isPending ? (batchLabel ?? 'Importing') : null,
    banners,
  };
}
