import { createPickedFile, drawIllustration, drawImage, drawRing, drawSolid } from '@test/support/input-images';
import { Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();

it.each([
  ['a ring on transparency', 'transparentLogo', () => drawRing('black')],
  ['a ring on blue', 'logoOnColor', () => drawRing('white', 'blue')],
  ['an icon with rounded corners', 'fullBleed', () => drawImage('<rect width="1024" height="1024" rx="229"/>')],
  ['a disc that touches the border', 'transparentLogo', () => drawImage('<circle cx="512" cy="512" r="512"/>')],
  ['a gradient', 'fullBleed', () => drawIllustration()],
  ['a solid color', 'fullBleed', () => drawSolid('red')],
  ['a fully transparent image', 'fullBleed', () => drawImage('')],
])('classifies %s as %s', async (_, expected, draw) => {
  const source = await pipeline.importSource(draw());

  expect(source.artwork.kind).toBe(expected);
});

it('finds the flat background of a logo saved as JPEG', async () => {
  const jpeg = await drawRing('navy', 'white').jpeg({ quality: 70 }).toBuffer();

  const source = await pipeline.importSource(createPickedFile('logo.jpg', jpeg));

  expect(source).toMatchObject({ edgeColor: '#FFFFFF', artwork: { kind: 'logoOnColor' } });
});

it('measures the bounds and the radius of an off-center logo', async () => {
  const { artwork } = await pipeline.importSource(drawImage('<rect x="100" y="200" width="300" height="400"/>'));

  expect(artwork).toMatchObject({ bounds: { x: 100, y: 200, width: 300, height: 400 }, radius: 250 });
});

it('samples exact colors for the palette, most frequent first', async () => {
  const source = await pipeline.importSource(drawRing('#EB6F93', '#4F14BC'));

  expect(source.palette.slice(0, 2)).toEqual(['#4F14BC', '#EB6F93']);
});
