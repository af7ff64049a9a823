import type { Rect } from '@/rendering/geometry';
import { createFillLayer, createVerticalPaint } from '@/rendering/layers';
import type { Layer } from '@/rendering/scene';
import { WHITE } from '@/utils/color';

import type { IconDesign } from '../icon-job';

export const DARK_BACKGROUND_COLOR = '#1C1D22';
/** A logo whose darkest tone is above this disappears on white. */
const MAX_LUMA_ON_WHITE = 0.88;

/** Returns the start and the optional end color of the background that a layered icon has behind its logo. */
export function getBackdropColors({
  source,
  backgroundColor,
  backgroundEndColor,
}: IconDesign): [string, string | null] {
  const { kind, luma } = source.artwork;
  if (kind === 'logoOnColor' && source.edgeColor) return [source.edgeColor, null];
  if (backgroundColor) return [backgroundColor, backgroundEndColor];
  if (kind === 'fullBleed') return [source.edgeColor ?? WHITE, null];
  return [luma.low > MAX_LUMA_ON_WHITE ? DARK_BACKGROUND_COLOR : WHITE, null];
}

/** Fills `frame`. A gradient spans `visibleFrame`. */
export function createBackdropLayer(design: IconDesign, frame: Rect, visibleFrame = frame): Layer {
  return createFillLayer(frame, createVerticalPaint(visibleFrame, ...getBackdropColors(design)));
}
