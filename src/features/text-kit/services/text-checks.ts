import type { CheckResult } from '@/features/export/plan-checks';
import type { Size } from '@/rendering/geometry';
import { formatList, quoteText } from '@/utils/format-text';

import { getLineScale, type StyledLine } from '../scenes/text-scenes';

export function checkFit(entries: { text: string; line: StyledLine }[], sizes: Size[]): CheckResult {
  const code = 'scaledDown';
  const names = entries
    .filter(({ line }) => sizes.some((size) => getLineScale(line, size) < 1))
    .map(({ text }) => quoteText(text));
  if (names.length === 0) return { code, status: 'pass', message: 'Every line fits at its full size' };
  return {
    code,
    status: 'notice',
    message: `${formatList(names)} ${names.length > 1 ? 'are' : 'is'} scaled down to fit.`,
  };
}
