import { z } from 'zod';

/** Why an edit was not applied. The values are stored in the list of failed edits. */
export const rejectionSchema = z.enum([
  // Raised by reducers.
  'itemNotFound',
  'freezerNotFound',
  'compartmentNotFound',
  'foodTypeNotFound',
  'mealNotFound',
  'stockRuleNotFound',
  'freezerNotEmpty',
  'lastFreezer',
  'duplicateFreezerName',
  'duplicateCompartmentName',
  'duplicateFoodName',
  'duplicateStockRule',
  'foodTypeInUse',
  'foodTypePredefined',
  'unitChanged',
  'unitPlanned',
  'planExceedsStock',
  'mealNotPlanned',
  'itemLimit',
  'foodTypeLimit',
  'stockRuleLimit',
  'freezerLimit',
  'compartmentLimit',
  'mealLineLimit',
  'quantityLimit',
  'conflict',
  'invalidEdit',
  // Raised by the queue and the sync loop.
  'notOwner',
  'readOnly',
  'permissionDenied',
  'storageFailed',
]);
export type Rejection = z.infer<typeof rejectionSchema>;

/** Aborts a reducer. `applyMutation` turns it into a result, so no caller sees it. */
export class RejectionError extends Error {
  constructor(readonly rejection: Rejection) {
    super(`Mutation rejected: ${rejection}`);
  }
}
