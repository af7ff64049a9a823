import { once } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';

import { useWindowLayout } from '@/hooks/use-window-layout';
import { LAYOUT } from '@/theme/tokens';

import { Text } from './text';
import { TextButton } from './text-button';

const VISIBLE_MS = 3000;
const UNDO_VISIBLE_MS = 6000;

export function showToast(message: string, onUndo?: () => void): void {
  // The toast stays tappable while it animates out, so a second tap must not undo again.
  const props = { onUndo: onUndo && once(onUndo) };
  ToastMessage.show({ type: 'message', text1: message, props, visibilityTime: onUndo ? UNDO_VISIBLE_MS : VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({
  text1,
  props: { onUndo },
  hide,
  isVisible,
}: ToastConfigParams<{ onUndo?: () => void }>): ReactElement {
  function undoChange(): void {
    hide();
    onUndo?.();
  }

  return (
    <View aria-hidden={!isVisible} className="w-full px-4" style={{ maxWidth: LAYOUT.sheetWidth }}>
      <View className="min-h-field flex-row items-center gap-5 rounded-panel bg-primary px-5 py-3">
        <Text variant="calloutLabel" tone="inverse" className="flex-1">
          {text1}
        </Text>
        {onUndo && <TextButton label="Undo" tone="inverse" onPress={undoChange} />}
      </View>
    </View>
  );
}

const TOAST_CONFIG = { message: renderToast };

export function ToastHost(): ReactElement {
  const { scrollPaddingBottom } = useWindowLayout();
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={scrollPaddingBottom - LAYOUT.pageMargin}
    />
  );
}
