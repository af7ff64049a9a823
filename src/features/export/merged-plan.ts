import { uniq } from 'es-toolkit';

import { KIT_TITLES, type KitType } from '@/features/templates/kit-type';
import { joinPath } from '@/formats/file-names';
import type { Scene } from '@/rendering/scene';

import { type ExportPlan, listSourceImages, type OutputGroup } from './export-plan';

function moveToKitDirectory(group: OutputGroup): OutputGroup {
  const kitDirectory = KIT_TITLES[group.kitType];
  return {
    ...group,
    id: `${group.kitType}/${group.id}`,
    location: joinPath(kitDirectory, group.location),
    instructions: { ...group.instructions, title: `${kitDirectory} folder · ${group.instructions.title}` },
    outputs: group.outputs.map((output) => ({ ...output, path: joinPath(kitDirectory, output.path) })),
  };
}

export function hasOnlySampleArt(groups: OutputGroup[]): boolean {
  const images = listSourceImages(groups);
  return images.length > 0 && images.every((image) => image.isSample);
}

/** Merges the plans of different kits into one with a directory per kit. */
export function mergePlans(plans: ExportPlan[], cover: Scene): ExportPlan {
  // Sample art must not end up in a release beside the user's own work.
  const samplePlans = plans.filter((plan) => hasOnlySampleArt(plan.groups));
  const excludedPlans = samplePlans.length < plans.length ? samplePlans : [];
  return {
    title: 'All kits',
    zipName: 'app-assets',
    isMerged: true,
    excludedKitTypes: uniq(excludedPlans.flatMap((plan) => plan.groups.map((group) => group.kitType))),
    cover,
    groups: plans.flatMap((plan) => plan.groups.map(moveToKitDirectory)),
    checks: plans.flatMap((plan) => plan.checks),
  };
}

export function excludeKits(plan: ExportPlan, kitTypes: KitType[]): ExportPlan {
  const isIncluded = ({ kitType }: { kitType: KitType }): boolean => !kitTypes.includes(kitType);
  return { ...plan, groups: plan.groups.filter(isIncluded), checks: plan.checks.filter(isIncluded) };
}
