import * as fc from 'fast-check';

import { parseInlineMarkdown, parseMarkdown } from '@/formats/markdown';

it('groups paragraphs and list items under their headings', () => {
  expect(parseMarkdown('One\r\nline\n\n## Steps\n\n1. First\n- Bullet\n  continued')).toEqual([
    { heading: null, blocks: [{ type: 'paragraph', text: 'One line' }] },
    {
      heading: 'Steps',
      blocks: [
        { type: 'listItem', text: 'First', stepNumber: 1 },
        { type: 'listItem', text: 'Bullet continued' },
      ],
    },
  ]);
});

it('splits bold and code spans, and keeps an unmatched marker', () => {
  expect(parseInlineMarkdown('**Use** `a.png` or `b')).toEqual([
    { style: 'strong', text: 'Use' },
    { style: 'plain', text: ' ' },
    { style: 'code', text: 'a.png' },
    { style: 'plain', text: ' or `b' },
  ]);
});

it('keeps every word of any input', () => {
  const markdown = fc.string({
    unit: fc.constantFrom('word', '#', '# ', '- ', '1. ', '*', '**', '`', '\n', '\r\n', '\r', ' ', '😀', '\u2028'),
    maxLength: 30,
  });

  fc.assert(
    fc.property(markdown, (text) => {
      const texts = parseMarkdown(text).flatMap(({ heading, blocks }) => [
        heading,
        ...blocks.flatMap((block) => parseInlineMarkdown(block.text).map((span) => span.text)),
      ]);

      expect(texts.join().match(/word/g)).toEqual(text.match(/word/g));
    }),
    { numRuns: 500 },
  );
});
