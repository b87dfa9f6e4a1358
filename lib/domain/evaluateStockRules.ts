import { addQuantities, subtractQuantities } from '@/lib/domain/quantity';
import type { Unit } from '@/lib/domain/records/fields';
import type { FoodType } from '@/lib/domain/records/foodType';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { Item } from '@/lib/domain/records/item';
import type { StockRule } from '@/lib/domain/records/stockRule';

export interface StockLevel {
  rule: StockRule;
  foodType: FoodType;
  totalQuantity: number;
  /** More than 0 exactly when the rule is below its minimum. */
  shortfall: number;
  /** The same food in other units. */
  uncountedAmounts: { quantity: number; unit: Unit }[];
}

/** Returns the total quantity by food type id, then by unit. */
export function calculateStockTotals(items: Iterable<Item>): Map<string, Map<Unit, number>> {
  const totals = new Map<string, Map<Unit, number>>();
  for (const { food_type_id, unit, quantity } of items) {
    const totalsByUnit = totals.get(food_type_id) ?? new Map<Unit, number>();
    totalsByUnit.set(unit, addQuantities(totalsByUnit.get(unit) ?? 0, quantity));
    totals.set(food_type_id, totalsByUnit);
  }
  return totals;
}

/** Prefers a unit that is in stock, since items in other units do not count towards a minimum. */
export function chooseMinimumUnit(
  foodType: Pick<FoodType, 'id' | 'default_unit'>,
  items: Iterable<Item>,
): Unit {
  const totalsByUnit = calculateStockTotals(items).get(foodType.id);
  if (totalsByUnit?.has(foodType.default_unit)) return foodType.default_unit;
  const [stockedUnit] = totalsByUnit?.keys() ?? [];
  return stockedUnit ?? foodType.default_unit;
}

export function evaluateStockRules({
  items,
  foodTypes,
  stockRules,
}: Pick<HouseholdData, 'items' | 'foodTypes' | 'stockRules'>): StockLevel[] {
  const totals = calculateStockTotals(items.values());
  return [...stockRules.values()].flatMap((rule) => {
    const foodType = foodTypes.get(rule.food_type_id);
    if (!foodType) return [];

    const totalsByUnit = totals.get(foodType.id) ?? new Map<Unit, number>();
    const totalQuantity = totalsByUnit.get(rule.unit) ?? 0;
    const shortfall = Math.max(0, subtractQuantities(rule.min_quantity, totalQuantity));
    const uncountedAmounts = [...totalsByUnit]
      .filter(([unit]) => unit !== rule.unit)
      .map(([unit, quantity]) => ({ quantity, unit }));
    return [{ rule, foodType, totalQuantity, shortfall, uncountedAmounts }];
  });
}
