import { crc32 } from 'node:zlib';
import sharp from 'sharp';

import { importBatch } from '@/features/source-image/services/import-batch';
import { createSourceScene } from '@/features/source-image/source-scene';
import {
  createPickedFile,
  createPngFile,
  drawIllustration,
  drawImage,
  drawSolid,
  readFixture,
  readFixtureBytes,
} from '@test/support/input-images';
import { decodePng, getMaxDifference } from '@test/support/output-files';
import { findCheck, Pipeline } from '@test/support/pipeline';

let pipeline;
beforeEach(() => {
  pipeline = new Pipeline();
});

async function renderSource(input) {
  return pipeline.renderRequest({ scene: createSourceScene(await pipeline.importSource(input)), hasAlpha: true });
}

async function encodeFile(image, name = 'source') {
  return createPickedFile(name, await image.toBuffer());
}

function insertPngChunk(png, type, values) {
  const chunk = Buffer.alloc(12 + 4 * values.length);
  chunk.writeUInt32BE(4 * values.length);
  chunk.write(type, 4);
  values.forEach((value, index) => chunk.writeUInt32BE(value, 8 + 4 * index));
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)]);
}

describe('color', () => {
  it('converts Display P3 to sRGB', async () => {
    const image = await renderSource(readFixture('display_p3.png'));

    expect(getMaxDifference(image.getPixel(512, 512), [233, 60, 26])).toBeLessThanOrEqual(2);
  });

  it('keeps the colors of a PNG that marks sRGB with gAMA and cHRM', async () => {
    const png = insertPngChunk(await drawSolid('#4F14BC', 8).png().toBuffer(), 'gAMA', [45455]);
    const taggedPng = insertPngChunk(png, 'cHRM', [31270, 32900, 64000, 33000, 30000, 60000, 15000, 6000]);

    const image = await renderSource(createPickedFile('tagged.png', taggedPng));

    expect(image.getPixel(4, 4)).toEqual([79, 20, 188, 255]);
  });

  it('reduces 16 bits to 8 within 1', async () => {
    const expected = await decodePng(readFixtureBytes('rgba_16bit.png'));

    const image = await renderSource(readFixture('rgba_16bit.png'));

    expect(image.bitDepth).toBe(8);
    expect(getMaxDifference(image.getPixel(300, 500), expected.getPixel(300, 500))).toBeLessThanOrEqual(1);
  });

  it('keeps the color of a palette PNG and turns its transparent half white', async () => {
    const source = await decodePng(readFixtureBytes('palette_trns.png'));
    const expected = [source.getPixel(100, 100), source.getPixel(900, 900)].map((pixel) =>
      pixel[3] === 0 ? [255, 255, 255, 255] : pixel,
    );

    const image = await pipeline.renderIcon(readFixture('palette_trns.png'), { backgroundColor: '#FFFFFF' });

    expect([image.getPixel(100, 100), image.getPixel(900, 900)]).toEqual(expected);
    expect(expected[0]).not.toEqual(expected[1]);
  });

  it.each([
    ['a grayscale PNG', 'grayscale', (image) => image.toColourspace('b-w').png()],
    ['a grayscale JPEG', 'grayscale', (image) => image.toColourspace('b-w').jpeg()],
    ['a CMYK JPEG', 'CMYK', (image) => image.toColourspace('cmyk').jpeg()],
    ['a Display P3 PNG', 'wide color', (image) => image.withIccProfile('p3').png()],
    ['a Display P3 JPEG', 'wide color', (image) => image.withIccProfile('p3').jpeg()],
    ['a Display P3 WebP', 'wide color', (image) => image.withIccProfile('p3').webp()],
  ])('reports the conversion of %s', async (_, mode, encode) => {
    const plan = await pipeline.planIcons(await encodeFile(encode(drawSolid('tomato', 16))));

    expect(findCheck(plan, 'colorMode').message).toBe(`“source” was converted from ${mode} to sRGB.`);
  });

  it('reports no conversion for an embedded sRGB profile', async () => {
    const plan = await pipeline.planIcons(await encodeFile(drawSolid('tomato', 16).withIccProfile('srgb').png()));

    expect(findCheck(plan, 'colorMode')).toBeUndefined();
  });

  it('converts a CMYK JPEG through its profile', async () => {
    const image = await renderSource(
      await encodeFile(drawSolid('#C86450', 16).withIccProfile('cmyk').jpeg({ quality: 100 })),
    );

    expect(getMaxDifference(image.getPixel(8, 8), [200, 100, 80])).toBeLessThanOrEqual(8);
  });
});

