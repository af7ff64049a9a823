import type { SourceImage } from '@/features/source-image/source-image';
import { createSourceLayer } from '@/features/source-image/source-scene';
import { centerRect, createSquare, getFillRect, getShortSide, insetRect, type Rect } from '@/rendering/geometry';
import { createIos7Shape, createOvalShape } from '@/rendering/layers';
import type { Layer } from '@/rendering/scene';

import type { IconDesign } from '../icon-job';
import { createCutoutLayer, createSilhouette } from './artwork-effects';
import { createBackdropLayer } from './backdrop';
import { applyMask } from './masks';
import {
  applyPosition,
  getCoverRect,
  getSafeCircleRect,
  getSafeSquareRect,
  isLogo,
  SAFE_RADIUS_RATIOS,
} from './placement';

/** The feature graphic's icon as a share of its height, and a logo's radius as a share of that icon's side. */
const FEATURE_ICON_SIDE_RATIO = 0.64;
const FEATURE_LOGO_RADIUS_RATIO = 0.6;

/** A launcher shows the central 72 dp of a 108 dp layer. */
function getVisibleFrame(frame: Rect): Rect {
  return insetRect(frame, getShortSide(frame) / 6);
}

/** Returns the image that silhouettes are derived from, or null when no image has one. */
export function getSilhouetteSource({ monochromeSource, source }: IconDesign): SourceImage | null {
  return [monochromeSource, source].find((candidate) => candidate && isLogo(candidate)) ?? null;
}

/** A logo is fitted into the safe circle of `visibleFrame`; an illustration covers that frame. */
function createMaskedArtwork(design: IconDesign, visibleFrame: Rect, safeRadiusRatio: number): Layer {
  const { source } = design;
  // Launchers shift a layer for parallax, which shows pixels outside the visible frame.
  const extendsEdges = design.scale >= 1;
  const layer = isLogo(source)
    ? createCutoutLayer(source, getSafeCircleRect(source, visibleFrame, safeRadiusRatio))
    : { ...createSourceLayer(source, getCoverRect(design, source, visibleFrame)), extendsEdges };
  return applyPosition(design, visibleFrame, layer);
}

export function createAdaptiveForegroundLayers(design: IconDesign, frame: Rect): Layer[] {
  const visibleFrame = getVisibleFrame(frame);
  const artwork = createMaskedArtwork(design, visibleFrame, SAFE_RADIUS_RATIOS.adaptive);
  return applyMask(design.maskId, visibleFrame, [artwork], createOvalShape);
}

export function createAdaptiveBackgroundLayers(design: IconDesign, frame: Rect): Layer[] {
  const visibleFrame = getVisibleFrame(frame);
  return applyMask(design.maskId, visibleFrame, [createBackdropLayer(design, frame, visibleFrame)], createOvalShape);
}

function createFlattenedLayers(design: IconDesign, frame: Rect, safeRadiusRatio: number): Layer[] {
  const layers = [createBackdropLayer(design, frame), createMaskedArtwork(design, frame, safeRadiusRatio)];
  return applyMask(design.maskId, frame, layers, createOvalShape);
}

export function createRoundLayers(design: IconDesign, frame: Rect): Layer[] {
  return [
    {
      type: 'group',
      clip: createOvalShape(frame),
      layers: createFlattenedLayers(design, frame, SAFE_RADIUS_RATIOS.adaptive),
    },
  ];
}

export function createMaskableLayers(design: IconDesign, frame: Rect): Layer[] {
  return createFlattenedLayers(design, frame, SAFE_RADIUS_RATIOS.maskable);
}

function createSilhouetteLayers(
  design: IconDesign,
  frame: Rect,
  getRect: (source: SourceImage) => Rect,
): Layer[] | null {
  const source = getSilhouetteSource(design);
  return (
    source && [
      createSilhouette(source.artwork, applyPosition(design, frame, createCutoutLayer(source, getRect(source)))),
    ]
  );
}

export function createMonochromeLayers(design: IconDesign, frame: Rect): Layer[] | null {
  const visibleFrame = getVisibleFrame(frame);
  return createSilhouetteLayers(design, visibleFrame, (source) =>
    getSafeCircleRect(source, visibleFrame, SAFE_RADIUS_RATIOS.adaptive),
  );
}

export function createNotificationLayers(design: IconDesign, frame: Rect): Layer[] | null {
  return createSilhouetteLayers(design, frame, (source) => getSafeSquareRect(source, frame, design.rotationDeg));
}

/** A logo is drawn on its backdrop. An illustration becomes a rounded icon over a blurred copy of itself. */
export function createFeatureGraphicLayers(design: IconDesign, frame: Rect): Layer[] {
  const { source } = design;
  const side = getShortSide(frame);
  const iconFrame = centerRect(createSquare(FEATURE_ICON_SIDE_RATIO * side), frame);
  const backdrop = createBackdropLayer(design, frame);
  const artwork = createMaskedArtwork(design, iconFrame, FEATURE_LOGO_RADIUS_RATIO);
  if (isLogo(source)) return [backdrop, artwork];

  const icon: Layer = { type: 'group', clip: createIos7Shape(iconFrame), layers: [backdrop, artwork] };
  return [
    backdrop,
    {
      type: 'group',
      blurSigma: 0.1 * side,
      layers: [{ ...createSourceLayer(source, getFillRect(source, frame)), extendsEdges: true }],
    },
    { type: 'group', shadow: { color: '#00000066', dx: 0, dy: 0.03 * side, sigma: 0.04 * side }, layers: [icon] },
  ];
}
