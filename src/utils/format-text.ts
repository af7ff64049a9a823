const numberFormat = new Intl.NumberFormat('en-US');

export function formatCount(count: number, noun: string): string {
  return `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the values with no-break spaces, so a size never wraps. */
export function formatSize(width: number, height: number): string {
  return `${width}\u00A0×\u00A0${height}`;
}

/** Returns "a, b and c", or "a, b and 4 more" when `items` has more than `maxCount` entries. */
export function formatList(items: string[], maxCount = 3): string {
  const parts =
    items.length > maxCount ? [...items.slice(0, maxCount - 1), `${items.length - maxCount + 1} more`] : items;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

const MAX_QUOTED_LENGTH = 32;

/** Puts user text in quotation marks for a message, truncated in the middle so that an extension stays visible. */
export function quoteText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_QUOTED_LENGTH) return `“${text}”`;
  return `“${characters.slice(0, 20).join('')}…${characters.slice(-10).join('')}”`;
}
