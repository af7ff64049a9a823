import { compact } from 'es-toolkit';

import { checkOpaque, type CheckResult } from '@/features/export/plan-checks';
import { hasPlatform, hasVariant, type Template } from '@/features/templates/template';
import { createRect, createSquare, type Rect } from '@/rendering/geometry';
import { getLuma, WHITE } from '@/utils/color';
import { formatList } from '@/utils/format-text';

import type { IconDesign, IconJob } from '../icon-job';
import type { IconSet } from './icon-formats';
import { getSilhouetteSource } from '../scenes/android-variants';
import { getArtworkReach, getPlainRect, getSafeCircleRect, isLogo, SAFE_RADIUS_RATIOS } from '../scenes/placement';
import { flattensOnWhite, forbidsAlpha, hasPlainStoreIcon } from '../scenes/plain-icon';

const FRAME = createRect(createSquare(1024));
/** The artwork is measured on a reduced copy, which overstates its radius by up to this factor. */
const RADIUS_TOLERANCE = 1.02;
const MIN_LUMA_CONTRAST = 0.1;
const MIN_WHITE_LUMA = 0.92;
const MAX_BLACK_LUMA = 0.09;

interface SafeZone {
  name: string;
  radiusRatio: number;
  /** Where the source is drawn in `FRAME`, before the user's position is applied. */
  sourceRect: Rect;
}

export function checkCorners({ cornerStyle }: IconJob, templates: Template[]): CheckResult {
  if (cornerStyle === 'none' || !templates.some(hasPlainStoreIcon)) return null;
  return {
    code: 'corners',
    status: 'warning',
    message: 'iOS rounds icons itself. The App Store rejects an icon with transparent corners.',
  };
}

/** The dark appearance and an Icon Composer layer are meant to be transparent. */
export function checkAlpha(sets: IconSet[]): CheckResult {
  const storeRows = sets
    .filter(({ template }) => forbidsAlpha(template.platform))
    .flatMap(({ rows }) => rows.filter(({ size }) => size.variant !== 'dark' && size.variant !== 'glassLayer'));
  return checkOpaque(
    storeRows.map((row) => row.output),
    'App Store icons',
  );
}

function listSafeZones(design: IconDesign, templates: Template[]): SafeZone[] {
  const { source } = design;
  const { adaptive, maskable, watch } = SAFE_RADIUS_RATIOS;
  const createFittedZone = (name: string, radiusRatio: number): SafeZone => ({
    name,
    radiusRatio,
    sourceRect: getSafeCircleRect(source, FRAME, radiusRatio),
  });
  const watchZone = { name: 'Apple Watch', radiusRatio: watch, sourceRect: getPlainRect(design, source, FRAME) };
  return compact([
    hasVariant(templates, 'adaptiveForeground', 'notification') && createFittedZone('Android', adaptive),
    hasVariant(templates, 'maskable') && createFittedZone('web apps', maskable),
    hasPlatform(templates, 'watchos') && watchZone,
  ]);
}

export function checkSafeZones(design: IconDesign, templates: Template[]): CheckResult {
  const zones = listSafeZones(design, templates);
  if (zones.length === 0 || !isLogo(design.source)) return null;

  const code = 'safeZone';
  const formatNames = (namedZones: SafeZone[]): string => formatList(namedZones.map((zone) => zone.name));
  const exceededZones = zones.filter(
    ({ radiusRatio, sourceRect }) =>
      getArtworkReach(design, design.source, FRAME, sourceRect) > RADIUS_TOLERANCE * radiusRatio * FRAME.width,
  );
  if (exceededZones.length === 0)
    return { code, status: 'pass', message: `Artwork is inside the safe zone for ${formatNames(zones)}` };
  return {
    code,
    status: 'warning',
    message: `The artwork reaches outside the safe zone for ${formatNames(exceededZones)}, so its edges may be cut off.`,
  };
}

export function checkSilhouette(design: IconDesign, templates: Template[]): CheckResult {
  if (!hasVariant(templates, 'monochrome', 'notification')) return null;

  const code = 'silhouette';
  if (design.monochromeSource && !isLogo(design.monochromeSource)) {
    return {
      code,
      status: 'warning',
      message: 'The monochrome image has no silhouette, so it isn’t used. It needs a transparent or flat background.',
    };
  }
  if (getSilhouetteSource(design)) return null;
  return {
    code,
    status: 'notice',
    message: 'This artwork has no silhouette, so Android’s themed and notification icons are left out.',
  };
}

/** Applies only to a logo that is nearly all white or black: other colors of the same luma can still differ in hue. */
export function checkContrast(
  { source, backgroundColor, backgroundEndColor }: IconDesign,
  templates: Template[],
): CheckResult {
  const { kind, luma } = source.artwork;
  if (kind !== 'transparentLogo' || (luma.low < MIN_WHITE_LUMA && luma.high > MAX_BLACK_LUMA)) return null;
  if (!backgroundColor && !flattensOnWhite(templates)) return null;

  const backgroundLumas = (backgroundColor ? compact([backgroundColor, backgroundEndColor]) : [WHITE]).map(getLuma);
  const lumas = [luma.low, luma.high, ...backgroundLumas];
  if (Math.max(...lumas) - Math.min(...lumas) >= MIN_LUMA_CONTRAST) return null;

  const cause = backgroundColor
    ? 'It is nearly the same color as the background.'
    : 'Store icons turn transparency white.';
  return {
    code: luma.median > 0.5 ? 'lightOnLight' : 'darkOnDark',
    status: 'warning',
    message: `Your logo will be hard to see. ${cause}`,
  };
}
