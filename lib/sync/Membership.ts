import { z } from 'zod';

import { householdSchema } from '@/lib/domain/records/household';
import { userProfileSchema } from '@/lib/domain/records/userProfile';

/** The documents of a household that have no version. The session keeps them current. */
export const membershipSchema = z.object({
  profile: userProfileSchema,
  household: householdSchema,
  members: z.array(userProfileSchema),
});
export type Membership = z.infer<typeof membershipSchema>;
