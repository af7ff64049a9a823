import { getCenter, getShortSide, insetRect, type Rect } from '@/rendering/geometry';
import { createFillLayer, createIos7Shape, createVerticalPaint } from '@/rendering/layers';
import type { Layer, Shape } from '@/rendering/scene';
import { WHITE } from '@/utils/color';

import type { MaskId } from '../icon-job';

export type CreateOutline = (rect: Rect) => Shape;

interface Mask {
  name: string;
  /** A label must stay readable, so it is also drawn where the system supplies the background. */
  isLabel?: boolean;
  createLayers: (frame: Rect, createOutline: CreateOutline) => Layer[];
}

function createGlossLayers({ x, y, width, height }: Rect): Layer[] {
  const rect = { x: x - 0.3 * width, y: y - 0.4 * height, width: 1.6 * width, height: 0.9 * height };
  const paint = createVerticalPaint({ x, y, width, height: height / 2 }, '#FFFFFF8C', '#FFFFFF24');
  return [{ type: 'shape', shape: { type: 'oval', rect }, paint }];
}

function createVignetteLayers(frame: Rect): Layer[] {
  const radius = Math.hypot(frame.width, frame.height) / 2;
  const colors = ['#00000000', '#00000000', '#00000047', '#000000C0'];
  return [createFillLayer(frame, { type: 'radial', center: getCenter(frame), radius, colors })];
}

function createBorderLayers(frame: Rect, createOutline: CreateOutline): Layer[] {
  const side = getShortSide(frame);
  return [
    { type: 'shape', shape: createOutline(insetRect(frame, 0.055 * side)), paint: WHITE, strokeWidth: 0.03 * side },
  ];
}

function createShineLayers(frame: Rect): Layer[] {
  const end = { x: frame.x + frame.width, y: frame.y + frame.height };
  const colors = ['#FFFFFF00', '#FFFFFF10', '#FFFFFF80', '#FFFFFF10', '#FFFFFF00', '#FFFFFF30', '#FFFFFF00'];
  return [createFillLayer(frame, { type: 'linear', start: { x: frame.x, y: frame.y }, end, colors })];
}

function createSpotlightLayers(frame: Rect): Layer[] {
  const center = { x: getCenter(frame).x, y: frame.y };
  const colors = ['#FFFFFFA6', '#FFFFFF33', '#FFFFFF00'];
  return [createFillLayer(frame, { type: 'radial', center, radius: 0.85 * frame.height, colors })];
}

/** The band crosses the bottom right corner close enough to the center that a circular mask keeps the text. */
function createRibbonLayers(frame: Rect, text: string, color: string): Layer[] {
  const side = getShortSide(frame);
  const origin = { x: frame.x + frame.width - 0.265 * side, y: frame.y + frame.height - 0.265 * side };
  const band = { x: origin.x - side, y: origin.y - 0.095 * side, width: 2 * side, height: 0.19 * side };
  const anchor = { x: origin.x, y: origin.y + 0.051 * side };
  return [
    {
      type: 'group',
      transform: { origin, translation: { x: 0, y: 0 }, scale: 1, rotationDeg: -45 },
      layers: [
        createFillLayer(band, color),
        { type: 'text', text, fontId: 'inter', fontSize: 0.14 * side, anchor, paint: WHITE },
      ],
    },
  ];
}

export const MASKS: Record<MaskId, Mask> = {
  gloss: { name: 'Gloss', createLayers: createGlossLayers },
  vignette: { name: 'Vignette', createLayers: createVignetteLayers },
  border: { name: 'Border', createLayers: createBorderLayers },
  beta: { name: 'BETA', isLabel: true, createLayers: (frame) => createRibbonLayers(frame, 'BETA', '#E5322D') },
  dev: { name: 'DEV', isLabel: true, createLayers: (frame) => createRibbonLayers(frame, 'DEV', '#0B8A5C') },
  shine: { name: 'Shine', createLayers: createShineLayers },
  spotlight: { name: 'Spotlight', createLayers: createSpotlightLayers },
};

/** Draws the mask over the pixels of `layers` without changing their alpha. */
export function applyMask(
  maskId: MaskId | null,
  frame: Rect,
  layers: Layer[],
  createOutline: CreateOutline = createIos7Shape,
): Layer[] {
  if (maskId === null) return layers;
  return [
    {
      type: 'group',
      layers: [
        ...layers,
        { type: 'group', blendMode: 'srcATop', layers: MASKS[maskId].createLayers(frame, createOutline) },
      ],
    },
  ];
}

/** Like `applyMask`, for artwork that the system puts on its own background. */
export function applyMaskToCutout(maskId: MaskId | null, frame: Rect, layers: Layer[]): Layer[] {
  if (maskId === null || !MASKS[maskId].isLabel) return applyMask(maskId, frame, layers);
  return [...layers, ...MASKS[maskId].createLayers(frame, createIos7Shape)];
}
