interface InlineSpan {
  style: 'plain' | 'strong' | 'code';
  text: string;
}

export interface MarkdownBlock {
  type: 'paragraph' | 'listItem';
  /** Inline Markdown. */
  text: string;
  /** Present for an item of a numbered list. */
  stepNumber?: number;
}

interface MarkdownSection {
  /** Null for the blocks before the first heading. */
  heading: string | null;
  blocks: MarkdownBlock[];
}

/** Splits `text` at bold and code spans. An unmatched marker stays plain text. */
export function parseInlineMarkdown(text: string): InlineSpan[] {
  // With one capture group, split() puts the matches at the odd indexes.
  const spans = text.split(/(`[^`]+`|\*\*[^*]+\*\*)/).map((part, index): InlineSpan => {
    if (index % 2 === 0) return { style: 'plain', text: part };
    return part.startsWith('`')
      ? { style: 'code', text: part.slice(1, -1) }
      : { style: 'strong', text: part.slice(2, -2) };
  });
  return spans.filter((span) => span.text !== '');
}

/** Parses headings, paragraphs and flat lists. Any other syntax is paragraph text. */
export function parseMarkdown(markdown: string): MarkdownSection[] {
  let section: MarkdownSection = { heading: null, blocks: [] };
  const sections = [section];
  let openBlock: MarkdownBlock | null = null;

  for (const line of markdown.split(/\r\n|[\n\r\u2028\u2029]/).map((rawLine) => rawLine.trim())) {
    const heading = line.match(/^#+ +(.+)/)?.[1];
    const [, digits, itemText] = line.match(/^(?:-|(\d+)\.) +(.+)/) ?? [];
    if (heading) {
      section = { heading, blocks: [] };
      sections.push(section);
      openBlock = null;
    } else if (line === '') {
      openBlock = null;
    } else if (openBlock && !itemText) {
      openBlock.text += ` ${line}`;
    } else {
      openBlock = itemText
        ? { type: 'listItem', text: itemText, stepNumber: digits ? Number(digits) : undefined }
        : { type: 'paragraph', text: line };
      section.blocks.push(openBlock);
    }
  }
  return sections.filter(({ heading, blocks }) => heading !== null || blocks.length > 0);
}
