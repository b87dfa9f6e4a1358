import { createDemoEvents } from '@/dev/seed/createDemoEvents';
import { createDemoItems, DEMO_ITEM_COUNT } from '@/dev/seed/createDemoItems';
import { DEMO_FREEZERS, DEMO_MEALS, DEMO_STOCK_MINIMUMS } from '@/dev/seed/demoContent';
import { createMetadata, getFoodType, type SeedContext } from '@/dev/seed/seedContext';
import { addDays, getLocalDate } from '@/lib/domain/dates';
import type { Item } from '@/lib/domain/records/item';
import { DEFAULT_LEAD_HOURS, type MealLine, type MealPlan } from '@/lib/domain/records/mealPlan';
import type { StockRule } from '@/lib/domain/records/stockRule';

export interface DemoSize {
  /** At least `DEMO_ITEM_COUNT`, since the meals use the listed items. */
  itemCount?: number;
  /** Items that were added and removed in the last 12 months. Each has two events. */
  formerItemCount?: number;
}

function createMealPlans(context: SeedContext, items: Item[]): MealPlan[] {
  function createLine([foodKey, quantity]: [string, number]): MealLine {
    const foodType = getFoodType(context, foodKey);
    const item = items.find((candidate) => candidate.food_type_id === foodType.id);
    if (!item) throw new RangeError(`itemCount must be at least ${DEMO_ITEM_COUNT}`);
    return {
      item_id: item.id,
      quantity,
      unit: item.unit,
      food_type_id: foodType.id,
      food_name: item.label ?? foodType.name,
    };
  }

  return DEMO_MEALS.map((meal, index) => ({
    ...createMetadata(context, `meal-${index}`),
    date: addDays(getLocalDate(context.now), meal.dayOffset),
    slot: meal.slot,
    title: meal.title,
    status: meal.status,
    lead_hours: DEFAULT_LEAD_HOURS,
    recipe_id: null,
    recipe_title: null,
    taken_out_at: meal.isThawing ? context.now : null,
    lines: Object.entries(meal.quantityByFoodKey).map(createLine),
  }));
}

function createStockRules(context: SeedContext): StockRule[] {
  return Object.entries(DEMO_STOCK_MINIMUMS).map(([foodKey, minQuantity]) => {
    const foodType = getFoodType(context, foodKey);
    return {
      ...createMetadata(context, `rule-${foodKey}`),
      food_type_id: foodType.id,
      min_quantity: minQuantity,
      unit: foodType.default_unit,
    };
  });
}

/** Deterministic: the same arguments give the same records. */
export function createDemoRecords(context: SeedContext, size: DemoSize = {}) {
  const { itemCount = DEMO_ITEM_COUNT, formerItemCount = 120 } = size;
  const items = createDemoItems(context, itemCount);
  return {
    freezers: DEMO_FREEZERS.map((freezer, sort) => ({
      ...createMetadata(context, freezer.id),
      ...freezer,
      sort,
    })),
    items,
    mealPlans: createMealPlans(context, items),
    stockRules: createStockRules(context),
    itemEvents: createDemoEvents(context, items, formerItemCount),
  };
}
