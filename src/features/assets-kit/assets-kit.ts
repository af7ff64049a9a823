import { describeCounts } from '@/features/kit-editor/describe-counts';
import type { Kit } from '@/features/kit-editor/kit';

import { AssetsEditor } from './assets-editor';
import { assetsStore, useAssetsJob } from './assets-store';
import { AssetsTileArtwork } from './components/assets-tile-artwork';
import { createAssetsPlan } from './services/create-assets-plan';

export const assetsKit: Kit = {
  store: assetsStore,
  Editor: AssetsEditor,
  TileArtwork: AssetsTileArtwork,
  useInputSummary: () => useAssetsJob((job) => describeCounts(job.sets.length, 'set')),
  createPlan: () => createAssetsPlan(useAssetsJob.getState()),
};
