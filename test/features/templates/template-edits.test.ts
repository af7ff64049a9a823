import * as fc from 'fast-check';

import { createSizeFormValues, sizeFormSchema, validateSizeForm } from '@/features/templates/services/size-form';
import { cloneTemplate, pasteSizes } from '@/features/templates/services/template-edits';
import { templateSchema } from '@/features/templates/template';
import { createCustomTemplate, getBuiltInTemplate } from '@test/support/pipeline';

function createSize(filename, directory) {
  return { filename, directory, widthPx: 40, heightPx: 40 };
}

describe('cloneTemplate', () => {
  it('keeps the platform and every field of the rows', () => {
    const android = getBuiltInTemplate('icon-android');

    const clone = cloneTemplate(android);

    expect(clone).toMatchObject({
      name: 'Android copy',
      builtIn: false,
      platform: 'android',
      sourceTemplateId: 'icon-android',
    });
    expect(clone.sizes).toEqual(android.sizes.map((size) => ({ ...size, id: expect.not.stringContaining('android') })));
  });

  it('drops the formats and the directory', () => {
    const { formats, directory } = cloneTemplate(getBuiltInTemplate('icon-ios'));

    expect([formats, directory]).toEqual([undefined, undefined]);
  });

  it.each(['a', '😀'])('keeps the clone of a name of 60 × %s valid', (character) => {
    const clone = cloneTemplate(createCustomTemplate({ name: character.repeat(60) }));

    expect(templateSchema.parse(clone).name).toBe(`${character.repeat(55)} copy`);
  });
});

describe('pasteSizes', () => {
  it.each([
    [['icon-40.png'], 'icon-40-1.png'],
    [['icon-40.png', 'icon-40-1.png'], 'icon-40-2.png'],
    [['ICON-40.png'], 'icon-40-1.png'],
    [['other.png'], 'icon-40.png'],
  ])('pastes icon-40.png beside %j as %s', (filenames, expected) => {
    const template = createCustomTemplate({ sizes: filenames.map((filename) => createSize(filename)) });

    expect(pasteSizes(template, [createSize('icon-40.png')]).sizes.at(-1).filename).toBe(expected);
  });

  it('refuses a 501st row', () => {
    const template = createCustomTemplate({
      sizes: Array.from({ length: 500 }, (_, index) => createSize(`${index}.png`)),
    });

    expect(() => pasteSizes(template, [createSize('a.png')])).toThrow('A template can have up to 500 sizes.');
  });

  it('leaves a valid template with unique paths and ids after any sequence of pastes', () => {
    const sizes = [
      createSize('a.png'),
      createSize('A-1.png'),
      createSize('a.png', 'res'),
      createSize(`${'x'.repeat(60)}.png`),
    ];

    fc.assert(
      fc.property(fc.array(fc.array(fc.nat(), { maxLength: 3 }), { maxLength: 15 }), (pastes) => {
        let template = createCustomTemplate({ sizes });
        for (const indexes of pastes)
          template = pasteSizes(
            template,
            indexes.map((index) => template.sizes[index % template.sizes.length]),
          );

        const rows = templateSchema.parse(template).sizes;
        expect(new Set(rows.map((row) => `${row.directory}/${row.filename}`.toLowerCase())).size).toBe(rows.length);
        expect(new Set(rows.map((row) => row.id)).size).toBe(rows.length);
      }),
    );
  });
});

describe('the size form', () => {
  const VALID_VALUES = createSizeFormValues(createSize('banner.png'));

  it.each([
    [{ widthPx: ' 40 ' }, { widthPx: 40 }],
    [{ widthPx: '1,024 px' }, { widthPx: 1024 }],
    [{ filename: ' Icon.PNG' }, { filename: 'Icon.png' }],
  ])('reads %j as %j', (values, expected) => {
    expect(sizeFormSchema.parse({ ...VALID_VALUES, ...values })).toMatchObject(expected);
  });

  it.each(['', '0', '8193', '1.5', '1,5', '-4', '1e3', '0x10'])('rejects the height %j', (heightPx) => {
    expect(validateSizeForm({ ...VALID_VALUES, heightPx }, [])).toEqual({
      heightPx: 'Height must be a whole number from 1 to 8192.',
    });
  });

  it.each([
    ['', /Enter a filename/],
    ['icon.jpg', /must end in .png/],
    ['a/b.png', /can’t/],
    ['a\\b.png', /can’t/],
    ['a\u0007.png', /control characters/],
    ['ICON-40.PNG', /already has/],
  ])('rejects the filename %j', (filename, expected) => {
    expect(validateSizeForm({ ...VALID_VALUES, filename }, createCustomTemplate().sizes).filename).toMatch(expected);
  });
});
