import sharp from 'sharp';

import { DEFAULT_SCREENSHOT_JOB } from '@/features/screenshot-kit/screenshot-job';
import { createScreenshotPlan } from '@/features/screenshot-kit/services/create-screenshot-plan';
import { BUILT_IN_TEMPLATES } from '@/features/templates/built-in-templates';
import { drawImage, drawSolid } from '@test/support/input-images';
import { decodePng } from '@test/support/output-files';
import { createCustomTemplate, findCheck, findOutput, listPaths, Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();
const sources = {};
const isSource = (red, green) => red > 200 && green < 50;
let measureText;

beforeAll(async () => {
  measureText = await pipeline.loadMeasureText();
  const sizes = { tall: [1290, 2796], short: [1242, 2208], wide: [2796, 1290], odd: [1001, 1503] };
  for (const [name, size] of Object.entries(sizes))
    sources[name] = await pipeline.importSource(drawSolid('red', ...size), `${name}.png`);
});

function createPlan(sourceList, classNames, { captions = [], ...job } = {}, templates = BUILT_IN_TEMPLATES) {
  const screenshots = sourceList.map((source, index) => ({ id: `${index}`, source, caption: captions[index] ?? '' }));
  const templateIds = classNames.map((name) => `screenshot-${name}`);
  return createScreenshotPlan({ ...DEFAULT_SCREENSHOT_JOB, screenshots, templateIds, ...job }, templates, measureText)
    .plan;
}

describe('resizing', () => {
  it.each([
    ['iphone-6-9', 'tall', 1320, 2868],
    ['iphone-6-3', 'wide', 2622, 1206],
    ['iphone-6-5', 'tall', 1242, 2688],
    ['iphone-5-5', 'short', 1242, 2208],
    ['iphone-duo', 'tall', 1398, 2034],
    ['ipad-13', 'tall', 2064, 2752],
    ['ipad-12-9', 'wide', 2732, 2048],
    ['mac', 'tall', 2880, 1800],
    ['watch', 'wide', 416, 496],
    ['play-phone', 'wide', 1920, 1080],
  ])('sizes %s from a %s source at %i × %i', (className, sourceName, width, height) => {
    expect(findOutput(createPlan([sources[sourceName]], [className]), '.png').scene).toMatchObject({ width, height });
  });

  it.each(['tall', 'odd'])('covers every pixel of 1206 × 2622 from the %s source', async (sourceName) => {
    const image = await pipeline.renderOutput(createPlan([sources[sourceName]], ['iphone-6-3']), '.png');

    expect(image.measure((red, green) => red === 255 && green === 0).count).toBe(1206 * 2622);
  });

  it('pads with the fill color for aspect fit', async () => {
    const image = await pipeline.renderOutput(
      createPlan([sources.tall], ['watch'], { fitMode: 'fit', fillColor: '#4F14BC' }),
      '.png',
    );

    expect(image.measure(isSource)).toMatchObject({ left: 93, width: 229, height: 496 });
    expect(image.getPixel(0, 0)).toEqual([79, 20, 188, 255]);
  });

  it('gives a transparent pixel the fill color and drops the alpha channel', async () => {
    const source = await pipeline.importSource(drawImage('<path d="M1 0H416V496H0V1H1Z" fill="red"/>', 416, 496));

    const image = await pipeline.renderOutput(createPlan([source], ['watch'], { fillColor: '#4F14BC' }), '.png');

    expect([image.colorType, image.getPixel(0, 0), image.getPixel(1, 0)]).toEqual([
      2,
      [79, 20, 188, 255],
      [255, 0, 0, 255],
    ]);
  });

  it('copies a source that already has the target size', async () => {
    const noise = await sharp({
      create: { width: 416, height: 496, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } },
    })
      .png()
      .toBuffer();

    const image = await pipeline.renderOutput(
      createPlan([await pipeline.importSource(sharp(noise))], ['watch']),
      '.png',
    );

    expect(image.pixels.equals((await decodePng(noise)).pixels)).toBe(true);
  });
});

