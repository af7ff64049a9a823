import { pickBy } from 'es-toolkit';
import { useMemo } from 'react';
import { create } from 'zustand';

import { showToast } from '@/components/ui/toast';
import { KIT_TITLES, type KitType } from '@/features/templates/kit-type';
import {
  createPersistedStore,
  type LoadableStore,
  type PersistedStore,
  type PersistedStoreOptions,
} from '@/services/storage/persisted-store';

interface JobStore<Job> extends LoadableStore {
  /** The saved job. Plans and thumbnails read it, so they do not update during a drag. */
  useJob: PersistedStore<Job>['useValue'];
  /** The saved job with the values of a drag in progress, for the live canvas and the dragged control. */
  useLiveJob(): Job;
  /** Saves `changes` and ends a drag. */
  updateJob(changes: Partial<Job>): void;
  updateDraft(changes: Partial<Job>): void;
  /** Saves `changes` and shows `message` in a toast whose Undo restores the changed fields. */
  updateWithUndo(changes: Partial<Job>, message: string): void;
}

export function createJobStore<Job extends object>(
  kitType: KitType,
  options: Omit<PersistedStoreOptions<Job>, 'key' | 'label'>,
): JobStore<Job> {
  const label = `${KIT_TITLES[kitType]} settings`;
  const store = createPersistedStore({ ...options, key: `jobs.${kitType}`, label });
  const { useValue: useJob, update, load, readAllText } = store;
  const useDraft = create<Partial<Job>>(() => ({}));

  return {
    load,
    readAllText,
    useJob,
    useLiveJob() {
      const job = useJob();
      const draft = useDraft();
      return useMemo(() => ({ ...job, ...draft }), [job, draft]);
    },
    updateJob(changes) {
      update(changes);
      useDraft.setState({}, true);
    },
    updateDraft: (changes) => useDraft.setState(changes),
    updateWithUndo(changes, message) {
      const previousValues = pickBy(useJob.getState(), (_, field) => field in changes);
      update(changes);
      showToast(message, () => update(previousValues));
    },
  };
}
