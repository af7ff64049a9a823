import { fireEvent, screen } from '@testing-library/react-native';

import { getControl, launchApp, launchTemplate, press, readStoredData, typeText } from '@test/support/app-driver';
import { createCustomTemplate } from '@test/support/pipeline';

function listShownFilenames() {
  return screen.getAllByText(/^\S+\.png$/).map((text) => text.props.children);
}

it('1. Clone a built-in template', async () => {
  await launchApp();
  await press('Templates');
  await press(/^iOS, built in, 18 sizes/);
  const builtInFilenames = listShownFilenames();
  expect(screen.queryAllByRole('button', { name: /^(Edit |Add a size|Template actions)/ })).toHaveLength(0);

  await press('Clone');

  expect(screen.getByRole('heading', { name: 'iOS copy' })).toBeOnTheScreen();
  expect(builtInFilenames).toHaveLength(18);
  expect(listShownFilenames()).toEqual(builtInFilenames);
  await press(/^Edit icon-20@2x.png/);
  await typeText('Width', '41');
  await press('Save');
  expect(await screen.findByText('41 × 40')).toBeOnTheScreen();
});

it('2. Copy and paste a size', async () => {
  await launchTemplate(createCustomTemplate());

  fireEvent(getControl(/^Edit icon-40.png/), 'longPress');
  await press('Paste 1 size');

  expect(listShownFilenames()).toEqual(['icon-40.png', 'icon-40-1.png']);
  expect(getControl('Edit icon-40-1.png, 40 × 40')).toBeOnTheScreen();
});

it('3. Invalid size row', async () => {
  const services = await launchTemplate(createCustomTemplate());

  await press('Add a size');
  await typeText('Filename', 'banner.png');
  await typeText('Width', '0');
  await typeText('Height', '500');
  await press('Save');

  expect(await screen.findByText('Width must be a whole number from 1 to 8192.')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
  expect(readStoredData(services, 'templates.custom').templates[0].sizes).toHaveLength(1);
});
