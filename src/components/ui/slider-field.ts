import { clamp, round } from 'es-toolkit';
import { z } from 'zod';

import type { Range } from '@/utils/range';

/** A dragged value within this share of the range from the default snaps to it. */
const SNAP_RANGE_SHARE = 0.015;

export interface SliderField<Key extends string = string> extends Range {
  key: Key;
  label: string;
  defaultValue: number;
  /** Also sets the step: 2 digits step by 0.01. */
  fractionDigits: number;
  unit?: string;
}

export function getStep(field: SliderField): number {
  return 10 ** -field.fractionDigits;
}

export function normalizeValue(field: SliderField, value: number): number {
  // Adding 0 turns -0 into 0.
  return round(clamp(value, field.min, field.max), field.fractionDigits) + 0;
}

export function snapValue(field: SliderField, value: number): number {
  const isNearDefault = Math.abs(value - field.defaultValue) <= SNAP_RANGE_SHARE * (field.max - field.min);
  return isNearDefault ? field.defaultValue : normalizeValue(field, value);
}

export function formatValue(field: SliderField, value: number): string {
  return `${value.toFixed(field.fractionDigits).replace('-', '−')}${field.unit ?? ''}`;
}

/** Accepts a decimal comma, a typographic minus sign and the unit. */
export function createTypedValueSchema(field: SliderField): z.ZodType<number, string> {
  const error = `Enter a number from ${formatValue(field, field.min)} to ${formatValue(field, field.max)}.`;
  return z
    .string()
    .transform((text) =>
      text
        .replace(field.unit ?? '', '')
        .replace(',', '.')
        .replace(/[−–]/, '-')
        .trim(),
    )
    .transform((text) => (text === '' ? NaN : Number(text)))
    .pipe(z.number(error).min(field.min, error).max(field.max, error))
    .transform((value) => normalizeValue(field, value));
}
