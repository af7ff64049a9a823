import { createJobStore } from '@/features/kit-editor/job-store';

import { DEFAULT_SPLASH_JOB, splashJobSchema } from './splash-job';

export const splashStore = createJobStore('splash', { schema: splashJobSchema, defaultValue: DEFAULT_SPLASH_JOB });

export const { useJob: useSplashJob, updateJob: updateSplashJob } = splashStore;
