import { drawIllustration, drawImage, drawRing, drawSolid } from '@test/support/input-images';
import { findCheck, findOutput, listPaths, Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();
const templateIds = [
  'icon-ios-appearances',
  'icon-macos-rounded',
  'icon-android',
  'icon-android-notification',
  'icon-google-play',
  'icon-web',
  'icon-expo',
];

const FOREGROUND = 'xxxhdpi/ic_launcher_foreground.png';
const MONOCHROME = 'xxxhdpi/ic_launcher_monochrome.png';
const NOTIFICATION = 'xxxhdpi/ic_notification.png';

const RING_LOGOS = [
  ['black on transparency', () => drawRing('black')],
  ['white on transparency', () => drawRing('white')],
  ['navy on white', () => drawRing('navy', 'white')],
  ['white on blue', () => drawRing('white', 'blue')],
];

const drawSquareLogo = () => drawImage('<rect x="40" y="60" width="900" height="900" fill="red"/>');
const getLuma = ([r, g, b]) => 0.299 * r + 0.587 * g + 0.114 * b;

async function renderVariant(input, pathSuffix, job = {}) {
  return pipeline.renderOutput(await pipeline.planIcons(input, { templateIds, ...job }), pathSuffix);
}

describe('iOS appearances', () => {
  it('writes the default appearance of a transparent logo without alpha', async () => {
    expect((await renderVariant(drawRing('red'), 'icon-1024.png')).colorType).toBe(2);
  });

  it.each(RING_LOGOS)('draws %s as a light logo on transparency when dark', async (_, draw) => {
    const image = await renderVariant(draw(), 'icon-1024-dark.png');

    expect([image.getPixel(0, 0)[3], image.getPixel(512, 212)[3]]).toEqual([0, 255]);
    expect(getLuma(image.getPixel(512, 212))).toBeGreaterThan(160);
  });

  it('keeps a bright logo’s color when dark', async () => {
    expect((await renderVariant(drawRing('#EB6F93'), 'icon-1024-dark.png')).getPixel(512, 212)).toEqual([
      235, 111, 147, 255,
    ]);
  });

  it('leaves no fringe of the removed background when dark', async () => {
    const image = await renderVariant(drawRing('#E02020', 'white'), 'icon-1024-dark.png');

    expect(image.measure((r, green, b, alpha) => alpha > 32 && green > 70).count).toBe(0);
  });

  it('uses the dark source unchanged', async () => {
    const darkSource = await pipeline.importSource(drawSolid('#102030'));

    const image = await renderVariant(drawRing('red'), 'icon-1024-dark.png', { darkSource });

    expect(image.getPixel(512, 212)).toEqual([16, 32, 48, 255]);
  });

  it.each([...RING_LOGOS, ['an illustration', drawIllustration]])(
    'tints %s as opaque gray that spans black to white',
    async (_, draw) => {
      const image = await renderVariant(draw(), 'icon-1024-tinted.png');

      expect(image.colorType).toBe(2);
      expect(image.measure((r, g, b) => r !== g || g !== b).count).toBe(0);
      expect(Math.min(image.measure((r) => r > 230).count, image.measure((r) => r < 25).count)).toBeGreaterThan(40_000);
    },
  );
});

describe('adaptive layers', () => {
  it('keeps a square logo within radius 132 of the 432 px foreground', async () => {
    const { radius } = (await renderVariant(drawSquareLogo(), FOREGROUND)).measure();

    expect(radius).toBeLessThanOrEqual(132);
    expect(radius).toBeGreaterThan(110);
  });

  it('applies the user’s scale on top of the fit', async () => {
    const fitted = (await renderVariant(drawSquareLogo(), FOREGROUND)).measure();

    const halved = (await renderVariant(drawSquareLogo(), FOREGROUND, { scale: 0.5 })).measure();

    expect(halved.width / fitted.width).toBeCloseTo(0.5, 1);
  });

  it('covers the whole layer with a non-square illustration', async () => {
    const image = await renderVariant(drawIllustration().resize(900, 500), FOREGROUND);

    expect(image.measure((r, g, b, alpha) => alpha < 255).count).toBe(0);
  });

  it.each([
    ['a logo’s own color', () => drawRing('white', '#2450F0'), [36, 80, 240, 255]],
    ['a dark color behind a white logo', () => drawRing('white'), [28, 29, 34, 255]],
  ])('uses %s as the background', async (_, draw, expected) => {
    expect((await renderVariant(draw(), 'mdpi/ic_launcher_background.png')).getPixel(5, 5)).toEqual(expected);
  });
});

describe('silhouettes', () => {
  describe.each([MONOCHROME, NOTIFICATION])('%s', (path) => {
    it.each(RING_LOGOS)('is a white ring for %s', async (_, draw) => {
      const image = await renderVariant(draw(), path);

      const { count, width } = image.measure((r, g, b, alpha) => alpha > 127);
      expect(count / width ** 2).toBeCloseTo(0.436, 1);
      expect(image.measure((r, g, b, alpha) => alpha > 16 && Math.min(r, g, b) < 250).count).toBe(0);
    });
  });

  it('cuts the glyph out of a solid badge', async () => {
    const badge = drawImage(
      '<rect x="100" y="100" width="824" height="824" rx="180" fill="blue"/><circle cx="512" cy="512" r="200" fill="white"/>',
    );

    const image = await renderVariant(badge, NOTIFICATION);

    expect([image.getPixel(48, 48)[3], image.getPixel(48, 14)[3]]).toEqual([0, 255]);
  });

  it('leaves out every silhouette file and reference for an illustration', async () => {
    const plan = await pipeline.planIcons(drawIllustration(), { templateIds });

    const references = ['ic_launcher.xml', 'app.json'].map((path) => findOutput(plan, path).content);
    expect([...listPaths(plan), ...references].join()).not.toMatch(/monochrome|notification/);
    expect(findCheck(plan, 'silhouette').message).toMatch(/left out/);
  });

  it('draws the monochrome source for an illustration', async () => {
    const monochromeSource = await pipeline.importSource(drawRing('black'));

    const image = await renderVariant(drawIllustration(), MONOCHROME, { monochromeSource });

    expect([image.getPixel(216, 216)[3], image.getPixel(216, 120)[3]]).toEqual([0, 255]);
  });
});

it('spans pixels 100 to 923 with the macOS Rounded body', async () => {
  const image = await renderVariant(drawIllustration(), 'mac-512@2x.png');

  expect(image.measure((r, g, b, alpha) => alpha === 255)).toMatchObject({
    left: 100,
    top: 100,
    right: 923,
    bottom: 923,
  });
});

it('draws a shadow below the macOS Rounded body', async () => {
  const image = await renderVariant(drawIllustration(), 'mac-512@2x.png');

  expect(image.getPixel(512, 927)[3]).toBeGreaterThan(50);
});

it('keeps a logo inside the maskable icon’s safe circle', async () => {
  const image = await renderVariant(drawSquareLogo(), 'icon-maskable-512.png');

  expect(image.measure((r, green) => green < 250).radius).toBeLessThanOrEqual(204.8);
});

it('writes the Play icon as a full square in opaque RGBA, even with corners chosen', async () => {
  const image = await renderVariant(drawRing('red'), 'Google Play/icon.png', { cornerStyle: 'ios7' });

  expect([image.width, image.colorType, image.measure((r, g, b, alpha) => alpha < 255).count]).toEqual([512, 6, 0]);
});

it('writes the feature graphic at 1024 × 500 without alpha', async () => {
  expect(await renderVariant(drawIllustration(), 'featureGraphic.png')).toMatchObject({
    width: 1024,
    height: 500,
    colorType: 2,
  });
});
