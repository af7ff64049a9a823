import { screen } from '@testing-library/react-native';

import {
  createServicesWithTemplates,
  exportZip,
  launchKit,
  press,
  shareZip,
  toggleTemplates,
} from '@test/support/app-driver';
import { readFixture } from '@test/support/input-images';
import { createCustomTemplate } from '@test/support/pipeline';

it('4. Icon export with Contents.json', async () => {
  const services = await launchKit('Icon', [readFixture('icon.png')]);

  const zip = await exportZip(services);

  const listedPaths = zip
    .readJson('AppIcon.appiconset/Contents.json')
    .images.map(({ filename }) => `AppIcon.appiconset/${filename}`);
  const images = await Promise.all(listedPaths.map((path) => zip.readImage(path)));
  expect(zip.pngPaths).toEqual([...listedPaths].sort());
  expect(images.map((image) => image.width)).toEqual([
    40, 60, 58, 87, 80, 120, 120, 180, 20, 40, 29, 58, 40, 80, 76, 152, 167, 1024,
  ]);
});

it('5. Custom template has no Contents.json', async () => {
  const services = await launchKit(
    'Icon',
    [readFixture('icon.png')],
    createServicesWithTemplates([createCustomTemplate()]),
  );
  await toggleTemplates(['Custom']);

  await press('Export');
  expect(screen.getByText('Contents.json not included')).toBeOnTheScreen();
  await press('Export 19 files');

  const zip = await shareZip(services);
  expect(zip.paths).toContain('Custom/icon-40.png');
  expect(zip.paths).toEqual(zip.pngPaths);
});

it('6. Background color removes alpha', async () => {
  const services = await launchKit('Icon', [readFixture('icon.png')]);
  await toggleTemplates(['macOS']);
  await press('Background: #FFFFFF', 'radio');

  const images = await (await exportZip(services)).readImages();

  expect(images.map((image) => image.colorType)).toEqual(Array(28).fill(2));
});

it('7. Corner warning', async () => {
  const services = await launchKit('Icon', [readFixture('icon.png')]);

  await press('iOS 7', 'radio');

  expect(screen.getByRole('alert', { name: /App Store rejects an icon with transparent corners/ })).toBeOnTheScreen();
  expect((await exportZip(services)).pngPaths).toHaveLength(18);
});
