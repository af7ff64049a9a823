import { compact, uniqBy } from 'es-toolkit';

import {
  createTextOutput,
  type IconContainerOutput,
  type Output,
  type PngOutput,
  type TextOutput,
} from '@/features/export/export-plan';
import type { TemplateDestination } from '@/features/templates/services/template-directories';
import { hasFormat, type SizeSpec, type TemplateFormat } from '@/features/templates/template';
import { ADAPTIVE_ICON_PATHS, createAdaptiveIconXml } from '@/formats/android-resources';
import { type CatalogImage, CONTENTS_FILENAME, createImagesJson, sortStickersImages } from '@/formats/contents-json';
import { createExpoConfigJson } from '@/formats/expo-config';
import { joinPath } from '@/formats/file-names';
import { createIconComposerJson } from '@/formats/icon-composer';
import { createWebManifest, FAVICON_FILENAME, LINK_TAGS_HTML, MANIFEST_FILENAME } from '@/formats/web-icons';

import type { IconDesign } from '../icon-job';
import { isHiddenOnDark } from '../scenes/artwork-effects';
import { getBackdropColors } from '../scenes/backdrop';
import { isLogo } from '../scenes/placement';

const MAX_FAVICON_SIDE_PX = 48;
const MIN_MANIFEST_SIDE_PX = 192;

/** Xcode warns about a file that fits no slot, so the .icns is written outside the icon set. */
export const ICNS_DIRECTORY = 'macOS';

export interface IconRow {
  size: SizeSpec;
  output: PngOutput;
}

/** A selected template with the rows that the design can fill. */
export interface IconSet extends TemplateDestination {
  rows: IconRow[];
}

function createContainer(path: string, format: IconContainerOutput['format'], rows: IconRow[]): IconContainerOutput {
  // Both formats declare 32-bit images.
  const images = uniqBy(rows, ({ size }) => size.widthPx).map(({ output }) => ({
    scene: output.scene,
    hasAlpha: true,
  }));
  return { type: 'iconContainer', path, format, images };
}

function hasMonochromeRow(rows: IconRow[]): boolean {
  return rows.some(({ size }) => size.variant === 'monochrome');
}

function createWebOutputs({ directory, rows }: IconSet, design: IconDesign): Output[] {
  const faviconRows = rows.filter(({ size }) => size.widthPx <= MAX_FAVICON_SIDE_PX);
  const manifestIcons = rows
    .filter(({ size }) => size.widthPx >= MIN_MANIFEST_SIDE_PX)
    .map(({ size }) => ({ filename: size.filename, sidePx: size.widthPx, isMaskable: size.variant === 'maskable' }));
  return [
    createContainer(joinPath(directory, FAVICON_FILENAME), 'ico', faviconRows),
    createTextOutput(directory, MANIFEST_FILENAME, createWebManifest(manifestIcons, getBackdropColors(design)[0])),
    createTextOutput(directory, 'head.html', LINK_TAGS_HTML),
  ];
}

function createIconComposerOutputs({ directory, rows }: IconSet, design: IconDesign): Output[] {
  const { source } = design;
  const style = {
    fillColors: compact(getBackdropColors(design)),
    keepsFillWhenDark: isLogo(source) && isHiddenOnDark(source.artwork),
    hasGlassEffect: isLogo(source),
  };
  return rows.map(({ size }) =>
    createTextOutput(directory, 'icon.json', createIconComposerJson({ ...style, imageFilename: size.filename })),
  );
}

const FORMAT_WRITERS: Partial<Record<TemplateFormat, (set: IconSet, design: IconDesign) => Output[]>> = {
  iconComposer: createIconComposerOutputs,
  webIcons: createWebOutputs,
  icns: ({ rows }) => [createContainer(joinPath(ICNS_DIRECTORY, 'AppIcon.icns'), 'icns', rows)],
  windowsIco: ({ directory, rows }) => [createContainer(joinPath(directory, 'app.ico'), 'ico', rows)],
  expoConfig: ({ directory, rows }) => [
    createTextOutput(directory, 'app.json', createExpoConfigJson(hasMonochromeRow(rows))),
  ],
  adaptiveIcon: ({ directory, rows }) =>
    ADAPTIVE_ICON_PATHS.map((path) => createTextOutput(directory, path, createAdaptiveIconXml(hasMonochromeRow(rows)))),
};

/** Returns the files of a set's formats, apart from Contents.json, which several sets can share. */
export function createFormatOutputs(set: IconSet, design: IconDesign): Output[] {
  return (set.template.formats ?? []).flatMap((format) => FORMAT_WRITERS[format]?.(set, design) ?? []);
}

export function isCatalogSet({ template }: IconSet): boolean {
  return hasFormat(template, 'appIconSet') || hasFormat(template, 'stickersIconSet');
}

function listCatalogImages({ size }: IconRow): CatalogImage[] {
  const { filename, pointSize, scale, role, subtype, catalogPlatform, variant } = size;
  const appearance = variant === 'dark' || variant === 'tinted' ? variant : undefined;
  const idioms = compact([size.idiom, size.secondIdiom]);
  return idioms.map((idiom) => ({
    filename,
    idiom,
    size: pointSize,
    scale,
    role,
    subtype,
    platform: catalogPlatform,
    appearance,
  }));
}

/** Returns the Contents.json of all `sets` in the directory of `set`, if `set` is the first of them; otherwise null. */
export function createCatalogOutput(set: IconSet, sets: IconSet[]): TextOutput | null {
  const mergedSets = sets.filter(({ directory }) => directory === set.directory);
  if (!isCatalogSet(set) || mergedSets[0] !== set) return null;

  const images = mergedSets.flatMap(({ rows }) => rows.flatMap(listCatalogImages));
  const sortedImages = hasFormat(set.template, 'stickersIconSet') ? sortStickersImages(images) : images;
  return createTextOutput(set.directory, CONTENTS_FILENAME, createImagesJson(sortedImages));
}
