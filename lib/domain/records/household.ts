import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { createNameSchema, idSchema, timestampSchema } from '@/lib/domain/records/fields';

export const DEFAULT_CURRENCY = 'SEK';

export const householdNameSchema = createNameSchema(LIMITS.householdNameLength);

/** The fields that the owner can edit. */
export const householdFieldsSchema = z.object({
  name: householdNameSchema,
  currency: z.string().regex(/^[A-Z]{3}$/),
});
export type HouseholdFields = z.infer<typeof householdFieldsSchema>;

/** `households/{id}`. The id is a UUID, because the App Store's `appAccountToken` must be one. */
export const householdSchema = householdFieldsSchema.extend({
  id: idSchema,
  invite_code: z.string(),
  trial_started_at: timestampSchema,
  subscription_status: z.enum(['trial', 'active', 'expired']),
  subscription_expires_at: timestampSchema.nullable(),
});
export type Household = z.infer<typeof householdSchema>;
