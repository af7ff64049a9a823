import { useIsFocused, useRoute } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';

import type { Action, BannerContent } from '@/components/ui/banner';
import type { PlanCheck } from '@/features/export/export-plan';
import type { ScreenProps } from '@/navigation/routes';

/** One-tap fixes by `PlanCheck.code`. */
export type CheckFixes = Partial<Record<string, Action>>;

/** Returns a banner for each failing check: the one that Export linked to, then warnings, then notices. */
export function useCheckBanners(checks: PlanCheck[], fixes: CheckFixes): BannerContent[] {
  const { checkMessage } = useRoute<ScreenProps<'Editor'>['route']>().params;
  const [dismissedMessages, setDismissedMessages] = useState<string[]>([]);
  // Export links back to the editor for a check's fix, so a dismissal lasts only until the user leaves the screen.
  if (!useIsFocused() && dismissedMessages.length > 0) setDismissedMessages([]);

  const sortedChecks = sortBy(checks, [
    (check) => check.message !== checkMessage,
    (check) => check.status !== 'warning',
  ]);
  return sortedChecks.flatMap(({ code, status, message }) => {
    if (status === 'pass' || dismissedMessages.includes(message)) return [];
    return {
      status,
      message,
      action: fixes[code],
      onDismiss: () => setDismissedMessages([...dismissedMessages, message]),
    };
  });
}
