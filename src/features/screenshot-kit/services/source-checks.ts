import { uniq } from 'es-toolkit';

import type { CheckResult } from '@/features/export/plan-checks';
import type { SourceImage } from '@/features/source-image/source-image';
import { getPixelSize, type Template } from '@/features/templates/template';
import { getFillScale, getFitScale, getLongSide, getShortSide, type Size } from '@/rendering/geometry';
import { formatList, quoteText } from '@/utils/format-text';

import { getOutputSize } from '../scenes/screenshot-scenes';
import { type ScreenshotJob, showsCaptions } from '../screenshot-job';

/** Short side over long side, for iPhones with a Home button and for those with a notch or a Dynamic Island. */
const IPHONE_ASPECT_RATIOS = [0.5625, 0.461];
const ASPECT_RATIO_TOLERANCE = 0.006;
/** Aspect fill is reported when it keeps less than this share of a source. */
const MIN_VISIBLE_SHARE = 0.9;

type IsMatch = (source: SourceImage, outputSize: Size) => boolean;

/** Returns the names of the sources and of the classes in the pairs that `isMatch` accepts, or null for none. */
function findPairs(
  { screenshots }: ScreenshotJob,
  templates: Template[],
  isMatch: IsMatch,
): { sources: string; classes: string } | null {
  const pairs = templates.flatMap((template) =>
    screenshots
      .filter(({ source }) =>
        template.sizes.some((size) => isMatch(source, getOutputSize(getPixelSize(size), template.platform, source))),
      )
      .map(({ source }) => ({ sourceName: quoteText(source.displayName), className: template.name })),
  );
  if (pairs.length === 0) return null;
  return {
    sources: formatList(uniq(pairs.map((pair) => pair.sourceName))),
    classes: formatList(uniq(pairs.map((pair) => pair.className))),
  };
}

function matchIphoneAspectRatio(size: Size): number | undefined {
  return IPHONE_ASPECT_RATIOS.find(
    (ratio) => Math.abs(getShortSide(size) / getLongSide(size) - ratio) <= ASPECT_RATIO_TOLERANCE,
  );
}

/** Returns one result for each direction of the mismatch. */
export function checkStatusBars(job: ScreenshotJob, templates: Template[]): CheckResult[] {
  const iphoneTemplates = templates.filter((template) => template.platform === 'ios');
  return IPHONE_ASPECT_RATIOS.map((sourceRatio) => {
    const names = findPairs(job, iphoneTemplates, (source, outputSize) => {
      const classRatio = matchIphoneAspectRatio(outputSize);
      return matchIphoneAspectRatio(source) === sourceRatio && classRatio !== undefined && classRatio !== sourceRatio;
    });
    return (
      names && {
        code: 'statusBar',
        status: 'warning',
        message: `The status bar in ${names.sources} doesn’t match ${names.classes}. Export that device separately, from its own captures.`,
      }
    );
  });
}

export function checkCropping(job: ScreenshotJob, templates: Template[]): CheckResult {
  if (job.layout !== 'plain' || job.fitMode !== 'fill') return null;
  const names = findPairs(
    job,
    templates,
    (source, size) => getFitScale(source, size) / getFillScale(source, size) < MIN_VISIBLE_SHARE,
  );
  return (
    names && {
      code: 'cropping',
      status: 'notice',
      message: `Aspect fill crops a large part of ${names.sources} for ${names.classes}.`,
    }
  );
}

export function checkCaptions(job: ScreenshotJob): CheckResult {
  const names = job.screenshots
    .filter(({ caption }) => caption === '')
    .map(({ source }) => quoteText(source.displayName));
  if (!showsCaptions(job) || names.length === 0) return null;
  return {
    code: 'missingCaption',
    status: 'notice',
    message: `${formatList(names)} ${names.length > 1 ? 'have' : 'has'} no caption yet.`,
  };
}
