import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  cancelLabel,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text tone="secondary" className="px-4 pb-2 text-center">
        {message}
      </Text>
      <View className="flex-row gap-2">
        <Button label={cancelLabel} variant="filled" onPress={sheetProps.onClose} className="flex-1" />
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} className="flex-1" />
      </View>
    </Sheet>
  );
}
