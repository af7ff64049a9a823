import { z } from 'zod';

import { FONT_IDS } from '@/rendering/fonts';
import { hexColorSchema } from '@/utils/color';
import { createRangeSchema } from '@/utils/range';

/** In output pixels. */
export const LENGTH_RANGES = {
  fontSize: { min: 8, max: 512 },
  strokeWidth: { min: 0, max: 64 },
  shadowBlur: { min: 0, max: 100 },
  shadowDx: { min: -100, max: 100 },
  shadowDy: { min: -100, max: 100 },
};

/** The fields that a preset sets. */
const textStyleSchema = z.object({
  fontId: z.enum(FONT_IDS),
  fontSize: createRangeSchema(LENGTH_RANGES.fontSize).int(),
  fillColor: hexColorSchema,
  /** Null turns the gradient off. */
  fillEndColor: hexColorSchema.nullable(),
  strokeColor: hexColorSchema,
  /** The visible width, outside the glyphs. */
  strokeWidth: createRangeSchema(LENGTH_RANGES.strokeWidth).int(),
  /** Null turns the shadow off. */
  shadowColor: hexColorSchema.nullable(),
  shadowBlur: createRangeSchema(LENGTH_RANGES.shadowBlur).int(),
  shadowDx: createRangeSchema(LENGTH_RANGES.shadowDx).int(),
  shadowDy: createRangeSchema(LENGTH_RANGES.shadowDy).int(),
});

export const textJobSchema = textStyleSchema.extend({
  /** Stored as typed; `listLines` splits it. */
  text: z.string(),
  templateId: z.string(),
  cropToOpaque: z.boolean(),
});

export type TextStyle = z.infer<typeof textStyleSchema>;
export type TextJob = z.infer<typeof textJobSchema>;

export const DEFAULT_TEXT_STYLE: TextStyle = {
  fontId: 'lilita',
  fontSize: 260,
  fillColor: '#FFE98A',
  fillEndColor: '#FF8A3D',
  strokeColor: '#45177A',
  strokeWidth: 18,
  shadowColor: '#24094A',
  shadowBlur: 8,
  shadowDx: 0,
  shadowDy: 14,
};

export const DEFAULT_TEXT_JOB: TextJob = {
  ...DEFAULT_TEXT_STYLE,
  text: '',
  templateId: 'text-title',
  cropToOpaque: false,
};
