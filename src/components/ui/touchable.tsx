import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { CONTINUOUS_CORNERS } from './styles';

/** Extends a 44 pt control to Android's 48 dp minimum. */
const DEFAULT_HIT_SLOP = 2;

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPressOut'> {
  children?: ReactNode;
  style?: ViewStyle;
}

/** A pressable with a highlight. It dims nothing, because iOS stops drawing glass and blur under a faded parent. */
export function Touchable({ children, className = '', style, onPressIn, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const highlightOpacity = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));

  return (
    <Pressable
      role="button"
      hitSlop={DEFAULT_HIT_SLOP}
      className={`overflow-hidden ${className}`}
      style={{ ...CONTINUOUS_CORNERS, ...style }}
      onPressIn={(event) => {
        highlightOpacity.set(1);
        onPressIn?.(event);
      }}
      onPressOut={() => highlightOpacity.set(withTiming(0, { duration: DURATIONS_MS.press }))}
      {...props}
    >
      {children}
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.pressed, pointerEvents: 'none' }, highlightStyle]}
      />
    </Pressable>
  );
}
