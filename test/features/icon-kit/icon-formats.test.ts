import { drawRing } from '@test/support/input-images';
import { decodePng } from '@test/support/output-files';
import { findOutput, listPaths, parseOutput, Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();

function planTemplates(templateIds, job = {}) {
  return pipeline.planIcons(drawRing('tomato'), { templateIds, ...job });
}

/** Returns each slot's values in key order, without its filename, followed by the file's pixel size. */
function describeSlots(plan) {
  return parseOutput(plan, 'Contents.json').images.map(({ filename, ...slot }) => {
    const { width, height } = findOutput(plan, `/${filename}`).scene;
    return `${Object.values(slot).join(' ')} = ${width}x${height}`;
  });
}

describe('Contents.json', () => {
  it('has the iOS rows in Xcode’s order', async () => {
    expect(describeSlots(await planTemplates(['icon-ios']))).toEqual([
      'iphone 2x 20x20 = 40x40',
      'iphone 3x 20x20 = 60x60',
      'iphone 2x 29x29 = 58x58',
      'iphone 3x 29x29 = 87x87',
      'iphone 2x 40x40 = 80x80',
      'iphone 3x 40x40 = 120x120',
      'iphone 2x 60x60 = 120x120',
      'iphone 3x 60x60 = 180x180',
      'ipad 1x 20x20 = 20x20',
      'ipad 2x 20x20 = 40x40',
      'ipad 1x 29x29 = 29x29',
      'ipad 2x 29x29 = 58x58',
      'ipad 1x 40x40 = 40x40',
      'ipad 2x 40x40 = 80x80',
      'ipad 1x 76x76 = 76x76',
      'ipad 2x 76x76 = 152x152',
      'ipad 2x 83.5x83.5 = 167x167',
      'ios-marketing 1x 1024x1024 = 1024x1024',
    ]);
  });

  it('has the macOS rows', async () => {
    expect(describeSlots(await planTemplates(['icon-macos']))).toEqual([
      'mac 1x 16x16 = 16x16',
      'mac 2x 16x16 = 32x32',
      'mac 1x 32x32 = 32x32',
      'mac 2x 32x32 = 64x64',
      'mac 1x 128x128 = 128x128',
      'mac 2x 128x128 = 256x256',
      'mac 1x 256x256 = 256x256',
      'mac 2x 256x256 = 512x512',
      'mac 1x 512x512 = 512x512',
      'mac 2x 512x512 = 1024x1024',
    ]);
  });

  it('has the watchOS rows', async () => {
    expect(describeSlots(await planTemplates(['icon-watchos']))).toEqual([
      'watch notificationCenter 2x 24x24 38mm = 48x48',
      'watch notificationCenter 2x 27.5x27.5 42mm = 55x55',
      'watch companionSettings 2x 29x29 = 58x58',
      'watch companionSettings 3x 29x29 = 87x87',
      'watch notificationCenter 2x 33x33 45mm = 66x66',
      'watch appLauncher 2x 40x40 38mm = 80x80',
      'watch appLauncher 2x 44x44 40mm = 88x88',
      'watch appLauncher 2x 46x46 41mm = 92x92',
      'watch appLauncher 2x 50x50 44mm = 100x100',
      'watch appLauncher 2x 51x51 45mm = 102x102',
      'watch appLauncher 2x 54x54 49mm = 108x108',
      'watch quickLook 2x 86x86 38mm = 172x172',
      'watch quickLook 2x 98x98 42mm = 196x196',
      'watch quickLook 2x 108x108 44mm = 216x216',
      'watch quickLook 2x 117x117 45mm = 234x234',
      'watch quickLook 2x 129x129 49mm = 258x258',
      'watch-marketing 1x 1024x1024 = 1024x1024',
    ]);
  });

  it('merges both iMessage templates into the 13 rows of one stickers icon set', async () => {
    const plan = await planTemplates(['icon-imessage', 'icon-imessage-host']);

    expect(findOutput(plan, 'Contents.json').path).toBe('iMessage App Icon.stickersiconset/Contents.json');
    expect(describeSlots(plan)).toEqual([
      'iphone 2x 29x29 = 58x58',
      'iphone 3x 29x29 = 87x87',
      'iphone 2x 60x45 = 120x90',
      'iphone 3x 60x45 = 180x135',
      'ipad 2x 29x29 = 58x58',
      'ipad 2x 67x50 = 134x100',
      'ipad 2x 74x55 = 148x110',
      'ios-marketing 1x 1024x1024 = 1024x1024',
      'universal ios 2x 27x20 = 54x40',
      'universal ios 3x 27x20 = 81x60',
      'universal ios 2x 32x24 = 64x48',
      'universal ios 3x 32x24 = 96x72',
      'ios-marketing ios 1x 1024x768 = 1024x768',
    ]);
  });

  it('lists three iMessage (Host) files in four rows', async () => {
    const { images } = parseOutput(await planTemplates(['icon-imessage-host']), 'Contents.json');

    expect(images.map((image) => image.filename)).toEqual([
      'host-29@2x.png',
      'host-29@3x.png',
      'host-29@2x.png',
      'host-1024.png',
    ]);
  });

  it('names exactly the files of a merged set', async () => {
    const plan = await planTemplates(['icon-ios', 'icon-carplay', 'icon-macos', 'icon-watchos']);

    const filenames = [...parseOutput(plan, 'Contents.json').images.map((image) => image.filename), 'Contents.json'];
    expect(listPaths(plan).sort()).toEqual(filenames.map((filename) => `AppIcon.appiconset/${filename}`).sort());
  });

  it('lists no slot twice in a merged set', async () => {
    const slots = describeSlots(await planTemplates(['icon-ios', 'icon-carplay', 'icon-macos', 'icon-watchos']));

    expect([slots.length, new Set(slots).size]).toEqual([47, 47]);
  });

  it('has three appearances and no scale in the single-size set', async () => {
    const slot = { idiom: 'universal', platform: 'ios', size: '1024x1024' };

    expect(parseOutput(await planTemplates(['icon-ios-appearances']), 'Contents.json').images).toEqual([
      { ...slot, filename: 'icon-1024.png' },
      { ...slot, filename: 'icon-1024-dark.png', appearances: [{ appearance: 'luminosity', value: 'dark' }] },
      { ...slot, filename: 'icon-1024-tinted.png', appearances: [{ appearance: 'luminosity', value: 'tinted' }] },
    ]);
  });
});

it('writes the legacy Android icon in five densities', async () => {
  const plan = await planTemplates(['icon-android']);

  const sides = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(
    (density) => findOutput(plan, `Android/res/mipmap-${density}/ic_launcher.png`).scene.width,
  );
  expect(sides).toEqual([48, 72, 96, 144, 192]);
});

it.each([
  ['icon-android', 'ic_launcher.xml', /@mipmap\/(\w+)/g, (name) => `Android/res/mipmap-mdpi/${name}.png`, 3],
  ['icon-expo', 'app.json', /"\.\/([^"]+)"/g, (name) => `Expo/${name}`, 8],
  ['icon-web', 'site.webmanifest', /"src": "([^"]+)"/g, (name) => `Web/${name}`, 4],
  ['icon-web', 'head.html', /href="\/([^"]+)"/g, (name) => `Web/${name}`, 3],
])('%s: %s refers only to exported files', async (templateId, filename, pattern, getPath, expectedCount) => {
  const plan = await planTemplates([templateId]);

  const paths = [...findOutput(plan, filename).content.matchAll(pattern)].map(([, name]) => getPath(name));
  expect(paths).toHaveLength(expectedCount);
  expect(listPaths(plan)).toEqual(expect.arrayContaining(paths));
});

