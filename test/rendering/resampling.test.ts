import { meanBy, range } from 'es-toolkit';
import sharp from 'sharp';

import { drawIllustration, drawRing, drawSolid, readFixtureBytes } from '@test/support/input-images';
import { Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();

async function resizeWithLanczos(image, side) {
  const png = await image.png().toBuffer();
  return sharp(png).resize(side).raw().toBuffer();
}

/** Compares the red channel of one row, so that flat areas do not raise the result. */
function getMiddleRowPsnr(pixels, expected, side) {
  const offsets = range(side).map((x) => 4 * ((side / 2) * side + x));
  return 10 * Math.log10(255 ** 2 / meanBy(offsets, (offset) => (pixels[offset] - expected[offset]) ** 2));
}

describe('a source of the output size', () => {
  it('keeps every pixel', async () => {
    const plan = await pipeline.planIcons(drawIllustration().removeAlpha());

    const { pixels } = await pipeline.renderOutput(plan, 'icon-1024.png');

    expect(pixels.equals(await drawIllustration().raw().toBuffer())).toBe(true);
  });

  it('gains an alpha channel where the platform requires one', async () => {
    const plan = await pipeline.planIcons(drawSolid('red', 512), { templateIds: ['icon-google-play'] });

    expect((await pipeline.renderOutput(plan, '/icon.png')).colorType).toBe(6);
  });

  it('shows the background through its transparent pixels', async () => {
    const image = await pipeline.renderIcon(drawRing('red'), { backgroundColor: '#0000FF' });

    expect(image.getPixel(0, 0)).toEqual([0, 0, 255, 255]);
  });
});

it('stays above 40 dB against Lanczos3 at the size of a screen', async () => {
  const side = 2048;
  const drawSource = () => drawRing('black', 'white').resize(2400);
  const expected = await resizeWithLanczos(drawSource(), side);

  const { pixels } = await pipeline.renderIcon(drawSource(), {}, side);

  expect(getMiddleRowPsnr(pixels, expected, side)).toBeGreaterThan(40);
});

it('stays above 40 dB against Lanczos3 at a small size that a halving also has', async () => {
  const side = 16;
  const readSource = () => sharp(readFixtureBytes('icon.png')).flatten().ensureAlpha();
  const expected = await resizeWithLanczos(readSource(), side);

  const { pixels } = await pipeline.renderIcon(readSource(), {}, side);

  expect(getMiddleRowPsnr(pixels, expected, side)).toBeGreaterThan(40);
});
