import { screen, waitFor } from '@testing-library/react-native';

import { installFakeRenderSession, stallNextRender } from '@test/fakes/fake-render-session';
import { getControl, launchKit, press, shareZip, startExport, typeText, waitForImport } from '@test/support/app-driver';
import { createPngFile, drawSolid } from '@test/support/input-images';

let services;
let session;

beforeEach(async () => {
  services = await launchKit('Icon', [await createPngFile(drawSolid('teal'))]);
  session = installFakeRenderSession(services);
});

it('says where the files go when it is done', async () => {
  await startExport();

  expect(await screen.findByText('19 files are ready')).toBeOnTheScreen();
  expect(screen.getByText(/^Drag AppIcon.appiconset into Assets.xcassets/)).toBeOnTheScreen();
});

it('keeps the screen awake only during the run', async () => {
  const resumeRender = stallNextRender(session);
  await startExport();
  expect([services.acquireWakeLock.mock.calls.length, services.releaseWakeLock.mock.calls.length]).toEqual([1, 0]);

  resumeRender();

  await waitFor(() => expect(services.releaseWakeLock).toHaveBeenCalledTimes(1));
});

it('does not start without enough storage', async () => {
  services.fileStore.freeByteCount = 1000;
  await press('Export');

  await press('Try again');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(session.renderPng).not.toHaveBeenCalled();
});

it('starts on a retry after storage has been freed', async () => {
  services.fileStore.freeByteCount = 1000;
  await press('Export');

  services.fileStore.freeByteCount = 1e9;
  await press('Try again');

  expect(await screen.findByText('19 files are ready')).toBeOnTheScreen();
});

it('offers a retry after a failure', async () => {
  session.renderPng.mockRejectedValueOnce(new Error('OOM'));
  await startExport();
  await screen.findByText(/^icon-20@2x.png couldn’t be created/);

  await press('Try again');

  expect(await screen.findByText('19 files are ready')).toBeOnTheScreen();
});

it('makes one zip when the second tap of a double tap lands on Cancel', async () => {
  const resumeRender = stallNextRender(session);
  await startExport();

  await press('Cancel', 'button', 150);
  resumeRender();

  await screen.findByText('19 files are ready');
  expect(services.fileStore.listPaths('cache')).toHaveLength(1);
});

it('makes one zip when both taps of a double tap land on Export', async () => {
  await press('Export');
  let resolveFreeSpace;
  jest
    .spyOn(services.fileStore, 'getFreeByteCount')
    .mockReturnValue(new Promise((resolve) => (resolveFreeSpace = resolve)));

  await press('Export 19 files');
  await press('Export 19 files', 'button', 150);
  resolveFreeSpace(null);

  await screen.findByText('19 files are ready');
  expect(services.acquireWakeLock).toHaveBeenCalledTimes(1);
});

it('asks before leaving mid-run', async () => {
  stallNextRender(session);
  await startExport();

  await press('Back');

  expect(screen.getByText('Stop this export?')).toBeOnTheScreen();
});

it('cancels when the user leaves mid-run', async () => {
  const resumeRender = stallNextRender(session);
  await startExport();

  await press('Back');
  await press('Stop and leave');
  resumeRender();

  await waitFor(() => expect(services.releaseWakeLock).toHaveBeenCalled());
  expect(getControl('Preview sizes')).toBeOnTheScreen();
  expect(services.fileStore.listPaths('cache')).toEqual([]);
});

it.each([
  ['is unavailable', ({ shareSheet }) => shareSheet.isAvailable.mockResolvedValue(false)],
  ['fails', ({ shareSheet }) => shareSheet.shareFile.mockRejectedValue(new Error('Busy'))],
])('shows the zip’s location when the share sheet %s', async (_, injectFault) => {
  injectFault(services);
  await startExport();

  await press('Share zip');

  expect(await screen.findByText(/The zip is at file:.*source-icons\.zip/)).toBeOnTheScreen();
  expect(getControl('Share zip')).toBeEnabled();
});

it('leads from a failing check to its fix', async () => {
  await press('iOS 7', 'radio');
  await press('Dismiss');
  await press('Export');

  await press('Fix in Icon');

  expect(getControl('Remove corners')).toBeOnTheScreen();
});

describe('Export all', () => {
  async function addTextAndOpenExportAll(text) {
    await press('Back');
    await press('Effect Text');
    await typeText('Text', text);
    await press('Back');
    await press('Export all');
  }

  async function addSampleSetsAndOpenExportAll() {
    await press('Back');
    await press('Image Assets');
    await press('Try a sample');
    await waitForImport();
    await press('Back');
    await press('Export all');
  }

  it('is not offered while only one kit has input', async () => {
    await press('Back');

    expect(screen.queryByText('Export all')).not.toBeOnTheScreen();
  });

  it('writes a directory for each kit', async () => {
    await addTextAndOpenExportAll('Go');

    await press('Export 20 files');

    expect((await shareZip(services)).paths).toEqual(
      expect.arrayContaining(['Effect Text/Title/01-go.png', 'Icon/AppIcon.appiconset/Contents.json']),
    );
  });

  it('leaves out a kit that is switched off', async () => {
    await addTextAndOpenExportAll('Go');

    await press('Icon', 'switch');
    await press('Export 1 file');

    expect((await shareZip(services)).paths).toEqual(['Effect Text/Title/01-go.png']);
  });

  it('starts with sample art switched off', async () => {
    await addSampleSetsAndOpenExportAll();

    expect(getControl('Icon', 'switch')).toBeChecked();
    expect(getControl('Image Assets', 'switch')).not.toBeChecked();
  });

  it('says once to unzip when two kits go to Xcode', async () => {
    await addSampleSetsAndOpenExportAll();
    await press('Image Assets', 'switch');

    await press(/^Export \d+ files$/);

    expect(await screen.findAllByText('Send the zip to your Mac and unzip it.')).toHaveLength(1);
  });

  it('says why a blocked kit is left out', async () => {
    await addTextAndOpenExportAll('a'.repeat(201));

    expect(screen.getByText(/^Effect Text: Left out. “a+…a+” is too long/)).toBeOnTheScreen();
  });
});
