import { KIT_TITLES, type KitType } from '@/features/templates/kit-type';
import type { TemplateDestination } from '@/features/templates/services/template-directories';

import type { ExportPlan, OutputGroup } from './export-plan';
import { type CheckResult, collectChecks } from './plan-checks';

type PlanContent = Pick<ExportPlan, 'zipName' | 'cover' | 'groups'> & { checks: CheckResult[] };

export function createKitPlan(kitType: KitType, content: PlanContent): ExportPlan {
  return { ...content, title: KIT_TITLES[kitType], checks: collectChecks(kitType, content.checks) };
}

/** Returns the fields of a group that come from its template. */
export function describeTemplateGroup({
  template,
  directory,
}: TemplateDestination): Omit<OutputGroup, 'instructions' | 'outputs'> {
  const { id, name, kitType, platform } = template;
  return { id, title: name, kitType, platform, location: `${directory}/` };
}
