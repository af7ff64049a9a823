import { screen } from '@testing-library/react-native';

import { launchKit, press, toggleTemplates } from '@test/support/app-driver';
import { readFixture } from '@test/support/input-images';
import { decodePng } from '@test/support/output-files';

beforeEach(async () => {
  await launchKit('Icon', [readFixture('icon.png')]);
  await toggleTemplates(['macOS']);
  await press('Preview sizes');
});

it('filters the grid by template', async () => {
  await press('macOS', 'radio');

  const labels = screen.getAllByRole('button', { name: /\.png, / }).map((cell) => cell.props.accessibilityLabel);
  expect(labels).toEqual(Array(10).fill(expect.stringMatching(/^mac-/)));
});

it('zooms to the encoded file with square pixels', async () => {
  await press('icon-20@2x.png, 40 × 40');

  const [{ uri }] = (await screen.findByLabelText('icon-20@2x.png, as exported')).props.source;
  const image = await decodePng(Buffer.from(uri.split(',')[1], 'base64'));
  expect(image.getPixel(320, 320)).toEqual(image.getPixel(351, 351));
  expect(image.getPixel(351, 351)).not.toEqual(image.getPixel(352, 352));
});
