import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Option } from '@/components/ui/option';
import type { Choice, ChoiceProps } from '@/components/ui/segmented-control';
import { CONTINUOUS_CORNERS } from '@/components/ui/styles';
import { Text } from '@/components/ui/text';
import type { Size } from '@/rendering/geometry';
import type { Scene } from '@/rendering/scene';
import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { SceneThumbnail } from './scene-thumbnail';

/** Width of the selection ring and the gap inside it. */
const RING_INSET_PT = 4;

interface SceneChoice<Value> extends Choice<Value> {
  scene: Scene;
}

interface ScenePickerProps<Value> extends ChoiceProps<Value, SceneChoice<Value>> {
  thumbnailSize: Size;
  thumbnailRadius?: number;
  isCentered?: boolean;
}

/** A scrolling row of labelled live thumbnails. It extends into the 16 pt padding of its parent. */
export function ScenePicker<Value>(props: ScenePickerProps<Value>): ReactElement {
  const { label, choices, value, onChange, thumbnailSize, thumbnailRadius = RADII.thumbnail, isCentered } = props;
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -mb-1 grow-0"
      contentContainerClassName={`gap-1 px-3 ${isCentered ? 'grow justify-center' : ''}`}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Option
            key={choice.label}
            label={`${label}: ${choice.label}`}
            isSelected={isSelected}
            onSelect={() => onChange(choice.value)}
            className="min-w-14 items-center gap-0.5 rounded-thumbnail pb-1"
          >
            <View
              className="border-2 p-0.5"
              style={{
                ...CONTINUOUS_CORNERS,
                borderRadius: thumbnailRadius + RING_INSET_PT,
                borderColor: isSelected ? colors.primary : 'transparent',
              }}
            >
              <View
                className="items-center justify-center overflow-hidden bg-control"
                style={{ ...CONTINUOUS_CORNERS, ...thumbnailSize, borderRadius: thumbnailRadius }}
              >
                <SceneThumbnail scene={choice.scene} maxSize={thumbnailSize} />
              </View>
            </View>
            <Text variant="micro" tone={isSelected ? 'primary' : 'secondary'} className="px-1">
              {choice.label}
            </Text>
          </Option>
        );
      })}
    </ScrollView>
  );
}
