import { capitalize } from 'es-toolkit';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { FieldError, FieldLabel, TextField } from '@/components/ui/text-field';
import { createTypedSideSchema } from '@/features/templates/services/size-form';
import { useTemplates } from '@/features/templates/stores/template-store';
import { getPixelSize, type SizeSpec } from '@/features/templates/template';
import { removeExtension } from '@/formats/file-names';
import { fitSize, roundSize, type Size } from '@/rendering/geometry';
import { getFieldErrors } from '@/utils/get-field-errors';
import { parseWholeNumber } from '@/utils/parse-whole-number';

import type { AssetSet } from '../assets-job';
import { updateSet } from '../assets-store';
import { resizeToSide } from '../services/asset-sets';

const formSchema = z.object({
  width: createTypedSideSchema('Width'),
  height: createTypedSideSchema('Height'),
  isAspectLocked: z.boolean(),
});

function formatSides({ width, height }: Size): Record<keyof Size, string> {
  return { width: String(width), height: String(height) };
}

export function BaseSizeSheet({ set, onClose }: { set: AssetSet; onClose: () => void }): ReactElement {
  const presetTemplates = useTemplates().filter(
    (template) => template.kitType === 'assets' && template.sizes.length > 0,
  );
  const { values, errors, dirty, isValid, setValues, submitForm } = useFormik({
    initialValues: { ...formatSides(set.baseSize), isAspectLocked: set.isAspectLocked },
    validate: (formValues) => getFieldErrors(formSchema, formValues),
    onSubmit: (formValues) => {
      const { isAspectLocked, ...baseSize } = formSchema.parse(formValues);
      updateSet(set.id, { isAspectLocked, baseSize });
      onClose();
    },
  });

  function changeSide(side: keyof Size, text: string, isAspectLocked = values.isAspectLocked): void {
    const length = parseWholeNumber(text);
    const lockedSides =
      isAspectLocked && set.lightSource && length > 0 ? formatSides(resizeToSide(set.lightSource, side, length)) : {};
    void setValues({ ...values, ...lockedSides, [side]: text, isAspectLocked });
  }

  function renderPreset(preset: SizeSpec): ReactElement {
    const size = getPixelSize(preset);
    const sides = formatSides(
      values.isAspectLocked && set.lightSource ? roundSize(fitSize(set.lightSource, size)) : size,
    );
    return (
      <Chip
        key={preset.id}
        label={capitalize(removeExtension(preset.filename).replaceAll('-', ' '))}
        detail={size.width === size.height ? size.width : `${size.width}×${size.height}`}
        isSelected={sides.width === values.width && sides.height === values.height}
        onSelect={() => setValues({ ...values, ...sides })}
      />
    );
  }

  return (
    <Sheet title="Base size" hasUnsavedChanges={dirty} onClose={onClose}>
      <View className="gap-2">
        <View className="flex-row gap-3">
          {(['width', 'height'] as const).map((side) => (
            <TextField
              key={side}
              label={capitalize(side)}
              unit="pt"
              keyboardType="number-pad"
              selectTextOnFocus
              value={values[side]}
              isInvalid={Boolean(errors[side])}
              onChangeText={(text) => changeSide(side, text)}
              className="flex-1"
            />
          ))}
        </View>
        <FieldError message={errors.width ?? errors.height} />
      </View>
      <SwitchRow
        label="Keep the image’s proportions"
        isOn={values.isAspectLocked}
        onChange={(isOn) => changeSide('width', values.width, isOn)}
      />
      {presetTemplates.map((template) => (
        <View key={template.id} className="gap-2">
          <FieldLabel label={template.name} />
          <View className="flex-row flex-wrap gap-2">{template.sizes.map(renderPreset)}</View>
        </View>
      ))}
      <Button label="Save" isDisabled={!isValid} onPress={submitForm} />
    </Sheet>
  );
}
