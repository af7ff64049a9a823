import { createEmptySet } from '@/features/assets-kit/services/asset-sets';
import { createAssetsPlan } from '@/features/assets-kit/services/create-assets-plan';
import { drawSolid } from '@test/support/input-images';
import { findCheck, parseOutput, Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();

async function createPlan(fields = {}, image = drawSolid('red', 300)) {
  const set = {
    ...createEmptySet(),
    name: 'logo',
    baseSize: { width: 24, height: 24 },
    lightSource: await pipeline.importSource(image),
    ...fields,
  };
  return createAssetsPlan({ sets: [set] }).plan;
}

it('writes 24, 48 and 72 px for a 24 pt set', async () => {
  const images = await (await pipeline.exportZip(await createPlan())).readImages();

  expect(images.map((image) => image.width)).toEqual([24, 48, 72]);
});

it('keeps an empty slot for a scale that is not chosen', async () => {
  expect(parseOutput(await createPlan({ scales: ['2x'] }), 'Contents.json').images).toEqual([
    { idiom: 'universal', scale: '1x' },
    { idiom: 'universal', scale: '2x', filename: 'logo@2x.png' },
    { idiom: 'universal', scale: '3x' },
  ]);
});

it.each(['öäü', '图标', 'R&D #1 100%'])('unzips the set %s to the names in its Contents.json', async (name) => {
  const zip = await pipeline.exportZip(await createPlan({ name }));

  const filenames = zip.readJson(`${name}.imageset/Contents.json`).images.map((image) => image.filename);
  expect(filenames).toEqual([`${name}.png`, `${name}@2x.png`, `${name}@3x.png`]);
  expect(zip.pngPaths).toEqual(filenames.map((filename) => `${name}.imageset/${filename}`));
});

it('centers a source of another shape on transparency', async () => {
  const image = await pipeline.renderOutput(await createPlan({}, drawSolid('red', 300, 150)), 'logo@3x.png');

  expect(image.measure()).toMatchObject({ left: 0, top: 18, width: 72, height: 36 });
});

it('reports a scale that needs enlarging', async () => {
  const plan = await createPlan({}, drawSolid('red', 48));

  expect(findCheck(plan, 'enlargement').message).toMatch(/enlarged for 1 image.*at least 72\s×\s72/);
});
