import type { ViewStyle } from 'react-native';

import { LAYOUT } from '@/theme/tokens';

import { useWindowLayout } from './use-window-layout';

/** Returns the content style of a screen's scroll view: page margins, a readable width and padding for the action bar. */
export function useScrollContentStyle(maxWidth = LAYOUT.pageWidth): ViewStyle {
  const { scrollPaddingBottom } = useWindowLayout();
  return {
    width: '100%',
    maxWidth: maxWidth + 2 * LAYOUT.pageMargin,
    alignSelf: 'center',
    paddingHorizontal: LAYOUT.pageMargin,
    paddingBottom: scrollPaddingBottom,
  };
}
