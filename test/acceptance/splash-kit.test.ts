import { screen } from '@testing-library/react-native';

import { exportZip, getControl, launchKit, press } from '@test/support/app-driver';
import { createPngFile, drawImage, drawSolid } from '@test/support/input-images';

function createCircleFile(diameter) {
  return createPngFile(
    drawImage(
      `<rect width="100%" height="100%" fill="blue"/><circle cx="2048" cy="2048" r="${diameter / 2}" fill="red"/>`,
      4096,
    ),
  );
}

/** A stretched circle has unequal sides, and a cropped one has less than the area of its long side's circle. */
async function expectWholeCircles(zip) {
  expect(zip.pngPaths).toHaveLength(16);
  for (const path of zip.pngPaths) {
    const { width, height, count } = (await zip.readImage(path)).measure((red) => red > 127);
    expect(Math.abs(width - height)).toBeLessThanOrEqual(1);
    expect(count / (Math.PI * (Math.max(width, height) / 2) ** 2)).toBeGreaterThan(0.99);
  }
}

it('8. Non-square splash rejected', async () => {
  await launchKit('Launch Image', [await createPngFile(drawSolid('blue', 1242, 2688))]);

  expect(
    screen.getByRole('alert', { name: 'Launch source must be square (e.g. 2048×2048 or 4096×4096)' }),
  ).toBeOnTheScreen();
  expect(getControl('Export')).toBeDisabled();
});

it('9. Splash without distortion', async () => {
  const services = await launchKit('Launch Image', [await createCircleFile(1800)]);

  const zip = await exportZip(services);

  await expectWholeCircles(zip);
});

it('keeps a 2000 px circle whole with "Keep safe area visible"', async () => {
  const services = await launchKit('Launch Image', [await createCircleFile(2000)]);

  await press('Keep safe area visible');

  await expectWholeCircles(await exportZip(services));
});
