import { range, sum } from 'es-toolkit';

import { centerRect, createRect, createSquare, getCenter, insetRect, type Rect, type Size } from '@/rendering/geometry';
import { createFillLayer, createIos7Shape, createScene, createVerticalPaint, embedScene } from '@/rendering/layers';
import type { Layer, Scene } from '@/rendering/scene';

// These scenes are in points, so the icon appears at its real size.
const HOME_ICON_SIDE_PT = 60;
const HOME_GRID_PITCH_PT = { x: 84, y: 94 };
const DOCK_ICON_SIDE_PT = 72;
const FAVICON_SIDE_PT = 16;

const NEIGHBOR_COLORS = [
  ['#6FD3FF', '#2C7BF2'],
  ['#FFD66B', '#FF9142'],
  ['#7BE59B', '#1FAE62'],
  ['#B9BDC9', '#7C8191'],
  ['#FF8FA8', '#F0426B'],
] as const;

function createRoundedRectLayer(rect: Rect, color: string, radius = rect.height / 2): Layer {
  return { type: 'shape', shape: { type: 'roundedRect', rect, radius }, paint: color };
}

function createNeighborIcon(rect: Rect, index: number): Layer[] {
  const [startColor, endColor] = NEIGHBOR_COLORS.at(index % NEIGHBOR_COLORS.length) ?? NEIGHBOR_COLORS[0];
  const glyphRect = insetRect(rect, 0.31 * rect.width);
  const radius = glyphRect.width * (index % 2 === 0 ? 0.5 : 0.22);
  return [
    { type: 'shape', shape: createIos7Shape(rect), paint: createVerticalPaint(rect, startColor, endColor) },
    {
      type: 'shape',
      shape: { type: 'roundedRect', rect: glyphRect, radius },
      paint: '#FFFFFFE6',
      strokeWidth: 0.075 * rect.width,
    },
  ];
}

function createPanelScene(size: Size, colors: [string, string | null], layers: Layer[]): Scene {
  const rect = createRect(size);
  const wallpaper = createFillLayer(rect, createVerticalPaint(rect, ...colors));
  return createScene(size, [
    { type: 'group', clip: { type: 'continuousRect', rect, radius: 18 }, layers: [wallpaper, ...layers] },
  ]);
}

/** Returns the grid indexes, centered on 0, that are needed to cover `length` at `pitch`. */
function listGridIndexes(length: number, pitch: number): number[] {
  const extent = Math.ceil(length / pitch / 2);
  return range(-extent, extent + 1);
}

export function createHomeScreenScene(icon: Scene, size: Size): Scene {
  const centerIcon = centerRect(createSquare(HOME_ICON_SIDE_PT), createRect({ ...size, height: size.height - 16 }));
  const layers = listGridIndexes(size.height, HOME_GRID_PITCH_PT.y).flatMap((row) =>
    listGridIndexes(size.width, HOME_GRID_PITCH_PT.x).flatMap((column): Layer[] => {
      const rect = {
        ...centerIcon,
        x: centerIcon.x + HOME_GRID_PITCH_PT.x * column,
        y: centerIcon.y + HOME_GRID_PITCH_PT.y * row,
      };
      const anchor = { x: getCenter(rect).x, y: rect.y + rect.height + 15 };
      if (row === 0 && column === 0) {
        return [
          embedScene(icon, rect),
          { type: 'text', text: 'Your app', fontId: 'inter', fontSize: 11, anchor, paint: '#FFFFFF' },
        ];
      }
      const label = createRoundedRectLayer({ x: anchor.x - 18, y: anchor.y - 7, width: 36, height: 6 }, '#FFFFFF59');
      return [...createNeighborIcon(rect, column + 2 * row), label];
    }),
  );
  return createPanelScene(size, ['#44507A', '#1D2238'], layers);
}

/** The icon as the home screen, Spotlight, Settings and a notification size it. */
export function createSizeRowScene(icon: Scene, size: Size): Scene {
  const sides = [HOME_ICON_SIDE_PT, 40, 29, 20];
  const gap = 16;
  const row = centerRect({ width: sum(sides) + gap * (sides.length - 1), height: HOME_ICON_SIDE_PT }, createRect(size));
  const layers = sides.map((side, index) => {
    const x = Math.max(gap, row.x) + sum(sides.slice(0, index)) + gap * index;
    return embedScene(icon, { x, y: row.y + row.height - side, ...createSquare(side) });
  });
  return createScene(size, layers);
}

export function createDockScene(icon: Scene, size: Size): Scene {
  const frame = createRect(size);
  const iconRect = centerRect(createSquare(DOCK_ICON_SIDE_PT), frame);
  const dockRect = centerRect({ width: 3 * DOCK_ICON_SIDE_PT + 12, height: DOCK_ICON_SIDE_PT + 12 }, frame);
  const neighbors = [-1, 1].flatMap((column) =>
    createNeighborIcon(insetRect({ ...iconRect, x: iconRect.x + column * DOCK_ICON_SIDE_PT }, 7), column + 1),
  );
  const runningDot = { x: getCenter(frame).x - 2, y: iconRect.y + DOCK_ICON_SIDE_PT - 1, width: 4, height: 4 };
  const layers = [
    createRoundedRectLayer(dockRect, '#FFFFFF47', 24),
    ...neighbors,
    embedScene(icon, iconRect),
    createRoundedRectLayer(runningDot, '#FFFFFF'),
  ];
  return createPanelScene(size, ['#7C93C9', '#39456F'], layers);
}

export function createBrowserScene(icon: Scene, size: Size): Scene {
  const page = { x: 0, y: 84, width: size.width, height: Math.max(56, size.height - 84) };
  return createPanelScene(
    size,
    ['#D5D9E2', null],
    [
      createRoundedRectLayer({ x: 12, y: 12, width: 132, height: 48 }, '#FFFFFF', 10),
      embedScene(icon, { x: 24, y: 21, ...createSquare(FAVICON_SIDE_PT) }),
      { type: 'text', text: 'Your site', fontId: 'inter', fontSize: 12, anchor: { x: 74, y: 33.5 }, paint: '#3A3E48' },
      createFillLayer({ x: 0, y: 46, width: size.width, height: 38 }, '#FFFFFF'),
      createRoundedRectLayer({ x: 12, y: 53, width: size.width - 24, height: 24 }, '#ECEEF3'),
      createFillLayer(page, '#F6F7FA'),
      embedScene(icon, centerRect(createSquare(48), page)),
    ],
  );
}