describe('paths', () => {
  it('numbers the files of each class in list order', () => {
    expect(listPaths(createPlan([sources.wide, sources.tall], ['iphone-6-9', 'mac']))).toEqual([
      'iPhone 6.9/01-wide.png',
      'iPhone 6.9/02-tall.png',
      'Mac/01-wide.png',
      'Mac/02-tall.png',
    ]);
  });

  it('writes the deliver and supply directories with each store’s locale name', () => {
    const plan = createPlan([sources.tall], ['iphone-6-3', 'ipad-12-9', 'play-phone', 'play-tablet-10'], {
      usesFastlaneLayout: true,
      locale: 'zh-Hans',
    });

    expect(listPaths(plan)).toEqual([
      'fastlane/screenshots/zh-Hans/iphone-6.3-01-tall.png',
      'fastlane/screenshots/zh-Hans/app_ipad_pro_129-01-tall.png',
      'fastlane/metadata/android/zh-CN/images/phoneScreenshots/01-tall.png',
      'fastlane/metadata/android/zh-CN/images/tenInchScreenshots/01-tall.png',
    ]);
  });
});

describe.each(['captionAbove', 'captionBelow'])('%s', (layout) => {
  const isCaption = (red, green) => green > 200 && red < 50;

  async function renderCaptions(captions) {
    const plan = createPlan(
      captions.map(() => sources.tall),
      ['watch'],
      { captions, layout, captionColor: '#00FF00' },
    );
    return Promise.all(listPaths(plan).map((path) => pipeline.renderOutput(plan, path)));
  }

  it('gives "Notes" and "Typing" the same baseline and device position', async () => {
    const images = await renderCaptions(['Notes', 'Typing', 'N', 'T', '']);

    const [notes, typing, letterN, letterT] = images.map((image) => image.measure(isCaption));
    expect([notes.bottom, letterT.bottom]).toEqual([letterN.bottom, letterN.bottom]);
    expect(Math.abs(typing.top - letterT.top)).toBeLessThanOrEqual(2);
    expect(images.map((image) => image.measure(isSource))).toEqual(Array(5).fill(images[0].measure(isSource)));
  });

  it('wraps a long caption clear of the device and the edges', async () => {
    const [image] = await renderCaptions([
      'Wide words wrap onto more lines when a marketing caption grows to eighty letters',
    ]);

    const [caption, device] = [image.measure(isCaption), image.measure(isSource)];
    expect(caption.bottom < device.top || caption.top > device.bottom).toBe(true);
    expect(Math.min(caption.left, caption.top, 415 - caption.right, 495 - caption.bottom)).toBeGreaterThan(20);
  });

  it('shrinks a short caption to the type size of the longest', async () => {
    const [alone] = await renderCaptions(['N']);

    const [inSet] = await renderCaptions([
      'N',
      'Wide words wrap onto more lines when a marketing caption grows to eighty letters',
    ]);

    expect(inSet.measure(isCaption).height).toBeLessThan(alone.measure(isCaption).height);
  });
});

describe('checks', () => {
  it.each([
    ['tall', 'iphone-5-5', '“tall.png” doesn’t match iPhone 5.5"'],
    ['short', 'iphone-6-5', '“short.png” doesn’t match iPhone 6.5"'],
  ])('names the status bar mismatch of the %s source in %s', (sourceName, className, expected) => {
    expect(findCheck(createPlan([sources[sourceName], sources.odd], [className]), 'statusBar').message).toMatch(
      expected,
    );
  });

  it('reports no status bar mismatch for a matching class or for Google Play', () => {
    expect(findCheck(createPlan([sources.tall], ['iphone-6-3', 'play-phone']), 'statusBar')).toBeUndefined();
  });

  it.each([
    [['iphone-6-9'], 'warning'],
    [['iphone-6-3', 'iphone-6-5'], 'pass'],
    [['play-phone'], undefined],
  ])('checks the required classes of %j as %s', (classNames, expected) => {
    expect(findCheck(createPlan([sources.tall], classNames), 'requiredClass')?.status).toBe(expected);
  });

  it.each([
    [10, 'iphone-6-3', 'pass'],
    [11, 'iphone-6-3', 'warning'],
    [8, 'play-phone', 'pass'],
    [9, 'play-phone', 'warning'],
  ])('checks %i screenshots for %s as %s', (count, className, expected) => {
    expect(findCheck(createPlan(Array(count).fill(sources.tall), [className]), 'count').status).toBe(expected);
  });

  it('warns about a Google Play size above 2:1', () => {
    const template = createCustomTemplate({
      kitType: 'screenshot',
      platform: 'googlePlay',
      sizes: [{ filename: 'a.png', widthPx: 1080, heightPx: 2400 }],
    });

    const plan = createPlan([sources.tall], [], { templateIds: [template.id] }, [template]);

    expect(findCheck(plan, 'playSize').message).toMatch(/rejects 1080\s×\s2400/);
  });
});
