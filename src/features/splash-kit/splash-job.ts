import { z } from 'zod';

import { type SourceImage, sourceImageSchema } from '@/features/source-image/source-image';
import type { Size } from '@/rendering/geometry';
import { hexColorSchema, WHITE } from '@/utils/color';

const MIN_SOURCE_SIDE_PX = 2048;

export const splashJobSchema = z.object({
  source: sourceImageSchema.nullable(),
  templateId: z.string(),
  backgroundColor: hexColorSchema,
  /** Scales down the sizes whose center crop would cut the safe area. */
  keepsSafeArea: z.boolean(),
});

export type SplashJob = z.infer<typeof splashJobSchema>;

/** A job that has its source. */
export type SplashDesign = SplashJob & { source: SourceImage };

export const DEFAULT_SPLASH_JOB: SplashJob = {
  source: null,
  templateId: 'splash-ios',
  backgroundColor: WHITE,
  keepsSafeArea: false,
};

/** The edge color blends best with Android's splash icon, the one place where an opaque source shows the background. */
function getAutomaticBackground(source: SourceImage | null): string {
  return source?.edgeColor ?? DEFAULT_SPLASH_JOB.backgroundColor;
}

/** Returns the changes for a new source. The background follows the source unless the user has set it. */
export function replaceSplashSource(job: SplashJob, source: SourceImage | null): Partial<SplashJob> {
  const isAutomatic = job.backgroundColor === getAutomaticBackground(job.source);
  return { source, backgroundColor: isAutomatic ? getAutomaticBackground(source) : job.backgroundColor };
}

export function validateSplashSize({ width, height }: Size): string | null {
  return width === height && width >= MIN_SOURCE_SIDE_PX
    ? null
    : 'Launch source must be square (e.g. 2048×2048 or 4096×4096)';
}
