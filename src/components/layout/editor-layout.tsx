import { clamp } from 'es-toolkit';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useHasOpenSheet } from '@/components/ui/open-sheet-store';
import { CONTINUOUS_CORNERS } from '@/components/ui/styles';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Size } from '@/rendering/geometry';
import { HEIGHTS, LAYOUT } from '@/theme/tokens';

import { ActionBar } from './action-bar';

const WIDE_CARD_COLUMN_PT = 420;
const MIN_PREVIEW_HEIGHT_PT = 184;
const MAX_PREVIEW_HEIGHT_PT = 290;
const KEYBOARD_PREVIEW_HEIGHT_PT = 112;
const PREVIEW_HEIGHT_SHARE = 0.45;

function usePreviewSize(maxHeight: number): Size {
  const { isWide, contentWidth, contentHeight } = useWindowLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasOpenSheet = useHasOpenSheet();

  if (isWide) {
    return {
      width: contentWidth + LAYOUT.pageMargin - WIDE_CARD_COLUMN_PT,
      height: contentHeight + LAYOUT.pageMargin + HEIGHTS.action,
    };
  }
  if (isKeyboardVisible && !hasOpenSheet) return { width: contentWidth, height: KEYBOARD_PREVIEW_HEIGHT_PT };
  return {
    width: contentWidth,
    height: clamp(Math.round(contentHeight * PREVIEW_HEIGHT_SHARE), MIN_PREVIEW_HEIGHT_PT, maxHeight),
  };
}

export interface EditorLayoutProps {
  /** Draws the content of the preview panel. An editor without it is a single column. */
  renderPreview?: (size: Size) => ReactNode;
  maxPreviewHeight?: number;
  banner: ReactNode;
  actions: ReactNode;
}

/** Keeps the preview and the banner in view while `children`, a scroll view, scrolls under or beside them. */
export function EditorLayout(props: PropsWithChildren<EditorLayoutProps>): ReactElement {
  const { renderPreview, maxPreviewHeight = MAX_PREVIEW_HEIGHT_PT, banner, actions, children } = props;
  const { isWide } = useWindowLayout();
  const previewSize = usePreviewSize(maxPreviewHeight);

  return (
    <View className={`flex-1 ${isWide ? 'flex-row' : 'gap-3'}`}>
      {renderPreview && (
        <View className="ml-4 overflow-hidden rounded-panel bg-panel" style={{ ...previewSize, ...CONTINUOUS_CORNERS }}>
          {renderPreview(previewSize)}
          <View
            className="pointer-events-none absolute inset-0 rounded-panel border border-separator"
            style={CONTINUOUS_CORNERS}
          />
        </View>
      )}
      <View className="flex-1 gap-3">
        {banner && (
          <View className="w-full self-center px-4" style={{ maxWidth: LAYOUT.pageWidth + 2 * LAYOUT.pageMargin }}>
            {banner}
          </View>
        )}
        {/* Cards keep their rounded corners as they scroll out of view. */}
        <View className="mx-4 flex-1 overflow-hidden rounded-t-card" style={CONTINUOUS_CORNERS}>
          <View className="-mx-4 flex-1">{children}</View>
        </View>
        <ActionBar>{actions}</ActionBar>
      </View>
    </View>
  );
}
