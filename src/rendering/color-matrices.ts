import { colord } from 'colord';

/** Rec. 601. */
export const LUMA_WEIGHTS = [0.299, 0.587, 0.114] as const;
const UNCHANGED_ALPHA_ROW = [0, 0, 0, 1, 0];

interface ToneMapping {
  /** Scales each channel's difference from the luma: 0 gives grayscale. */
  saturation: number;
  lumaGain: number;
  lumaOffset: number;
}

/** Maps luma to `lumaGain * luma + lumaOffset` and keeps the hue. */
export function createToneMatrix({ saturation, lumaGain, lumaOffset }: ToneMapping): number[] {
  const colorRows = [0, 1, 2].flatMap((row) => [
    ...LUMA_WEIGHTS.map((weight, column) => weight * (lumaGain - saturation) + (row === column ? saturation : 0)),
    0,
    lumaOffset,
  ]);
  return [...colorRows, ...UNCHANGED_ALPHA_ROW];
}

/** Gives every pixel `color` and keeps its alpha. */
export function createSolidColorMatrix(color: string): number[] {
  const { r, g, b } = colord(color).toRgb();
  return [...[r, g, b].flatMap((component) => [0, 0, 0, 0, component / 255]), ...UNCHANGED_ALPHA_ROW];
}

/** Sets alpha from luma: 0 at `transparentLuma`, rising to 1 at `opaqueLuma`. */
export function createLumaMaskMatrix(transparentLuma: number, opaqueLuma: number): number[] {
  const gain = 1 / (opaqueLuma - transparentLuma);
  const blackRows = new Array<number>(15).fill(0);
  return [...blackRows, ...LUMA_WEIGHTS.map((weight) => weight * gain), 0, -transparentLuma * gain];
}

/** Multiplies each channel by that of `color`. */
export function createTintMatrix(color: string): number[] {
  const { r, g, b } = colord(color).toRgb();
  return [...[r / 255, 0, 0, 0, 0], ...[0, g / 255, 0, 0, 0], ...[0, 0, b / 255, 0, 0], ...UNCHANGED_ALPHA_ROW];
}
