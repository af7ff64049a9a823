/** Accepts surrounding spaces, a `px` or `pt` suffix and a thousands separator. Anything else is NaN. */
export function parseWholeNumber(text: string): number {
  const digits = text
    .normalize('NFKC')
    .trim()
    .match(/^(\d+|\d[, ]\d{3})\s*(px|pt)?$/i)?.[1];
  return digits === undefined ? NaN : Number(digits.replace(/\D/, ''));
}
