import { readFileSync } from 'node:fs';

import { LONG_NAME, test } from './capture';

test('Icon editor, Preview and Zoom @main', async ({ app, capture, scrollTo }) => {
  await app.open();
  await app.press('Icon');
  await capture('icon-01-empty');
  await app.press('Try a sample');
  await app.waitForImport();
  await capture('icon-02-filled');
  await app.press('iOS 7', 'radio');
  await app.press('Increase Scale');
  await scrollTo('Position', 'heading');
  await capture('icon-03-warning');
  await app.press('Remove corners');
  await app.press('Choose templates');
  await capture('icon-04-templates-sheet');
  await app.press('macOS', 'checkbox');
  await app.press('Android', 'checkbox');
  await app.press('Close');
  await app.press('Preview sizes');
  await capture('preview-01-grid');
  await app.press(/^icon-20@2x.png/);
  await capture('preview-02-zoom');
});

test('Icon views and sheets', async ({ app, capture, scrollTo }) => {
  await app.open();
  await app.press('Icon');
  await app.pickFiles({
    name: `${LONG_NAME}.png`,
    mimeType: 'image/png',
    buffer: readFileSync('test/fixtures/white_logo.png'),
  });
  await capture('icon-05-low-contrast');
  await app.press('Background: #2F5BFF', 'radio');
  await app.press('Gradient', 'switch');
  await app.toggleTemplates(['iOS Dark & Tinted', 'macOS Rounded', 'watchOS', 'Android', 'Web']);
  await scrollTo('Templates', 'heading');
  for (const view of ['Tinted', 'Themed', 'Dock', 'Favicon', 'Sizes', 'Home']) {
    await app.press(`View: ${view}`, 'radio');
    await capture(`icon-06-view-${view.toLowerCase()}`);
  }
  await app.press('View: Android', 'radio');
  await app.press('Mask: BETA', 'radio');
  await scrollTo('Mask', 'heading');
  await capture('icon-07-mask');
  await app.press('Scale, 1.00', 'radio');
  await app.fill('Scale', '7');
  await capture('icon-08-keypad-sheet');
  await app.press('Close');
  await capture('icon-09-discard-prompt');
  await app.press('Discard changes');
  await app.press('Background: custom color', 'radio');
  await capture('icon-10-color-sheet');
  await app.press('Close');
  await app.press('Change image');
  await capture('icon-11-source-sheet');
  await app.pickFiles({ name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('text') }, 'Files', 'menuitem');
  await capture('icon-12-import-error');
});

test('Import in progress', async ({ app, capture }) => {
  await app.open('stalledImport');
  await app.press('Icon');
  await app.press('Try a sample');
  await capture('icon-13-importing');
});

test('Denied photo access', async ({ app, capture }) => {
  await app.open('photosDenied');
  await app.press('Icon');
  await app.pickFiles('test/fixtures/display_p3.png', 'Photos');
  await capture('icon-14-photos-denied');
});

for (const [fault, name] of [
  ['stalledZoom', 'preview-03-zoom-loading'],
  ['zoomFailure', 'preview-04-zoom-error'],
]) {
  test(`Zoom with ${fault}`, async ({ app, capture }) => {
    await app.open(fault);
    await app.openKitWithSample('Icon');
    await app.press('Preview sizes');
    await app.press(/^icon-20@2x.png/);
    await capture(name);
  });
}
