import { createSplashPlan } from '@/features/splash-kit/services/create-splash-plan';
import { DEFAULT_SPLASH_JOB, replaceSplashSource, validateSplashSize } from '@/features/splash-kit/splash-job';
import { BUILT_IN_TEMPLATES } from '@/features/templates/built-in-templates';
import { cloneTemplate } from '@/features/templates/services/template-edits';
import { drawIllustration, drawImage, drawSolid } from '@test/support/input-images';
import { getMaxDifference } from '@test/support/output-files';
import { findCheck, findOutput, getBuiltInTemplate, listPaths, parseOutput, Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();
let safeAreaSource;

beforeAll(async () => {
  safeAreaSource = await pipeline.importSource(
    drawImage('<rect x="1048" y="1048" width="2000" height="2000" fill="red"/>', 4096),
  );
});

function createPlan(job = {}, templates = BUILT_IN_TEMPLATES) {
  return createSplashPlan({ ...DEFAULT_SPLASH_JOB, source: safeAreaSource, ...job }, templates).plan;
}

it.each([
  [2048, 2048, null],
  [2047, 2047, 'Launch source must be square (e.g. 2048×2048 or 4096×4096)'],
  [4096, 4095, 'Launch source must be square (e.g. 2048×2048 or 4096×4096)'],
])('validates a %i × %i source', (width, height, expected) => {
  expect(validateSplashSize({ width, height })).toBe(expected);
});

it.each([
  ['the default', '#FFFFFF', '#102030'],
  ['a chosen', '#4F14BC', '#4F14BC'],
])('gives a new source with %s background %s the background %s', (_, backgroundColor, expected) => {
  const changes = replaceSplashSource({ ...DEFAULT_SPLASH_JOB, backgroundColor }, { edgeColor: '#102030' });

  expect(changes.backgroundColor).toBe(expected);
});

it('writes the 15 launch image rows that have a minimum system version', () => {
  const plan = createPlan();

  const rows = parseOutput(plan, 'LaunchImage.launchimage/Contents.json').images.map(({ filename, ...slot }) => {
    const { width, height } = findOutput(plan, filename).scene;
    return `${Object.values(slot).join(' ')} = ${width}x${height}`;
  });
  expect(rows).toEqual(
    [
      'iphone 12.0 portrait 3x 2688h = 1242x2688',
      'iphone 12.0 landscape 3x 2688h = 2688x1242',
      'iphone 12.0 portrait 2x 1792h = 828x1792',
      'iphone 12.0 landscape 2x 1792h = 1792x828',
      'iphone 11.0 portrait 3x 2436h = 1125x2436',
      'iphone 11.0 landscape 3x 2436h = 2436x1125',
      'iphone 8.0 portrait 3x 736h = 1242x2208',
      'iphone 8.0 landscape 3x 736h = 2208x1242',
      'iphone 8.0 portrait 2x 667h = 750x1334',
      'iphone 7.0 portrait 2x = 640x960',
      'iphone 7.0 portrait 2x retina4 = 640x1136',
      'ipad 7.0 portrait 1x = 768x1024',
      'ipad 7.0 landscape 1x = 1024x768',
      'ipad 7.0 portrait 2x = 1536x2048',
      'ipad 7.0 landscape 2x = 2048x1536',
    ].map((row) => `full-screen ${row}`),
  );
});

it('keeps the launch screen image under 25,000,000 decoded bytes', () => {
  const { width, height } = findOutput(createPlan(), 'LaunchArtwork.imageset/launch-artwork.png').scene;

  expect(width * height * 4).toBeLessThan(25_000_000);
});

it('refers to the exported image set and color set from the storyboard', () => {
  const plan = createPlan();

  const { content } = findOutput(plan, 'LaunchScreen.storyboard');
  const [, imageName] = content.match(/contentMode="scaleAspectFill" image="(\w+)"/);
  const [, colorName] = content.match(/key="backgroundColor" name="(\w+)"/);
  expect(listPaths(plan)).toEqual(
    expect.arrayContaining([`${imageName}.imageset/Contents.json`, `${colorName}.colorset/Contents.json`]),
  );
});

it('writes the background to the color set', () => {
  const { colors } = parseOutput(createPlan({ backgroundColor: '#4F14BC' }), 'colorset/Contents.json');

  expect(colors).toEqual([
    {
      idiom: 'universal',
      color: { 'color-space': 'srgb', components: { alpha: '1.000', red: '79', green: '20', blue: '188' } },
    },
  ]);
});

it('flattens transparency onto the background color', async () => {
  const image = await pipeline.renderOutput(createPlan({ backgroundColor: '#4F14BC' }), 'launch-640x960.png');

  expect([image.colorType, image.getPixel(0, 0)]).toEqual([2, [79, 20, 188, 255]]);
});

it('lists the sizes that cut the safe area', () => {
  expect(findCheck(createPlan(), 'safeArea').message).toMatch(
    '1242×2688, 2688×1242, 828×1792, 1792×828, 1125×2436, 2436×1125 and the launch screen',
  );
});

it.each([[{ keepsSafeArea: true }], [{ templateId: 'splash-android' }]])(
  'passes the safe area check with %j',
  (job) => {
    expect(findCheck(createPlan(job), 'safeArea').status).toBe('pass');
  },
);

it('leaves the other sizes unchanged when it keeps the safe area', () => {
  expect(findOutput(createPlan({ keepsSafeArea: true }), 'launch-750x1334.png')).toEqual(
    findOutput(createPlan(), 'launch-750x1334.png'),
  );
});

it('extends a gradient without a seam when it keeps the safe area', async () => {
  const source = await pipeline.importSource(drawIllustration(2048));

  const image = await pipeline.renderOutput(createPlan({ source, keepsSafeArea: true }), 'launch-828x1792.png');

  const steps = Array.from({ length: 1791 }, (_, y) =>
    getMaxDifference(image.getPixel(400, y), image.getPixel(400, y + 1)),
  );
  expect(Math.max(...steps)).toBeLessThanOrEqual(2);
});

it.each([
  ['splash-ios', /4096\s×\s4096 is recommended/],
  ['splash-android', /large enough/],
])('advises on a 2048 px source for %s', async (templateId, expected) => {
  const source = await pipeline.importSource(drawSolid('teal', 2048));

  expect(findCheck(createPlan({ source, templateId }), 'enlargement').message).toMatch(expected);
});

it('warns that a clone of the iOS template has no launch screen', () => {
  const clone = cloneTemplate(getBuiltInTemplate('splash-ios'));

  expect(findCheck(createPlan({ templateId: clone.id }, [clone]), 'launchScreen').status).toBe('warning');
});

it('writes Android drawables in both orientations for six densities', () => {
  const plan = createPlan({ templateId: 'splash-android' });

  expect(listPaths(plan)).toHaveLength(12);
  expect(findOutput(plan, 'Android/res/drawable-land-xxhdpi/splash.png').scene).toMatchObject({
    width: 1600,
    height: 960,
  });
});

it('keeps the whole safe area within radius 384 of the 1152 px splash icon', async () => {
  const image = await pipeline.renderOutput(createPlan({ templateId: 'splash-android-12' }), 'xxxhdpi/splash_icon.png');

  const { radius, width, height, count } = image.measure((r, g, b, alpha) => alpha === 255);
  expect(radius).toBeLessThanOrEqual(384);
  expect(width).toBeGreaterThan(500);
  expect(count).toBe(width * height);
});

it('writes the background color to the Android 12 theme', () => {
  const plan = createPlan({ templateId: 'splash-android-12', backgroundColor: '#4F14BC' });

  expect(findOutput(plan, 'res/values/splash_theme.xml').content).toContain(
    '<color name="splash_background">#4F14BC</color>',
  );
});
