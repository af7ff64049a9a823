import { type Artwork, getDetailLuma, type SourceImage } from '@/features/source-image/source-image';
import { createSourceLayer } from '@/features/source-image/source-scene';
import { createLumaMaskMatrix, createSolidColorMatrix, createToneMatrix } from '@/rendering/color-matrices';
import type { Rect } from '@/rendering/geometry';
import type { ImageLayer, Layer } from '@/rendering/scene';
import { WHITE } from '@/utils/color';

/** Artwork darker than this is hard to see on the system's dark backdrop. */
const MIN_LUMA_ON_DARK = 0.25;
const INVERSION = { saturation: 1, lumaGain: -1.3, lumaOffset: 0.92 };
const INVERSION_MATRIX = createToneMatrix(INVERSION);
const WHITE_MATRIX = createSolidColorMatrix(WHITE);
const MAX_TINT_GAIN = 4;

/** Draws the source without its flat background, if it has one. */
export function createCutoutLayer(source: SourceImage, rect: Rect): ImageLayer {
  const layer = createSourceLayer(source, rect);
  const { artwork, edgeColor } = source;
  if (artwork.kind !== 'logoOnColor' || edgeColor === null) return layer;
  return { ...layer, colorKey: { color: edgeColor, opaqueDistance: 0.9 * artwork.edgeColorDistance } };
}

/** Dark details inside a light shape, such as eyes, stay visible on a dark backdrop. */
export function isHiddenOnDark({ luma, hasInnerDetail }: Artwork): boolean {
  return (hasInnerDetail ? luma.median : luma.low) < MIN_LUMA_ON_DARK;
}

/** Makes a logo readable on a dark backdrop, keeping its hues. */
export function lightenLogo(artwork: Artwork, layer: Layer): Layer {
  if (!isHiddenOnDark(artwork)) return layer;
  // Lightening only the dark parts of a badge would merge them with its light details.
  if (artwork.hasInnerDetail) return { type: 'group', layers: [layer], colorMatrix: INVERSION_MATRIX };
  return {
    type: 'group',
    layers: [layer, { type: 'group', layers: [layer], colorMatrix: INVERSION_MATRIX, blendMode: 'lighten' }],
  };
}

/** Dims a bright illustration, and leaves one that is already dark unchanged. */
export function dimIllustration({ luma }: Artwork, layer: Layer): Layer {
  const gain = 1 - 0.45 * Math.sqrt(Math.max(0, luma.median - 0.15));
  return {
    type: 'group',
    layers: [layer],
    colorMatrix: createToneMatrix({ saturation: gain, lumaGain: gain, lumaOffset: 0 }),
  };
}

/** Returns the highest luma of a logo after `lightenLogo`. */
export function getLightenedPeakLuma(artwork: Artwork): number {
  if (!isHiddenOnDark(artwork)) return artwork.luma.high;
  const invertedPeak = INVERSION.lumaOffset + INVERSION.lumaGain * artwork.luma.low;
  return artwork.hasInnerDetail ? invertedPeak : Math.max(invertedPeak, artwork.luma.high);
}

/** Converts to grayscale and stretches the range from `lowLuma` to `peakLuma`, since lighter areas take more tint. */
export function convertToTintable(layers: Layer[], lowLuma: number, peakLuma: number): Layer {
  const lumaGain = Math.min(MAX_TINT_GAIN, 1 / (peakLuma - lowLuma));
  const lumaOffset = Math.min(0, 1 - lumaGain * peakLuma);
  return { type: 'group', layers, colorMatrix: createToneMatrix({ saturation: 0, lumaGain, lumaOffset }) };
}

/** Draws a logo in white. Its inner details are cut out, because the outline of a badge alone is a blank shape. */
export function createSilhouette({ luma, hasInnerDetail }: Artwork, layer: Layer): Layer {
  const layers = [layer];
  if (hasInnerDetail) {
    const contrast = getDetailLuma(luma) - luma.median;
    const colorMatrix = createLumaMaskMatrix(luma.median + 0.45 * contrast, luma.median + 0.85 * contrast);
    layers.push({ type: 'group', layers: [layer], colorMatrix, blendMode: 'dstOut' });
  }
  return { type: 'group', layers, colorMatrix: WHITE_MATRIX };
}
