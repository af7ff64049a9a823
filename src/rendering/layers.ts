import { createRect, getShortSide, type Rect, type Size } from './geometry';
import type { GroupLayer, Paint, Scene, Shape, ShapeLayer } from './scene';

const IOS6_RADIUS_RATIO = 0.1755;
export const IOS7_RADIUS_RATIO = 0.2237;

const CHECKERBOARD_CELL_PT = 9;
/** Translucent, so that it suits both themes. */
const CHECKERBOARD_COLOR = '#80849020';

export function createScene({ width, height }: Size, layers: Scene['layers']): Scene {
  return { width, height, layers };
}

export function createFillLayer(rect: Rect, paint: Paint): ShapeLayer {
  return { type: 'shape', shape: { type: 'rect', rect }, paint };
}

/** Returns a top-to-bottom gradient across `rect`, or `startColor` alone when `endColor` is null. */
export function createVerticalPaint(rect: Rect, startColor: string, endColor: string | null): Paint {
  if (endColor === null) return startColor;
  const start = { x: rect.x, y: rect.y };
  const end = { x: rect.x, y: rect.y + rect.height };
  return { type: 'linear', start, end, colors: [startColor, endColor] };
}

export function createIos6Shape(rect: Rect): Shape {
  return { type: 'roundedRect', rect, radius: getShortSide(rect) * IOS6_RADIUS_RATIO };
}

export function createIos7Shape(rect: Rect): Shape {
  return { type: 'continuousRect', rect, radius: getShortSide(rect) * IOS7_RADIUS_RATIO };
}

export function createOvalShape(rect: Rect): Shape {
  return { type: 'oval', rect };
}

export function clipScene(scene: Scene, createShape: (rect: Rect) => Shape): Scene {
  return createScene(scene, [{ type: 'group', layers: scene.layers, clip: createShape(createRect(scene)) }]);
}

/** Puts a checkerboard behind `scene`, with cells of the same size on screen at any `displayWidth`. */
export function addCheckerboard(scene: Scene, displayWidth: number): Scene {
  const cellSize = (CHECKERBOARD_CELL_PT * scene.width) / displayWidth;
  const shape: Shape = { type: 'checkerboard', rect: createRect(scene), cellSize };
  return createScene(scene, [
    createFillLayer(shape.rect, CHECKERBOARD_COLOR),
    { type: 'shape', shape, paint: CHECKERBOARD_COLOR },
    { type: 'group', layers: scene.layers },
  ]);
}

/** Returns `scene` as a layer of another scene, scaled to the width of `rect`. */
export function embedScene(scene: Scene, rect: Rect): GroupLayer {
  const translation = { x: rect.x, y: rect.y };
  const transform = { origin: { x: 0, y: 0 }, translation, scale: rect.width / scene.width, rotationDeg: 0 };
  return { type: 'group', layers: scene.layers, transform, clip: { type: 'rect', rect } };
}

/** Places `scenes` side by side at one height, each with rounded corners. */
export function createRowScene(scenes: Scene[]): Scene {
  const [height, gap, radius] = [500, 30, 34];
  let x = 0;
  const layers = scenes.flatMap((scene): Scene['layers'] => {
    const rect = { x, y: 0, width: (scene.width * height) / scene.height, height };
    const shape: Shape = { type: 'continuousRect', rect, radius };
    x += rect.width + gap;
    return [
      {
        type: 'group',
        clip: shape,
        layers: [embedScene(scene, rect), { type: 'shape', shape, paint: '#80849040', strokeWidth: 8 }],
      },
    ];
  });
  return createScene({ width: x - gap, height }, layers);
}
