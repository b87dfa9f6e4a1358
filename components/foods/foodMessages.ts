import type { Formatter } from '@/lib/domain/createFormatter';
import type { Unit } from '@/lib/domain/records/fields';
import type { FoodTypeFields } from '@/lib/domain/records/foodType';
import type { HouseholdData } from '@/lib/domain/records/householdData';

// Without a number before it, a one-letter symbol does not read as a unit.
const UNIT_NAMES: Record<Unit, string> = {
  pcs: 'pcs',
  g: 'grams',
  kg: 'kilos',
  l: 'litres',
  pack: 'packs',
  portion: 'portions',
};

/** Returns "4 months · packs". */
export function formatStorageAndUnit(
  food: Pick<FoodTypeFields, 'storage_months' | 'default_unit'>,
  { formatCount }: Formatter,
): string {
  return `${formatCount(food.storage_months, 'month')} · ${UNIT_NAMES[food.default_unit]}`;
}

export function describeRedatedItems(itemCount: number, { formatCount }: Formatter): string {
  if (itemCount === 0) return 'No item changes its best-before date.';
  return `${formatCount(itemCount, 'item gets', 'items get')} a new best-before date.`;
}

/** Returns what keeps the food from being deleted, or null when nothing uses it. */
export function describeFoodUsage(
  foodTypeId: string,
  { items, stockRules }: HouseholdData,
  { formatCount }: Formatter,
): string | null {
  const usesFood = (record: { food_type_id: string }) => record.food_type_id === foodTypeId;
  const itemCount = [...items.values()].filter(usesFood).length;
  const ruleCount = [...stockRules.values()].filter(usesFood).length;
  if (itemCount + ruleCount === 0) return null;

  const usages = [
    itemCount > 0 && `${formatCount(itemCount, 'item')} in your freezers`,
    ruleCount > 0 && `${formatCount(ruleCount, 'minimum')} in Stock watch`,
  ].filter(Boolean);
  const pronoun = itemCount + ruleCount === 1 ? 'that' : 'those';
  return `It is used by ${usages.join(' and ')}. Remove ${pronoun} first.`;
}
