import { quoteText } from '@/utils/format-text';
import { normalizeLine } from '@/utils/normalize-line';

const MAX_LINE_COUNT = 500;
const MAX_LINE_LENGTH = 200;

/** Returns the lines of `text` that are not blank. */
export function listLines(text: string): string[] {
  return text
    .split(/[\n\r\v\f\u2028\u2029]/)
    .map(normalizeLine)
    .filter(Boolean);
}

/** Returns the limit that `lines` exceed, in the user's words, or null. */
export function validateLines(lines: string[]): string | null {
  if (lines.length > MAX_LINE_COUNT) return `You have ${lines.length} lines, and the limit is ${MAX_LINE_COUNT}.`;
  const longLine = lines.find((line) => [...line].length > MAX_LINE_LENGTH);
  return longLine === undefined
    ? null
    : `${quoteText(longLine)} is too long. The limit is ${MAX_LINE_LENGTH} characters.`;
}

/** Returns the line at `index`, cut to the limit, or a placeholder when there is none. */
export function getPreviewLine(lines: string[], index: number): string {
  return [...(lines[index] ?? 'Level up!')].slice(0, MAX_LINE_LENGTH).join('');
}
