import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { CONTINUOUS_CORNERS } from './styles';
import { Text } from './text';
import { useInputProps } from './use-input-props';

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text aria-hidden variant="captionLabel" tone="secondary">
      {label}
    </Text>
  );
}

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  unit?: string;
  isMonospaced?: boolean;
  isInvalid?: boolean;
}

/** A labelled input. It must be inside a Sheet, which it keeps above the keyboard. */
export function TextField({
  label,
  unit,
  isMonospaced,
  isInvalid,
  className = '',
  onBlur,
  value,
  onChangeText,
  ...props
}: TextFieldProps): ReactElement {
  const inputProps = useInputProps(isMonospaced);
  const [isFocused, setIsFocused] = useState(false);
  // A sheet's portal delivers `value` one commit late. Without a local copy, the native input would revert each key.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  const validBorderClassName = isFocused ? 'border-accent' : 'border-transparent';

  return (
    <View className={`gap-1.5 ${className}`}>
      <FieldLabel label={label} />
      <View
        className={`min-h-field flex-row items-center gap-2 rounded-control border-[1.5px] bg-control px-3 ${isInvalid ? 'border-danger' : validBorderClassName}`}
        style={CONTINUOUS_CORNERS}
      >
        <BottomSheetTextInput
          {...inputProps}
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText?.(nextText);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {unit !== undefined && (
          <Text variant="caption" tone="secondary">
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}
