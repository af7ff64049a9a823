import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Option } from './option';
import { Text } from './text';

const THUMB_SIDE_PT = 26;
const THUMB_TRAVEL_PT = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, { duration: DURATIONS_MS.selection }) }],
  }));
  const thumbStyle = {
    width: THUMB_SIDE_PT,
    height: THUMB_SIDE_PT,
    borderRadius: THUMB_SIDE_PT / 2,
    backgroundColor: colors.onAccent,
    boxShadow: '0 1px 3px #00000033',
  };

  return (
    <View className={`w-[50px] rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-pressed'}`}>
      <Animated.View style={[thumbStyle, positionStyle]} />
    </View>
  );
}

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch inside a card. The whole row is the target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Option
      role="switch"
      label={label}
      accessibilityHint={description}
      isSelected={isOn}
      onSelect={() => onChange(!isOn)}
      className="-mx-2 -my-1 min-h-touch flex-row items-center gap-3 rounded-control px-2 py-1"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </View>
      <SwitchIndicator isOn={isOn} />
    </Option>
  );
}
