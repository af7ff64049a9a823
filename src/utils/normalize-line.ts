/** Returns `text` as one trimmed line. Tabs, line breaks and other control characters become spaces. */
export function normalizeLine(text: string): string {
  const line = text
    .normalize('NFC')
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .trim();
  const hasVisibleCharacter = /[^\s\p{Cf}]/u.test(line);
  return hasVisibleCharacter ? line : '';
}
