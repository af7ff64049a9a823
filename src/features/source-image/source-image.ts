import { z } from 'zod';

import type { StorePath } from '@/services/file-store';
import { hexColorSchema } from '@/utils/color';
import { formatSize } from '@/utils/format-text';

export const SOURCES_DIRECTORY = 'documents/sources';

const storedFilenameSchema = z.string().regex(/^[\w-]+\.\w+$/);

/** Lengths are in source pixels. Luma is Rec. 601, from 0 to 1, over the artwork's pixels. */
const artworkSchema = z.object({
  kind: z.enum(['transparentLogo', 'logoOnColor', 'fullBleed']),
  bounds: z.object({ x: z.number(), y: z.number(), width: z.number().positive(), height: z.number().positive() }),
  /** Distance from the center of `bounds` to the farthest artwork pixel. */
  radius: z.number().positive(),
  /** The 5th, 50th and 95th percentiles. */
  luma: z.object({ low: z.number(), median: z.number(), high: z.number() }),
  /** True when the outline has one tone and encloses details of a contrasting tone, as a glyph on a badge does. */
  hasInnerDetail: z.boolean(),
  /** For `logoOnColor`: how far the logo's colors are from `edgeColor` (largest channel difference, 0 to 1). */
  edgeColorDistance: z.number(),
});

export const sourceImageSchema = z.object({
  storedFilename: storedFilenameSchema,
  previewFilename: storedFilenameSchema,
  previewByteCount: z.number(),
  displayName: z.string(),
  /** True for the app's bundled sample art. */
  isSample: z.boolean().optional(),
  width: z.int().positive(),
  height: z.int().positive(),
  colorMode: z.enum(['rgb', 'grayscale', 'cmyk']),
  hasColorProfile: z.boolean(),
  /** True for an RGB source whose profile has other primaries than sRGB, such as Display P3. */
  isWideGamut: z.boolean(),
  /** The border's median color, or null when the border is not opaque. */
  edgeColor: hexColorSchema.nullable(),
  palette: z.array(hexColorSchema),
  artwork: artworkSchema,
});

export type Artwork = z.infer<typeof artworkSchema>;

/** What import measures once, so that plans stay pure. */
export type SourceImage = z.infer<typeof sourceImageSchema>;

/** Returns the end of the luma range that is farther from the artwork's main tone. */
export function getDetailLuma({ low, median, high }: Artwork['luma']): number {
  return high - median > median - low ? high : low;
}

export function getSourcePath(filename: string): StorePath {
  return `${SOURCES_DIRECTORY}/${filename}`;
}

export function describeSource({ displayName, width, height }: SourceImage): string {
  return `${displayName} · ${formatSize(width, height)}`;
}
