import { groupBy } from 'es-toolkit';

import { getPathKey, removeExtension, sanitizeName } from '@/formats/file-names';

const SCALE_SUFFIX = /@([1-4])x/i;
const APPEARANCE_SUFFIX = /[-_~. ](dark|light)$/i;

interface AssetFilename {
  /** Without the scale suffix and the extension. */
  fullName: string;
  /** Also without the appearance suffix. */
  name: string;
  isDark: boolean;
  /** Undefined when the filename has no scale suffix. */
  scale?: number;
}

export function parseAssetFilename(filename: string): AssetFilename {
  const stem = removeExtension(filename);
  const fullName = sanitizeName(stem.replace(SCALE_SUFFIX, ''));
  const scaleDigit = stem.match(SCALE_SUFFIX)?.[1];
  const isDark = fullName.match(APPEARANCE_SUFFIX)?.[1]?.toLowerCase() === 'dark';
  return {
    fullName,
    name: fullName.replace(APPEARANCE_SUFFIX, ''),
    isDark,
    scale: scaleDigit ? Number(scaleDigit) : undefined,
  };
}

interface FilePair<File> {
  name: string;
  light: File;
  dark?: File;
}

/** Keeps the largest of several scales of one image, then pairs each dark file with its light one. */
export function pairFiles<File>(files: File[], getFilename: (file: File) => string): FilePair<File>[] {
  const entries = files.map((file) => ({ file, ...parseAssetFilename(getFilename(file)) }));
  // The prefix keeps the picked order: an object sorts integer keys.
  const entriesByImage = Object.values(groupBy(entries, (entry) => `/${getPathKey(entry.fullName)}`));
  const largestEntries = entriesByImage.flatMap((imageEntries) => {
    const maxScale = Math.max(...imageEntries.map((entry) => entry.scale ?? 1));
    return imageEntries.filter((entry) => (entry.scale ?? 1) === maxScale);
  });

  const unpairedDarkEntries = largestEntries.filter((entry) => entry.isDark);
  const pairs = largestEntries
    .filter((entry) => !entry.isDark)
    .map((light) => {
      const darkIndex = unpairedDarkEntries.findIndex((dark) => getPathKey(dark.name) === getPathKey(light.name));
      const [dark] = darkIndex === -1 ? [] : unpairedDarkEntries.splice(darkIndex, 1);
      return { name: dark ? light.name : light.fullName, light: light.file, dark: dark?.file };
    });
  return [...pairs, ...unpairedDarkEntries.map((entry) => ({ name: entry.fullName, light: entry.file }))];
}
