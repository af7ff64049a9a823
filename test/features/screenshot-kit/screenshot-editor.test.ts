import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getControl,
  launchKit,
  press,
  readStoredData,
  restartApp,
  toggleTemplates,
  typeText,
} from '@test/support/app-driver';
import { createPngFile, drawSolid } from '@test/support/input-images';

async function launchWithScreenshots() {
  return launchKit(
    'Screenshots',
    await Promise.all(['a', 'b', 'c'].map((name) => createPngFile(drawSolid('teal', 129, 280), `${name}.png`))),
  );
}

function listRowNames() {
  return screen
    .getAllByRole('button', { name: /^Screenshot \d+:/ })
    .map((row) => row.props.accessibilityLabel.split(': ')[1]);
}

it('reorders with the screen reader’s move action', async () => {
  await launchWithScreenshots();

  fireEvent(getControl('Screenshot 1: a.png'), 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

  expect(listRowNames()).toEqual(['b.png', 'a.png', 'c.png']);
});

it('restores a removed screenshot to its position with Undo', async () => {
  await launchWithScreenshots();
  await press('Remove b.png');
  expect(listRowNames()).toEqual(['a.png', 'c.png']);

  await press('Undo');

  expect(listRowNames()).toEqual(['a.png', 'b.png', 'c.png']);
});

it('switches from Plain to Caption above when a caption is saved', async () => {
  await launchWithScreenshots();

  await press('Screenshot 1: a.png');
  await typeText('Caption', 'Plan your day');
  await press('Save');

  await waitFor(() => expect(getControl('Layout: Caption above', 'radio')).toBeChecked());
});

it('adds a missing required class from its warning', async () => {
  const services = await launchWithScreenshots();
  await toggleTemplates(['iPhone 6.3"'], 'Choose devices');

  await press('Add required sizes');

  expect(readStoredData(services, 'jobs.screenshot').templateIds).toContain('screenshot-iphone-6-3');
});

it('reads only preview copies while it shows 100 sources', async () => {
  const services = await launchWithScreenshots();
  const job = readStoredData(services, 'jobs.screenshot');
  const screenshots = Array.from({ length: 100 }, (_, index) => ({ ...job.screenshots[index % 3], id: `${index}` }));
  services.keyValueStore.items['jobs.screenshot'] = JSON.stringify({ version: 1, data: { ...job, screenshots } });
  const readFile = jest.spyOn(services.fileStore, 'readFile');

  await restartApp(services);
  await press('Screenshots');

  await waitFor(() => expect(readFile).toHaveBeenCalledTimes(3));
  expect(readFile.mock.calls.flat()).toEqual(Array(3).fill(expect.stringMatching(/-preview\.png$/)));
  expect(listRowNames().length).toBeLessThan(30);
});

it('refuses a selection of 101 screenshots', async () => {
  await launchKit('Screenshots', Array(101).fill({ name: 'a.png' }));

  expect(
    screen.getByRole('alert', { name: 'You can have up to 100 screenshots. These would make 101.' }),
  ).toBeOnTheScreen();
});
