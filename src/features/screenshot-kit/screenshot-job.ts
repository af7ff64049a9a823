import { z } from 'zod';

import { sourceImageSchema } from '@/features/source-image/source-image';
import { FONT_IDS } from '@/rendering/fonts';
import { hexColorSchema, WHITE } from '@/utils/color';

import { LISTING_LOCALES } from './listing-locales';

export const MAX_SCREENSHOT_COUNT = 100;
export const TOO_MANY_SCREENSHOTS_MESSAGE = `You can have up to ${MAX_SCREENSHOT_COUNT} screenshots.`;
export const LAYOUTS = ['plain', 'captionAbove', 'captionBelow', 'frameOnly'] as const;

const screenshotSchema = z.object({ id: z.string(), source: sourceImageSchema, caption: z.string() });

export const screenshotJobSchema = z.object({
  screenshots: z.array(screenshotSchema),
  templateIds: z.array(z.string()),
  layout: z.enum(LAYOUTS),
  fitMode: z.enum(['fill', 'fit']),
  fillColor: hexColorSchema,
  fontId: z.enum(FONT_IDS),
  captionColor: hexColorSchema,
  backgroundColor: hexColorSchema,
  backgroundEndColor: hexColorSchema.nullable(),
  usesFastlaneLayout: z.boolean(),
  locale: z.enum(Object.keys(LISTING_LOCALES)),
});

export type Screenshot = z.infer<typeof screenshotSchema>;
export type ScreenshotJob = z.infer<typeof screenshotJobSchema>;

export const DEFAULT_SCREENSHOT_JOB: ScreenshotJob = {
  screenshots: [],
  templateIds: ['screenshot-iphone-6-9', 'screenshot-iphone-6-3'],
  layout: 'plain',
  fitMode: 'fill',
  fillColor: WHITE,
  fontId: 'inter',
  captionColor: WHITE,
  backgroundColor: '#3949D6',
  backgroundEndColor: '#C2409B',
  usesFastlaneLayout: false,
  locale: 'en-US',
};

export function showsCaptions({ layout }: ScreenshotJob): boolean {
  return layout === 'captionAbove' || layout === 'captionBelow';
}
