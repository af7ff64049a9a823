import type { ImportRequest } from '@/features/source-image/hooks/use-source-importer';
import sampleIcon from '@assets/samples/aloft.png';

import { DEFAULT_ICON_JOB, type IconJob, replaceIconSource } from './icon-job';
import { iconStore, updateIconJob, useIconJob } from './icon-store';

export const SOURCE_REQUEST: ImportRequest = {
  title: 'Icon image',
  samples: [{ name: 'aloft.png', moduleId: sampleIcon }],
  onImport: ([source]) => updateIconJob(replaceIconSource(useIconJob.getState(), source)),
  onRemove: () =>
    iconStore.updateWithUndo({ source: null, resizeMode: DEFAULT_ICON_JOB.resizeMode }, 'Removed the image'),
};

export const OVERRIDE_TITLES = { darkSource: 'Dark image', monochromeSource: 'Monochrome image' };

export type OverrideField = keyof typeof OVERRIDE_TITLES;

export function createOverrideRequest(job: IconJob, field: OverrideField): ImportRequest {
  return {
    title: OVERRIDE_TITLES[field],
    onImport: ([source]) => updateIconJob({ [field]: source }),
    onRemove: job[field] ? () => iconStore.updateWithUndo({ [field]: null }, 'Removed the image') : undefined,
  };
}
