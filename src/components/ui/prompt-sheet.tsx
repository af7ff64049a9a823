import { useFormik } from 'formik';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { getFieldErrors } from '@/utils/get-field-errors';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { FieldError, TextField, type TextFieldProps } from './text-field';

interface PromptSheetProps<Value> extends SheetProps {
  field: TextFieldProps;
  initialText: string;
  /** Parses the typed text. Its first issue is shown under the field. */
  schema: z.ZodType<Value, string>;
  submitLabel?: string;
  onSubmit: (value: Value) => void;
}

/** A sheet that edits one value. `children` go between the field and the button. */
export function PromptSheet<Value>(props: PropsWithChildren<PromptSheetProps<Value>>): ReactElement {
  const { title, field, initialText, schema, submitLabel = 'Save', onSubmit, onClose, children } = props;
  const form = useFormik({
    initialValues: { text: initialText },
    validate: (values) => getFieldErrors(z.object({ text: schema }), values),
    onSubmit: ({ text }) => {
      onClose();
      onSubmit(schema.parse(text));
    },
  });

  return (
    <Sheet title={title} onClose={onClose} hasUnsavedChanges={form.dirty}>
      <View className="gap-2">
        <TextField
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          value={form.values.text}
          isInvalid={Boolean(form.errors.text)}
          onChangeText={form.handleChange('text')}
          onSubmitEditing={form.submitForm}
          {...field}
        />
        <FieldError message={form.errors.text} />
      </View>
      {children}
      <Button label={submitLabel} isDisabled={!form.isValid} onPress={form.submitForm} />
    </Sheet>
  );
}
