import { uniq } from 'es-toolkit';

import type { CheckResult } from '@/features/export/plan-checks';
import { hasFormat, type SizeSpec, type Template } from '@/features/templates/template';
import { formatCount, formatList, formatSize } from '@/utils/format-text';

import { cutsSafeArea } from '../scenes/safe-area';
import type { SplashDesign } from '../splash-job';

const RECOMMENDED_IOS_SIDE_PX = 4096;
const MAX_LISTED_SIZE_COUNT = 7;

function describeSize({ variant, widthPx, heightPx }: SizeSpec): string {
  return variant === 'launchScreen' ? 'the launch screen' : `${widthPx}×${heightPx}`;
}

export function checkSafeArea({ keepsSafeArea }: SplashDesign, { sizes }: Template): CheckResult {
  const code = 'safeArea';
  const names = keepsSafeArea ? [] : uniq(sizes.filter(cutsSafeArea).map(describeSize));
  if (names.length === 0) return { code, status: 'pass', message: 'The safe area is visible in every size' };
  return {
    code,
    status: 'warning',
    message: `The safe area is cropped in ${formatCount(names.length, 'size')}: ${formatList(names, MAX_LISTED_SIZE_COUNT)}.`,
  };
}

export function checkLaunchScreen(template: Template): CheckResult {
  if (template.platform !== 'ios') return null;
  const code = 'launchScreen';
  if (hasFormat(template, 'iosLaunch'))
    return { code, status: 'pass', message: 'Includes the launch screen that the App Store requires' };
  return {
    code,
    status: 'warning',
    message:
      'This template exports no launch screen storyboard. The App Store rejects an app that has only launch images.',
  };
}

export function checkIosSourceSize({ source }: SplashDesign, { platform }: Template): CheckResult {
  if (platform !== 'ios' || source.width >= RECOMMENDED_IOS_SIDE_PX) return null;
  const recommendedSize = formatSize(RECOMMENDED_IOS_SIDE_PX, RECOMMENDED_IOS_SIDE_PX);
  return {
    code: 'enlargement',
    status: 'notice',
    message: `${recommendedSize} is recommended for iOS. A smaller source can look soft on the largest screens.`,
  };
}
