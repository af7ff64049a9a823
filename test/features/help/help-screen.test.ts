import { screen } from '@testing-library/react-native';

import { launchApp, launchKit, press } from '@test/support/app-driver';

it.each([
  ['Icon', 'Dark, tinted and themed'],
  ['Launch Image', 'What the App Store rejects'],
  ['Image Assets', 'Many at once'],
  ['Screenshots', 'What the stores require'],
  ['Effect Text', 'Cropping'],
  ['Templates', 'Sharing with a team'],
])('opens the tips of %s', async (screenTitle, heading) => {
  await launchKit(screenTitle);

  await press('Help');

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('gives the version and says that no data is collected', async () => {
  await launchApp();

  await press('Help');

  expect(screen.getByText(/^Diecut \d+\.\d+\.\d+ · No data is collected$/)).toBeOnTheScreen();
});

it('shows the font licenses after one tap', async () => {
  await launchApp();
  await press('Help');

  await press('Licenses', 'radio');

  expect(await screen.findByText(/The Pacifico Project Authors/)).toBeOnTheScreen();
});
