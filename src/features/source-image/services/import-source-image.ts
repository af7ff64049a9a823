import type { Size } from '@/rendering/geometry';
import type { ImageInspection } from '@/rendering/image-renderer';
import type { AppServices } from '@/services/app-services';
import type { PickedFile } from '@/services/file-picker';
import { createId } from '@/utils/create-id';
import { UserFacingError } from '@/utils/user-facing-error';

import { getSourcePath, type SourceImage } from '../source-image';
import { measureArtwork } from './measure-artwork';
import { type ImageFile, readImageFile } from './read-image-file';
import { extractPalette, formatHexColor, measureBorder } from './sample-colors';

const MAX_FILE_BYTE_COUNT = 100_000_000;

type ImportServices = Pick<AppServices, 'fileStore' | 'imageRenderer' | 'transcodeToPng'>;

/** Returns the reason, in the user's words, that a kit cannot use an image of `size`; null if it can. */
export type ValidateSize = (size: Size) => string | null;

async function transcodeFile(file: ImageFile, { fileStore, transcodeToPng }: ImportServices): Promise<Uint8Array> {
  // The transcoder reads a file, and the picker's copy can have the wrong extension.
  const path = getSourcePath(`${createId()}.${file.format}`);
  try {
    await fileStore.writeFile(path, file.bytes);
    return await transcodeToPng(path);
  } catch (cause) {
    throw new UserFacingError(
      `This ${file.format.toUpperCase()} image can’t be opened on this device. Export it as a new PNG.`,
      { cause },
    );
  } finally {
    await fileStore.deletePath(path);
  }
}

/** A file in a form that Skia decodes upright, and its measurements. */
interface InspectedFile extends ImageInspection {
  file: ImageFile;
}

function orientFile(file: ImageFile, { imageRenderer }: ImportServices): ImageFile {
  if (file.pendingOrientation < 2) return file;
  return { ...file, bytes: imageRenderer.orientPng(file.bytes, file.pendingOrientation), hasColorProfile: false };
}

function inspectFile(storedFile: ImageFile, services: ImportServices): InspectedFile | null {
  const file = orientFile(storedFile, services);
  const inspection = services.imageRenderer.inspectImage(file.bytes, file.hasColorProfile);
  return inspection && { ...inspection, file };
}

async function decodeFile(file: ImageFile, services: ImportServices): Promise<InspectedFile> {
  const inspectedFile = inspectFile(file, services);
  if (inspectedFile) return inspectedFile;

  const pngFile = readImageFile(await transcodeFile(file, services));
  const inspectedPngFile = inspectFile(pngFile, services);
  if (!inspectedPngFile) throw new UserFacingError('This image is damaged. Save or download it again.');
  return inspectedPngFile;
}

async function storeFiles(files: [string, Uint8Array][], { fileStore }: ImportServices): Promise<void> {
  try {
    for (const [filename, bytes] of files) await fileStore.writeFile(getSourcePath(filename), bytes);
  } catch (cause) {
    throw new UserFacingError('This image couldn’t be saved. Free up some storage and try again.', { cause });
  }
}

/** Validates, measures and stores a picked image. Throws a UserFacingError that names the cause of a refusal. */
export async function importSourceImage(
  picked: PickedFile,
  services: ImportServices,
  validateSize?: ValidateSize,
): Promise<SourceImage> {
  if (picked.byteCount > MAX_FILE_BYTE_COUNT)
    throw new UserFacingError('This file is too large. Pick one under 100 MB.');

  const pickedFile = readImageFile(await picked.readBytes());
  const { file, width, height, previewPng, sample } = await decodeFile(pickedFile, services);
  const refusal = validateSize?.({ width, height });
  if (refusal) throw new UserFacingError(refusal);

  const id = createId();
  const storedFilename = `${id}.${file.format}`;
  const previewFilename = `${id}-preview.png`;
  await storeFiles(
    [
      [storedFilename, file.bytes],
      [previewFilename, previewPng],
    ],
    services,
  );

  const border = measureBorder(sample);
  return {
    storedFilename,
    previewFilename,
    previewByteCount: previewPng.length,
    displayName: picked.name,
    width,
    height,
    colorMode: file.colorMode,
    hasColorProfile: file.hasColorProfile,
    isWideGamut: pickedFile.isWideGamut || file.isWideGamut,
    edgeColor: border.opaqueShare > 0.98 ? formatHexColor(border.color) : null,
    palette: extractPalette(sample),
    artwork: measureArtwork(sample, border, { width, height }),
  };
}
