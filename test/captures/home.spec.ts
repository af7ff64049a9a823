import { test } from './capture';

test('Home and Help @main', async ({ app, capture }) => {
  await app.open();
  await app.getControl('Help').waitFor();
  await capture('home-01-first-launch');
  await app.press('Help');
  await app.press('Icon', 'radio');
  await capture('help-01-icon');
});

test('Other Help pages', async ({ app, capture }) => {
  await app.open();
  await app.press('Help');
  await capture('help-02-basics');
  await app.press('Licenses', 'radio');
  await capture('help-03-licenses');
});

test('Home with input, and Export all', async ({ app, capture, scrollTo }) => {
  await app.open();
  await app.press('Icon');
  await app.pickFiles('test/fixtures/icon.png');
  await app.press('Back');
  for (const kitTitle of ['Launch Image', 'Image Assets', 'Screenshots']) {
    await app.openKitWithSample(kitTitle);
    await app.press('Back');
  }
  await capture('home-02-filled');
  await app.press('Export all');
  await app.press('Image Assets', 'switch');
  await capture('home-03-export-all');
  await scrollTo('Store checks', 'heading');
  await capture('home-04-export-all-checks');
});

for (const [fault, label, name] of [
  ['readFailure', 'Try again', 'home-05-read-failure'],
  ['startupFailure', 'Back to Home', 'home-06-error-boundary'],
]) {
  test(`Home with ${fault}`, async ({ app, capture }) => {
    await app.open(fault);
    await app.getControl(label).waitFor();
    await capture(name);
  });
}

test('Failed save', async ({ app, capture }) => {
  await app.open('writeFailure');
  await app.openKitWithSample('Icon');
  await capture('home-07-write-failure');
});
