import { render, screen } from '@testing-library/react-native';

import { App } from '@/root/app';
import { createTestServices } from '@test/fakes/create-test-services';
import storedItems from '@test/fixtures/stored-data-v1.json';
import { launchApp, launchKit, press } from '@test/support/app-driver';

async function createServicesWithSource(filename) {
  const services = createTestServices();
  await services.fileStore.writeFile(`documents/sources/${filename}`, new Uint8Array(1));
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('opens version 1 data of every key whole', async () => {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storedItems)) services.keyValueStore.items[key] = JSON.stringify(value);

  await launchApp(services);

  expect(services.keyValueStore.setItem).not.toHaveBeenCalled();
  for (const text of ['aloft.png · iOS', 'aloft-launch.png', '1 set', '3 screenshots', '2 lines', /1 of your own/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('deletes a source that no job refers to', async () => {
  const { fileStore } = await launchApp(await createServicesWithSource('orphan.png'));

  expect(fileStore.listPaths('documents')).toEqual([]);
});

it('keeps a source that only damaged data refers to', async () => {
  const services = await createServicesWithSource('kept.png');
  services.keyValueStore.items['jobs.icon'] = '{"version":1,"data":{"source":{"storedFilename":"kept.png"';

  await launchApp(services);

  expect(screen.getByRole('alert', { name: /Icon settings were damaged/ })).toBeOnTheScreen();
  expect(services.fileStore.listPaths('documents')).toHaveLength(1);
});

it('keeps every source after a failed read', async () => {
  const services = await createServicesWithSource('kept.png');
  services.keyValueStore.getItem.mockRejectedValueOnce(new Error('EIO'));

  await launchApp(services);

  expect(screen.getByRole('alert', { name: /couldn’t be opened/ })).toBeOnTheScreen();
  expect(services.fileStore.listPaths('documents')).toHaveLength(1);
});

it('shows a failed save in the editor', async () => {
  const { keyValueStore } = await launchKit('Icon');
  keyValueStore.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await press('Stretch', 'radio');

  expect(screen.getByRole('alert', { name: /Icon settings couldn’t be saved/ })).toBeOnTheScreen();
});

it('returns to Home from the error screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  jest.spyOn(services.imageRenderer, 'loadFonts').mockRejectedValueOnce(new Error('EIO'));
  render(<App services={services} />);

  await press('Back to Home');

  expect(await screen.findByText('Diecut')).toBeOnTheScreen();
});
