import './global.css';

import { kebabCase, mapKeys } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useTheme } from './use-theme';

/** Sets the color variables of the system's theme for every class below it. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => vars(mapKeys(colors, (_, name) => `--color-${kebabCase(name)}`)), [colors]);

  return (
    <View className="flex-1" style={variables}>
      <View className="flex-1 bg-background">{children}</View>
      <StatusBar style="auto" />
    </View>
  );
}
