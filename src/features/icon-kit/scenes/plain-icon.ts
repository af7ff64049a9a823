import { createSourceLayer } from '@/features/source-image/source-scene';
import { getIconVariant, hasVariant, type Platform, type Template } from '@/features/templates/template';
import { createRect, type Rect, type Size } from '@/rendering/geometry';
import type { PngRequest } from '@/rendering/image-renderer';
import {
  createFillLayer,
  createIos6Shape,
  createIos7Shape,
  createOvalShape,
  createScene,
  createVerticalPaint,
} from '@/rendering/layers';
import type { Layer } from '@/rendering/scene';
import { WHITE } from '@/utils/color';

import type { IconDesign } from '../icon-job';
import { applyMask, type CreateOutline } from './masks';
import { applyPosition, getPlainRect } from './placement';

const CORNER_OUTLINES = { none: null, ios6: createIos6Shape, ios7: createIos7Shape };
const OPAQUE_PLATFORMS: Platform[] = ['ios', 'ipados', 'carplay', 'watchos', 'imessage', 'imessageHost'];

/** The App Store rejects an alpha channel in these platforms' icons, even a fully opaque one. */
export function forbidsAlpha(platform: Platform): boolean {
  return OPAQUE_PLATFORMS.includes(platform);
}

export function hasPlainStoreIcon({ platform, sizes }: Template): boolean {
  return forbidsAlpha(platform) && sizes.some((size) => !getIconVariant(size));
}

/** Returns whether any of `templates` has an icon in which transparency becomes white by default. */
export function flattensOnWhite(templates: Template[]): boolean {
  return templates.some(hasPlainStoreIcon) || hasVariant(templates, 'opaque', 'playStore');
}

/** Returns background, positioned source and mask. `defaultColor` is the background when the job has none. */
export function createPlainLayers(
  design: IconDesign,
  frame: Rect,
  defaultColor: string | null,
  createOutline?: CreateOutline,
): Layer[] {
  const { source, backgroundColor, backgroundEndColor } = design;
  const jobPaint = backgroundColor ? createVerticalPaint(frame, backgroundColor, backgroundEndColor) : defaultColor;
  // "Fit artwork" can move a logo's own background away from the edges, so that color continues behind it.
  const paint = design.fitsArtwork && source.artwork.kind === 'logoOnColor' ? (source.edgeColor ?? jobPaint) : jobPaint;
  const artwork = applyPosition(design, frame, createSourceLayer(source, getPlainRect(design, source, frame)));
  return applyMask(design.maskId, frame, paint ? [createFillLayer(frame, paint), artwork] : [artwork], createOutline);
}

/** Draws a row that has no variant. Only these rows take the job's corners. */
export function createPlainIcon(design: IconDesign, size: Size, platform: Platform): PngRequest {
  const frame = createRect(size);
  const createCorners = CORNER_OUTLINES[design.cornerStyle];
  if (createCorners) {
    const layers = createPlainLayers(design, frame, null, createCorners);
    return { hasAlpha: true, scene: createScene(size, [{ type: 'group', layers, clip: createCorners(frame) }]) };
  }

  const hasAlpha = design.backgroundColor === null && !forbidsAlpha(platform);
  const createOutline = platform === 'watchos' ? createOvalShape : createIos7Shape;
  return {
    hasAlpha,
    scene: createScene(size, createPlainLayers(design, frame, hasAlpha ? null : WHITE, createOutline)),
  };
}
