import { addDays, getLocalDate } from '@/lib/domain/dates';
import { ITEM_LOCATION_KEYS } from '@/lib/domain/records/item';
import { createFoodReference } from '@/lib/mutations/commandBuilders';
import { createEdit } from '@/lib/mutations/edits';
import { buildItemFields, buildMealPlanFields } from '@/test/support/builders';

// Few names and values, so that devices often collide.
const NAMES = ['Peas', 'peas', 'Älgfärs', 'Soup', 'Top', 'Garage'];
const QUANTITIES = [0.3, 1, 1, 2, 5];
const UNITS = ['pack', 'pack', 'pack', 'kg'];

/** Thrown when the view has no record for the command to act on. */
class NoCandidateError extends Error {}

function createContext(state, choices: number[], createId: () => string) {
  let choiceIndex = 0;

  function pickElement(candidates) {
    if (candidates.length === 0) throw new NoCandidateError();
    return candidates[choices[choiceIndex++ % choices.length] % candidates.length];
  }
  const listRecords = (name) =>
    [...state.data[name].values()].sort((left, right) => (left.id < right.id ? -1 : 1));
  const pickRecord = (name, filter = (_record) => true) =>
    pickElement(listRecords(name).filter(filter));
  const createFood = () => ({
    id: createId(),
    name: pickElement(NAMES),
    storage_months: 3,
    default_unit: 'pack',
    category: 'other',
  });
  const pickFood = () =>
    pickElement([true, false]) ? createFood() : createFoodReference(pickRecord('foodTypes'));
  function pickLocation() {
    const { id, compartments } = pickRecord('freezers');
    return {
      freezer_id: id,
      compartment_id: pickElement([null, ...compartments.map((each) => each.id)]),
    };
  }
  function pickAmounts(quantities) {
    const items = new Set([pickRecord('items'), pickRecord('items')].slice(pickElement([0, 1])));
    return [...items].map(({ id, unit }) => ({
      item_id: id,
      unit,
      quantity: pickElement(quantities),
    }));
  }
  const createItem = () => ({
    id: createId(),
    food: pickFood(),
    fields: buildItemFields({
      ...pickLocation(),
      quantity: pickElement(QUANTITIES),
      unit: pickElement(UNITS),
    }),
  });
  function pickCompartment() {
    const freezer = pickRecord('freezers');
    return { freezer, compartment: pickElement(freezer.compartments) };
  }
  const pickMeal = (isPlanned = true) =>
    pickRecord('mealPlans', ({ status }) => (status === 'planned') === isPlanned);
  const pickDate = () => addDays(getLocalDate(Date.now()), pickElement([3, 4, 9]));

  return {
    pickElement,
    listRecords,
    pickRecord,
    createId,
    createFood,
    pickFood,
    pickLocation,
    pickAmounts,
    createItem,
    pickCompartment,
    pickMeal,
    pickDate,
  };
}

function createMealRemoval({ id, taken_out_at, lines }) {
  const isThawing = taken_out_at !== null && lines.length > 0;
  return { meal_plan_id: id, removal: isThawing ? { reason: 'discarded', amounts: lines } : null };
}

