import { z } from 'zod';

import { FONT_IDS } from '@/rendering/fonts';
import { hexColorSchema } from '@/utils/color';

/** Lengths are in output pixels. */
const textStyleSchema = z.object({
  fontId: z.enum(FONT_IDS),
  fontSize: z.int().min(8).max(512),
  fillColor: hexColorSchema,
  /** Null turns the gradient off. */
  fillEndColor: hexColorSchema.nullable(),
  strokeColor: hexColorSchema,
  /** The visible width, outside the glyphs. */
  strokeWidth: z.int().min(0).max(64),
  /** Null turns the shadow off. */
  shadowColor: hexColorSchema.nullable(),
  shadowBlur: z.int().min(0).max(100),
  shadowDx: z.int().min(-100).max(100),
  shadowDy: z.int().min(-100).max(100),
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
