import { compact } from 'es-toolkit';

import { listPngOutputs, type OutputGroup } from '@/features/export/export-plan';
import { createKitPlan, describeTemplateGroup } from '@/features/export/kit-plan';
import { checkColorMode, checkEnlargement, type CheckResult, collectChecks } from '@/features/export/plan-checks';
import type { PlanResult } from '@/features/kit-editor/kit';
import { assignDirectories, type TemplateDestination } from '@/features/templates/services/template-directories';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { getIconVariant, getPixelSize, getSizePath, type Template } from '@/features/templates/template';
import { createSlug, joinPath, removeExtension } from '@/formats/file-names';

import type { IconDesign, IconJob } from '../icon-job';
import { checkAlpha, checkContrast, checkCorners, checkSafeZones, checkSilhouette } from './icon-checks';
import {
  createCatalogOutput,
  createFormatOutputs,
  ICNS_DIRECTORY,
  type IconRow,
  type IconSet,
  isCatalogSet,
} from './icon-formats';
import { getIconInstructions } from './icon-instructions';
import { createRoundedIconScene } from '../scenes/icon-views';
import { createPlainIcon } from '../scenes/plain-icon';
import { createVariantIcon } from '../scenes/variants';

const MIXED_TEMPLATES_CHECK: CheckResult = {
  code: 'contentsJson',
  status: 'warning',
  message:
    'With a custom template selected, the Xcode sets get no Contents.json. Export it separately to keep them complete.',
};

function createIconSet(design: IconDesign, { template, directory }: TemplateDestination): IconSet {
  const rows = template.sizes.map((size): IconRow | null => {
    const variant = getIconVariant(size);
    const pixelSize = getPixelSize(size);
    const request = variant
      ? createVariantIcon(design, pixelSize, variant)
      : createPlainIcon(design, pixelSize, template.platform);
    return request && { size, output: { type: 'png', path: joinPath(directory, getSizePath(size)), ...request } };
  });
  return { template, directory, rows: compact(rows) };
}

function createGroups(design: IconDesign, sets: IconSet[], hasContentsJson: boolean): OutputGroup[] {
  return sets.map((set) => ({
    ...describeTemplateGroup(set),
    instructions: getIconInstructions(set, hasContentsJson),
    omitsContentsJson: !hasContentsJson,
    outputs: compact([
      ...set.rows.map((row) => row.output),
      hasContentsJson && createCatalogOutput(set, sets),
      ...createFormatOutputs(set, design),
    ]),
  }));
}

export function createIconPlan(job: IconJob, allTemplates: Template[]): PlanResult {
  const templates = resolveTemplates(job.templateIds, allTemplates);
  if (templates.length === 0) return { plan: null, blockedReason: 'Choose at least one template to export.' };

  const { source } = job;
  const cornerCheck = checkCorners(job, templates);
  if (!source) return { plan: null, checks: collectChecks('icon', [cornerCheck]) };

  const design = { ...job, source };
  const sets = assignDirectories(templates, [ICNS_DIRECTORY])
    .map((destination) => createIconSet(design, destination))
    .filter((set) => set.rows.length > 0);
  if (sets.length === 0)
    return { plan: null, blockedReason: 'These icons need a silhouette. Tap Monochrome image to add one.' };

  const hasContentsJson = templates.every((template) => template.builtIn);
  const groups = createGroups(design, sets, hasContentsJson);
  const checks = [
    cornerCheck ?? checkAlpha(sets),
    checkContrast(design, templates),
    checkSafeZones(design, templates),
    !hasContentsJson && sets.some(isCatalogSet) ? MIXED_TEMPLATES_CHECK : null,
    checkSilhouette(design, templates),
    checkColorMode(compact([source, job.darkSource])),
    checkEnlargement(listPngOutputs(groups)),
  ];
  const zipName = `${createSlug(removeExtension(source.displayName), 'app')}-icons`;
  return { plan: createKitPlan('icon', { zipName, cover: createRoundedIconScene(design), groups, checks }) };
}
