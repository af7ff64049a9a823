import { describeCounts } from '@/features/kit-editor/describe-counts';
import type { Kit } from '@/features/kit-editor/kit';

import { ScreenshotTileArtwork } from './components/screenshot-tile-artwork';
import { ScreenshotEditor } from './screenshot-editor';
import { screenshotStore, useScreenshotJob } from './screenshot-store';
import { createScreenshotPlan } from './services/create-screenshot-plan';

export const screenshotKit: Kit = {
  store: screenshotStore,
  Editor: ScreenshotEditor,
  TileArtwork: ScreenshotTileArtwork,
  useInputSummary: () => useScreenshotJob((job) => describeCounts(job.screenshots.length, 'screenshot')),
  createPlan: (templates, measureText) => createScreenshotPlan(useScreenshotJob.getState(), templates, measureText),
};
