import type { FoodType } from '@/lib/domain/records/foodType';

/** Returns the values that a reset restores. A custom food has only its current ones. */
export function getFoodDefaults(foodType: FoodType) {
  return {
    name: foodType.predefined_name ?? foodType.name,
    storage_months: foodType.default_storage_months ?? foodType.storage_months,
    default_unit: foodType.predefined_unit ?? foodType.default_unit,
  };
}

export function differsFromDefaults(foodType: FoodType): boolean {
  const { name, storage_months, default_unit } = getFoodDefaults(foodType);
  return (
    foodType.name !== name ||
    foodType.storage_months !== storage_months ||
    foodType.default_unit !== default_unit
  );
}
