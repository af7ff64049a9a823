import { DEFAULT_ICON_JOB } from '@/features/icon-kit/icon-job';
import { createIconPlan } from '@/features/icon-kit/services/create-icon-plan';
import { BUILT_IN_TEMPLATES } from '@/features/templates/built-in-templates';
import { cloneTemplate } from '@/features/templates/services/template-edits';
import { drawImage, drawRing } from '@test/support/input-images';
import { findCheck, getBuiltInTemplate, Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();

it.each([
  ['icon-ios', 'warning'],
  ['icon-watchos', 'warning'],
  ['icon-imessage', 'warning'],
  ['icon-imessage-host', 'warning'],
  ['icon-macos', undefined],
  ['icon-android', undefined],
])('gives corners on %s the status %s', async (templateId, expected) => {
  const plan = await pipeline.planIcons(drawRing('red'), { cornerStyle: 'ios7', templateIds: [templateId] });

  expect(findCheck(plan, 'corners')?.status).toBe(expected);
});

it('warns about corners on a clone of the iOS template, before a source is picked', () => {
  const clone = cloneTemplate(getBuiltInTemplate('icon-ios'));

  const result = createIconPlan({ ...DEFAULT_ICON_JOB, cornerStyle: 'ios6', templateIds: [clone.id] }, [clone]);

  expect(findCheck(result, 'corners').status).toBe('warning');
});

it.each([
  ['icon-android', {}, 'pass'],
  ['icon-android', { scale: 1.3 }, 'warning'],
  ['icon-android', { offsetX: 0.2 }, 'warning'],
  ['icon-watchos', {}, 'warning'],
  ['icon-watchos', { fitsArtwork: true }, 'pass'],
])('checks the safe zone of %s with %j as %s', async (templateId, job, expected) => {
  const plan = await pipeline.planIcons(drawImage('<rect x="60" y="60" width="900" height="900"/>'), {
    templateIds: [templateId],
    ...job,
  });

  expect(findCheck(plan, 'safeZone').status).toBe(expected);
});

it.each([
  ['white', null, ['lightOnLight']],
  ['black', '#000000', ['darkOnDark']],
  ['white', '#2450F0', []],
  ['yellow', null, []],
])('gives a %s logo on background %s the warnings %j', async (color, backgroundColor, expected) => {
  const { checks } = await pipeline.planIcons(drawRing(color), { backgroundColor });

  expect(checks.filter((check) => check.status === 'warning').map((check) => check.code)).toEqual(expected);
});

it('blocks the export with a reason when every selected template is gone', () => {
  const result = createIconPlan({ ...DEFAULT_ICON_JOB, templateIds: ['deleted'] }, BUILT_IN_TEMPLATES);

  expect(result).toEqual({ plan: null, blockedReason: 'Choose at least one template to export.' });
});

it('warns about a white logo that has a small colored accent', async () => {
  const logo = drawImage(
    '<rect x="100" y="400" width="800" height="200" fill="white"/><circle cx="850" cy="330" r="30" fill="red"/>',
  );

  expect(findCheck(await pipeline.planIcons(logo), 'lightOnLight').status).toBe('warning');
});

it('does not warn about a white logo for Liquid Glass, which gets a dark fill', async () => {
  const plan = await pipeline.planIcons(drawRing('white'), { templateIds: ['icon-liquid-glass'] });

  expect(findCheck(plan, 'lightOnLight')).toBeUndefined();
});

it('passes the alpha check with a transparent dark appearance', async () => {
  const plan = await pipeline.planIcons(drawRing('red'), { templateIds: ['icon-ios-appearances'] });

  expect(findCheck(plan, 'alpha').status).toBe('pass');
});
