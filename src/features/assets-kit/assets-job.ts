import { z } from 'zod';

import { sourceImageSchema } from '@/features/source-image/source-image';
import { SCALES } from '@/features/templates/template';

export const MAX_SET_COUNT = 200;
export const TOO_MANY_SETS_MESSAGE = `You can have up to ${MAX_SET_COUNT} sets.`;

const assetSetSchema = z.object({
  id: z.string(),
  /** Can be invalid; `listSetProblems` reports a name that cannot be exported. */
  name: z.string(),
  lightSource: sourceImageSchema.nullable(),
  darkSource: sourceImageSchema.nullable(),
  /** In points. */
  baseSize: z.object({ width: z.int().positive(), height: z.int().positive() }),
  isAspectLocked: z.boolean(),
  scales: z.array(z.enum(SCALES)),
});

export const assetsJobSchema = z.object({ sets: z.array(assetSetSchema) });

export type AssetSet = z.infer<typeof assetSetSchema>;
export type AssetsJob = z.infer<typeof assetsJobSchema>;
export type SourceField = 'lightSource' | 'darkSource';

export const DEFAULT_ASSETS_JOB: AssetsJob = { sets: [] };
