import type { ReactElement } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '@/components/ui/card';
import { CONTINUOUS_CORNERS } from '@/components/ui/styles';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useInputProps } from '@/components/ui/use-input-props';
import { TYPE_SCALE } from '@/theme/tokens';

import { updateTextJob, useTextJob } from '../text-store';

const MULTILINE_STYLE = { minHeight: 92, maxHeight: 158, lineHeight: TYPE_SCALE.body.lineHeight, paddingTop: 12 };

export function LinesCard(): ReactElement {
  const text = useTextJob((job) => job.text);
  const inputProps = useInputProps();
  // Return adds a line, so the keyboard needs another way to close.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hint = (
    <Text variant="caption" tone="secondary">
      One image per line
    </Text>
  );

  return (
    <Card
      title="Text"
      accessory={isKeyboardVisible ? <TextButton label="Done" tone="accentText" onPress={Keyboard.dismiss} /> : hint}
    >
      <View className="flex-row rounded-control bg-control px-3.5" style={CONTINUOUS_CORNERS}>
        <TextInput
          {...inputProps}
          multiline
          aria-label="Text"
          placeholder="Type your lines here"
          textAlignVertical="top"
          value={text}
          onChangeText={(nextText) => updateTextJob({ text: nextText })}
          style={[inputProps.style, MULTILINE_STYLE]}
        />
      </View>
    </Card>
  );
}
