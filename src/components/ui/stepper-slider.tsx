import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { HEIGHTS } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { IconButton } from './icon-button';
import { getStep, normalizeValue, type SliderField, snapValue } from './slider-field';

interface StepperSliderProps {
  field: SliderField;
  value: number;
  /** Called while the thumb moves. */
  onDraft: (value: number) => void;
  onCommit: (value: number) => void;
}

export function StepperSlider({ field, value, onDraft, onCommit }: StepperSliderProps): ReactElement {
  const { colors, isDark } = useTheme();
  // The native slider keeps its start value as a prop during a drag; a lagging value would pull the thumb back.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const step = getStep(field);

  function handleValueChange(sliderValue: number): void {
    // A screen reader adjusts the slider without a drag.
    const isDragging = dragStartValue !== null;
    const nextValue = isDragging ? snapValue(field, sliderValue) : normalizeValue(field, sliderValue);
    if (nextValue === value) return;
    if (nextValue === field.defaultValue) playHaptic('selection');
    if (isDragging) onDraft(nextValue);
    else onCommit(nextValue);
  }

  function handleSlidingComplete(sliderValue: number): void {
    setDragStartValue(null);
    onCommit(snapValue(field, sliderValue));
  }

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="remove"
        label={`Decrease ${field.label}`}
        variant="filled"
        isDisabled={value <= field.min}
        onPress={() => onCommit(normalizeValue(field, value - step))}
      />
      <Slider
        accessibilityLabel={`${field.label} slider`}
        style={{ flex: 1, height: HEIGHTS.touch }}
        value={dragStartValue ?? value}
        minimumValue={field.min}
        maximumValue={field.max}
        step={step}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.pressed}
        thumbTintColor={isDark ? colors.primary : colors.accent}
        onSlidingStart={() => setDragStartValue(value)}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
      />
      <IconButton
        icon="add"
        label={`Increase ${field.label}`}
        variant="filled"
        isDisabled={value >= field.max}
        onPress={() => onCommit(normalizeValue(field, value + step))}
      />
    </View>
  );
}
