import { LONG_NAME, test } from './capture';

test('Launch Image @main', async ({ app, capture }) => {
  await app.open();
  await app.press('Launch Image');
  await capture('splash-01-empty');
  await app.press('Try a sample');
  await app.waitForImport();
  await capture('splash-02-warning');
});

test('Launch Image states', async ({ app, capture }) => {
  await app.open();
  await app.openKitWithSample('Launch Image');
  await app.press('Keep safe area visible');
  await app.press('Template: iOS');
  await capture('splash-03-template-sheet');
  await app.press('Android 12+', 'radio');
  await app.press('Change image');
  await app.pickFiles('assets/samples/today.png', 'Files', 'menuitem');
  await capture('splash-04-rejected');
});

test('Image Assets @main', async ({ app, capture }) => {
  await app.open();
  await app.press('Image Assets');
  await capture('assets-01-empty');
  await app.press('Try a sample');
  await app.waitForImport();
  await capture('assets-02-filled');
});

test('Image Assets states', async ({ app, capture }) => {
  await app.open();
  await app.openKitWithSample('Image Assets');
  await app.press(/^Base size/);
  await capture('assets-03-size-sheet');
  await app.press('Close');
  await app.press('New set');
  await app.press('Rename Unnamed set');
  await app.fill('Name', LONG_NAME.replace(' ', '/'));
  await capture('assets-04-name-sheet');
  await app.press('Save');
  await capture('assets-05-invalid');
});

test('Screenshots @main', async ({ app, capture, scrollTo }) => {
  await app.open();
  await app.press('Screenshots');
  await capture('screenshot-01-empty');
  await app.press('Try a sample');
  await app.press('Layout: Caption above', 'radio');
  await scrollTo(/^Screenshot 1/);
  await capture('screenshot-02-filled');
});

test('Screenshots states', async ({ app, capture, scrollTo }) => {
  await app.open();
  await app.openKitWithSample('Screenshots');
  await app.toggleTemplates(['iPhone 5.5"'], 'Choose devices');
  await scrollTo('Layout', 'heading');
  await capture('screenshot-03-warning');
  await app.press('Choose devices');
  await capture('screenshot-04-devices-sheet');
  await app.press('iPhone 5.5"', 'checkbox');
  await app.press('Close');
  await app.press('Layout: Caption below', 'radio');
  await scrollTo('Background', 'heading');
  await capture('screenshot-05-style');
  await app.press('fastlane layout', 'switch');
  await app.press('Locale');
  await capture('screenshot-06-locale-sheet');
  await app.press('Close');
  await app.press(/^Screenshot 2/);
  await capture('screenshot-07-caption-sheet');
  await app.press('Close');
  await app.press('Remove winds.png');
  await capture('screenshot-08-undo');
});

test('Effect Text @main', async ({ app, capture }) => {
  await app.open();
  await app.press('Effect Text');
  await capture('text-01-empty');
  await app.fill('Text', 'Level up!\nNew record\nGame over');
  await capture('text-02-filled');
});

test('Effect Text states', async ({ app, capture, scrollTo }) => {
  await app.open();
  await app.press('Effect Text');
  await app.fill('Text', `Open late\n${LONG_NAME}\nHi 你好`);
  await app.press('Preset: Neon', 'radio');
  await scrollTo('Font', 'heading');
  await capture('text-03-warning');
  await app.fill('Text', 'Game over\nHigh score');
  await app.press('Preset: Arcade', 'radio');
  await scrollTo('Fill', 'heading');
  await capture('text-04-colors');
  await app.press('Crop to opaque pixels', 'switch');
  await scrollTo('Crop to opaque pixels', 'switch');
  await capture('text-05-cropped');
});
