import { colord } from 'colord';
import { isPlainObject, sortBy } from 'es-toolkit';

export const CONTENTS_FILENAME = 'Contents.json';

const INFO = { author: 'xcode', version: 1 };
const STICKERS_IDIOM_ORDER = ['iphone', 'ipad', 'universal', 'ios-marketing'];

/** One slot of an asset catalog set. Undefined keys are not written; a slot without `filename` is empty. */
export interface CatalogImage {
  filename?: string;
  idiom?: string;
  size?: string;
  scale?: string;
  role?: string;
  subtype?: string;
  platform?: string;
  appearance?: 'dark' | 'tinted';
  extent?: string;
  orientation?: string;
  minimumSystemVersion?: string;
}

function sortKeys(_key: string, value: unknown): unknown {
  if (!isPlainObject(value)) return value;
  const sortedValue: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) {
    if (value[key] !== undefined) sortedValue[key] = value[key];
  }
  return sortedValue;
}

/** Formats JSON as Xcode does, so that opening the project leaves the file unchanged. */
export function formatXcodeJson(value: object): string {
  return `${JSON.stringify(value, sortKeys, 2).replace(/^( *"[\w-]+"):/gm, '$1 :')}\n`;
}

export function createImagesJson(images: CatalogImage[]): string {
  const rows = images.map(({ appearance, minimumSystemVersion, ...keys }) => ({
    ...keys,
    appearances: appearance && [{ appearance: 'luminosity', value: appearance }],
    'minimum-system-version': minimumSystemVersion,
  }));
  return formatXcodeJson({ images: rows, info: INFO });
}

/** Interleaves the square and the rectangular slots of a stickers icon set in Xcode's order. */
export function sortStickersImages(images: CatalogImage[]): CatalogImage[] {
  return sortBy(images, [
    (image) => image.platform ?? '',
    (image) => STICKERS_IDIOM_ORDER.indexOf(image.idiom ?? ''),
    (image) => parseFloat(image.size ?? '0'),
  ]);
}

export function createColorSetJson(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  const components = { alpha: '1.000', red: String(r), green: String(g), blue: String(b) };
  return formatXcodeJson({
    colors: [{ idiom: 'universal', color: { 'color-space': 'srgb', components } }],
    info: INFO,
  });
}
