import { z } from 'zod';

/** Inclusive. */
export interface Range {
  min: number;
  max: number;
}

export function createRangeSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}
