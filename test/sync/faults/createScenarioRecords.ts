import { addDays, getLocalDate } from '@/lib/domain/dates';
import {
  buildFoodType,
  buildFreezer,
  buildItem,
  buildMealPlan,
  buildStockRule,
} from '@/test/support/builders';

export function createScenarioRecords() {
  const date = addDays(getLocalDate(Date.now()), 3);
  return {
    freezers: [buildFreezer(), buildFreezer({ id: 'spare', name: 'Spare', sort: 1 })],
    foodTypes: [
      buildFoodType({
        id: 'minced-beef',
        name: 'Beef',
        is_predefined: true,
        key: 'beef',
        default_storage_months: 6,
        predefined_name: 'Beef',
        predefined_unit: 'pack',
      }),
      buildFoodType({ id: 'stew', name: 'Stew' }),
      buildFoodType({ id: 'unused', name: 'Unused' }),
    ],
    items: [buildItem({ quantity: 5 }), buildItem({ id: 'stew', food_type_id: 'stew' })],
    mealPlans: [
      buildMealPlan({ date }),
      buildMealPlan({ id: 'cancelled', date, status: 'cancelled' }),
    ],
    stockRules: [buildStockRule()],
  };
}
