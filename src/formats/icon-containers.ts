import { sumBy } from 'es-toolkit';

import { concatBytes, createDataView } from '@/utils/bytes';

export interface ContainerImage {
  sidePx: number;
  png: Uint8Array;
}

const ICO_HEADER_BYTE_COUNT = 6;
const ICO_ENTRY_BYTE_COUNT = 16;
const ICNS_HEADER_BYTE_COUNT = 8;

/** The 1x slots of 16 and 32 px are absent: Finder shows corrupt pixels for PNG data in them. */
const ICNS_TYPES_BY_SIDE_PX: Record<number, string[]> = {
  32: ['ic11'],
  64: ['ic12'],
  128: ['ic07'],
  256: ['ic13', 'ic08'],
  512: ['ic14', 'ic09'],
  1024: ['ic10'],
};

/** `images` are RGBA PNGs of at most 256 px. */
export function createIco(images: ContainerImage[]): Uint8Array {
  const directory = new Uint8Array(ICO_HEADER_BYTE_COUNT + ICO_ENTRY_BYTE_COUNT * images.length);
  const view = createDataView(directory);
  view.setUint16(2, 1, true); // Resource type: icon.
  view.setUint16(4, images.length, true);

  let payloadOffset = directory.length;
  images.forEach(({ sidePx, png }, index) => {
    const offset = ICO_HEADER_BYTE_COUNT + ICO_ENTRY_BYTE_COUNT * index;
    view.setUint8(offset, sidePx % 256); // Width; 0 means 256.
    view.setUint8(offset + 1, sidePx % 256); // Height.
    view.setUint16(offset + 4, 1, true); // Color planes.
    view.setUint16(offset + 6, 32, true); // Bits per pixel.
    view.setUint32(offset + 8, png.length, true);
    view.setUint32(offset + 12, payloadOffset, true);
    payloadOffset += png.length;
  });
  return concatBytes([directory, ...images.map((image) => image.png)]);
}

function createIcnsBlock(type: string, payloads: Uint8Array[]): Uint8Array {
  const header = new Uint8Array(ICNS_HEADER_BYTE_COUNT);
  header.set(new TextEncoder().encode(type));
  createDataView(header).setUint32(4, ICNS_HEADER_BYTE_COUNT + sumBy(payloads, (payload) => payload.length));
  return concatBytes([header, ...payloads]);
}

/** `images` have distinct sizes. A size without an ICNS slot is skipped. */
export function createIcns(images: ContainerImage[]): Uint8Array {
  const entries = images.flatMap(({ sidePx, png }) =>
    (ICNS_TYPES_BY_SIDE_PX[sidePx] ?? []).map((type) => createIcnsBlock(type, [png])),
  );
  return createIcnsBlock('icns', entries);
}
