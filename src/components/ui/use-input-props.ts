import type { TextInputProps } from 'react-native';

import { FONT_FAMILIES, TYPE_SCALE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { MAX_FONT_SCALE } from './text';

/** Returns the themed props of a text input in a row. They use `style`, because a sheet's input ignores `className`. */
export function useInputProps(isMonospaced = false): TextInputProps {
  const { colors } = useTheme();
  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.secondary,
    cursorColor: colors.accent,
    style: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: 12,
      color: colors.primary,
      fontFamily: isMonospaced ? FONT_FAMILIES.mono : FONT_FAMILIES.regular,
      fontSize: TYPE_SCALE.body.fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
}
