import { pick } from 'es-toolkit';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { Card } from './card';
import { LevelBar } from './level-bar';
import { Option } from './option';
import { PromptSheet } from './prompt-sheet';
import { createTypedValueSchema, formatValue, type SliderField } from './slider-field';
import { StepperSlider } from './stepper-slider';
import { Text } from './text';
import { TextButton } from './text-button';

// The iOS number pads have no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface SliderGroupProps<Key extends string> {
  title: string;
  fields: [SliderField<Key>, ...SliderField<Key>[]];
  values: Record<NoInfer<Key>, number>;
  /** Called with all values of the group while a thumb moves. */
  onDraft: (values: Record<NoInfer<Key>, number>) => void;
  onCommit: (values: Record<NoInfer<Key>, number>) => void;
}

/** A card of values side by side. The selected one gets the slider, and a second tap on it opens the keypad. */
export function SliderGroup<Key extends string>(props: PropsWithChildren<SliderGroupProps<Key>>): ReactElement {
  const { title, fields, onDraft, onCommit, children } = props;
  const values = pick(
    props.values,
    fields.map((field) => field.key),
  );
  const [selectedField, setSelectedField] = useState(fields[0]);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const isModified = fields.some((field) => values[field.key] !== field.defaultValue);

  const commitValue = (value: number): void => onCommit({ ...values, [selectedField.key]: value });
  const resetValues = (): void =>
    onCommit({ ...values, ...Object.fromEntries(fields.map((field) => [field.key, field.defaultValue])) });

  return (
    <Card
      title={title}
      accessory={isModified && <TextButton label="Reset" accessibilityLabel={`Reset ${title}`} onPress={resetValues} />}
    >
      <View className="-mx-1.5 -mt-1 flex-row">
        {fields.map((field) => {
          const isSelected = field === selectedField;
          const valueText = formatValue(field, values[field.key]);
          return (
            <Option
              key={field.key}
              label={`${field.label}, ${valueText}`}
              accessibilityHint={isSelected ? 'Opens the keypad' : undefined}
              isSelected={isSelected}
              onSelect={() => (isSelected ? setIsKeypadOpen(true) : setSelectedField(field))}
              className="flex-1 rounded-thumbnail px-1.5 pb-1.5 pt-1"
            >
              <Text
                variant="value"
                tone={isSelected ? 'accentText' : 'primary'}
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
                className="-mr-1.5"
              >
                {valueText}
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={1} adjustsFontSizeToFit className="mb-2">
                {field.label}
              </Text>
              <LevelBar
                isThin
                isAccented={isSelected}
                fraction={(values[field.key] - field.min) / (field.max - field.min)}
              />
            </Option>
          );
        })}
      </View>
      <StepperSlider
        key={selectedField.key}
        field={selectedField}
        value={values[selectedField.key]}
        onDraft={(value) => onDraft({ ...values, [selectedField.key]: value })}
        onCommit={commitValue}
      />
      {children}
      {isKeypadOpen && (
        <PromptSheet
          title={title}
          field={{
            label: selectedField.label,
            unit: selectedField.unit,
            keyboardType: selectedField.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad',
          }}
          initialText={String(values[selectedField.key])}
          schema={createTypedValueSchema(selectedField)}
          onSubmit={commitValue}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </Card>
  );
}
