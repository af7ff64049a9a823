import type { Kit } from '@/features/kit-editor/kit';

import { SplashTileArtwork } from './components/splash-tile-artwork';
import { createSplashPlan } from './services/create-splash-plan';
import { SplashEditor } from './splash-editor';
import { splashStore, useSplashJob } from './splash-store';

export const splashKit: Kit = {
  store: splashStore,
  Editor: SplashEditor,
  TileArtwork: SplashTileArtwork,
  useInputSummary: () => useSplashJob((job) => job.source?.displayName ?? null),
  createPlan: (templates) => createSplashPlan(useSplashJob.getState(), templates),
};
