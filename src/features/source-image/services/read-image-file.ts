import { attempt } from 'es-toolkit';
import { imageMeta } from 'image-meta';

import { findIccProfile, hasNonSrgbPrimaries } from '@/formats/icc-profile';
import { readJpegStructure } from '@/formats/jpeg';
import {
  getPngColorType,
  getPngOrientation,
  hasPngColorProfile,
  PNG_COLOR_TYPES,
  readPngChunks,
  readPngIccProfile,
  removePngGammaChunks,
} from '@/formats/png';
import { createDataView } from '@/utils/bytes';
import { formatSize } from '@/utils/format-text';
import { UserFacingError } from '@/utils/user-facing-error';

import type { SourceImage } from '../source-image';

const MAX_PIXEL_COUNT = 8192 * 8192;
const SUPPORTED_FORMATS = ['png', 'jpg', 'webp', 'heic', 'avif', 'tiff'];
const FORMAT_HINT = 'Pick a PNG, JPEG, WebP or HEIC image.';
const TRUNCATED_MESSAGE = 'This image is cut off or damaged. Save or download it again.';
const RASTER_SIGNATURE = /^(\x89PNG|\xFF\xD8\xFF|RIFF.{4}WEBP|.{4}ftyp(hei|mif|avif))/s;
const RIFF_HEADER_BYTE_COUNT = 8;

export interface ImageFile extends Pick<SourceImage, 'colorMode' | 'hasColorProfile' | 'isWideGamut'> {
  bytes: Uint8Array;
  /** Detected from the signature: Android names a HEIC file `.jpeg`. */
  format: string;
  /** An EXIF orientation that the decoder will not apply; 1 when there is none. */
  pendingOrientation: number;
}

function describeUnsupportedFormat(format: string): string {
  return `${format.toUpperCase()} files can’t be used. Export it as a PNG first.`;
}

function describeUnknownFile(bytes: Uint8Array): string {
  const signature = String.fromCharCode(...bytes.subarray(0, 1024));
  if (bytes.length === 0) return `This file is empty. ${FORMAT_HINT}`;
  if (signature.startsWith('%PDF')) return describeUnsupportedFormat('pdf');
  if (signature.includes('<svg')) return describeUnsupportedFormat('svg');
  return RASTER_SIGNATURE.test(signature) ? TRUNCATED_MESSAGE : `This file is not an image. ${FORMAT_HINT}`;
}

function readFormat(bytes: Uint8Array): string {
  const [, header] = attempt(() => imageMeta(bytes));
  if (!header?.type) throw new UserFacingError(describeUnknownFile(bytes));
  if (!SUPPORTED_FORMATS.includes(header.type)) throw new UserFacingError(describeUnsupportedFormat(header.type));
  if (header.width * header.height > MAX_PIXEL_COUNT) {
    const size = formatSize(header.width, header.height);
    throw new UserFacingError(
      `This image is too large (${size}). The limit is 67 megapixels, or ${formatSize(8192, 8192)}.`,
    );
  }
  return header.type;
}

function readPngFile(file: ImageFile): ImageFile {
  const chunks = readPngChunks(file.bytes);
  if (!chunks) throw new UserFacingError(TRUNCATED_MESSAGE);

  const colorType = getPngColorType(file.bytes);
  const isGrayscale = colorType === PNG_COLOR_TYPES.grayscale || colorType === PNG_COLOR_TYPES.grayscaleAlpha;
  const hasColorProfile = hasPngColorProfile(chunks);
  return {
    ...file,
    bytes: hasColorProfile ? file.bytes : removePngGammaChunks(file.bytes, chunks),
    colorMode: isGrayscale ? 'grayscale' : 'rgb',
    hasColorProfile,
    isWideGamut: hasNonSrgbPrimaries(readPngIccProfile(chunks)),
    pendingOrientation: getPngOrientation(chunks),
  };
}

function readJpegFile(file: ImageFile): ImageFile {
  const structure = readJpegStructure(file.bytes);
  if (!structure) throw new UserFacingError(TRUNCATED_MESSAGE);

  const colorModes: Record<number, SourceImage['colorMode']> = { 1: 'grayscale', 4: 'cmyk' };
  return {
    ...file,
    colorMode: colorModes[structure.componentCount] ?? 'rgb',
    hasColorProfile: structure.hasColorProfile,
  };
}

function readWebpFile(file: ImageFile): ImageFile {
  const declaredByteCount = RIFF_HEADER_BYTE_COUNT + createDataView(file.bytes).getUint32(4, true);
  if (file.bytes.length < declaredByteCount) throw new UserFacingError(TRUNCATED_MESSAGE);
  return file;
}

/** Validates `bytes` without decoding any pixel. Throws a UserFacingError that names the cause. */
export function readImageFile(bytes: Uint8Array): ImageFile {
  const format = readFormat(bytes);
  const isWideGamut = hasNonSrgbPrimaries(findIccProfile(bytes));
  const file: ImageFile = {
    bytes,
    format,
    colorMode: 'rgb',
    hasColorProfile: true,
    isWideGamut,
    pendingOrientation: 1,
  };
  if (format === 'png') return readPngFile(file);
  if (format === 'jpg') return readJpegFile(file);
  return format === 'webp' ? readWebpFile(file) : file;
}
