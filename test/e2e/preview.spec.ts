import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { test } from './preview-driver';
import { ZipArchive } from '../support/output-files';

async function dragBy(page, locator, dx, dy) {
  await locator.hover({ force: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  // A list row starts to follow the pointer only after its press has rendered.
  await page.waitForTimeout(500);
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 20 });
  await page.waitForTimeout(500);
  await page.mouse.up();
}

test('exports a picked file as an icon set', async ({ app }) => {
  await app.open();
  await app.press('Icon');
  await app.pickFiles('test/fixtures/icon.png', 'Photos');

  await app.startExport();
  const download = await app.downloadZip();

  const zip = new ZipArchive(readFileSync(await download.path()));
  expect(zip.readJson('AppIcon.appiconset/Contents.json').images).toHaveLength(18);
  const { width, colorType } = await zip.readImage('AppIcon.appiconset/icon-1024.png');
  expect([width, colorType]).toEqual([1024, 2]);
});

test('exports a source that was picked before a reload', async ({ app, page }) => {
  await app.open();
  await app.openKitWithSample('Icon');

  await page.reload();
  await app.press('Icon');
  await app.startExport();

  expect((await app.downloadZip()).suggestedFilename()).toBe('aloft-icons.zip');
});

test('moves the icon with a drag on the preview', async ({ app, page }) => {
  await app.open();
  await app.openKitWithSample('Icon');

  await dragBy(page, app.getControl('Icon preview, Default', 'img'), 80, 0);

  await expect(app.getControl(/^Offset X, 0\.[2-4]/, 'radio')).toBeAttached();
});

test('reorders screenshots with a drag on the handle', async ({ app, page }) => {
  await app.open();
  await app.openKitWithSample('Screenshots');
  await expect(app.getControl('Layout: Frame only', 'radio').locator('img')).toBeAttached();

  await dragBy(page, page.getByTestId('drag-handle').first(), 0, 140);

  await expect(app.getControl('Screenshot 3: today.png')).toBeVisible();
});
