import { colord } from 'colord';
import { z } from 'zod';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

export const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

/** Returns `text` as opaque #RRGGBB, or null if it is not a color. The number sign of a hex color is optional. */
export function parseColor(text: string): string | null {
  const color = colord(text.trim().replace(/^(?=[0-9a-f]+$)/i, '#'));
  return color.isValid() ? color.alpha(1).toHex().toUpperCase() : null;
}

export function setAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toHex();
}

/** Returns Rec. 601 luma from 0 to 1. */
export function getLuma(color: string): number {
  return colord(color).brightness();
}
