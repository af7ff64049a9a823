import { drawImage, drawSolid, readFixture } from '@test/support/input-images';
import { findCheck, Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();
const isOpaque = (r, g, b, alpha) => alpha > 127;

describe('alpha', () => {
  it('writes an enlarged opaque source as color type 2 without tRNS', async () => {
    const image = await pipeline.renderOutput(await pipeline.planIcons(drawSolid('red', 512)), 'icon-1024.png');

    expect([image.colorType, image.png.includes('tRNS')]).toEqual([2, false]);
  });

  it('reports that a 512 px source is enlarged', async () => {
    const plan = await pipeline.planIcons(drawSolid('red', 512));

    expect(findCheck(plan, 'enlargement')).toMatchObject({
      status: 'notice',
      message: expect.stringMatching(/is enlarged for 1 image/),
    });
  });

  it.each([
    ['icon-ios', 'icon-1024.png'],
    ['icon-watchos', 'watch-24@2x.png'],
    ['icon-imessage', 'message-60x45@2x.png'],
    ['icon-imessage-host', 'host-29@2x.png'],
  ])('drops an alpha channel that is 255 everywhere for %s', async (templateId, filename) => {
    const plan = await pipeline.planIcons(drawSolid('red').ensureAlpha(), { templateIds: [templateId] });

    expect((await pipeline.renderOutput(plan, filename)).colorType).toBe(2);
  });

  it.each([
    ['icon-ios', 'icon-60@2x.png', [255, 255, 255, 255]],
    ['icon-macos', 'mac-128.png', [0, 0, 0, 0]],
  ])('writes transparency for %s (%s) as %j', async (templateId, filename, expected) => {
    const plan = await pipeline.planIcons(readFixture('white_disc.png'), { templateIds: [templateId] });

    expect((await pipeline.renderOutput(plan, filename)).getPixel(0, 0)).toEqual(expected);
  });

  it('keeps alpha when corners are applied over a background', async () => {
    const image = await pipeline.renderIcon(drawSolid('red'), { backgroundColor: '#FFFFFF', cornerStyle: 'ios6' }, 120);

    expect([image.colorType, image.getPixel(0, 0)[3]]).toEqual([6, 0]);
  });
});

describe('resampling', () => {
  it.each([29, 87, 167])('averages 1 px stripes to gray at %i px', async (side) => {
    const image = await pipeline.renderIcon(readFixture('stripes.png'), {}, side);

    const values = Array.from({ length: side - 4 }, (_, index) => image.getPixel(index + 2, 14)[0]);
    expect(Math.min(...values)).toBeGreaterThanOrEqual(120);
    expect(Math.max(...values)).toBeLessThanOrEqual(135);
  });

  it.each([32, 120, 600])('keeps the edge of a white disc white at %i px', async (side) => {
    const image = await pipeline.renderIcon(readFixture('white_disc.png'), {}, side);

    expect(image.measure((r, g, b, alpha) => alpha >= 16 && Math.min(r, g, b) < 250).count).toBe(0);
  });

  it.each([20, 87, 1024])('keeps the background and a solid source exact at %i px', async (side) => {
    const image = await pipeline.renderIcon(drawSolid('#EB6F93'), { backgroundColor: '#4F14BC', scale: 0.5 }, side);

    expect(image.getPixel(0, 0)).toEqual([79, 20, 188, 255]);
    expect(image.getPixel(side >> 1, side >> 1)).toEqual([235, 111, 147, 255]);
  });

  it.each([
    [1, 1, 'fit'],
    [1, 8192, 'fill'],
    [1, 8192, 'stretch'],
  ])('fills the icon from a %i × %i source with %s', async (width, height, resizeMode) => {
    const image = await pipeline.renderIcon(drawSolid('red', width, height), { resizeMode }, 60);

    expect(image.measure((red, g, b, alpha) => red === 255 && alpha === 255).count).toBe(3600);
  });
});

describe('placement', () => {
  const drawWideSource = () =>
    drawImage(
      '<rect width="400" height="200" fill="blue"/><rect x="150" y="50" width="100" height="100" fill="red"/>',
      400,
      200,
    );

  it.each([
    [{ resizeMode: 'fit' }, { left: 75, top: 75, width: 50, height: 50 }],
    [{ resizeMode: 'fill' }, { left: 50, top: 50, width: 100, height: 100 }],
    [{ resizeMode: 'stretch' }, { left: 75, top: 50, width: 50, height: 100 }],
    [{ scale: 2 }, { left: 50, top: 50, width: 100, height: 100 }],
    [
      { offsetX: 0.25, offsetY: -0.1 },
      { left: 125, top: 55, width: 50, height: 50 },
    ],
    [
      { resizeMode: 'stretch', rotationDeg: 90 },
      { left: 50, top: 75, width: 100, height: 50 },
    ],
  ])('places the source for %j', async (job, expected) => {
    const image = await pipeline.renderIcon(drawWideSource(), job, 200);

    expect(image.measure((red) => red > 127)).toMatchObject(expected);
  });

  it('centers a logo with uneven margins for "Fit artwork"', async () => {
    const image = await pipeline.renderIcon(
      drawImage('<rect x="40" y="600" width="400" height="100"/>'),
      { fitsArtwork: true },
      200,
    );

    expect(image.measure(isOpaque)).toMatchObject({ left: 28, right: 171, top: 82, bottom: 117 });
  });

  it('draws a gradient background from top to bottom', async () => {
    const image = await pipeline.renderIcon(drawImage(''), {
      backgroundColor: '#FF0000',
      backgroundEndColor: '#0000FF',
    });

    expect([image.getPixel(9, 0), image.getPixel(9, 1023)]).toEqual([
      [255, 0, 0, 255],
      [0, 0, 255, 255],
    ]);
  });
});

describe('corners', () => {
  it.each([
    ['ios6', 53, 0.9736],
    ['ios7', 67, 0.9549],
  ])('gives %s its diagonal crossing and area', async (cornerStyle, crossing, area) => {
    const image = await pipeline.renderIcon(drawSolid('red'), { cornerStyle });

    expect([image.getPixel(crossing - 2, crossing - 2)[3], image.getPixel(crossing + 1, crossing + 1)[3]]).toEqual([
      0, 255,
    ]);
    expect(image.measure(isOpaque).count / 1024 ** 2).toBeCloseTo(area, 3);
  });

  it('insets the iOS 7 curve by 2 px where a circular arc would meet the edge', async () => {
    const image = await pipeline.renderIcon(drawSolid('red'), { cornerStyle: 'ios7' });

    expect([image.getPixel(229, 1)[3], image.getPixel(229, 3)[3]]).toEqual([0, 255]);
  });

  it('shows no background along the curve of an opaque source', async () => {
    const image = await pipeline.renderIcon(
      drawSolid('black'),
      { cornerStyle: 'ios7', backgroundColor: '#FFFFFF' },
      180,
    );

    expect(image.measure((red, g, b, alpha) => alpha > 0 && red > 0).count).toBe(0);
  });
});

describe.each(['gloss', 'vignette', 'border', 'beta', 'dev', 'shine', 'spotlight'])('the %s mask', (maskId) => {
  const renderDisc = (job) =>
    pipeline.renderIcon(drawImage('<circle cx="128" cy="128" r="124" fill="teal"/>', 256), job, 128);

  it('changes the colors', async () => {
    const [plain, masked] = [await renderDisc({}), await renderDisc({ maskId })];

    expect(masked.pixels.equals(plain.pixels)).toBe(false);
  });

  it('leaves every alpha value unchanged', async () => {
    const [plain, masked] = [await renderDisc({}), await renderDisc({ maskId })];

    expect(masked.listPixels().map((pixel) => pixel[3])).toEqual(plain.listPixels().map((pixel) => pixel[3]));
  });
});
