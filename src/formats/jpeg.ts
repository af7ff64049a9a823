import { createDataView } from '@/utils/bytes';

const MARKER_PREFIX = 0xff;
const END_OF_IMAGE = 0xd9;
/** APP2 holds the ICC profile. */
const APP2 = 0xe2;
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];

interface JpegStructure {
  /** 1 is grayscale, 3 is color, and 4 is CMYK or YCCK. */
  componentCount: number;
  hasColorProfile: boolean;
}

/** Stuffed zeros, fill bytes, restart markers and SOI have no length field. */
function hasPayload(marker: number): boolean {
  return marker > 0x01 && marker !== MARKER_PREFIX && (marker < 0xd0 || marker > 0xd8);
}

/** Walks the markers through EOI. Returns null if the file ends first; Skia decodes such a file with blank rows. */
export function readJpegStructure(jpeg: Uint8Array): JpegStructure | null {
  const view = createDataView(jpeg);
  const structure = { componentCount: 0, hasColorProfile: false };
  let offset = 0;
  while (offset !== -1 && offset + 2 <= jpeg.length) {
    const marker = view.getUint8(offset + 1);
    if (marker === END_OF_IMAGE) return structure;

    let nextOffset = offset + 1;
    if (hasPayload(marker)) {
      if (offset + 4 > jpeg.length) return null;
      if (START_OF_FRAME_MARKERS.includes(marker)) structure.componentCount = jpeg[offset + 9] ?? 0;
      if (marker === APP2) structure.hasColorProfile = true;
      nextOffset = offset + 2 + view.getUint16(offset + 2);
    }
    offset = jpeg.indexOf(MARKER_PREFIX, nextOffset);
  }
  return null;
}
