import type { ReactElement } from 'react';
import DraggableFlatList, { type RenderItemParams, ScaleDecorator } from 'react-native-draggable-flatlist';

import { CardSlice } from '@/components/ui/card';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';

import type { Screenshot } from '../screenshot-job';
import { updateScreenshotJob, useScreenshotJob } from '../screenshot-store';
import { ScreenshotRow } from './screenshot-row';

/** The list's pan gesture is always enabled. Below the system's scroll threshold (8 to 10 pt) it would block scrolling. */
const DRAG_ACTIVATION_PT = 20;

interface ScreenshotListProps {
  /** The editor's other cards. The list is the editor's scroll view, so that it stays virtualized. */
  footer: ReactElement;
  onEdit: (screenshot: Screenshot) => void;
}

export function ScreenshotList({ footer, onEdit }: ScreenshotListProps): ReactElement {
  const screenshots = useScreenshotJob((job) => job.screenshots);
  const contentStyle = useScrollContentStyle();

  function renderRow({ item, drag, isActive }: RenderItemParams<Screenshot>): ReactElement {
    const index = screenshots.indexOf(item);
    return (
      <ScaleDecorator activeScale={1.03}>
        <CardSlice index={isActive ? 0 : index} count={isActive ? 1 : screenshots.length}>
          <ScreenshotRow screenshot={item} index={index} onEdit={() => onEdit(item)} onDragStart={drag} />
        </CardSlice>
      </ScaleDecorator>
    );
  }

  return (
    <DraggableFlatList
      data={screenshots}
      keyExtractor={(screenshot) => screenshot.id}
      renderItem={renderRow}
      onDragEnd={({ data }) => updateScreenshotJob({ screenshots: data })}
      activationDistance={DRAG_ACTIVATION_PT}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      containerStyle={{ flex: 1 }}
      style={{ height: '100%' }}
      contentContainerStyle={contentStyle}
      ListFooterComponent={footer}
    />
  );
}
