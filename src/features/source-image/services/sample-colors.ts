import { colord } from 'colord';

import type { Bitmap } from '@/rendering/image-renderer';

type Rgb = [number, number, number];

const OPAQUE_ALPHA = 250;
/** Largest channel difference between pixels of a flat color, which allows for JPEG noise. */
const FLAT_COLOR_DISTANCE = 10;
const PALETTE_COLOR_COUNT = 4;
const MIN_PALETTE_DISTANCE = 80;
const MIN_NEUTRAL_DISTANCE = 40;
const NEUTRAL_COLORS: Rgb[] = [
  [255, 255, 255],
  [0, 0, 0],
];
const PALETTE_PIXEL_STRIDE = 7;

export interface Border {
  /** The per-channel median. */
  color: Rgb;
  opaqueShare: number;
  /** Share of the border that has `color`. */
  flatShare: number;
}

export function readRgb(pixels: Uint8Array, offset: number): Rgb {
  return [pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0];
}

/** Returns the largest channel difference, from 0 to 255. */
export function getColorDistance(first: Rgb, second: Rgb): number {
  return Math.max(Math.abs(first[0] - second[0]), Math.abs(first[1] - second[1]), Math.abs(first[2] - second[2]));
}

export function formatHexColor([r, g, b]: Rgb): string {
  return colord({ r, g, b }).toHex().toUpperCase();
}

/** `values` are bytes; `fraction` is from 0 to 1. */
export function getPercentile(values: number[], fraction: number): number {
  return Uint8Array.from(values).sort()[Math.floor(fraction * (values.length - 1))] ?? 0;
}

export function measureBorder({ width, height, pixels }: Bitmap): Border {
  const offsets: number[] = [];
  for (let x = 0; x < width; x++) offsets.push(x * 4, ((height - 1) * width + x) * 4);
  for (let y = 0; y < height; y++) offsets.push(y * width * 4, (y * width + width - 1) * 4);

  const colors = offsets
    .filter((offset) => (pixels[offset + 3] ?? 0) >= OPAQUE_ALPHA)
    .map((offset) => readRgb(pixels, offset));
  const getMedian = (channel: 0 | 1 | 2): number =>
    getPercentile(
      colors.map((rgb) => rgb[channel]),
      0.5,
    );
  const color: Rgb = [getMedian(0), getMedian(1), getMedian(2)];
  const flatColors = colors.filter((rgb) => getColorDistance(rgb, color) <= FLAT_COLOR_DISTANCE);
  return { color, opaqueShare: colors.length / offsets.length, flatShare: flatColors.length / offsets.length };
}

/** Returns the most frequent distinct colors other than white and black. Each is the exact color of a pixel. */
export function extractPalette({ pixels }: Bitmap): string[] {
  const bins = new Map<number, number[]>();
  for (let offset = 0; offset < pixels.length; offset += 4 * PALETTE_PIXEL_STRIDE) {
    if ((pixels[offset + 3] ?? 0) < OPAQUE_ALPHA) continue;
    const [r, g, b] = readRgb(pixels, offset);
    const binKey = ((r >> 5) << 6) | ((g >> 5) << 3) | (b >> 5);
    const offsets = bins.get(binKey) ?? [];
    offsets.push(offset);
    bins.set(binKey, offsets);
  }

  const palette: Rgb[] = [];
  for (const offsets of [...bins.values()].sort((first, second) => second.length - first.length)) {
    const color = readRgb(pixels, offsets[offsets.length >> 1] ?? 0);
    const isNeutral = NEUTRAL_COLORS.some((neutral) => getColorDistance(color, neutral) < MIN_NEUTRAL_DISTANCE);
    const isDistinct = palette.every((other) => getColorDistance(color, other) >= MIN_PALETTE_DISTANCE);
    if (isDistinct && !isNeutral) palette.push(color);
  }
  return palette.slice(0, PALETTE_COLOR_COUNT).map(formatHexColor);
}
