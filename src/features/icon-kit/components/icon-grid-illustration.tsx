import type { ReactElement } from 'react';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { createRect, createSquare, getCenter, insetRect } from '@/rendering/geometry';
import { createFillLayer, createIos7Shape, createOvalShape, createScene } from '@/rendering/layers';
import type { Layer, Scene } from '@/rendering/scene';
import { useTheme } from '@/theme/use-theme';

const SIZE = createSquare(108);
const FRAME = createRect(SIZE);

function createGridScene(color: string): Scene {
  const createLine = (y: number, rotationDeg: number): Layer => ({
    type: 'group',
    transform: { origin: getCenter(FRAME), translation: { x: 0, y: 0 }, scale: 1, rotationDeg },
    layers: [createFillLayer({ x: -SIZE.width, y: y - 0.5, width: 3 * SIZE.width, height: 1 }, color)],
  });
  const lines = [0, 90].flatMap((rotationDeg) => [30, 54, 78].map((y) => createLine(y, rotationDeg)));
  const circles = [9, 30].map((inset): Layer => ({
    type: 'shape',
    shape: createOvalShape(insetRect(FRAME, inset)),
    paint: color,
    strokeWidth: 1,
  }));
  const outline = createIos7Shape(insetRect(FRAME, 1));
  return createScene(SIZE, [
    {
      type: 'group',
      clip: outline,
      opacity: 0.45,
      layers: [...lines, createLine(54, 45), createLine(54, -45), ...circles],
    },
    { type: 'shape', shape: outline, paint: color, strokeWidth: 1.5 },
  ]);
}

export function IconGridIllustration(): ReactElement {
  const { colors } = useTheme();
  return <SceneThumbnail scene={createGridScene(colors.disabled)} maxSize={SIZE} />;
}
