import { minBy } from 'es-toolkit';

import { createSourceLayer } from '@/features/source-image/source-scene';
import { getPixelSize, type SizeSpec } from '@/features/templates/template';
import {
  centerRect,
  createRect,
  createSquare,
  fitSize,
  getLongSide,
  limitSize,
  getShortSide,
  type Size,
} from '@/rendering/geometry';
import type { PngRequest } from '@/rendering/image-renderer';
import { createFillLayer, createOvalShape, createScene } from '@/rendering/layers';
import type { Layer, Scene, Shape } from '@/rendering/scene';

import type { SplashDesign } from '../splash-job';
import { cutsSafeArea, getDisplaySize, getVisibleRatio, SAFE_AREA_RATIO } from './safe-area';

/** Android shows a 192 dp circle of the 288 dp splash icon. */
const SPLASH_CIRCLE_RATIO = 192 / 288;
/** Diameter of that circle as a share of the source's side: the safe area's diagonal, and 1% for antialiasing. */
const SOURCE_CIRCLE_RATIO = 1.01 * SAFE_AREA_RATIO * Math.SQRT2;

/** The center crop. Below a `scale` of 1 the source no longer covers `size`, and its edge pixels are extended. */
export function createCropScene({ source, backgroundColor }: SplashDesign, size: Size, scale = 1): Scene {
  const frame = createRect(size);
  const rect = centerRect(createSquare(getLongSide(size) * scale), frame);
  return createScene(size, [
    createFillLayer(frame, backgroundColor),
    { ...createSourceLayer(source, rect), extendsEdges: true },
  ]);
}

function createSplashIconScene({ source }: SplashDesign, size: Size): Scene {
  const frame = createRect(size);
  const diameter = SPLASH_CIRCLE_RATIO * getShortSide(size);
  const layer = createSourceLayer(source, centerRect(createSquare(diameter / SOURCE_CIRCLE_RATIO), frame));
  return createScene(size, [
    { type: 'group', clip: createOvalShape(centerRect(createSquare(diameter), frame)), layers: [layer] },
  ]);
}

export function createSplashImage(design: SplashDesign, size: SizeSpec): PngRequest {
  if (size.variant === 'splashIcon')
    return { hasAlpha: true, scene: createSplashIconScene(design, getPixelSize(size)) };

  // The storyboard scales its image to the screen, so enlarging a smaller source would only add bytes.
  const pixelSize =
    size.variant === 'launchScreen' ? limitSize(getPixelSize(size), design.source.width) : getPixelSize(size);
  const scale = design.keepsSafeArea && cutsSafeArea(size) ? getVisibleRatio(size) / SAFE_AREA_RATIO : 1;
  return { hasAlpha: false, scene: createCropScene(design, pixelSize, scale) };
}

/** Returns the part of a source of `side` that `size` shows. */
function getVisibleShape({ keepsSafeArea }: SplashDesign, size: SizeSpec, side: number): Shape {
  const frame = createRect(createSquare(side));
  if (size.variant === 'splashIcon')
    return createOvalShape(centerRect(createSquare(SOURCE_CIRCLE_RATIO * side), frame));

  const strip = fitSize(getDisplaySize(size), frame);
  const minSide = keepsSafeArea ? SAFE_AREA_RATIO * side : 0;
  return {
    type: 'rect',
    rect: centerRect({ width: Math.max(minSide, strip.width), height: Math.max(minSide, strip.height) }, frame),
  };
}

/** The whole source in points, with a dashed safe area. What the narrowest of `sizes` crops is dimmed. */
export function createOverlayScene(design: SplashDesign, sizes: SizeSpec[], side: number): Scene {
  const frame = createRect(createSquare(side));
  const { layers } = createCropScene(design, frame);
  const narrowestSize = minBy(sizes, getVisibleRatio);
  const safeArea: Shape = { type: 'rect', rect: centerRect(createSquare(SAFE_AREA_RATIO * side), frame) };
  const overlayLayers: Layer[] = [
    ...layers,
    createFillLayer(frame, '#00000073'),
    { type: 'group', layers, clip: narrowestSize && getVisibleShape(design, narrowestSize, side) },
    { type: 'shape', shape: safeArea, paint: '#00000080', strokeWidth: 1.25 },
    { type: 'shape', shape: safeArea, paint: '#FFFFFF', strokeWidth: 1.25, dashLength: 4 },
  ];
  return createScene(frame, [
    { type: 'group', clip: { type: 'continuousRect', rect: frame, radius: 14 }, layers: overlayLayers },
  ]);
}
