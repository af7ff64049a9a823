import { buf as computeCrc32 } from 'crc-32';
import { attempt } from 'es-toolkit';
import { unzlibSync } from 'fflate';

import { concatBytes, createDataView } from '@/utils/bytes';

export const PNG_COLOR_TYPES = { grayscale: 0, rgb: 2, grayscaleAlpha: 4 };

const SIGNATURE_BYTE_COUNT = 8;
const COLOR_TYPE_OFFSET = 25;
/** Length, type and CRC. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const EXIF_ORIENTATION_TAG = 0x0112;
/** The values, times 100,000, that the PNG specification tells encoders to write for sRGB. */
const SRGB_VALUES: Record<string, number[]> = {
  gAMA: [45455],
  cHRM: [31270, 32900, 64000, 33000, 30000, 60000, 15000, 6000],
};
const SRGB_VALUE_TOLERANCE = 100;

interface PngChunk {
  type: string;
  data: DataView;
  /** The whole chunk, as stored. */
  bytes: Uint8Array;
}

export function getPngColorType(png: Uint8Array): number | undefined {
  return png[COLOR_TYPE_OFFSET];
}

function hasValidChecksum(chunkBytes: Uint8Array): boolean {
  return computeCrc32(chunkBytes.subarray(4, -4)) === createDataView(chunkBytes).getInt32(chunkBytes.length - 4);
}

/** Returns the chunks through IEND, or null for a truncated or corrupt file, which Skia decodes with blank rows. */
export function readPngChunks(png: Uint8Array): PngChunk[] | null {
  const view = createDataView(png);
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset + CHUNK_OVERHEAD_BYTE_COUNT <= png.length) {
    const endOffset = offset + CHUNK_OVERHEAD_BYTE_COUNT + view.getUint32(offset);
    const bytes = png.subarray(offset, endOffset);
    const type = String.fromCharCode(...bytes.subarray(4, 8));
    if (!/^[a-z]{4}$/i.test(type) || (type === 'IDAT' && !hasValidChecksum(bytes))) return null;
    chunks.push({ type, bytes, data: createDataView(bytes.subarray(8, -4)) });
    if (type === 'IEND') return chunks;
    offset = endOffset;
  }
  return null;
}

function hasSrgbValues({ type, data }: PngChunk): boolean {
  const values = SRGB_VALUES[type] ?? [];
  return values.every((value, index) => Math.abs(data.getUint32(index * 4) - value) <= SRGB_VALUE_TOLERANCE);
}

/** Returns whether the chunks describe a color space that may differ from sRGB. */
export function hasPngColorProfile(chunks: PngChunk[]): boolean {
  return chunks.some((chunk) => chunk.type === 'iCCP' || chunk.type === 'cICP' || !hasSrgbValues(chunk));
}

/** Returns the inflated iCCP profile, or null if there is none or it is damaged. */
export function readPngIccProfile(chunks: PngChunk[]): Uint8Array | null {
  const data = chunks.find((chunk) => chunk.type === 'iCCP')?.bytes.subarray(8, -4);
  // The profile follows a null-terminated name and a compression method byte.
  return data ? attempt(() => unzlibSync(data.subarray(data.indexOf(0) + 2)))[1] : null;
}

/**
 * Many tools mark sRGB with gAMA and cHRM alone. Skia reads those as a pure 2.2 curve and would turn #4F14BC into
 * #4E0CBD, so they are removed from an sRGB file.
 */
export function removePngGammaChunks(png: Uint8Array, chunks: PngChunk[]): Uint8Array {
  const retainedChunks = chunks.filter((chunk) => !(chunk.type in SRGB_VALUES));
  if (retainedChunks.length === chunks.length) return png;
  return concatBytes([png.subarray(0, SIGNATURE_BYTE_COUNT), ...retainedChunks.map((chunk) => chunk.bytes)]);
}

/** Returns the orientation in the eXIf chunk's first directory, or 1 (upright) if there is none. */
export function getPngOrientation(chunks: PngChunk[]): number {
  const exif = chunks.find((chunk) => chunk.type === 'eXIf')?.data;
  if (!exif || exif.byteLength < 8) return 1;

  const isLittleEndian = exif.getUint8(0) === 'I'.charCodeAt(0);
  const directoryOffset = exif.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > exif.byteLength) return 1;

  const endOffset = Math.min(
    exif.byteLength,
    directoryOffset + 2 + 12 * exif.getUint16(directoryOffset, isLittleEndian),
  );
  for (let offset = directoryOffset + 2; offset + 12 <= endOffset; offset += 12) {
    if (exif.getUint16(offset, isLittleEndian) === EXIF_ORIENTATION_TAG)
      return exif.getUint16(offset + 8, isLittleEndian);
  }
  return 1;
}
