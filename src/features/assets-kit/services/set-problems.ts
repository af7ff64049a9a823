import { compact } from 'es-toolkit';

import { MAX_NAME_LENGTH, MAX_SIDE_PX, type Scale } from '@/features/templates/template';
import { getPathKey, isSafeName } from '@/formats/file-names';
import { LAUNCH_COLOR_NAME, LAUNCH_IMAGE_NAME } from '@/formats/launch-storyboard';
import { getLongSide, scaleSize, type Size } from '@/rendering/geometry';

import type { AssetSet } from '../assets-job';

/** An asset's name is unique across all asset types of a target, and the other kits use these. */
const RESERVED_NAME_KEYS = ['AppIcon', 'iMessage App Icon', 'LaunchImage', LAUNCH_IMAGE_NAME, LAUNCH_COLOR_NAME].map(
  getPathKey,
);

export function getScaledSize(set: AssetSet, scale: Scale): Size {
  return scaleSize(set.baseSize, parseInt(scale, 10));
}

function getNameProblem(name: string, isDuplicate: boolean): string | null {
  if (name === '') return 'Give this set a name.';
  if ([...name].length > MAX_NAME_LENGTH) return `The name can have up to ${MAX_NAME_LENGTH} characters.`;
  if (!isSafeName(name)) return 'The name can’t start or end with a dot, or contain / \\ : * ? " < > |.';
  if (RESERVED_NAME_KEYS.includes(getPathKey(name))) return 'The app icon or the launch screen already uses this name.';
  return isDuplicate ? 'Another set has this name.' : null;
}

function getSizeProblem(set: AssetSet): string | null {
  if (set.scales.length === 0) return 'Choose at least one scale.';
  const scale = set.scales.find((candidate) => getLongSide(getScaledSize(set, candidate)) > MAX_SIDE_PX);
  return scale
    ? `At ${scale} this set is ${getLongSide(getScaledSize(set, scale))} px, and the limit is ${MAX_SIDE_PX}.`
    : null;
}

/** Returns, for each set in order, the messages of what blocks its export. */
export function listSetProblems(sets: AssetSet[]): string[][] {
  const nameKeys = sets.map((set) => getPathKey(set.name));
  return sets.map((set) => {
    const nameKey = getPathKey(set.name);
    const isDuplicate = nameKeys.indexOf(nameKey) !== nameKeys.lastIndexOf(nameKey);
    return compact([
      getNameProblem(set.name, isDuplicate),
      !set.lightSource && 'Pick a light image.',
      getSizeProblem(set),
    ]);
  });
}