describe('Liquid Glass', () => {
  it('has one PNG layer over the background color', async () => {
    const plan = await planTemplates(['icon-liquid-glass'], { backgroundColor: '#FF0033' });

    expect(listPaths(plan)).toEqual(['AppIcon.icon/Assets/artwork.png', 'AppIcon.icon/icon.json']);
    expect(parseOutput(plan, 'icon.json')).toMatchObject({
      'fill-specializations': [
        { value: { solid: 'srgb:1.00000,0.00000,0.20000,1.00000' } },
        { appearance: 'dark', value: 'system-dark' },
      ],
      groups: [{ layers: [{ 'image-name': 'artwork.png', name: 'artwork' }] }],
      'supported-platforms': { squares: 'shared' },
    });
  });

  it('keeps a light fill behind a black logo in the dark appearance', async () => {
    const plan = await pipeline.planIcons(drawRing('black'), { templateIds: ['icon-liquid-glass'] });

    expect(parseOutput(plan, 'icon.json')['fill-specializations'][1].value).toEqual({
      solid: 'srgb:1.00000,1.00000,1.00000,1.00000',
    });
  });
});

it.each([
  ['icon-windows', 'Windows/app.ico', [16, 24, 32, 48, 64, 256]],
  ['icon-web', 'Web/favicon.ico', [16, 32, 48]],
])('%s: %s holds RGBA PNGs of %j px', async (templateId, path, sides) => {
  const ico = (await pipeline.exportZip(await planTemplates([templateId], { backgroundColor: '#FFFFFF' }))).readBytes(
    path,
  );

  expect([ico.readUInt16LE(2), ico.readUInt16LE(4)]).toEqual([1, sides.length]);
  for (const [index, side] of sides.entries()) {
    const entry = ico.subarray(6 + 16 * index);
    const image = await decodePng(ico.subarray(entry.readUInt32LE(12)).subarray(0, entry.readUInt32LE(8)));
    expect([entry[0] || 256, image.width, image.colorType]).toEqual([side, side, 6]);
  }
});

it('fills each ICNS slot with a PNG of its size', async () => {
  const icns = (await pipeline.exportZip(await planTemplates(['icon-macos-rounded']))).readBytes('macOS/AppIcon.icns');

  const sidesByType = {};
  for (let offset = 8; offset < icns.length; offset += icns.readUInt32BE(offset + 4)) {
    const image = await decodePng(icns.subarray(offset + 8, offset + icns.readUInt32BE(offset + 4)));
    sidesByType[icns.toString('latin1', offset, offset + 4)] = image.width;
  }
  expect([icns.toString('latin1', 0, 4), icns.readUInt32BE(4)]).toEqual(['icns', icns.length]);
  expect(sidesByType).toEqual({
    ic11: 32,
    ic12: 64,
    ic07: 128,
    ic13: 256,
    ic08: 256,
    ic14: 512,
    ic09: 512,
    ic10: 1024,
  });
});
