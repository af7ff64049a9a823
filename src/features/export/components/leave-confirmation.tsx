import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/** While mounted, asks before the user leaves the screen. Leaving unmounts the screen, which cancels its export. */
export function LeaveConfirmation(): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;

  return (
    <ConfirmSheet
      title="Stop this export?"
      message="Leaving now cancels the export. Your settings are kept."
      cancelLabel="Keep exporting"
      confirmLabel="Stop and leave"
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
