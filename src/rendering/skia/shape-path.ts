import { Skia, type SkPath, type SkPathBuilder } from '@shopify/react-native-skia';

import { getShortSide, type Rect } from '../geometry';
import type { Shape } from '../scene';
import { runInDisposalScope } from './disposal-scope';

/** Distance from the vertex to the start of the iOS 7 curve, in radii. */
const CURVE_EXTENT = 1.52866483;

/** Maps a point measured from the vertex, u along the incoming edge and v along the outgoing one, to x and y. */
type MapCornerPoint = (u: number, v: number) => [number, number];

function addContinuousCorner(builder: SkPathBuilder, mapPoint: MapCornerPoint): void {
  builder.lineTo(...mapPoint(CURVE_EXTENT, 0));
  builder.cubicTo(...mapPoint(1.08849323, 0), ...mapPoint(0.86840689, 0), ...mapPoint(0.63149399, 0.074911));
  builder.cubicTo(
    ...mapPoint(0.37282392, 0.16905899),
    ...mapPoint(0.16905899, 0.37282392),
    ...mapPoint(0.074911, 0.63149399),
  );
  builder.cubicTo(...mapPoint(0, 0.86840689), ...mapPoint(0, 1.08849323), ...mapPoint(0, CURVE_EXTENT));
}

function addContinuousRect(builder: SkPathBuilder, rect: Rect, requestedRadius: number): void {
  const radius = Math.min(requestedRadius, getShortSide(rect) / (2 * CURVE_EXTENT));
  const [left, top, right, bottom] = [rect.x, rect.y, rect.x + rect.width, rect.y + rect.height];
  builder.moveTo(left + CURVE_EXTENT * radius, top);
  addContinuousCorner(builder, (u, v) => [right - u * radius, top + v * radius]);
  addContinuousCorner(builder, (u, v) => [right - v * radius, bottom - u * radius]);
  addContinuousCorner(builder, (u, v) => [left + u * radius, bottom - v * radius]);
  addContinuousCorner(builder, (u, v) => [left + v * radius, top + u * radius]);
  builder.close();
}

function addCheckerboard(builder: SkPathBuilder, rect: Rect, cellSize: number): void {
  for (let row = 0; row * cellSize < rect.height; row++) {
    for (let column = row % 2; column * cellSize < rect.width; column += 2) {
      const [x, y] = [column * cellSize, row * cellSize];
      builder.addRect(
        Skia.XYWHRect(rect.x + x, rect.y + y, Math.min(cellSize, rect.width - x), Math.min(cellSize, rect.height - y)),
      );
    }
  }
}

export function createShapePath(shape: Shape): SkPath {
  return runInDisposalScope((track) => {
    const builder = track(Skia.PathBuilder.Make());
    const rect = Skia.XYWHRect(shape.rect.x, shape.rect.y, shape.rect.width, shape.rect.height);
    switch (shape.type) {
      case 'rect':
        builder.addRect(rect);
        break;
      case 'oval':
        builder.addOval(rect);
        break;
      case 'roundedRect':
        builder.addRRect(Skia.RRectXY(rect, shape.radius, shape.radius));
        break;
      case 'checkerboard':
        addCheckerboard(builder, shape.rect, shape.cellSize);
        break;
      case 'continuousRect':
        addContinuousRect(builder, shape.rect, shape.radius);
        break;
    }
    return builder.build();
  });
}
