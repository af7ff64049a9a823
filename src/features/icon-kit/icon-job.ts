import { z } from 'zod';

import { type SourceImage, sourceImageSchema } from '@/features/source-image/source-image';
import { hexColorSchema } from '@/utils/color';

export const MASK_IDS = ['gloss', 'vignette', 'border', 'beta', 'dev', 'shine', 'spotlight'] as const;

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
  scale: z.number().min(0.1).max(3),
  offsetX: z.number().min(-1).max(1),
  offsetY: z.number().min(-1).max(1),
  rotationDeg: z.number().min(-180).max(180),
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

/** An illustration fills a non-square icon. A logo is fitted, unless its own background is there to be cropped. */
function getNaturalResizeMode({ artwork, width, height }: SourceImage): IconJob['resizeMode'] {
  return artwork.kind === 'fullBleed' || (artwork.kind === 'logoOnColor' && width === height) ? 'fill' : 'fit';
}

/** Returns the changes for a newly picked source. The resize mode follows the artwork unless the user has set it. */
export function replaceIconSource(job: IconJob, source: SourceImage): Partial<IconJob> {
  const automaticMode = job.source ? getNaturalResizeMode(job.source) : DEFAULT_ICON_JOB.resizeMode;
  return job.resizeMode === automaticMode ? { source, resizeMode: getNaturalResizeMode(source) } : { source };
}
