import type { SourceImage } from '@/features/source-image/source-image';
import { createSourceLayer } from '@/features/source-image/source-scene';
import { getFitRect, getLongSide, getShortSide, insetRect, type Rect } from '@/rendering/geometry';
import { createFillLayer } from '@/rendering/layers';
import type { Layer, Shape } from '@/rendering/scene';

/** Lengths are shares of the screen's short side. A button is [start, length] as shares of the long side. */
interface FrameStyle {
  bezel: number;
  screenRadius: number;
  leadingButtons: [number, number][];
  trailingButtons: [number, number][];
}

const PHONE_FRAME: FrameStyle = {
  bezel: 0.038,
  screenRadius: 0.125,
  leadingButtons: [
    [0.2, 0.07],
    [0.29, 0.07],
  ],
  trailingButtons: [[0.25, 0.11]],
};
/** A 16:9 capture has content in its corners. */
const SQUARE_CORNER_PHONE_FRAME: FrameStyle = { ...PHONE_FRAME, bezel: 0.045, screenRadius: 0.03 };
const TABLET_FRAME: FrameStyle = {
  bezel: 0.036,
  screenRadius: 0.022,
  leadingButtons: [],
  trailingButtons: [
    [0.07, 0.04],
    [0.12, 0.04],
  ],
};
const WATCH_FRAME: FrameStyle = {
  bezel: 0.075,
  screenRadius: 0.2,
  leadingButtons: [],
  trailingButtons: [[0.24, 0.16]],
};
const MAX_WATCH_SIDE_PX = 600;
const BUTTON_DEPTH = 0.008;

function getFrameStyle(source: SourceImage): FrameStyle {
  const aspectRatio = getLongSide(source) / getShortSide(source);
  if (aspectRatio > 1.9) return PHONE_FRAME;
  if (aspectRatio > 1.7) return SQUARE_CORNER_PHONE_FRAME;
  return getLongSide(source) <= MAX_WATCH_SIDE_PX ? WATCH_FRAME : TABLET_FRAME;
}

/** Each button is centered on a long edge of `body`, which then covers its inner half. */
function createButtons(style: FrameStyle, body: Rect): Layer[] {
  const depth = BUTTON_DEPTH * getShortSide(body);
  return [style.leadingButtons, style.trailingButtons].flatMap((buttons, edgeIndex) =>
    buttons.map(([start, length]): Layer => {
      const rect =
        body.height >= body.width
          ? {
              x: body.x + edgeIndex * body.width - depth,
              y: body.y + start * body.height,
              width: 2 * depth,
              height: length * body.height,
            }
          : {
              x: body.x + start * body.width,
              y: body.y + (1 - edgeIndex) * body.height - depth,
              width: length * body.width,
              height: 2 * depth,
            };
      return { type: 'shape', shape: { type: 'roundedRect', rect, radius: depth / 2 }, paint: '#4A4D57' };
    }),
  );
}

/** Draws the whole of `source` in a device of its own proportions, as large as fits in `area`. */
export function createDeviceLayers(source: SourceImage, area: Rect, screenColor: string): Layer[] {
  const style = getFrameStyle(source);
  const sourceBezel = style.bezel * getShortSide(source);
  const bodySize = { width: source.width + 2 * sourceBezel, height: source.height + 2 * sourceBezel };
  const body = getFitRect(bodySize, area);
  const bezel = (sourceBezel * body.width) / bodySize.width;
  const screen = insetRect(body, bezel);
  const unit = getShortSide(screen);
  const createOutline = (inset: number): Shape => ({
    type: 'continuousRect',
    rect: insetRect(body, inset),
    radius: style.screenRadius * unit + bezel - inset,
  });

  const shadowOutline = { ...createOutline(0), rect: { ...body, y: body.y + 0.025 * unit } };
  return [
    { type: 'shape', shape: shadowOutline, paint: '#00000059', blurSigma: 0.03 * unit },
    ...createButtons(style, body),
    { type: 'shape', shape: createOutline(0), paint: '#565963' },
    { type: 'shape', shape: createOutline(0.22 * bezel), paint: '#0A0A0C' },
    {
      type: 'group',
      clip: createOutline(bezel),
      layers: [createFillLayer(screen, screenColor), { ...createSourceLayer(source, screen), extendsEdges: true }],
    },
  ];
}
