import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Option } from './option';
import { CONTINUOUS_CORNERS } from './styles';
import { Text } from './text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value, Item = Choice<Value>> {
  label: string;
  choices: readonly Item[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const segmentPercent = 100 / choices.length;
  const selectedIndex = choices.findIndex((choice) => choice.value === value);
  const position = useDerivedValue(() => withTiming(selectedIndex, { duration: DURATIONS_MS.selection }));
  const positionStyle = useAnimatedStyle(() => ({ left: `${position.get() * segmentPercent}%` }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-control px-[3px]"
      style={CONTINUOUS_CORNERS}
    >
      <View className="absolute inset-[3px]">
        <Animated.View
          style={[
            CONTINUOUS_CORNERS,
            {
              width: `${segmentPercent}%`,
              height: '100%',
              borderRadius: RADII.control - 3,
              backgroundColor: colors.controlSelected,
              boxShadow: '0 1px 3px #0000001F',
            },
            positionStyle,
          ]}
        />
      </View>
      {choices.map((choice, index) => (
        <Option
          key={choice.label}
          label={choice.label}
          isSelected={index === selectedIndex}
          onSelect={() => onChange(choice.value)}
          className="min-h-touch flex-1 items-center justify-center rounded-control px-1"
        >
          <Text
            variant="calloutLabel"
            tone={index === selectedIndex ? 'primary' : 'secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {choice.label}
          </Text>
        </Option>
      ))}
    </View>
  );
}
