import { unionBy } from 'es-toolkit';

import { showToast } from '@/components/ui/toast';
import { createJobStore } from '@/features/kit-editor/job-store';
import { playHaptic } from '@/services/haptics';
import { quoteText } from '@/utils/format-text';
import { insertItems, removeItem, updateItem } from '@/utils/lists';

import { type AssetSet, assetsJobSchema, DEFAULT_ASSETS_JOB, MAX_SET_COUNT, TOO_MANY_SETS_MESSAGE } from './assets-job';

export const assetsStore = createJobStore('assets', {
  schema: assetsJobSchema,
  defaultValue: DEFAULT_ASSETS_JOB,
  mergeChanges: (stored, changes) => ({ sets: unionBy(changes.sets ?? [], stored.sets, (set) => set.id) }),
});

export const { useJob: useAssetsJob, updateJob: updateAssetsJob } = assetsStore;

export function getSets(): AssetSet[] {
  return useAssetsJob.getState().sets;
}

export function updateSet(setId: string, changes: Partial<AssetSet>): void {
  updateAssetsJob({ sets: updateItem(getSets(), setId, changes) });
}

export function insertSet(set: AssetSet, index: number): void {
  if (getSets().length < MAX_SET_COUNT) return updateAssetsJob({ sets: insertItems(getSets(), index, [set]) });
  playHaptic('blocked');
  showToast(TOO_MANY_SETS_MESSAGE);
}

export function deleteSet(set: AssetSet): void {
  const index = getSets().indexOf(set);
  updateAssetsJob({ sets: removeItem(getSets(), set.id) });
  showToast(`Deleted ${set.name ? quoteText(set.name) : 'the set'}`, () => insertSet(set, index));
}