const ARGUMENT_FACTORIES = {
  addItem: ({ createItem }) => createItem(),
  importItems: ({ createItem }) => ({ items: [createItem(), createItem()], row_count: 2 }),
  editItem({ pickElement, pickRecord, pickFood, pickLocation }) {
    const item = pickRecord('items');
    const food = pickFood();
    const fields = pickElement([
      { note: pickElement(NAMES) },
      { note: pickElement(NAMES), label: pickElement(NAMES) },
      { note: pickElement(NAMES), quantity: pickElement(QUANTITIES) },
      { unit: 'kg', quantity: pickElement(QUANTITIES) },
      { food_type_id: food.id },
      pickLocation(),
    ]);
    const edit = createEdit(item, fields, ITEM_LOCATION_KEYS);
    return { item_id: item.id, unit: item.unit, edit, food: edit.next.food_type_id ? food : null };
  },
  removeItems: ({ pickElement, pickAmounts }) => ({
    reason: pickElement(['taken_out', 'taken_out', 'discarded', 'deleted']),
    amounts: pickAmounts([...QUANTITIES, null]),
  }),
  moveItems: ({ pickLocation, pickAmounts }) => ({
    destination: pickLocation(),
    amounts: pickAmounts([...QUANTITIES, null]),
  }),
  undoItemEvents: ({ pickRecord }) => ({
    event_ids: [
      pickRecord('itemEvents', ({ type }) => !['added', 'adjusted', 'cooked'].includes(type)).id,
    ],
  }),

  createFoodType: ({ createFood }) => createFood(),
  editFoodType({ pickElement, pickRecord }) {
    const food = pickRecord('foodTypes');
    const edit = createEdit(food, {
      name: pickElement([food.name, ...NAMES]),
      storage_months: pickElement([2, 6]),
    });
    return { food: createFoodReference(food), edit };
  },
  deleteFoodType: ({ pickRecord }) => ({
    food_type_id: pickRecord('foodTypes', (food) => !food.is_predefined).id,
  }),
  resetFoodTypes: ({ listRecords }) => ({
    food_type_ids: listRecords('foodTypes')
      .map(({ id }) => id)
      .slice(0, 30),
  }),

  createFreezer: ({ pickElement, createId }) => ({
    id: createId(),
    name: pickElement(NAMES),
    compartments: [],
  }),
  renameFreezer({ pickElement, pickRecord }) {
    const freezer = pickRecord('freezers');
    return { freezer_id: freezer.id, edit: createEdit(freezer, { name: pickElement(NAMES) }) };
  },
  reorderFreezers: ({ pickRecord }) => ({ freezer_ids: [pickRecord('freezers').id] }),
  deleteFreezer: ({ pickRecord }) => ({ freezer_id: pickRecord('freezers').id }),
  addCompartment: ({ pickElement, pickRecord, createId }) => ({
    freezer_id: pickRecord('freezers').id,
    compartment: { id: createId(), name: pickElement(NAMES) },
  }),
  renameCompartment({ pickElement, pickCompartment }) {
    const { freezer, compartment } = pickCompartment();
    const edit = createEdit(compartment, { name: pickElement(NAMES) });
    return { freezer_id: freezer.id, compartment_id: compartment.id, edit };
  },
  reorderCompartments({ pickCompartment }) {
    const { freezer, compartment } = pickCompartment();
    return { freezer_id: freezer.id, compartment_ids: [compartment.id] };
  },
  deleteCompartment({ pickCompartment }) {
    const { freezer, compartment } = pickCompartment();
    return { freezer_id: freezer.id, compartment_id: compartment.id };
  },

  planMeal: ({ createId, pickAmounts, pickDate }) => ({
    id: createId(),
    fields: buildMealPlanFields({ date: pickDate() }),
    lines: pickAmounts(QUANTITIES),
  }),
  editMeal({ pickElement, pickMeal, pickAmounts, pickDate }) {
    const meal = pickMeal();
    return {
      meal_plan_id: meal.id,
      edit: createEdit(meal, { date: pickDate(), lead_hours: pickElement([12, 24]) }),
      line_edits: pickAmounts([...QUANTITIES, null]).map((amount) => ({
        ...amount,
        previous_quantity:
          meal.lines.find((line) => line.item_id === amount.item_id)?.quantity ?? null,
      })),
    };
  },
  setMealThawing({ pickMeal }) {
    const meal = pickMeal();
    return { meal_plan_id: meal.id, is_thawing: meal.taken_out_at === null };
  },
  cookMeal: ({ pickMeal }) => ({ meal_plan_id: pickMeal().id }),
  cancelMeal: ({ pickMeal }) => createMealRemoval(pickMeal()),
  reopenMeal({ pickMeal }) {
    const { id, status } = pickMeal(false);
    return { meal_plan_id: id, previous_status: status, cooked_event_id: null };
  },
  deleteMeal: ({ pickRecord }) => createMealRemoval(pickRecord('mealPlans')),

  createStockRule: ({ pickElement, pickFood, createId }) => ({
    id: createId(),
    food: pickFood(),
    fields: { min_quantity: pickElement(QUANTITIES), unit: pickElement(UNITS) },
  }),
  editStockRule({ pickElement, pickRecord }) {
    const { id, min_quantity, unit } = pickRecord('stockRules');
    const next = { min_quantity: pickElement(QUANTITIES), unit: pickElement(UNITS) };
    return { stock_rule_id: id, edit: { previous: { min_quantity, unit }, next } };
  },
  deleteStockRule: ({ pickRecord }) => ({ stock_rule_id: pickRecord('stockRules').id }),

  editHousehold: ({ pickElement }) =>
    pickElement([{ name: pickElement(NAMES) }, { currency: pickElement(['EUR', 'NOK']) }]),
};

export const GENERATED_COMMAND_TYPES = Object.keys(ARGUMENT_FACTORIES);

/** Returns a command that a user could give in this view, or null. `choices` decide its details. */
export function createRandomCommand(type: string, state, choices: number[], createId) {
  try {
    return { type, arguments: ARGUMENT_FACTORIES[type](createContext(state, choices, createId)) };
  } catch (error) {
    if (error instanceof NoCandidateError) return null;
    throw error;
  }
}
