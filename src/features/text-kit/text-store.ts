import { compact } from 'es-toolkit';

import { createJobStore } from '@/features/kit-editor/job-store';

import { DEFAULT_TEXT_JOB, textJobSchema } from './text-job';

export const textStore = createJobStore('text', {
  schema: textJobSchema,
  defaultValue: DEFAULT_TEXT_JOB,
  mergeChanges: (stored, changes) => ({ ...stored, ...changes, text: compact([stored.text, changes.text]).join('\n') }),
});

export const {
  useJob: useTextJob,
  useLiveJob: useLiveTextJob,
  updateJob: updateTextJob,
  updateDraft: updateTextDraft,
} = textStore;
