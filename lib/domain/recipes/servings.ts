import { z } from 'zod';

export const MAX_SERVING_COUNT = 24;

const servingCountSchema = z.coerce.number().int().min(1).max(MAX_SERVING_COUNT);

/** Returns `defaultCount` when `text`, a route parameter, is missing or out of range. */
export function parseServingCount(text: string | undefined, defaultCount: number): number {
  return servingCountSchema.catch(defaultCount).parse(text);
}
