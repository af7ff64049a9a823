import { sumBy, zipWith } from 'es-toolkit';

import { listPngOutputs, type OutputGroup, type PngOutput } from '@/features/export/export-plan';
import { createKitPlan, describeTemplateGroup } from '@/features/export/kit-plan';
import {
  checkColorMode,
  checkEnlargement,
  checkGlyphs,
  checkOpaque,
  type CheckResult,
} from '@/features/export/plan-checks';
import { validateFileCount } from '@/features/export/services/export-limits';
import type { PlanResult } from '@/features/kit-editor/kit';
import { assignDirectories, type TemplateDestination } from '@/features/templates/services/template-directories';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { getPixelSize, type Template } from '@/features/templates/template';
import { createSlug, formatSequenceNumber, joinPath, removeExtension } from '@/formats/file-names';
import type { MeasureText } from '@/rendering/image-renderer';
import { createRowScene } from '@/rendering/layers';

import { createScreenshotScenes } from '../scenes/screenshot-scenes';
import { type ScreenshotJob, showsCaptions } from '../screenshot-job';
import { checkCount, checkPlaySizes, checkRequiredClasses } from './listing-checks';
import { FASTLANE_DIRECTORY, isForFastlane, listRowDestinations } from './screenshot-destinations';
import { getScreenshotInstructions } from './screenshot-instructions';
import { checkCaptions, checkCropping, checkStatusBars } from './source-checks';

/** A capture from the smallest Dynamic Island iPhone is enlarged by 1.12 for the largest, which is not visible. */
const MAX_ENLARGEMENT = 1.15;
const COVER_SCENE_COUNT = 3;

function createGroup(job: ScreenshotJob, destination: TemplateDestination, measureText: MeasureText): OutputGroup {
  const { screenshots } = job;
  const filenames = screenshots.map(
    ({ source }, index) =>
      `${formatSequenceNumber(index, screenshots.length)}-${createSlug(removeExtension(source.displayName), 'screenshot')}.png`,
  );
  const rowDestinations = listRowDestinations(job, destination);
  const outputs = rowDestinations.flatMap(({ size, directory, filenamePrefix }) => {
    const scenes = createScreenshotScenes(job, getPixelSize(size), destination.template.platform, measureText);
    return zipWith(scenes, filenames, (scene, filename): PngOutput => ({
      type: 'png',
      path: joinPath(directory, `${filenamePrefix}${filename}`),
      hasAlpha: false,
      scene,
    }));
  });
  const fastlaneDirectory = isForFastlane(job, destination) ? rowDestinations[0]?.directory : undefined;
  return {
    ...describeTemplateGroup(destination),
    location: `${fastlaneDirectory ?? destination.directory}/`,
    instructions: getScreenshotInstructions(job, destination),
    outputs,
  };
}

function listChecks(
  job: ScreenshotJob,
  templates: Template[],
  outputs: PngOutput[],
  measureText: MeasureText,
): CheckResult[] {
  const captionBlocks = job.screenshots.map(({ caption }) => ({ text: caption, fontId: job.fontId, fontSize: 100 }));
  return [
    ...checkStatusBars(job, templates),
    checkRequiredClasses(templates),
    checkCount(job.screenshots.length, templates),
    checkPlaySizes(templates),
    checkOpaque(outputs, 'screenshots'),
    showsCaptions(job) ? checkGlyphs(captionBlocks, measureText) : null,
    checkCaptions(job),
    checkCropping(job, templates),
    checkEnlargement(outputs, MAX_ENLARGEMENT),
    checkColorMode(job.screenshots.map((screenshot) => screenshot.source)),
  ];
}

export function createScreenshotPlan(
  job: ScreenshotJob,
  allTemplates: Template[],
  measureText: MeasureText,
): PlanResult {
  const templates = resolveTemplates(job.templateIds, allTemplates);
  if (templates.length === 0) return { plan: null, blockedReason: 'Choose at least one device to export.' };

  const screenshotCount = job.screenshots.length;
  if (screenshotCount === 0) return { plan: null };
  const blockedReason = validateFileCount(screenshotCount * sumBy(templates, (template) => template.sizes.length));
  if (blockedReason) return { plan: null, blockedReason };

  const groups = assignDirectories(templates, [FASTLANE_DIRECTORY]).map((destination) =>
    createGroup(job, destination, measureText),
  );
  const outputs = listPngOutputs(groups);
  const checks = listChecks(job, templates, outputs, measureText);
  const cover = createRowScene(
    outputs.slice(0, Math.min(screenshotCount, COVER_SCENE_COUNT)).map((output) => output.scene),
  );
  return { plan: createKitPlan('screenshot', { zipName: 'screenshots', cover, groups, checks }) };
}
