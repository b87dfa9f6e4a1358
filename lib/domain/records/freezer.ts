import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { createNameSchema, idSchema, recordMetadataSchema } from '@/lib/domain/records/fields';

export const locationNameSchema = createNameSchema(LIMITS.locationNameLength);

/** A compartment's position is its index in `Freezer.compartments`. */
export const compartmentSchema = z.object({ id: idSchema, name: locationNameSchema });
export type Compartment = z.infer<typeof compartmentSchema>;

export const freezerSchema = recordMetadataSchema.extend({
  name: locationNameSchema,
  sort: z.number().int(),
  compartments: z.array(compartmentSchema).max(LIMITS.compartmentCount),
});
export type Freezer = z.infer<typeof freezerSchema>;
