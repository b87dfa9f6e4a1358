import { DEMO_LOCATIONS, type DemoItem } from '@/dev/seed/demoContent';
import {
  createMetadata,
  getElementCyclic,
  getFoodType,
  type SeedContext,
} from '@/dev/seed/seedContext';
import { addDays, addMonths, getLocalDate } from '@/lib/domain/dates';
import type { Item } from '@/lib/domain/records/item';

const LISTED_ITEMS = DEMO_LOCATIONS.flatMap((location) =>
  location.items.map((demoItem) => ({ location, demoItem })),
);

export const DEMO_ITEM_COUNT = LISTED_ITEMS.length;

function generateItem(context: SeedContext, index: number): (typeof LISTED_ITEMS)[number] {
  const foodType = getElementCyclic([...context.foodTypesByKey.values()], index * 7);
  const unitSize = foodType.default_unit === 'g' ? 250 : 1;
  const unitPrice = index % 5 === 0 ? null : (10 + (index % 70)) / unitSize;
  const daysLeft = ((index * 37) % (foodType.storage_months * 28 + 10)) - 10;
  return {
    location: getElementCyclic(DEMO_LOCATIONS, index),
    demoItem: [foodType.key ?? foodType.id, (1 + (index % 4)) * unitSize, unitPrice, daysLeft],
  };
}

function createItemFields(context: SeedContext, demoItem: DemoItem) {
  const [foodKey, quantity, unitPrice, daysLeft, details = {}] = demoItem;
  const foodType = getFoodType(context, foodKey);
  const today = getLocalDate(context.now);
  const bestBefore = addDays(today, daysLeft);
  return {
    food_type_id: foodType.id,
    quantity,
    unit: foodType.default_unit,
    unit_price: unitPrice,
    frozen_on: details.hasPrintedDate
      ? addDays(today, -20)
      : addMonths(bestBefore, -foodType.storage_months),
    best_before_override: details.hasPrintedDate ? bestBefore : null,
    label: details.label ?? null,
    note: details.note ?? null,
  };
}

/** Returns the listed demo items, followed by generated ones up to `itemCount`. */
export function createDemoItems(context: SeedContext, itemCount: number): Item[] {
  return Array.from({ length: itemCount }, (_, index) => {
    const { location, demoItem } = LISTED_ITEMS[index] ?? generateItem(context, index);
    return {
      ...createMetadata(context, `item-${index}`),
      ...createItemFields(context, demoItem),
      freezer_id: location.freezerId,
      compartment_id: location.compartmentId,
    };
  });
}
