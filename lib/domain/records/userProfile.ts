import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { createNameSchema, idSchema, timestampSchema } from '@/lib/domain/records/fields';

export const displayNameSchema = createNameSchema(LIMITS.displayNameLength);

/** `users/{uid}`. It is created when the user first creates or joins a household. */
export const userProfileSchema = z.object({
  id: idSchema,
  email: z.string(),
  email_confirmed: z.boolean(),
  display_name: displayNameSchema,
  household_id: idSchema.nullable(),
  role: z.enum(['owner', 'member']).nullable(),
  joined_at: timestampSchema.nullable(),
  created_at: timestampSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export function compareByJoinTime(left: UserProfile, right: UserProfile): number {
  return (left.joined_at ?? 0) - (right.joined_at ?? 0);
}
