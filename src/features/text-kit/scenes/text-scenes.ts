import { compact } from 'es-toolkit';

import {
  centerRect,
  createRect,
  getFitScale,
  insetRect,
  type Rect,
  scaleRect,
  type Size,
  uniteRects,
} from '@/rendering/geometry';
import type { MeasureText } from '@/rendering/image-renderer';
import { createScene, createVerticalPaint } from '@/rendering/layers';
import type { GroupLayer, Scene, TextBlock, TextLayer } from '@/rendering/scene';

import type { TextStyle } from '../text-job';

/** Text is shaped at this size and then scaled, so one measurement serves every font size. */
const LAYOUT_FONT_SIZE = 100;
const ORIGIN = { x: 0, y: 0 };
/** A Gaussian blur is transparent beyond three sigmas. */
const BLUR_EXTENT_SIGMAS = 3;
/** Allows for antialiasing and for rounding the position to whole pixels. */
const MARGIN_PX = 2;

/** A styled line at its full size, anchored at the origin. */
export interface StyledLine {
  layer: GroupLayer;
  /** Contains the glyphs, the stroke and the shadow. */
  bounds: Rect;
}

export function createLayoutBlock(text: string, { fontId }: TextStyle): TextBlock {
  return { text, fontId, fontSize: LAYOUT_FONT_SIZE };
}

export function styleLine(text: string, style: TextStyle, measureText: MeasureText): StyledLine {
  const block = createLayoutBlock(text, style);
  const glyphBounds = measureText(block).bounds;
  const scale = style.fontSize / LAYOUT_FONT_SIZE;
  const fill: TextLayer = {
    ...block,
    type: 'text',
    anchor: ORIGIN,
    paint: createVerticalPaint(glyphBounds, style.fillColor, style.fillEndColor),
  };
  // The stroke is centered on the outline, and the fill covers its inner half.
  const stroke = style.strokeWidth > 0 && {
    ...fill,
    paint: style.strokeColor,
    strokeWidth: (2 * style.strokeWidth) / scale,
  };
  const layer: GroupLayer = {
    type: 'group',
    layers: compact([stroke, fill]),
    transform: { origin: ORIGIN, translation: ORIGIN, scale, rotationDeg: 0 },
  };
  const bounds = insetRect(scaleRect(glyphBounds, scale), -style.strokeWidth);
  if (style.shadowColor === null) return { layer, bounds };

  const shadow = { color: style.shadowColor, sigma: style.shadowBlur / 2, dx: style.shadowDx, dy: style.shadowDy };
  const shadowBounds = insetRect(
    { ...bounds, x: bounds.x + shadow.dx, y: bounds.y + shadow.dy },
    -BLUR_EXTENT_SIGMAS * shadow.sigma,
  );
  return { layer: { ...layer, shadow }, bounds: uniteRects(bounds, shadowBounds) };
}

/** Returns 1 if the line fits in `size`; otherwise the factor that makes it fit. */
export function getLineScale({ bounds }: StyledLine, { width, height }: Size): number {
  const innerSize = { width: Math.max(1, width - 2 * MARGIN_PX), height: Math.max(1, height - 2 * MARGIN_PX) };
  return Math.min(1, getFitScale(bounds, innerSize));
}

/** Returns the smallest size, at most `maxSize`, that draws the line as `maxSize` does. */
export function getTightSize(line: StyledLine, maxSize: Size): Size {
  const { width, height } = insetRect(scaleRect(line.bounds, getLineScale(line, maxSize)), -MARGIN_PX);
  return { width: Math.min(maxSize.width, Math.ceil(width)), height: Math.min(maxSize.height, Math.ceil(height)) };
}

export function createLineScene(line: StyledLine, size: Size): Scene {
  const scale = getLineScale(line, size);
  const bounds = scaleRect(line.bounds, scale);
  const centered = centerRect(bounds, createRect(size));
  const translation = { x: Math.round(centered.x - bounds.x), y: Math.round(centered.y - bounds.y) };
  return createScene(size, [
    { type: 'group', layers: [line.layer], transform: { origin: ORIGIN, translation, scale, rotationDeg: 0 } },
  ]);
}

/** The line with no margin, for tiles and thumbnails. */
export function createSpecimenScene(text: string, style: TextStyle, measureText: MeasureText): Scene {
  const line = styleLine(text, style, measureText);
  return createLineScene(line, getTightSize(line, { width: Infinity, height: Infinity }));
}
