import { test } from './capture';

test('Export summary and result @main', async ({ app, capture }) => {
  await app.open('noShareSheet');
  await app.openKitWithSample('Icon');
  await app.toggleTemplates(['macOS', 'Android']);
  await app.press('Export');
  await capture('export-01-summary');
  await app.press(/^Export \d+ files$/);
  await app.getControl('Share zip').waitFor();
  await capture('export-02-done');
  await app.press('Share zip');
  await capture('export-03-no-share-sheet');
});

test('Export in progress', async ({ app, capture }) => {
  await app.open('stalledRender');
  await app.openKitWithSample('Icon');
  await app.toggleTemplates(['macOS', 'Android']);
  await app.startExport();
  await capture('export-04-rendering');
  await app.press('Back');
  await capture('export-05-leave-sheet');
});

for (const [fault, name] of [
  ['stalledPackaging', 'export-06-packaging'],
  ['renderFailure', 'export-07-failed'],
]) {
  test(`Export with ${fault}`, async ({ app, capture }) => {
    await app.open(fault);
    await app.openKitWithSample('Icon');
    await app.startExport();
    await capture(name);
  });
}

test('Cancelled export', async ({ app, capture, page }) => {
  await app.open();
  await app.openKitWithSample('Screenshots');
  await app.startExport();
  await page.getByText('1 of 3').first().waitFor();
  await app.press('Cancel');
  await capture('export-08-cancelled');
});

test('Export without enough storage', async ({ app, capture }) => {
  await app.open('lowStorage');
  await app.openKitWithSample('Image Assets');
  await app.press('Export');
  await capture('export-09-low-storage');
});
