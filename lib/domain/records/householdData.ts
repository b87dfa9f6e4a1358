import type { z } from 'zod';

import { foodTypeSchema } from '@/lib/domain/records/foodType';
import { freezerSchema } from '@/lib/domain/records/freezer';
import { itemSchema } from '@/lib/domain/records/item';
import { itemEventSchema } from '@/lib/domain/records/itemEvent';
import { mealPlanSchema } from '@/lib/domain/records/mealPlan';
import { stockRuleSchema } from '@/lib/domain/records/stockRule';

/** The versioned subcollections of a household. A document stores its own `id` as a field. */
export const RECORD_SCHEMAS = {
  freezers: freezerSchema,
  foodTypes: foodTypeSchema,
  items: itemSchema,
  mealPlans: mealPlanSchema,
  stockRules: stockRuleSchema,
  itemEvents: itemEventSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type RecordTypes = { [Name in CollectionName]: z.infer<(typeof RECORD_SCHEMAS)[Name]> };

/** A household's records by id, without the deleted ones. */
export type HouseholdData = {
  readonly [Name in CollectionName]: ReadonlyMap<string, RecordTypes[Name]>;
};

/** Whole records to write. One with `is_deleted` removes the record from `HouseholdData`. */
export type RecordChanges = { [Name in CollectionName]?: RecordTypes[Name][] };

export function createEmptyHouseholdData(): HouseholdData {
  return {
    freezers: new Map(),
    foodTypes: new Map(),
    items: new Map(),
    mealPlans: new Map(),
    stockRules: new Map(),
    itemEvents: new Map(),
  };
}
