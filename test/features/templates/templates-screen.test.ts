import { screen } from '@testing-library/react-native';

import {
  createServicesWithTemplates,
  getControl,
  launchKit,
  launchTemplate,
  press,
  readStoredData,
  restartApp,
  toggleTemplates,
  typeText,
} from '@test/support/app-driver';
import { createPickedFile, createPngFile, drawSolid } from '@test/support/input-images';
import { createCustomTemplate } from '@test/support/pipeline';

it('finds templates by a pixel size', async () => {
  await launchKit('Templates');

  await typeText('Search templates', '1206');

  expect(screen.getAllByRole('button', { name: /built in/ }).map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^iPhone 6.3"/),
  ]);
});

it('lists a new empty template in its kit as disabled, with the reason', async () => {
  const services = await launchKit('Templates');
  await press('Add a template');
  await press('New template', 'menuitem');
  await typeText('Name', ' Badges ');
  await press('Create');
  await screen.findByText('No sizes yet');

  await restartApp(services);
  await press('Icon');
  await press('Choose templates');

  expect(getControl('Badges', 'checkbox')).toBeDisabled();
  expect(screen.getByText('Add a size to use it')).toBeOnTheScreen();
});

it('renames a template', async () => {
  await launchTemplate(createCustomTemplate());

  await press('Template actions');
  await press('Rename', 'menuitem');
  await typeText('Name', 'Partner icons');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Partner icons' })).toBeOnTheScreen();
});

it('restores a deleted row to its position with Undo', async () => {
  const sizes = ['a.png', 'b.png'].map((filename) => ({ filename, widthPx: 1, heightPx: 1 }));
  const services = await launchTemplate(createCustomTemplate({ sizes }));
  await press(/^Edit a.png/);
  await press('Delete');
  expect(screen.queryByText('a.png')).not.toBeOnTheScreen();

  await press('Undo');

  expect(readStoredData(services, 'templates.custom').templates[0].sizes).toMatchObject(sizes);
});

it('asks before it discards a typed row', async () => {
  await launchTemplate(createCustomTemplate());
  await press('Add a size');
  await typeText('Filename', 'banner.png');

  await press('Close');

  expect(getControl('Discard changes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Filename')).toHaveDisplayValue('banner.png');
});

it('keeps a saved job exportable after its template is deleted', async () => {
  const services = await launchKit(
    'Icon',
    [await createPngFile(drawSolid('teal'))],
    createServicesWithTemplates([createCustomTemplate()]),
  );
  await toggleTemplates(['Custom']);
  await press('Back');
  await press('Templates');

  await press('Actions for Custom');
  await press('Delete', 'menuitem');
  await press('Delete');

  await restartApp(services);
  await press('Icon');
  await press('Export');
  expect(screen.getByLabelText('Contents.json: Included')).toBeOnTheScreen();
});

it('imports the file that it shares', async () => {
  const { shareSheet, fileStore, filePicker } = await launchTemplate(createCustomTemplate());
  await press('Template actions');
  await press('Share as a file', 'menuitem');
  filePicker.pickFiles.mockResolvedValue([
    createPickedFile('custom.json', await fileStore.readFile(shareSheet.shareFile.mock.lastCall[0])),
  ]);
  await press('Back');

  await press('Add a template');
  await press('Import a file', 'menuitem');

  expect(getControl('Edit icon-40.png, 40 × 40')).toBeOnTheScreen();
});
