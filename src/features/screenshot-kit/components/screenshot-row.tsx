import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { describeSource } from '@/features/source-image/source-image';
import { createSourceScene } from '@/features/source-image/source-scene';
import { playHaptic } from '@/services/haptics';

import type { Screenshot } from '../screenshot-job';
import { moveScreenshot, removeScreenshot } from '../screenshot-store';

const THUMBNAIL_SIZE = { width: 32, height: 44 };
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ScreenshotRowProps {
  screenshot: Screenshot;
  index: number;
  onEdit: () => void;
  onDragStart: () => void;
}

export function ScreenshotRow({ screenshot, index, onEdit, onDragStart }: ScreenshotRowProps): ReactElement {
  const { source, caption } = screenshot;

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    moveScreenshot(screenshot, actionName === 'moveUp' ? index - 1 : index + 1);
  }

  function handleLongPress(): void {
    playHaptic('longPress');
    onDragStart();
  }

  const thumbnail = (
    <View className="items-center" style={{ width: THUMBNAIL_SIZE.width }}>
      <View className="overflow-hidden rounded-[4px] border border-separator">
        <SceneThumbnail scene={createSourceScene(source)} maxSize={THUMBNAIL_SIZE} />
      </View>
    </View>
  );

  return (
    <View className="flex-row items-center pr-1.5">
      <Touchable
        aria-label={`Screenshot ${index + 1}: ${source.displayName}`}
        accessibilityHint="Edits the caption"
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onEdit}
        onLongPress={handleLongPress}
        className="-mr-4 flex-1"
      >
        <Row
          title={caption || 'Add a caption'}
          titleTone={caption ? 'primary' : 'secondary'}
          subtitle={describeSource(source)}
          leading={thumbnail}
        />
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Remove ${source.displayName}`}
        variant="plain"
        onPress={() => removeScreenshot(screenshot)}
      />
      <Touchable
        aria-hidden
        testID="drag-handle"
        onPressIn={onDragStart}
        className="h-touch w-touch items-center justify-center rounded-full"
      >
        <Icon name="reorder-two" size={22} color="disabled" />
      </Touchable>
    </View>
  );
}
