import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';

const CARET_MARGIN_PT = 24;

/** A column of cards that keeps a focused input above the keyboard. */
export function CardScrollView({ maxWidth, children }: PropsWithChildren<{ maxWidth?: number }>): ReactElement {
  const contentStyle = useScrollContentStyle(maxWidth);
  return (
    <KeyboardAwareScrollView
      style={{ flex: 1 }}
      bottomOffset={CARET_MARGIN_PT}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <View className="gap-3" style={contentStyle}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
