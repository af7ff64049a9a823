import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';
import { LAYOUT } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import { setAlpha } from '@/utils/color';

/** Floats its buttons over the bottom of its parent, and fades out the content beneath them. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const { background } = useTheme().colors;
  const { bottomMargin } = useWindowLayout();

  return (
    <View className="absolute inset-x-0 bottom-0 items-center px-4" style={{ paddingBottom: bottomMargin }}>
      <LinearGradient
        colors={[setAlpha(background, 0), setAlpha(background, 0.9), background]}
        locations={[0, 0.5, 0.85]}
        style={[StyleSheet.absoluteFill, { top: -28, pointerEvents: 'none' }]}
      />
      <View className="w-full flex-row gap-2" style={{ maxWidth: LAYOUT.pageWidth }}>
        {children}
      </View>
    </View>
  );
}
