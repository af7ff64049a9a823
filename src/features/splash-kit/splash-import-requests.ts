import type { ImportRequest } from '@/features/source-image/hooks/use-source-importer';
import sampleLaunchImage from '@assets/samples/aloft-launch.png';

import { replaceSplashSource, validateSplashSize } from './splash-job';
import { splashStore, updateSplashJob, useSplashJob } from './splash-store';

export const SOURCE_REQUEST: ImportRequest = {
  title: 'Launch image',
  samples: [{ name: 'aloft-launch.png', moduleId: sampleLaunchImage }],
  validateSize: validateSplashSize,
  onImport: ([source]) => updateSplashJob(replaceSplashSource(useSplashJob.getState(), source)),
  onRemove: () => splashStore.updateWithUndo(replaceSplashSource(useSplashJob.getState(), null), 'Removed the image'),
};
