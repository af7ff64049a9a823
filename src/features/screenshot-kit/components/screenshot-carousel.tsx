import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { CONTINUOUS_CORNERS } from '@/components/ui/styles';
import { listPngOutputs, type OutputGroup } from '@/features/export/export-plan';
import { getFilename } from '@/formats/file-names';
import type { Size } from '@/rendering/geometry';

/** The padding around the images, and the class chips under them. */
const CHROME_SIZE = { width: 56, height: 74 };
const MAX_IMAGE_HEIGHT_PT = 720;

export function ScreenshotCarousel({ groups, size }: { groups: OutputGroup[]; size: Size }): ReactElement {
  const [groupId, setGroupId] = useState<string>();
  const group = groups.find(({ id }) => id === groupId) ?? groups[0];
  const maxSize = {
    width: size.width - CHROME_SIZE.width,
    height: Math.min(MAX_IMAGE_HEIGHT_PT, size.height - CHROME_SIZE.height),
  };

  return (
    <View className="flex-1 justify-center gap-3 pb-1.5 pt-3.5">
      <FlatList
        horizontal
        data={listPngOutputs(group ? [group] : [])}
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0, height: maxSize.height }}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: 10 }}
        renderItem={({ item }) => (
          <View
            accessible
            role="img"
            aria-label={`Preview of ${getFilename(item.path)}`}
            className="mx-1 overflow-hidden rounded-thumbnail bg-control"
            style={CONTINUOUS_CORNERS}
          >
            <SceneThumbnail scene={item.scene} maxSize={maxSize} />
            <View className="absolute inset-0 rounded-thumbnail border border-separator" />
          </View>
        )}
      />
      <ChipTabs
        label="Previewed device"
        isCentered
        choices={groups.map(({ id, title }) => ({ value: id, label: title }))}
        value={group?.id}
        onChange={setGroupId}
      />
    </View>
  );
}
