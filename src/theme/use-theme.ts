import { useColorScheme } from 'react-native';

import { COLORS, type ThemeColors } from './tokens';

export function useTheme(): { isDark: boolean; colors: ThemeColors } {
  const isDark = useColorScheme() === 'dark';
  return { isDark, colors: isDark ? COLORS.dark : COLORS.light };
}
