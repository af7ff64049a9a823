import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useSizeClipboard } from '@/features/templates/stores/size-clipboard-store';
import { createSkiaImageRenderer } from '@/rendering/skia/skia-image-renderer';
import { App } from '@/root/app';
import { useStorageNoticeStore } from '@/services/storage/storage-notice-store';
import { createTestServices } from '@test/fakes/create-test-services';

import { ZipArchive } from './output-files';

const WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };
const EXPORT_TIMEOUT_MS = 200_000;
const TAP_INTERVAL_MS = 1000;

configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // Thumbnails and exports update on real timers, as on a phone, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: WINDOW, screen: WINDOW });
});

let eventTimeMs = 0;

export async function launchApp(services = createTestServices()) {
  for (const store of [useSizeClipboard, useStorageNoticeStore]) store.setState(store.getInitialState());
  render(<App services={services} />);
  await screen.findByText('Diecut');
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  services.imageRenderer = createSkiaImageRenderer(services.fileStore, services.readAssetBytes);
  await launchApp(services);
}

export function createServicesWithTemplates(templates) {
  const services = createTestServices();
  services.keyValueStore.items['templates.custom'] = JSON.stringify({ version: 1, data: { templates } });
  return services;
}

export function readStoredData(services, key) {
  return JSON.parse(services.keyValueStore.items[key]).data;
}

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export async function press(name, role, delayMs = TAP_INTERVAL_MS) {
  const control = await waitFor(() => getControl(name, role));
  eventTimeMs += delayMs;
  await act(async () => fireEvent.press(control, { timeStamp: eventTimeMs }));
}

export async function typeText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function waitForImport() {
  await waitFor(() => expect(screen.queryByText(/^Importing/) === null).toBe(true));
}

export async function pickFiles(services, files, role = 'button') {
  services.filePicker.pickFiles.mockResolvedValueOnce(files);
  await press('Files', role);
  await waitForImport();
}

export async function launchKit(kitTitle, files, services) {
  const launchedServices = await launchApp(services);
  await press(kitTitle);
  if (files) await pickFiles(launchedServices, files);
  return launchedServices;
}

export async function toggleTemplates(names, sheetTitle = 'Choose templates') {
  await press(sheetTitle);
  for (const name of names) await press(name, 'checkbox');
  await press('Close');
}

export async function startExport() {
  await press('Export');
  await press(/^Export \d+ files?$/);
}

export async function shareZip({ shareSheet, fileStore }) {
  await screen.findByText('Share zip', {}, { timeout: EXPORT_TIMEOUT_MS });
  await press('Share zip');
  return new ZipArchive(await fileStore.readFile(shareSheet.shareFile.mock.lastCall[0]));
}

export async function exportZip(services) {
  await startExport();
  return shareZip(services);
}

export async function launchTemplate(template) {
  const services = await launchApp(createServicesWithTemplates([template]));
  await press('Templates');
  await press(new RegExp(`^${template.name},`));
  return services;
}
