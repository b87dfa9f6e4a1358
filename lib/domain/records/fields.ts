import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { roundQuantity } from '@/lib/domain/quantity';

export const idSchema = z.string().min(1).max(128);

/** An instant, in milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

/** A `YYYY-MM-DD` date in the device's local calendar. */
export const dateSchema = z.iso.date('Enter a valid date.');

export const UNITS = ['pcs', 'g', 'kg', 'l', 'pack', 'portion'] as const;
export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

export const quantitySchema = z
  .number('Enter an amount, such as 2 or 1.5.')
  .positive('The amount must be more than 0.')
  .max(LIMITS.quantity, 'The amount can be at most 1,000,000.')
  .refine((quantity) => roundQuantity(quantity) === quantity, 'Use at most 3 decimals.');

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'Enter a name.');
}

/** The fields that every document in a household's subcollections carries. */
export const recordMetadataSchema = z.object({
  id: idSchema,
  version: z.number().int().nonnegative(),
  is_deleted: z.boolean(),
  updated_at: timestampSchema,
  updated_by: idSchema,
});
export type RecordMetadata = z.infer<typeof recordMetadataSchema>;
