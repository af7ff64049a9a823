import { z } from 'zod';

import { getPathKey } from '@/formats/file-names';
import { getFieldErrors } from '@/utils/get-field-errors';
import { parseWholeNumber } from '@/utils/parse-whole-number';

import { createSideSchema, filenameSchema, getSizePath, MAX_NAME_LENGTH, SCALES, type SizeSpec } from '../template';

export function createTypedSideSchema(label: 'Width' | 'Height'): z.ZodType<number, string> {
  return z.string().transform(parseWholeNumber).pipe(createSideSchema(label));
}

const optionalTextSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`)
  .transform((text) => text || undefined);

export const sizeFormSchema = z.object({
  filename: filenameSchema.transform((filename) => filename.replace(/\.png$/i, '.png')),
  widthPx: createTypedSideSchema('Width'),
  heightPx: createTypedSideSchema('Height'),
  scale: z.enum(['', ...SCALES]).transform((scale) => scale || undefined),
  idiom: optionalTextSchema,
  role: optionalTextSchema,
});

export type SizeFormValues = z.input<typeof sizeFormSchema>;
type SizeFormErrors = Partial<Record<keyof SizeFormValues, string>>;

export function createSizeFormValues(size: SizeSpec | undefined): SizeFormValues {
  const { filename = '', widthPx = '', heightPx = '', scale = '', idiom = '', role = '' } = size ?? {};
  return { filename, widthPx: String(widthPx), heightPx: String(heightPx), scale, idiom, role };
}

/** `editedSize` is undefined for a new row. */
export function validateSizeForm(values: SizeFormValues, sizes: SizeSpec[], editedSize?: SizeSpec): SizeFormErrors {
  const errors = getFieldErrors(sizeFormSchema, values);

  const pathKey = getPathKey(getSizePath({ directory: editedSize?.directory, filename: values.filename.trim() }));
  const isDuplicate = sizes.some((size) => size.id !== editedSize?.id && getPathKey(getSizePath(size)) === pathKey);
  return isDuplicate ? { ...errors, filename: 'This template already has a file with this name.' } : errors;
}
