import { isEqual } from 'es-toolkit';

import type { SourceImage } from '@/features/source-image/source-image';
import { SCALES } from '@/features/templates/template';
import { getPathKey } from '@/formats/file-names';
import { roundSize, scaleSize, type Size } from '@/rendering/geometry';
import { createId } from '@/utils/create-id';
import { updateItem } from '@/utils/lists';

import type { AssetSet } from '../assets-job';
import { pairFiles, parseAssetFilename } from './asset-filenames';

const DEFAULT_SOURCE_SCALE = 3;
const DEFAULT_BASE_SIZE: Size = { width: 44, height: 44 };

export function createEmptySet(): AssetSet {
  return {
    id: createId(),
    name: '',
    lightSource: null,
    darkSource: null,
    baseSize: DEFAULT_BASE_SIZE,
    isAspectLocked: true,
    scales: [...SCALES],
  };
}

/** Rounds down, so that the source's own scale needs no enlarging. */
function getNaturalBaseSize({ displayName, width, height }: SourceImage): Size {
  const scale = parseAssetFilename(displayName).scale ?? DEFAULT_SOURCE_SCALE;
  return { width: Math.max(1, Math.floor(width / scale)), height: Math.max(1, Math.floor(height / scale)) };
}

/** Returns the changes for a newly picked light source. A name or a width that the user has set is kept. */
export function replaceLightSource(set: AssetSet, lightSource: SourceImage): Partial<AssetSet> {
  const name = set.name || parseAssetFilename(lightSource.displayName).fullName;
  const automaticSize = set.lightSource ? getNaturalBaseSize(set.lightSource) : DEFAULT_BASE_SIZE;
  if (isEqual(set.baseSize, automaticSize)) return { lightSource, name, baseSize: getNaturalBaseSize(lightSource) };
  return {
    lightSource,
    name,
    baseSize: set.isAspectLocked ? resizeToSide(lightSource, 'width', set.baseSize.width) : set.baseSize,
  };
}

/** Returns the whole-point size with the aspect ratio of `shape` whose `side` is `length`. */
export function resizeToSide(shape: Size, side: keyof Size, length: number): Size {
  return roundSize(scaleSize(shape, length / shape[side]));
}

/** Returns `sets` after the new sets made from `sources`. A lone dark file joins the existing set of its name. */
export function addSetsFromSources(sets: AssetSet[], sources: SourceImage[]): AssetSet[] {
  const newSets: AssetSet[] = [];
  let oldSets = sets;
  for (const { name, light, dark = null } of pairFiles(sources, (source) => source.displayName)) {
    const filename = parseAssetFilename(light.displayName);
    const lightSet =
      filename.isDark && oldSets.find((set) => !set.darkSource && getPathKey(set.name) === getPathKey(filename.name));
    if (lightSet) oldSets = updateItem(oldSets, lightSet.id, { darkSource: light });
    else
      newSets.push({
        ...createEmptySet(),
        name,
        lightSource: light,
        darkSource: dark,
        baseSize: getNaturalBaseSize(light),
      });
  }
  return [...newSets, ...oldSets];
}
