import sharp from 'sharp';

import { listOutputs } from '@/features/export/export-plan';
import { estimateZipByteCount } from '@/features/export/services/estimate-size';
import { getExportBlock } from '@/features/export/services/export-limits';
import { readFixture } from '@test/support/input-images';
import { Pipeline } from '@test/support/pipeline';

it.each([
  [5001, 1e6, 1e12, /5,001 files, and the limit is 5,000/],
  [10, 2.1e9, 1e12, /limit is 2 GB/],
  [10, 50e6, 60e6, /needs about 110 MB .* 60 MB is free/],
])('blocks %i files of %i bytes with %i free', (fileCount, byteCount, freeByteCount, expected) => {
  expect(getExportBlock(fileCount, byteCount, freeByteCount).message).toMatch(expected);
});

it('allows an export at the limits when the free space is unknown', () => {
  expect(getExportBlock(5000, 2e9, null)).toBeNull();
});

it.each([
  ['a detailed icon', () => readFixture('icon.png')],
  ['a flat logo', () => readFixture('white_logo.png')],
  ['an illustration', () => sharp('assets/samples/aloft.png')],
])('estimates the icons of %s at one to three times the zip', async (_, createInput) => {
  const pipeline = new Pipeline();
  const plan = await pipeline.planIcons(createInput(), { templateIds: ['icon-ios', 'icon-android'] });

  const ratio = estimateZipByteCount(listOutputs(plan.groups)) / (await pipeline.exportZip(plan)).byteCount;

  expect(ratio).toBeGreaterThanOrEqual(1);
  expect(ratio).toBeLessThan(3);
});
