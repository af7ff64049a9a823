import { LUMA_WEIGHTS } from '@/rendering/color-matrices';
import { getCenter, type Rect, type Size, uniteRects } from '@/rendering/geometry';
import type { Bitmap } from '@/rendering/image-renderer';

import { type Artwork, getDetailLuma } from '../source-image';
import { type Border, getColorDistance, getPercentile, readRgb } from './sample-colors';

/** A pixel's strength is its alpha, or for a logo on a color its distance from that color. Both run from 0 to 255. */
const MIN_VISIBLE_STRENGTH = { transparentLogo: 4, logoOnColor: 20, fullBleed: 0 };
const MIN_TRANSPARENT_SHARE = 0.02;
/** A finished icon with rounded corners reaches the border along its straight edges, and is not a logo. */
const MAX_CORNER_AREA_SHARE = 0.1;
const MIN_STRAIGHT_BORDER_SHARE = 0.2;
const MIN_FLAT_BORDER_SHARE = 0.9;
/** Above this share of the area, the flat border is a frame around an illustration. */
const MAX_LOGO_AREA_SHARE = 0.82;
const MIN_DETAIL_CONTRAST = 0.3;
/** Pixels this close to the outline are blended with the background, so their colors are not sampled. */
const OUTLINE_WIDTH_PX = 2;

function getStrengths({ pixels }: Bitmap, kind: Artwork['kind'], border: Border): Uint8Array {
  const strengths = new Uint8Array(pixels.length / 4);
  for (let index = 0; index < strengths.length; index++) {
    strengths[index] =
      kind === 'logoOnColor'
        ? getColorDistance(readRgb(pixels, index * 4), border.color)
        : (pixels[index * 4 + 3] ?? 0);
  }
  return strengths;
}

function getShareFrom(strengths: Uint8Array, minStrength: number): number {
  let count = 0;
  for (let index = 0; index < strengths.length; index++) if ((strengths[index] ?? 0) >= minStrength) count++;
  return count / strengths.length;
}

function classifyArtwork(sample: Bitmap, border: Border): { kind: Artwork['kind']; strengths: Uint8Array } {
  const alphas = getStrengths(sample, 'transparentLogo', border);
  const transparentShare = 1 - getShareFrom(alphas, 128);
  const isPreRounded = transparentShare <= MAX_CORNER_AREA_SHARE && border.opaqueShare >= MIN_STRAIGHT_BORDER_SHARE;
  if (transparentShare >= MIN_TRANSPARENT_SHARE && !isPreRounded) {
    const isBlank = getShareFrom(alphas, MIN_VISIBLE_STRENGTH.transparentLogo) === 0;
    return { kind: isBlank ? 'fullBleed' : 'transparentLogo', strengths: alphas };
  }
  if (border.flatShare >= MIN_FLAT_BORDER_SHARE) {
    const distances = getStrengths(sample, 'logoOnColor', border);
    const logoShare = getShareFrom(distances, MIN_VISIBLE_STRENGTH.logoOnColor);
    if (logoShare > 0 && logoShare <= MAX_LOGO_AREA_SHARE) return { kind: 'logoOnColor', strengths: distances };
  }
  return { kind: 'fullBleed', strengths: alphas };
}

/** Returns, for each row with visible pixels, the span from the first to the last, in source pixels. */
function listRowSpans(sample: Size, strengths: Uint8Array, minStrength: number, sourceSize: Size): Rect[] {
  const scaleX = sourceSize.width / sample.width;
  const scaleY = sourceSize.height / sample.height;
  const spans: Rect[] = [];
  for (let y = 0; y < sample.height; y++) {
    const isVisible = (x: number): boolean => (strengths[y * sample.width + x] ?? 0) >= minStrength;
    let [left, right] = [0, sample.width];
    while (left < right && !isVisible(left)) left++;
    while (right > left && !isVisible(right - 1)) right--;
    if (left < right) spans.push({ x: left * scaleX, y: y * scaleY, width: (right - left) * scaleX, height: scaleY });
  }
  return spans;
}

function getRadius(spans: Rect[], bounds: Rect): number {
  const center = getCenter(bounds);
  const distances = spans.map((span) => {
    const spanCenter = getCenter(span);
    return Math.hypot(
      Math.abs(spanCenter.x - center.x) + span.width / 2,
      Math.abs(spanCenter.y - center.y) + span.height / 2,
    );
  });
  return Math.max(...distances);
}

/** Returns the luma bytes of every third pixel inside the artwork, and separately those next to its outline. */
function sampleLumas(
  { width, pixels }: Bitmap,
  strengths: Uint8Array,
  minStrength: number,
): Record<'all' | 'rim', number[]> {
  const isSolid = (index: number): boolean => (strengths[index] ?? 0) >= minStrength;
  const isInside = (index: number, distance: number): boolean =>
    isSolid(index - distance) &&
    isSolid(index + distance) &&
    isSolid(index - distance * width) &&
    isSolid(index + distance * width);

  const [outline, inner, rim]: [number[], number[], number[]] = [[], [], []];
  for (let index = 0; index < strengths.length; index += 3) {
    if (!isSolid(index)) continue;
    const [r, g, b] = readRgb(pixels, index * 4);
    const luma = Math.round(LUMA_WEIGHTS[0] * r + LUMA_WEIGHTS[1] * g + LUMA_WEIGHTS[2] * b);
    if (!isInside(index, OUTLINE_WIDTH_PX)) {
      outline.push(luma);
    } else {
      inner.push(luma);
      if (!isInside(index, 2 * OUTLINE_WIDTH_PX)) rim.push(luma);
    }
  }
  // Line art has almost no pixels away from its outline.
  return { all: inner.length > outline.length / 4 ? inner : [...inner, ...outline], rim };
}

function measureTones(
  sample: Bitmap,
  strengths: Uint8Array,
  minStrength: number,
): Pick<Artwork, 'luma' | 'hasInnerDetail'> {
  const { all, rim } = sampleLumas(sample, strengths, minStrength);
  const [low = 0, median = 0, high = 0] = [0.05, 0.5, 0.95].map((fraction) => getPercentile(all, fraction) / 255);
  const detailLuma = getDetailLuma({ low, median, high });
  const rimDetails = rim.filter((luma) => Math.abs(luma / 255 - detailLuma) < Math.abs(luma / 255 - median));
  const hasInnerDetail = Math.abs(detailLuma - median) >= MIN_DETAIL_CONTRAST && rimDetails.length < 0.03 * rim.length;
  return { luma: { low, median, high }, hasInnerDetail };
}

/** Measures the artwork in `sample`, a reduced copy of an image of `sourceSize`. */
export function measureArtwork(sample: Bitmap, border: Border, sourceSize: Size): Artwork {
  const { kind, strengths } = classifyArtwork(sample, border);
  const minStrength = MIN_VISIBLE_STRENGTH[kind];
  const spans = listRowSpans(sample, strengths, minStrength, sourceSize);
  const bounds = spans.reduce(uniteRects);
  const visibleStrengths = kind === 'fullBleed' ? [] : [...strengths.filter((strength) => strength >= minStrength)];
  const typicalStrength = getPercentile(visibleStrengths, 0.25);

  return {
    kind,
    bounds,
    radius: getRadius(spans, bounds),
    edgeColorDistance: kind === 'logoOnColor' ? typicalStrength / 255 : 0,
    ...measureTones(sample, strengths, typicalStrength / 2),
  };
}
