import { create } from 'zustand';

import type { ExportPlan } from '../export-plan';

/** The plan that Preview and Export show. It is set before either screen opens and is not persisted. */
const usePlanStore = create<{ plan: ExportPlan | null }>(() => ({ plan: null }));

export function setActivePlan(plan: ExportPlan): void {
  usePlanStore.setState({ plan });
}

export function useActivePlan(): ExportPlan {
  const plan = usePlanStore((state) => state.plan);
  if (!plan) throw new Error('useActivePlan was called before setActivePlan');
  return plan;
}
