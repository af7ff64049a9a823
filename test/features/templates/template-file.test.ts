import { attempt } from 'es-toolkit';
import * as fc from 'fast-check';

import { cloneTemplate } from '@/features/templates/services/template-edits';
import { parseTemplate, serializeTemplate } from '@/features/templates/services/template-file';
import { templateSchema } from '@/features/templates/template';
import { UserFacingError } from '@/utils/user-facing-error';
import { createCustomTemplate, getBuiltInTemplate } from '@test/support/pipeline';

const FILE_TEXT = Buffer.from(serializeTemplate(createCustomTemplate())).toString();
const ROW = { filename: 'a.png', widthPx: 1, heightPx: 1 };

const parseText = (text) => parseTemplate(new Uint8Array(Buffer.from(text)));
const editFile = (fields) => JSON.stringify({ ...JSON.parse(FILE_TEXT), ...fields });
const listRows = (template) => template.sizes.map(({ id, ...row }) => row);

it.each(['icon-watchos', 'icon-android', 'icon-imessage-host', 'splash-ios'])(
  'imports a shared clone of %s with the same rows',
  (templateId) => {
    const template = cloneTemplate(getBuiltInTemplate(templateId));

    const imported = parseTemplate(serializeTemplate(template));

    expect([imported.name, imported.platform, listRows(imported)]).toEqual([
      template.name,
      template.platform,
      listRows(template),
    ]);
  },
);

it('ignores a byte order mark and CRLF', () => {
  const imported = parseText(`\uFEFF${FILE_TEXT.replaceAll('\n', '\r\n')}`);

  expect(listRows(imported)).toEqual([{ filename: 'icon-40.png', widthPx: 40, heightPx: 40 }]);
});

it('imports a file that claims to be built in as a custom template', () => {
  const { builtIn, directory, formats } = parseText(editFile({ builtIn: true, directory: '..', formats: ['icns'] }));

  expect([builtIn, directory, formats]).toEqual([false, undefined, undefined]);
});

it.each([
  ['an empty file', '', /is empty/],
  ['truncated JSON', FILE_TEXT.slice(0, 40), /not valid UTF-8 JSON/],
  ['other JSON', '{"images":[]}', /not a Diecut template/],
  ['a newer version', editFile({ version: 2 }), /newer Diecut/],
  ['an unknown kit', editFile({ kitType: 'video' }), /“kitType” is missing or has a wrong value/],
  ['a width of 0', editFile({ sizes: [ROW, { ...ROW, filename: 'b.png', widthPx: 0 }] }), /Size 2 .* Width must be/],
  ['a parent directory', editFile({ sizes: [{ ...ROW, directory: '../x' }] }), /folder name is not allowed/],
  ['duplicate rows', editFile({ sizes: [ROW, ROW] }), /same filename/],
])('names the cause for %s', (_, text, expected) => {
  expect(() => parseText(text)).toThrow(expected);
});

it('returns a valid template or throws a user-facing error for any input', () => {
  const editedField = fc
    .dictionary(fc.constantFrom('name', 'sizes', 'kitType', 'version'), fc.jsonValue())
    .map(editFile);
  const editedRow = fc
    .dictionary(fc.constantFrom('filename', 'directory', 'widthPx', 'variant'), fc.jsonValue())
    .map((fields) => editFile({ sizes: [{ ...ROW, ...fields }] }));

  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), fc.json(), editedField, editedRow), (content) => {
      const [error, template] = attempt(() => parseText(content));

      if (error) expect(error).toBeInstanceOf(UserFacingError);
      else expect(templateSchema.safeParse(template).success).toBe(true);
    }),
    { numRuns: 400 },
  );
});
