import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { FieldError, FieldLabel, TextField, type TextFieldProps } from '@/components/ui/text-field';

import { createSizeFormValues, sizeFormSchema, type SizeFormValues, validateSizeForm } from '../services/size-form';
import { getSizeUnit } from '../services/template-labels';
import { addSize, copySize, deleteSize, updateSize } from '../stores/size-actions';
import { SCALES, type SizeSpec, type Template } from '../template';

const SCALE_CHOICES = ['', ...SCALES].map((scale) => ({ value: scale, label: scale || 'None' }));
const IDIOMS = ['iphone', 'ipad', 'mac', 'watch', 'universal', 'car', 'ios-marketing', 'watch-marketing'];
const IDIOM_CHOICES = ['', ...IDIOMS].map((idiom) => ({ value: idiom, label: idiom || 'No idiom' }));
const TEXT_FIELD_NAMES = ['filename', 'widthPx', 'heightPx', 'role'] as const;

type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

interface SizeFormSheetProps {
  template: Template;
  /** Undefined for a new row. */
  size?: SizeSpec;
  onClose: () => void;
}

export function SizeFormSheet({ template, size, onClose }: SizeFormSheetProps): ReactElement {
  function closeAfter(action: () => void): void {
    action();
    onClose();
  }

  function saveSize(values: SizeFormValues): void {
    const fields = sizeFormSchema.parse(values);
    closeAfter(() => (size ? updateSize(template.id, size.id, fields) : addSize(template.id, fields)));
  }

  const form = useFormik<SizeFormValues>({
    initialValues: createSizeFormValues(size),
    validate: (values) => validateSizeForm(values, template.sizes, size),
    onSubmit: saveSize,
  });

  /** A filename is incomplete while it is typed, so its error waits until the field loses focus. */
  function getError(name: TextFieldName): string | undefined {
    const isEntered = name !== 'filename' && form.values[name] !== '';
    return form.touched[name] || isEntered ? form.errors[name] : undefined;
  }

  function bindField(name: TextFieldName): Partial<TextFieldProps> {
    return {
      value: form.values[name],
      isInvalid: Boolean(getError(name)),
      onChangeText: form.handleChange(name),
      onBlur: () => form.setFieldTouched(name),
    };
  }

  const sideProps = { keyboardType: 'number-pad', unit: getSizeUnit(template), className: 'flex-1' } as const;

  return (
    <Sheet title={size ? 'Edit size' : 'Add a size'} hasUnsavedChanges={form.dirty} onClose={onClose}>
      <View className="gap-2">
        <TextField label="Filename" isMonospaced placeholder="name.png" {...bindField('filename')} />
        <FieldError message={getError('filename')} />
      </View>
      <View className="gap-2">
        <View className="flex-row gap-3">
          <TextField label="Width" {...sideProps} {...bindField('widthPx')} />
          <TextField label="Height" {...sideProps} {...bindField('heightPx')} />
        </View>
        <FieldError message={getError('widthPx')} />
        <FieldError message={getError('heightPx')} />
      </View>
      <View className="gap-2">
        <TextField label="Role" placeholder="Optional" {...bindField('role')} />
        <FieldError message={getError('role')} />
      </View>
      <View className="gap-1.5">
        <FieldLabel label="Scale" />
        <SegmentedControl
          label="Scale"
          choices={SCALE_CHOICES}
          value={form.values.scale}
          onChange={(scale) => form.setFieldValue('scale', scale)}
        />
      </View>
      <View className="gap-1.5">
        <FieldLabel label="Idiom" />
        <View className="-mx-4 -mb-1.5">
          <ChipTabs
            label="Idiom"
            choices={IDIOM_CHOICES}
            value={form.values.idiom}
            onChange={(idiom) => form.setFieldValue('idiom', idiom)}
          />
        </View>
      </View>

      <View className="flex-row gap-2">
        {size && (
          <Button
            label="Delete"
            variant="danger"
            onPress={() => closeAfter(() => deleteSize(template, size))}
            className="flex-1"
          />
        )}
        {size && !form.dirty && (
          <Button label="Copy" variant="filled" onPress={() => closeAfter(() => copySize(size))} className="flex-1" />
        )}
        <Button
          label="Save"
          isDisabled={TEXT_FIELD_NAMES.some(getError)}
          onPress={form.submitForm}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
