import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import ColorPicker, { type ColorPickerRef, HueSlider, Panel1, Preview } from 'reanimated-color-picker';

import { HEIGHTS, RADII } from '@/theme/tokens';
import { parseColor } from '@/utils/color';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { FieldError, TextField } from './text-field';

interface ColorSheetProps extends SheetProps {
  initialColor: string;
  onSubmit: (color: string) => void;
}

export function ColorSheet({ initialColor, onSubmit, ...sheetProps }: ColorSheetProps): ReactElement {
  const pickerRef = useRef<ColorPickerRef>(null);
  const [text, setText] = useState(initialColor);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const color = parseColor(text);
  const isInvalid = hasSubmitted && color === null;

  function changeText(nextText: string): void {
    setText(nextText);
    const nextColor = parseColor(nextText);
    if (nextColor) pickerRef.current?.setColor(nextColor);
  }

  function submitColor(): void {
    setHasSubmitted(true);
    if (color === null) return;
    sheetProps.onClose();
    onSubmit(color);
  }

  return (
    <Sheet {...sheetProps}>
      <ColorPicker
        ref={pickerRef}
        value={initialColor}
        onCompleteJS={({ hex }) => setText(hex.toUpperCase())}
        thumbSize={28}
        sliderThickness={28}
        boundedThumb
        style={{ gap: 16 }}
      >
        <Panel1 style={{ height: 160, borderRadius: RADII.control }} />
        <HueSlider style={{ borderRadius: RADII.control }} />
        <View className="flex-row items-end gap-3">
          <TextField
            label="Hex color"
            isMonospaced
            autoCapitalize="characters"
            value={text}
            isInvalid={isInvalid}
            onChangeText={changeText}
            onSubmitEditing={submitColor}
            className="flex-1"
          />
          <Preview
            hideText
            hideInitialColor
            disableOpacityTexture
            style={{ width: 72, height: HEIGHTS.field, borderRadius: RADII.control }}
          />
        </View>
      </ColorPicker>
      <FieldError message={isInvalid ? 'Enter a hex color such as #3D66FF.' : null} />
      <Button label="Use color" isDisabled={isInvalid} onPress={submitColor} />
    </Sheet>
  );
}
