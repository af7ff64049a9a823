import type { ImportRequest } from '@/features/source-image/hooks/use-source-importer';
import type { SourceImage } from '@/features/source-image/source-image';
import sampleIcon from '@assets/samples/aloft.png';

import { type IconJob, replaceIconSource } from './icon-job';
import { iconStore, updateIconJob, useIconJob } from './icon-store';

function setSource(source: SourceImage): void {
  const job = useIconJob.getState();
  const changes = replaceIconSource(job, source);
  if (job.darkSource || job.monochromeSource)
    iconStore.updateWithUndo(changes, 'Cleared the old dark and monochrome images');
  else updateIconJob(changes);
}

export const SOURCE_REQUEST: ImportRequest = {
  title: 'Icon image',
  samples: [{ name: 'aloft.png', moduleId: sampleIcon }],
  onImport: ([source]) => setSource(source),
  onRemove: () => iconStore.updateWithUndo(replaceIconSource(useIconJob.getState(), null), 'Removed the image'),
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
