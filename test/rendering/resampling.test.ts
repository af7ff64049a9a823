import { meanBy, range } from 'es-toolkit';
import sharp from 'sharp';

import { drawIllustration, drawRing, drawSolid } from '@test/support/input-images';
import { Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();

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
  const expected = await sharp(await drawSource().png().toBuffer())
    .resize(side)
    .raw()
    .toBuffer();

  const { pixels } = await pipeline.renderIcon(drawSource(), {}, side);

  const middleRowOffsets = range(side).map((x) => 4 * ((side / 2) * side + x));
  const squaredError = meanBy(middleRowOffsets, (offset) => (pixels[offset] - expected[offset]) ** 2);
  expect(10 * Math.log10(255 ** 2 / squaredError)).toBeGreaterThan(40);
});