describe('orientation', () => {
  it('puts the red quadrant of exif_6.jpg at the top right of the file', async () => {
    const image = await renderSource(readFixture('exif_6.jpg'));

    expect(image.measure((red) => red > 127)).toMatchObject({ left: 512, top: 0, right: 1023, bottom: 511 });
  });

  it('puts the red quadrant of exif_6.jpg at the top right of the preview', async () => {
    const scene = createSourceScene(await pipeline.importSource(readFixture('exif_6.jpg')));

    const uri = await pipeline.services.imageRenderer.renderThumbnail(
      scene,
      { width: 64, height: 64 },
      new AbortController().signal,
    );

    const image = await decodePng(Buffer.from(uri.split(',')[1], 'base64'));
    expect(image.measure((red) => red > 127)).toMatchObject({ left: 32, top: 0, right: 63, bottom: 31 });
  });

  it.each([2, 3, 4, 5, 6, 7, 8])('applies EXIF orientation %i of a PNG', async (orientation) => {
    const png = await drawImage('<rect width="10" height="4" fill="red"/>', 40, 20)
      .withMetadata({ orientation })
      .png()
      .toBuffer();
    const expected = await decodePng(await sharp(png).autoOrient().png().toBuffer());

    const image = await renderSource(createPickedFile('rotated.png', png));

    expect([image.width, image.measure()]).toEqual([expected.width, expected.measure()]);
  });
});

describe('formats', () => {
  it.each(['jpeg', 'webp', 'avif', 'tiff'])('imports %s content in a file named .png', async (format) => {
    const image = await renderSource(await encodeFile(drawSolid('#EB6F93', 64, 32).toFormat(format), 'source.png'));

    expect([image.width, image.height]).toEqual([64, 32]);
    expect(getMaxDifference(image.getPixel(8, 8), [235, 111, 147])).toBeLessThanOrEqual(3);
  });

  it('passes HEIC to the transcoder under its real extension', async () => {
    pipeline.services.transcodeToPng.mockResolvedValue(new Uint8Array(await drawSolid('red', 64).png().toBuffer()));

    const source = await pipeline.importSource(createPickedFile('photo.jpeg', readFixtureBytes('red.heic')));

    expect(pipeline.services.transcodeToPng).toHaveBeenCalledWith(expect.stringMatching(/\.heic$/));
    expect(await pipeline.services.fileStore.listDirectory('documents/sources')).toEqual([
      source.storedFilename,
      source.previewFilename,
    ]);
  });

  it('exports none of the source’s metadata', async () => {
    const photo = drawSolid('tomato', 64)
      .withExif({ IFD0: { Artist: 'private-name' }, IFD3: { GPSLatitudeRef: 'N' } })
      .withIccProfile('p3')
      .jpeg();

    const { png } = await renderSource(await encodeFile(photo));

    expect(png.toString('latin1')).not.toMatch(/private-name|eXIf|iCCP|tEXt|iTXt|zTXt|tIME/);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', '', /is empty/],
    ['a text file', 'hello, this is not an image', /not an image/],
    ['a PDF', '%PDF-1.7\n1 0 obj', /PDF/],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>', /SVG/],
    ['an SVG without a size', '<?xml version="1.0"?>\n<svg xmlns="http://www.w3.org/2000/svg"></svg>', /SVG/],
  ])('names the cause for %s', async (_, content, expected) => {
    await expect(pipeline.importSource(createPickedFile('icon.png', Buffer.from(content)))).rejects.toThrow(expected);
  });

  it.each(['png', 'jpeg', 'webp'])('refuses a %s that is cut off halfway', async (format) => {
    const bytes = await drawIllustration(256).toFormat(format).toBuffer();

    await expect(pipeline.importSource(createPickedFile('half', bytes.subarray(0, bytes.length >> 1)))).rejects.toThrow(
      /cut off/,
    );
  });

  it('refuses a PNG whose pixel data is damaged', async () => {
    const bytes = await drawIllustration(256).png().toBuffer();
    bytes.fill(0, 1000, 1100);

    await expect(pipeline.importSource(createPickedFile('damaged.png', bytes))).rejects.toThrow(/damaged/);
  });

  it('refuses 12000 × 12000 from its header, without decoding', async () => {
    const png = await drawSolid('red', 8).png().toBuffer();
    png.writeUInt32BE(12000, 16);
    png.writeUInt32BE(12000, 20);
    const inspectImage = jest.spyOn(pipeline.services.imageRenderer, 'inspectImage');

    await expect(pipeline.importSource(createPickedFile('huge.png', png))).rejects.toThrow(/limit is 67 megapixels/);
    expect(inspectImage).not.toHaveBeenCalled();
  });

  it('refuses a file over 100 MB without reading it', async () => {
    const file = { name: 'huge.png', byteCount: 100_000_001, readBytes: jest.fn() };

    await expect(pipeline.importSource(file)).rejects.toThrow(/100 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('names storage as the cause when the copy cannot be written', async () => {
    jest.spyOn(pipeline.services.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(pipeline.importSource(drawSolid('red', 8))).rejects.toThrow(/Free up some storage/);
  });

  it('keeps the other files of a batch and names the refused one', async () => {
    const files = [
      await createPngFile(drawSolid('red', 8), 'a.png'),
      createPickedFile('b.png', Buffer.from('')),
      await createPngFile(drawSolid('red', 8), 'c.png'),
    ];

    const { sources, errorMessage } = await importBatch(files, pipeline.services, { onProgress: jest.fn() });

    expect(sources.map((source) => source.displayName)).toEqual(['a.png', 'c.png']);
    expect(errorMessage).toMatch(/^Skipped “b.png”. This file is empty/);
  });
});
