import type { ExportPlan, PlanCheck } from '@/features/export/export-plan';
import { mergePlans } from '@/features/export/merged-plan';
import { KIT_TYPES } from '@/features/templates/kit-type';
import type { Template } from '@/features/templates/template';
import type { MeasureText } from '@/rendering/image-renderer';

import { KITS } from './kits';

/** Merges every kit that can be exported, with a warning for each blocked one. Returns null if none can. */
export function createMergedPlan(templates: Template[], measureText: MeasureText): ExportPlan | null {
  const plans: ExportPlan[] = [];
  const blockedChecks: PlanCheck[] = [];
  for (const kitType of KIT_TYPES) {
    const result = KITS[kitType].createPlan(templates, measureText);
    if (result.plan) plans.push(result.plan);
    else if (result.blockedReason)
      blockedChecks.push({ kitType, code: 'blocked', status: 'warning', message: `Left out. ${result.blockedReason}` });
  }

  const [firstPlan] = plans;
  if (!firstPlan) return null;
  const plan = mergePlans(plans, firstPlan.cover);
  return { ...plan, checks: [...blockedChecks, ...plan.checks] };
}
