import type { OutputGroup, PngOutput } from '@/features/export/export-plan';
import { createKitPlan, describeTemplateGroup } from '@/features/export/kit-plan';
import { checkColorMode, checkEnlargement } from '@/features/export/plan-checks';
import type { PlanResult } from '@/features/kit-editor/kit';
import { assignDirectories } from '@/features/templates/services/template-directories';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { getSizePath, type Template } from '@/features/templates/template';
import { joinPath } from '@/formats/file-names';
import { createSquare } from '@/rendering/geometry';

import { createCropScene, createSplashImage } from '../scenes/splash-scenes';
import type { SplashJob } from '../splash-job';
import { checkIosSourceSize, checkLaunchScreen, checkSafeArea } from './splash-checks';
import { createSplashFormatOutputs, STORYBOARD_FILENAME } from './splash-formats';
import { getSplashInstructions } from './splash-instructions';

/** The cover is cropped to a little more than the safe area. */
const COVER_SCALE = 1.6;

export function createSplashPlan(job: SplashJob, allTemplates: Template[]): PlanResult {
  const [destination] = assignDirectories(resolveTemplates([job.templateId], allTemplates));
  if (!destination) return { plan: null, blockedReason: 'Choose a template to export.' };
  if (!job.source) return { plan: null };

  const { template, directory } = destination;
  const design = { ...job, source: job.source };
  const images = template.sizes.map((size): PngOutput => ({
    type: 'png',
    path: joinPath(directory, getSizePath(size)),
    ...createSplashImage(design, size),
  }));
  const group: OutputGroup = {
    ...describeTemplateGroup(destination),
    location: directory ? `${directory}/` : STORYBOARD_FILENAME,
    instructions: getSplashInstructions(destination),
    omitsContentsJson: !template.builtIn,
    outputs: [...images, ...createSplashFormatOutputs(design, destination)],
  };
  const checks = [
    checkSafeArea(design, template),
    checkLaunchScreen(template),
    checkIosSourceSize(design, template) ?? checkEnlargement(images),
    checkColorMode([design.source]),
  ];
  const cover = createCropScene(design, createSquare(512), COVER_SCALE);
  return { plan: createKitPlan('splash', { zipName: 'launch-images', cover, groups: [group], checks }) };
}
