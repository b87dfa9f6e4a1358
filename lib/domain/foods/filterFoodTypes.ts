import { differsFromDefaults } from '@/lib/domain/foods/foodDefaults';
import type { FoodCategory, FoodType } from '@/lib/domain/records/foodType';

export type FoodFilter = 'all' | 'custom' | 'changed' | FoodCategory;

export function filterFoodTypes(foodTypes: readonly FoodType[], filter: FoodFilter): FoodType[] {
  switch (filter) {
    case 'all':
      return [...foodTypes];
    case 'custom':
      return foodTypes.filter((foodType) => !foodType.is_predefined);
    case 'changed':
      return foodTypes.filter(differsFromDefaults);
    default:
      return foodTypes.filter((foodType) => foodType.category === filter);
  }
}
