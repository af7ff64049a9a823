import { describeCounts } from '@/features/kit-editor/describe-counts';
import type { Kit } from '@/features/kit-editor/kit';

import { TextTileArtwork } from './components/text-tile-artwork';
import { createTextPlan } from './services/create-text-plan';
import { listLines } from './services/text-lines';
import { TextEditor } from './text-editor';
import { textStore, useTextJob } from './text-store';

export const textKit: Kit = {
  store: textStore,
  Editor: TextEditor,
  TileArtwork: TextTileArtwork,
  useInputSummary: () => useTextJob((job) => describeCounts(listLines(job.text).length, 'line')),
  createPlan: (templates, measureText) => createTextPlan(useTextJob.getState(), templates, measureText),
};
