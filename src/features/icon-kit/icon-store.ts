import { createJobStore } from '@/features/kit-editor/job-store';

import { DEFAULT_ICON_JOB, iconJobSchema } from './icon-job';

export const iconStore = createJobStore('icon', { schema: iconJobSchema, defaultValue: DEFAULT_ICON_JOB });

export const {
  useJob: useIconJob,
  useLiveJob: useLiveIconJob,
  updateJob: updateIconJob,
  updateDraft: updateIconDraft,
} = iconStore;
