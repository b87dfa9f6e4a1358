import type { Unit } from '@/lib/domain/records/fields';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { FoodReference } from '@/lib/mutations/commands';

/** A stock rule counts only its own unit, so that unit comes before the food's default. */
export function getInitialUnit(food: FoodReference, stockRules: HouseholdData['stockRules']): Unit {
  const ruleUnits = [...stockRules.values()]
    .filter((rule) => rule.food_type_id === food.id)
    .map((rule) => rule.unit);
  if (ruleUnits.includes(food.default_unit)) return food.default_unit;
  return ruleUnits[0] ?? food.default_unit;
}
