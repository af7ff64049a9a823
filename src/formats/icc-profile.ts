import { createDataView } from '@/utils/bytes';

const SIGNATURE = 0x61637370; // "acsp"
const SIGNATURE_OFFSET = 36;
const RED_PRIMARY_TAG = 0x7258595a; // "rXYZ"
const TAG_TABLE_OFFSET = 132;
const TAG_BYTE_COUNT = 12;
/** X of the red primary under D50. Display P3 has 0.515 and Adobe RGB 0.610. */
const SRGB_RED_X = 0.436;
/** Containers store the profile before the pixel data. */
const SEARCH_BYTE_COUNT = 256 * 1024;

/** Returns the bytes from the start of an uncompressed profile, as JPEG, WebP and HEIC embed it, or null. */
export function findIccProfile(file: Uint8Array): Uint8Array | null {
  const bytes = file.subarray(0, SEARCH_BYTE_COUNT);
  const view = createDataView(bytes);
  let offset = bytes.indexOf(SIGNATURE >> 24, SIGNATURE_OFFSET);
  while (offset !== -1 && offset + 4 <= bytes.length) {
    if (view.getUint32(offset) === SIGNATURE) return bytes.subarray(offset - SIGNATURE_OFFSET);
    offset = bytes.indexOf(SIGNATURE >> 24, offset + 1);
  }
  return null;
}

export function hasNonSrgbPrimaries(profile: Uint8Array | null): boolean {
  if (!profile || profile.length < TAG_TABLE_OFFSET) return false;

  const view = createDataView(profile);
  const tableEndOffset = Math.min(
    profile.length,
    TAG_TABLE_OFFSET + TAG_BYTE_COUNT * view.getUint32(TAG_TABLE_OFFSET - 4),
  );
  for (let offset = TAG_TABLE_OFFSET; offset + TAG_BYTE_COUNT <= tableEndOffset; offset += TAG_BYTE_COUNT) {
    if (view.getUint32(offset) !== RED_PRIMARY_TAG) continue;
    // The value follows an 8-byte type header, in 16.16 fixed point.
    const valueOffset = view.getUint32(offset + 4) + 8;
    return valueOffset + 4 <= profile.length && Math.abs(view.getInt32(valueOffset) / 0x10000 - SRGB_RED_X) > 0.01;
  }
  return false;
}
