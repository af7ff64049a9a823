import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  getControl,
  launchKit,
  pickFiles,
  press,
  readStoredData,
  restartApp,
  toggleTemplates,
  typeText,
  waitForImport,
} from '@test/support/app-driver';
import { createPickedFile, createPngFile, drawSolid } from '@test/support/input-images';

async function launchWithSource() {
  return launchKit('Icon', [await createPngFile(drawSolid('teal'), 'tide.png')]);
}

it('prompts for an image and disables Export without a source', async () => {
  await launchKit('Icon');

  expect(screen.getByText('Pick an image')).toBeOnTheScreen();
  expect(getControl('Export')).toBeDisabled();
});

it('imports the bundled sample', async () => {
  await launchKit('Icon');

  await press('Try a sample');

  expect(await screen.findByText('aloft.png · 1024 × 1024')).toBeOnTheScreen();
});

it('keeps the previous source when a picked file is refused', async () => {
  const services = await launchWithSource();

  await press('Change image');
  await pickFiles(services, [createPickedFile('notes.png', Buffer.from('text'))], 'menuitem');

  expect(screen.getByRole('alert', { name: /not an image/ })).toBeOnTheScreen();
  expect(screen.getByText('tide.png · 1024 × 1024')).toBeOnTheScreen();
});

it('opens Files and links to Settings when photo access is denied', async () => {
  const { filePicker } = await launchKit('Icon');
  filePicker.isPhotoAccessDenied.mockResolvedValue(true);

  await press('Photos');
  await waitForImport();
  await press('Allow Photos in Settings');

  expect(
    [filePicker.pickPhotos, filePicker.pickFiles, filePicker.openSettings].map((mock) => mock.mock.calls.length),
  ).toEqual([0, 1, 1]);
});

it('restores the source and the job after a restart', async () => {
  const services = await launchWithSource();
  await press('iOS 6', 'radio');

  await restartApp(services);
  await press('Icon');

  expect(screen.getByText('tide.png · 1024 × 1024')).toBeOnTheScreen();
  expect(getControl('iOS 6', 'radio')).toBeChecked();
});

it('names a source whose file is gone and disables Export', async () => {
  const services = await launchWithSource();
  await services.fileStore.deletePath('documents/sources');

  await restartApp(services);
  await press('Icon');

  expect(await screen.findByText(/no longer has its copy of “tide.png”/)).toBeOnTheScreen();
  expect(getControl('Export')).toBeDisabled();
});

it('clears the corner warning with "Remove corners"', async () => {
  await launchKit('Icon');
  await press('iOS 7', 'radio');

  await press('Remove corners');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(getControl('iOS 7', 'radio')).not.toBeChecked();
});

it('deselects iOS when iOS Dark & Tinted is selected', async () => {
  const services = await launchKit('Icon');

  await toggleTemplates(['iOS Dark & Tinted']);

  expect(readStoredData(services, 'jobs.icon').templateIds).toEqual(['icon-ios-appearances']);
});

it('offers a view for each selected platform', async () => {
  await launchWithSource();

  await toggleTemplates(['iOS Dark & Tinted', 'watchOS']);

  const labels = screen.getAllByRole('radio', { name: /^View:/ }).map((view) => view.props.accessibilityLabel);
  expect(labels).toEqual(['Default', 'Dark', 'Tinted', 'Watch', 'Sizes', 'Home'].map((label) => `View: ${label}`));
});

it('accepts a typed value with a decimal comma', async () => {
  const services = await launchKit('Icon');

  await press('Scale, 1.00', 'radio');
  await typeText('Scale', ' 1,25 ');
  await press('Save');

  await waitFor(() => expect(readStoredData(services, 'jobs.icon').scale).toBe(1.25));
});

it('accepts a hex color without its number sign', async () => {
  await launchKit('Icon');

  await press('Background: custom color', 'radio');
  await typeText('Hex color', '4f14bc ');
  await press('Use color');

  expect(await screen.findByText('#4F14BC')).toBeOnTheScreen();
});

it('shows a slider’s value during a drag and saves it only on release', async () => {
  const services = await launchWithSource();
  const slider = screen.getByLabelText('Scale slider');

  fireEvent(slider, 'slidingStart');
  await act(async () => fireEvent(slider, 'valueChange', 1.5));

  expect(screen.getByText('1.50')).toBeOnTheScreen();
  expect(readStoredData(services, 'jobs.icon').scale).toBe(1);
  await act(async () => fireEvent(slider, 'slidingComplete', 1.5));
  expect(readStoredData(services, 'jobs.icon').scale).toBe(1.5);
});

it.each([
  ['pan', { translationX: 101, translationY: -50.5 }, { offsetX: 0.5, offsetY: -0.25 }],
  ['pinch', { scale: 5 }, { scale: 3 }],
  ['rotation', { rotation: 1.5 * Math.PI }, { rotationDeg: -90 }],
])('saves a %s on the preview as the sliders’ values', async (gestureName, event, expected) => {
  const services = await launchWithSource();

  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureName), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0, scale: 1, rotation: 0 },
      event,
      { state: State.END },
    ]),
  );

  expect(readStoredData(services, 'jobs.icon')).toMatchObject(expected);
});
