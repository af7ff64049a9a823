import { compact, maxBy, uniq } from 'es-toolkit';

import type { SourceImage } from '@/features/source-image/source-image';
import type { KitType } from '@/features/templates/kit-type';
import { getFilename } from '@/formats/file-names';
import type { MeasureText } from '@/rendering/image-renderer';
import type { TextBlock } from '@/rendering/scene';
import { listImageDraws } from '@/rendering/scene-images';
import { formatCount, formatList, formatSize, quoteText } from '@/utils/format-text';

import type { PlanCheck, PngOutput } from './export-plan';

/** The result of one check; null when the check does not apply to the plan. */
export type CheckResult = Omit<PlanCheck, 'kitType'> | null;

/** Rounding a size to whole pixels can enlarge a source by this much. */
const DEFAULT_MAX_SCALE = 1.02;
const MAX_LISTED_CHARACTER_COUNT = 12;

export function collectChecks(kitType: KitType, results: CheckResult[]): PlanCheck[] {
  return compact(results).map((result) => ({ ...result, kitType }));
}

export function checkEnlargement(outputs: PngOutput[], maxScale = DEFAULT_MAX_SCALE): CheckResult {
  const code = 'enlargement';
  const enlargedDraws = outputs.flatMap(
    (output) => listImageDraws(output.scene.layers).find((draw) => draw.scale > maxScale) ?? [],
  );
  const largestDraw = maxBy(enlargedDraws, (draw) => draw.scale);
  if (!largestDraw) return { code, status: 'pass', message: 'Source is large enough for every size' };

  const { image, size } = largestDraw;
  const names = uniq(enlargedDraws.map((draw) => quoteText(draw.image.displayName)));
  const subject =
    names.length > 1 ? `${formatList(names)} are` : `${names[0]} (${formatSize(image.width, image.height)}) is`;
  const advice =
    names.length > 1 ? '' : ` Use at least ${formatSize(Math.round(size.width), Math.round(size.height))}.`;
  return {
    code,
    status: 'notice',
    message: `${subject} enlarged for ${formatCount(enlargedDraws.length, 'image')} and may look soft.${advice}`,
  };
}

export function checkOpaque(outputs: PngOutput[], pluralNoun: string): CheckResult {
  if (outputs.length === 0) return null;
  const code = 'alpha';
  const names = outputs.filter((output) => output.hasAlpha).map((output) => getFilename(output.path));
  if (names.length === 0) return { code, status: 'pass', message: `No alpha channel in the ${pluralNoun}` };
  return { code, status: 'warning', message: `The store will reject the alpha channel in ${formatList(names)}.` };
}

function describeColorMode({ colorMode, isWideGamut }: SourceImage): string | null {
  if (colorMode === 'rgb') return isWideGamut ? 'wide color' : null;
  return colorMode === 'cmyk' ? 'CMYK' : 'grayscale';
}

export function checkColorMode(sources: SourceImage[]): CheckResult {
  const convertedSources = sources.filter(describeColorMode);
  if (convertedSources.length === 0) return null;

  const names = formatList(convertedSources.map((source) => quoteText(source.displayName)));
  const modes = formatList(uniq(compact(convertedSources.map(describeColorMode))));
  const verb = convertedSources.length > 1 ? 'were' : 'was';
  return { code: 'colorMode', status: 'notice', message: `${names} ${verb} converted from ${modes} to sRGB.` };
}

export function checkGlyphs(blocks: TextBlock[], measureText: MeasureText): CheckResult {
  const characters = uniq(blocks.flatMap((block) => measureText(block).missingCharacters));
  if (characters.length === 0) return null;
  const message = `No font covers ${formatList(characters, MAX_LISTED_CHARACTER_COUNT)}, so ${characters.length > 1 ? 'they' : 'it'} won’t be drawn correctly.`;
  return { code: 'missingGlyphs', status: 'warning', message };
}
