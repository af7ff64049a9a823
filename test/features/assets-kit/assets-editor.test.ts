import { screen } from '@testing-library/react-native';

import { getControl, launchKit, press, readStoredData, restartApp, typeText } from '@test/support/app-driver';
import { createPngFile, drawSolid } from '@test/support/input-images';

async function launchWithSet() {
  return launchKit('Image Assets', [await createPngFile(drawSolid('teal', 120, 60), 'banner.png')]);
}

it('shows what a new set lacks and blocks Export', async () => {
  await launchWithSet();

  await press('New set');

  expect(screen.getByText('Give this set a name. Pick a light image.')).toBeOnTheScreen();
  expect(getControl('Export')).toBeDisabled();
});

it('follows the source’s aspect ratio when the width is typed', async () => {
  await launchWithSet();

  await press('Base size: 40 × 20 points');
  await typeText('Width', '30');
  await press('Save');

  expect(await screen.findByText('30 × 15')).toBeOnTheScreen();
});

it('takes a preset exactly once the aspect ratio is unlocked', async () => {
  await launchWithSet();

  await press(/^Base size/);
  await press('Keep the image’s proportions', 'switch');
  await press('Tab bar', 'radio');
  await press('Save');

  expect(await screen.findByText('25 × 25')).toBeOnTheScreen();
});

it('restores a deleted set with Undo', async () => {
  await launchWithSet();
  await press('Delete banner');
  expect(screen.getByText('Pick an image')).toBeOnTheScreen();

  await press('Undo');

  expect(getControl('Rename banner')).toBeOnTheScreen();
});

it('refuses a selection of 201 sets before reading any file', async () => {
  const readBytes = jest.fn();

  await launchKit(
    'Image Assets',
    Array.from({ length: 201 }, (_, index) => ({ name: `${index}.png`, byteCount: 1, readBytes })),
  );

  expect(screen.getByRole('alert', { name: /up to 200 sets/ })).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('mounts only the first cards of 200 sets', async () => {
  const services = await launchWithSet();
  const [set] = readStoredData(services, 'jobs.assets').sets;
  const sets = Array.from({ length: 200 }, (_, index) => ({ ...set, id: `${index}`, name: `set-${index}` }));
  services.keyValueStore.items['jobs.assets'] = JSON.stringify({ version: 1, data: { sets } });

  await restartApp(services);
  await press('Image Assets');

  expect(screen.getByText('200 sets · 600 images')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Rename/ }).length).toBeLessThan(20);
});
