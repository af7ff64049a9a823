import { z } from 'zod';

import { type SourceImage, sourceImageSchema } from '@/features/source-image/source-image';
import { hexColorSchema } from '@/utils/color';
import { createRangeSchema } from '@/utils/range';

export const MASK_IDS = ['gloss', 'vignette', 'border', 'beta', 'dev', 'shine', 'spotlight'] as const;

export const POSITION_RANGES = {
  scale: { min: 0.1, max: 3 },
  offset: { min: -1, max: 1 },
  rotationDeg: { min: -180, max: 180 },
};

export const iconJobSchema = z.object({
  source: sourceImageSchema.nullable(),
  darkSource: sourceImageSchema.nullable(),
  monochromeSource: sourceImageSchema.nullable(),
  templateIds: z.array(z.string()),
  cornerStyle: z.enum(['none', 'ios6', 'ios7']),
  backgroundColor: hexColorSchema.nullable(),
  /** Makes the background a gradient. It has no effect without `backgroundColor`. */
  backgroundEndColor: hexColorSchema.nullable(),
  resizeMode: z.enum(['stretch', 'fit', 'fill']),
  /** Places a logo by its visible pixels instead of by `resizeMode`. */
  fitsArtwork: z.boolean(),
  maskId: z.enum(MASK_IDS).nullable(),
  scale: createRangeSchema(POSITION_RANGES.scale),
  offsetX: createRangeSchema(POSITION_RANGES.offset),
  offsetY: createRangeSchema(POSITION_RANGES.offset),
  rotationDeg: createRangeSchema(POSITION_RANGES.rotationDeg),
});

export type IconJob = z.infer<typeof iconJobSchema>;
export type MaskId = (typeof MASK_IDS)[number];
export type IconPosition = Pick<IconJob, 'scale' | 'offsetX' | 'offsetY' | 'rotationDeg'>;

/** A job that has its source. */
export type IconDesign = IconJob & { source: SourceImage };

export const DEFAULT_POSITION: IconPosition = { scale: 1, offsetX: 0, offsetY: 0, rotationDeg: 0 };

export const DEFAULT_ICON_JOB: IconJob = {
  source: null,
  darkSource: null,
  monochromeSource: null,
  templateIds: ['icon-ios'],
  cornerStyle: 'none',
  backgroundColor: null,
  backgroundEndColor: null,
  resizeMode: 'fit',
  fitsArtwork: false,
  maskId: null,
  ...DEFAULT_POSITION,
};

/** In a non-square icon, an illustration is cropped, and a logo is fitted with its own background color beside it. */
function getAutomaticSettings(source: SourceImage | null): Pick<IconJob, 'resizeMode' | 'backgroundColor'> {
  return {
    resizeMode: source?.artwork.kind === 'fullBleed' ? 'fill' : 'fit',
    backgroundColor: source?.artwork.kind === 'logoOnColor' ? source.edgeColor : null,
  };
}

/** Returns the changes for a new source. The old artwork's overrides are cleared, and the user's settings are kept. */
export function replaceIconSource(job: IconJob, source: SourceImage | null): Partial<IconJob> {
  const previous = getAutomaticSettings(job.source);
  const next = getAutomaticSettings(source);
  return {
    source,
    darkSource: null,
    monochromeSource: null,
    resizeMode: job.resizeMode === previous.resizeMode ? next.resizeMode : job.resizeMode,
    backgroundColor: job.backgroundColor === previous.backgroundColor ? next.backgroundColor : job.backgroundColor,
  };
}
