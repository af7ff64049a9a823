import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { UserFacingError } from '@/utils/user-facing-error';

import { createSizeListSchema, sizeSpecSchema, type Template, templateSchema } from '../template';
import { createTemplate } from './template-edits';

const FILE_HEADER = { format: 'diecut-template', version: 1 };
export const MAX_TEMPLATE_FILE_BYTE_COUNT = 1_000_000;

const headerSchema = z.object({ format: z.literal(FILE_HEADER.format), version: z.number() });

const contentSchema = templateSchema
  .pick({ kitType: true, name: true, platform: true })
  .extend({ sizes: createSizeListSchema(sizeSpecSchema.omit({ id: true })) });

export function serializeTemplate(template: Template): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify({ ...FILE_HEADER, ...contentSchema.parse(template) }, null, 2)}\n`);
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const [, sizeIndex] = path;
  return typeof sizeIndex === 'number'
    ? `Size ${sizeIndex + 1} in this file is not valid. ${message}`
    : `This template file is not valid. ${message}`;
}

/** Returns a new custom template. Throws a UserFacingError that names what is wrong with the file. */
export function parseTemplate(bytes: Uint8Array): Template {
  // TextDecoder drops a byte order mark.
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === '') throw new UserFacingError('This file is empty. Pick a template that was shared from Diecut.');

  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError)
    throw new UserFacingError('This file is not valid UTF-8 JSON. Pick a template that was shared from Diecut.');

  const header = headerSchema.safeParse(json).data;
  if (!header) throw new UserFacingError('This JSON file is not a Diecut template.');
  if (header.version > FILE_HEADER.version)
    throw new UserFacingError('This template is from a newer Diecut. Update the app to import it.');

  const result = contentSchema.safeParse(json, {
    error: (issue) => `“${String(issue.path?.at(-1))}” is missing or has a wrong value.`,
  });
  if (!result.success) throw new UserFacingError(result.error.issues.map(describeIssue)[0]);
  return createTemplate(result.data);
}
