import type { OutputGroup, PngOutput } from '@/features/export/export-plan';
import { createCopyInstructions } from '@/features/export/instructions';
import { createKitPlan, describeTemplateGroup } from '@/features/export/kit-plan';
import { checkGlyphs } from '@/features/export/plan-checks';
import { validateFileCount } from '@/features/export/services/export-limits';
import type { PlanResult } from '@/features/kit-editor/kit';
import { assignDirectories, assignRowDirectories } from '@/features/templates/services/template-directories';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { getPixelSize, type Template } from '@/features/templates/template';
import { createSlug, formatSequenceNumber, joinPath } from '@/formats/file-names';
import type { MeasureText } from '@/rendering/image-renderer';

import {
  createLayoutBlock,
  createLineScene,
  createSpecimenScene,
  getTightSize,
  type StyledLine,
  styleLine,
} from '../scenes/text-scenes';
import type { TextJob } from '../text-job';
import { checkFit } from './text-checks';
import { listLines, validateLines } from './text-lines';

interface Entry {
  text: string;
  filename: string;
  line: StyledLine;
}

export function createTextPlan(job: TextJob, allTemplates: Template[], measureText: MeasureText): PlanResult {
  const [destination] = assignDirectories(resolveTemplates([job.templateId], allTemplates));
  if (!destination) return { plan: null, blockedReason: 'Choose a template to export.' };

  const { sizes } = destination.template;
  const texts = listLines(job.text);
  const [firstText] = texts;
  if (firstText === undefined) return { plan: null };
  const blockedReason = validateLines(texts) ?? validateFileCount(texts.length * sizes.length);
  if (blockedReason) return { plan: null, blockedReason };

  const entries = texts.map((text, index): Entry => ({
    text,
    filename: `${formatSequenceNumber(index, texts.length)}-${createSlug(text, 'text')}.png`,
    line: styleLine(text, job, measureText),
  }));
  const { cropToOpaque } = job;
  const outputs = assignRowDirectories(destination).flatMap(({ size, directory }) =>
    entries.map(({ filename, line }): PngOutput => {
      // A cropped line is drawn on a surface of its own size, which has fewer pixels to blur and scan.
      const sceneSize = cropToOpaque ? getTightSize(line, getPixelSize(size)) : getPixelSize(size);
      return {
        type: 'png',
        path: joinPath(directory, filename),
        hasAlpha: true,
        cropToOpaque,
        scene: createLineScene(line, sceneSize),
      };
    }),
  );

  const group: OutputGroup = {
    ...describeTemplateGroup(destination),
    instructions: createCopyInstructions(destination.directory),
    outputs,
  };
  const checks = [
    checkGlyphs(
      texts.map((text) => createLayoutBlock(text, job)),
      measureText,
    ),
    checkFit(entries, sizes.map(getPixelSize)),
  ];
  const cover = createSpecimenScene(firstText, job, measureText);
  return { plan: createKitPlan('text', { zipName: 'effect-text', cover, groups: [group], checks }) };
}
