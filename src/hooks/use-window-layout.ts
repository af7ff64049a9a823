import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEIGHTS, LAYOUT } from '@/theme/tokens';

interface WindowLayout {
  isWide: boolean;
  /** Width between the page margins. */
  contentWidth: number;
  /** Height between the header and the action bar. */
  contentHeight: number;
  /** Space under the action bar's buttons. */
  bottomMargin: number;
  /** Padding that lets a scroll view's last row clear the action bar. */
  scrollPaddingBottom: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomMargin = Math.max(insets.bottom + 4, LAYOUT.pageMargin);
  const actionBarHeight = LAYOUT.pageMargin + HEIGHTS.action + bottomMargin;
  return {
    isWide: width >= LAYOUT.wideWindow,
    contentWidth: width - insets.left - insets.right - 2 * LAYOUT.pageMargin,
    contentHeight: height - insets.top - LAYOUT.headerHeight - actionBarHeight,
    bottomMargin,
    scrollPaddingBottom: actionBarHeight + LAYOUT.cardGap,
  };
}
