import { attempt } from 'es-toolkit';
import { z } from 'zod';

const STORED_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(STORED_FORMAT_VERSION),
  data: z.record(z.string(), z.unknown()),
});

export interface ValueFormat<Value> {
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

interface ParsedValue<Value> {
  value: Value;
  /** True when any part of the stored text was dropped. */
  isDamaged: boolean;
}

export function serializeValue(value: object): string {
  return JSON.stringify({ version: STORED_FORMAT_VERSION, data: value });
}

/** Removes each array element that has an issue, and each other field that has one. */
function removeInvalidEntries(data: Record<string, unknown>, issues: z.core.$ZodIssue[]): Record<string, unknown> {
  const validData: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(data)) {
    const invalidKeys = issues.filter(({ path }) => path[0] === field).map(({ path }) => path[1]);
    if (invalidKeys.length === 0) {
      validData[field] = value;
    } else if (Array.isArray(value) && invalidKeys.every((key) => typeof key === 'number')) {
      validData[field] = value.filter((_, index) => !invalidKeys.includes(index));
    }
  }
  return validData;
}

/** Parses stored text. Entries that validate are kept, and `defaultValue` supplies the rest. */
export function parseValue<Value>(text: string, { schema, defaultValue }: ValueFormat<Value>): ParsedValue<Value> {
  const [, envelope] = attempt(() => envelopeSchema.parse(JSON.parse(text)));
  if (!envelope) return { value: defaultValue, isDamaged: true };

  // A field that a later release adds is absent from older data, and takes its default.
  const result = schema.safeParse({ ...defaultValue, ...envelope.data });
  if (result.success) return { value: result.data, isDamaged: false };

  const repaired = schema.safeParse({ ...defaultValue, ...removeInvalidEntries(envelope.data, result.error.issues) });
  return { value: repaired.data ?? defaultValue, isDamaged: true };
}
