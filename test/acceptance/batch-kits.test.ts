import { fireEvent, screen } from '@testing-library/react-native';

import { exportZip, getControl, launchKit, press, typeText } from '@test/support/app-driver';
import { createPngFile, drawSolid } from '@test/support/input-images';

it('10. Dark variant entries', async () => {
  const files = [
    await createPngFile(drawSolid('white', 72), 'logo.png'),
    await createPngFile(drawSolid('black', 72), 'logo-dark.png'),
  ];
  const services = await launchKit('Image Assets', files);

  const zip = await exportZip(services);

  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  expect(zip.readJson('logo.imageset/Contents.json').images).toEqual([
    { idiom: 'universal', scale: '1x', filename: 'logo.png' },
    { idiom: 'universal', scale: '1x', filename: 'logo-dark.png', appearances },
    { idiom: 'universal', scale: '2x', filename: 'logo@2x.png' },
    { idiom: 'universal', scale: '2x', filename: 'logo-dark@2x.png', appearances },
    { idiom: 'universal', scale: '3x', filename: 'logo@3x.png' },
    { idiom: 'universal', scale: '3x', filename: 'logo-dark@3x.png', appearances },
  ]);
  expect((await zip.readImage('logo.imageset/logo-dark@2x.png')).getPixel(24, 24)).toEqual([0, 0, 0, 255]);
});

it('11. Crop to opaque', async () => {
  const services = await launchKit('Effect Text');
  await typeText('Text', 'Level up!\nGame over');
  await press('Crop to opaque pixels', 'switch');

  const zip = await exportZip(services);

  expect(zip.paths).toEqual(['Title/01-level-up.png', 'Title/02-game-over.png']);
  for (const image of await zip.readImages()) {
    expect(image.measure()).toMatchObject({ left: 0, top: 0, width: image.width, height: image.height });
  }
});

it('12. Cancel export', async () => {
  const file = await createPngFile(drawSolid('teal', 1290, 2796));
  const services = await launchKit('Screenshots', Array(6).fill(file));
  await press('Export');
  // press() would wait in act() until the export has finished.
  fireEvent.press(getControl('Export 12 files'), { timeStamp: 0 });
  await screen.findAllByText(/^[1-4] of 6$/);

  await press('Cancel');

  expect(await screen.findByText('Export cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share zip' })).not.toBeOnTheScreen();
  expect(services.fileStore.listPaths('cache')).toEqual([]);
});
