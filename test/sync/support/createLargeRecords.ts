import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/constants/limits';
import { getElementCyclic } from '@/dev/seed/seedContext';
import { addDays, getLocalDate } from '@/lib/domain/dates';
import {
  buildFoodType,
  buildFreezer,
  buildItem,
  buildItemEvent,
  buildItemFields,
  buildList,
  buildMealLine,
  buildMealPlan,
  buildStockRule,
} from '@/test/support/builders';

const EVENT_COUNT = 10_000;
const MEAL_COUNT = 1200;
const USER_IDS = ['Xk3mPq9ZrT1vB7nW5cY2aLdE8fGh', 'Qw8eRt2YuI6oPa4SdF0gHj1KlZxC'];

function selectElement<Element>(elements: Element[], index: number): Element {
  return getElementCyclic(elements, index * 7);
}

/** A household at its limits, with 13 months of history and ids of their real length. */
export function createLargeRecords(itemCount: number = LIMITS.itemCount) {
  const now = Date.now();
  const getPastDate = (index: number) => addDays(getLocalDate(now), -(index % 365));
  const createMetadata = (index: number) => ({
    id: randomUUID(),
    updated_at: now - index * 1000,
    updated_by: selectElement(USER_IDS, index),
  });
  const compartments = buildList(10, (index) => ({ id: randomUUID(), name: `Drawer ${index}` }));
  const freezer = buildFreezer({ compartments });
  const foodTypes = buildList(LIMITS.foodTypeCount, (index) =>
    buildFoodType({
      ...createMetadata(index),
      name: `Frozen food ${index}`,
      aliases: [`alias ${index}`],
    }),
  );
  const createItemFields = (index: number) =>
    buildItemFields({
      food_type_id: selectElement(foodTypes, index).id,
      compartment_id: selectElement(compartments, index).id,
      quantity: 1 + (index % 9),
      unit_price: 10 + (index % 500) / 10,
      frozen_on: getPastDate(index),
      note: index % 4 === 0 ? `Bought at the market for dinner number ${index}` : null,
    });

  return {
    freezers: [freezer],
    foodTypes,
    items: buildList(itemCount, (index) =>
      buildItem({ ...createMetadata(index), ...createItemFields(index) }),
    ),
    stockRules: foodTypes.map(({ id }, index) =>
      buildStockRule({ ...createMetadata(index), food_type_id: id }),
    ),
    mealPlans: buildList(MEAL_COUNT, (index) =>
      buildMealPlan({
        ...createMetadata(index),
        date: getPastDate(index),
        status: 'cooked',
        lines: buildList(3, () =>
          buildMealLine({ item_id: randomUUID(), food_type_id: randomUUID() }),
        ),
      }),
    ),
    itemEvents: buildList(EVENT_COUNT, (index) =>
      buildItemEvent({
        ...createMetadata(index),
        item_id: randomUUID(),
        item: createItemFields(index),
        food_name: selectElement(foodTypes, index).name,
        occurred_at: now - index * 1000,
        author_id: selectElement(USER_IDS, index),
      }),
    ),
  };
}
