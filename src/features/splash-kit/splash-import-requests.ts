import type { ImportRequest } from '@/features/source-image/hooks/use-source-importer';
import sampleLaunchImage from '@assets/samples/aloft-launch.png';

import { validateSplashSize } from './splash-job';
import { splashStore, updateSplashJob } from './splash-store';

export const SOURCE_REQUEST: ImportRequest = {
  title: 'Launch image',
  samples: [{ name: 'aloft-launch.png', moduleId: sampleLaunchImage }],
  validateSize: validateSplashSize,
  // An opaque source hides the background everywhere but around Android's splash icon, where its edge color fits best.
  onImport: ([source]) =>
    updateSplashJob(source.edgeColor ? { source, backgroundColor: source.edgeColor } : { source }),
  onRemove: () => splashStore.updateWithUndo({ source: null }, 'Removed the image'),
};
