import { listPngOutputs } from '@/features/export/export-plan';
import { formatCount } from '@/utils/format-text';

import type { PlanResult } from './kit';

/** Returns a subtitle such as "3 lines · 3 images", or null when there is no input. */
export function describeCounts(inputCount: number, noun: string, { plan }: PlanResult = { plan: null }): string | null {
  if (inputCount === 0) return null;
  const inputText = formatCount(inputCount, noun);
  return plan ? `${inputText} · ${formatCount(listPngOutputs(plan.groups).length, 'image')}` : inputText;
}
