import * as fc from 'fast-check';

import { createEmptySet } from '@/features/assets-kit/services/asset-sets';
import { createAssetsPlan } from '@/features/assets-kit/services/create-assets-plan';
import { DEFAULT_ICON_JOB } from '@/features/icon-kit/icon-job';
import { createIconPlan } from '@/features/icon-kit/services/create-icon-plan';
import { DEFAULT_SCREENSHOT_JOB } from '@/features/screenshot-kit/screenshot-job';
import { createScreenshotPlan } from '@/features/screenshot-kit/services/create-screenshot-plan';
import { createSplashPlan } from '@/features/splash-kit/services/create-splash-plan';
import { DEFAULT_SPLASH_JOB } from '@/features/splash-kit/splash-job';
import { BUILT_IN_TEMPLATES } from '@/features/templates/built-in-templates';
import { pasteSizes } from '@/features/templates/services/template-edits';
import { filenameSchema } from '@/features/templates/template';
import { createTextPlan } from '@/features/text-kit/services/create-text-plan';
import { DEFAULT_TEXT_JOB } from '@/features/text-kit/text-job';
import { drawRing } from '@test/support/input-images';
import { createCustomTemplate, listPaths, Pipeline } from '@test/support/pipeline';

const FRAGMENTS = [
  '..',
  '.',
  '/',
  '\\',
  ':',
  '"',
  ' ',
  '\0',
  '\n',
  'a',
  'A',
  '-1',
  'é',
  'e\u0301',
  '😀',
  'CON',
  'android',
  'macOS',
  'fastlane',
  'Mac',
  'AppIcon.appiconset',
  '__proto__',
];
const name = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 3 }),
  fc.string({ unit: 'grapheme', maxLength: 8 }),
);
const names = fc.array(name, { minLength: 1, maxLength: 4 });

const pipeline = new Pipeline();
let source;
let measureText;

beforeAll(async () => {
  source = await pipeline.importSource(drawRing('red'));
  measureText = await pipeline.loadMeasureText();
});

/** Any custom templates that the forms accept, followed by any built-in ones. */
function generateTemplates(kitType) {
  const customTemplate = fc.tuple(name, names).map(([templateName, stems]) => {
    const filenames = stems.flatMap((stem) => filenameSchema.safeParse(`${stem}.png`).data ?? []);
    return pasteSizes(
      createCustomTemplate({ kitType, name: templateName }),
      filenames.map((filename) => ({ filename, widthPx: 64, heightPx: 64 })),
    );
  });
  const builtInTemplates = fc.subarray(BUILT_IN_TEMPLATES.filter((template) => template.kitType === kitType));
  return fc
    .tuple(fc.array(customTemplate, { minLength: 1, maxLength: 3 }), builtInTemplates)
    .map((lists) => lists.flat());
}

function expectSafePaths({ plan }) {
  fc.pre(plan !== null);
  const paths = listPaths(plan);
  expect(new Set(paths.map((path) => path.normalize('NFC').toLowerCase())).size).toBe(paths.length);
  expect(paths.flatMap((path) => path.split('/')).filter((segment) => /^\.|^$|[\\:\0\n]/.test(segment))).toEqual([]);
}

const listIds = (templates) => templates.map((template) => template.id);

it('keeps icon paths unique and inside the zip', () => {
  fc.assert(
    fc.property(generateTemplates('icon'), (templates) =>
      expectSafePaths(createIconPlan({ ...DEFAULT_ICON_JOB, source, templateIds: listIds(templates) }, templates)),
    ),
  );
});

it('keeps launch image paths unique and inside the zip', () => {
  fc.assert(
    fc.property(generateTemplates('splash'), (templates) =>
      expectSafePaths(createSplashPlan({ ...DEFAULT_SPLASH_JOB, source, templateId: templates.at(-1).id }, templates)),
    ),
  );
});

it('keeps image set paths unique and inside the zip', () => {
  fc.assert(
    fc.property(names, (setNames) =>
      expectSafePaths(
        createAssetsPlan({
          sets: setNames.map((setName) => ({
            ...createEmptySet(),
            name: setName,
            lightSource: source,
            darkSource: source,
          })),
        }),
      ),
    ),
  );
});

it('keeps screenshot paths unique and inside the zip', () => {
  fc.assert(
    fc.property(generateTemplates('screenshot'), names, fc.boolean(), (templates, displayNames, usesFastlaneLayout) => {
      const screenshots = displayNames.map((displayName) => ({ source: { ...source, displayName }, caption: '' }));
      const job = { ...DEFAULT_SCREENSHOT_JOB, screenshots, usesFastlaneLayout, templateIds: listIds(templates) };
      expectSafePaths(createScreenshotPlan(job, templates, measureText));
    }),
  );
});

it('keeps text paths unique and inside the zip', () => {
  fc.assert(
    fc.property(generateTemplates('text'), names, (templates, lines) => {
      expectSafePaths(
        createTextPlan(
          { ...DEFAULT_TEXT_JOB, text: lines.join('\n'), templateId: templates[0].id },
          templates,
          measureText,
        ),
      );
    }),
  );
});
