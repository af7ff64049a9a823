import { compact } from 'es-toolkit';

import type { CheckResult } from '@/features/export/plan-checks';
import { getPixelSize, hasPlatform, type Platform, type Template } from '@/features/templates/template';
import { getLongSide, getShortSide, type Size } from '@/rendering/geometry';
import { formatList, formatSize } from '@/utils/format-text';

const APPLE_PLATFORMS: Platform[] = ['ios', 'ipados', 'macos', 'watchos'];
const MAX_APP_STORE_COUNT = 10;
const PLAY_LIMITS = { minCount: 2, maxCount: 8, minSidePx: 320, maxSidePx: 3840, maxAspectRatio: 2 };

/** Any of `sizes` (short side first) satisfies the requirement. */
const REQUIRED_CLASSES = [
  { platform: 'ios', templateId: 'screenshot-iphone-6-3', name: 'iPhone 6.3"', sizes: ['1206x2622', '1179x2556'] },
  {
    platform: 'ios',
    templateId: 'screenshot-iphone-6-9',
    name: 'iPhone 6.9"',
    sizes: ['1320x2868', '1290x2796', '1260x2736', '1284x2778', '1242x2688'],
  },
  { platform: 'ipados', templateId: 'screenshot-ipad-13', name: 'iPad 13"', sizes: ['2064x2752', '2048x2732'] },
] satisfies { platform: Platform; templateId: string; name: string; sizes: string[] }[];

function listSizes(templates: Template[]): Size[] {
  return templates.flatMap((template) => template.sizes.map(getPixelSize));
}

export function listMissingClasses(templates: Template[]): { templateId: string; name: string }[] {
  const selectedSizes = listSizes(templates).map((size) => `${getShortSide(size)}x${getLongSide(size)}`);
  return REQUIRED_CLASSES.filter(
    ({ platform, sizes }) => hasPlatform(templates, platform) && !sizes.some((size) => selectedSizes.includes(size)),
  );
}

export function checkRequiredClasses(templates: Template[]): CheckResult {
  if (!hasPlatform(templates, 'ios', 'ipados')) return null;
  const code = 'requiredClass';
  const names = listMissingClasses(templates).map((missingClass) => missingClass.name);
  if (names.length === 0) return { code, status: 'pass', message: 'Includes the sizes that the App Store requires' };
  return {
    code,
    status: 'warning',
    message: `App Store Connect won’t accept the listing without ${formatList(names)} screenshots.`,
  };
}

export function checkCount(count: number, templates: Template[]): CheckResult {
  const isForAppStore = hasPlatform(templates, ...APPLE_PLATFORMS);
  const playTemplateCount = templates.filter((template) => template.platform === 'googlePlay').length;
  if (!isForAppStore && playTemplateCount === 0) return null;

  const code = 'count';
  const exceededLimits = compact([
    isForAppStore && count > MAX_APP_STORE_COUNT && `the App Store takes ${MAX_APP_STORE_COUNT}`,
    playTemplateCount > 0 && count > PLAY_LIMITS.maxCount && `Google Play takes ${PLAY_LIMITS.maxCount}`,
  ]);
  if (exceededLimits.length > 0) {
    return {
      code,
      status: 'warning',
      message: `You have ${count} screenshots, but ${formatList(exceededLimits)} per device. Remove some, or leave the rest out of the upload.`,
    };
  }
  if (playTemplateCount > 0 && count * playTemplateCount < PLAY_LIMITS.minCount) {
    return {
      code: 'tooFew',
      status: 'warning',
      message: `Google Play won’t publish a listing with fewer than ${PLAY_LIMITS.minCount} screenshots.`,
    };
  }
  return { code, status: 'pass', message: 'The number of screenshots is within the store’s limit' };
}

function isAcceptedByPlay(size: Size): boolean {
  const { minSidePx, maxSidePx, maxAspectRatio } = PLAY_LIMITS;
  return (
    getShortSide(size) >= minSidePx && getLongSide(size) <= Math.min(maxSidePx, maxAspectRatio * getShortSide(size))
  );
}

export function checkPlaySizes(templates: Template[]): CheckResult {
  const sizes = listSizes(templates.filter((template) => template.platform === 'googlePlay'));
  if (sizes.length === 0) return null;

  const code = 'playSize';
  const rejectedSizes = sizes
    .filter((size) => !isAcceptedByPlay(size))
    .map((size) => formatSize(size.width, size.height));
  if (rejectedSizes.length === 0) return { code, status: 'pass', message: 'Sizes are within Google Play’s 2:1 limit' };
  return {
    code,
    status: 'warning',
    message: `Google Play rejects ${formatList(rejectedSizes)}. Sides must be 320 to 3840 px, in a ratio of at most 2:1.`,
  };
}
