import { compact } from 'es-toolkit';

import { createTextOutput, listPngOutputs, type Output, type OutputGroup } from '@/features/export/export-plan';
import { createXcodeInstructions } from '@/features/export/instructions';
import { createKitPlan } from '@/features/export/kit-plan';
import { checkColorMode, checkEnlargement } from '@/features/export/plan-checks';
import type { PlanResult } from '@/features/kit-editor/kit';
import type { SourceImage } from '@/features/source-image/source-image';
import { type Scale, SCALES } from '@/features/templates/template';
import { type CatalogImage, CONTENTS_FILENAME, createImagesJson } from '@/formats/contents-json';
import { joinPath } from '@/formats/file-names';
import { formatList, quoteText } from '@/utils/format-text';

import type { AssetSet, AssetsJob } from '../assets-job';
import { getScaledSize, listSetProblems } from './set-problems';
import { createAssetScene, createCoverScene } from '../scenes/asset-scenes';

function createSetOutputs(set: AssetSet): Output[] {
  const name = set.name.normalize('NFC');
  const directory = `${name}.imageset`;
  const slots: CatalogImage[] = [];
  const outputs: Output[] = [];

  // Xcode keeps the slot of a scale that is not supplied.
  function addSlot(source: SourceImage, scale: Scale, appearance?: 'dark'): void {
    const isSupplied = set.scales.includes(scale);
    const filename = `${name}${appearance ? '-dark' : ''}${scale === '1x' ? '' : `@${scale}`}.png`;
    slots.push({ idiom: 'universal', scale, appearance, filename: isSupplied ? filename : undefined });
    if (!isSupplied) return;
    outputs.push({
      type: 'png',
      path: joinPath(directory, filename),
      hasAlpha: true,
      scene: createAssetScene(source, getScaledSize(set, scale)),
    });
  }

  for (const scale of SCALES) {
    if (set.lightSource) addSlot(set.lightSource, scale);
    if (set.darkSource) addSlot(set.darkSource, scale, 'dark');
  }
  return [...outputs, createTextOutput(directory, CONTENTS_FILENAME, createImagesJson(slots))];
}

export function createAssetsPlan({ sets }: AssetsJob): PlanResult {
  const problems = listSetProblems(sets);
  const invalidNames = sets
    .filter((_, index) => problems[index]?.length)
    .map((set) => (set.name ? quoteText(set.name) : 'the unnamed set'));
  if (invalidNames.length > 0) return { plan: null, blockedReason: `Finish ${formatList(invalidNames)} to export.` };

  const sources = compact(sets.flatMap((set) => [set.lightSource, set.darkSource]));
  const [firstSource] = sources;
  if (!firstSource) return { plan: null };

  const group: OutputGroup = {
    id: 'image-sets',
    title: 'Image sets',
    kitType: 'assets',
    platform: 'custom',
    location: '*.imageset/',
    instructions: createXcodeInstructions('Drag each `.imageset` folder into `Assets.xcassets`.'),
    outputs: sets.flatMap(createSetOutputs),
  };
  const checks = [checkEnlargement(listPngOutputs([group])), checkColorMode(sources)];
  const cover = createCoverScene(firstSource);
  return { plan: createKitPlan('assets', { zipName: 'image-sets', cover, groups: [group], checks }) };
}
