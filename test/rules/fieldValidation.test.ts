import { doc, updateDoc } from 'firebase/firestore';

import { LIMITS } from '@/constants/limits';
import { UNITS } from '@/lib/domain/records/fields';
import { FOOD_CATEGORIES } from '@/lib/domain/records/foodType';
import { itemEventTypeSchema } from '@/lib/domain/records/itemEvent';
import { MEAL_SLOTS, mealPlanSchema } from '@/lib/domain/records/mealPlan';
import {
  isAllowed,
  RECORD_BUILDERS,
  seedClient,
  setUpRulesEnvironment,
} from '@/test/rules/rulesEnvironment';
import { buildItemFields, buildMealLine } from '@/test/support/builders';

setUpRulesEnvironment();

const ID = { valid: ['x'.repeat(128)], invalid: ['', 'x'.repeat(129), 1, null] };
const QUANTITY = {
  valid: [0.001, LIMITS.quantity],
  invalid: [0, LIMITS.quantity + 1, '1', NaN, null],
};
const UNIT = { valid: UNITS, invalid: ['lb', 'kgs', null] };
const DATE = { valid: ['2027-12-31'], invalid: ['2027-13-01', '2027-1-1', 20270101, null] };
const TIMESTAMP = { valid: [1799551000000], invalid: [-1, 1000.5, '1000', null] };
const BOOLEAN = { valid: [true], invalid: [0, null] };
const COMPARTMENT = { id: 'top', name: 'Top' };
const REDUCTION = { meal_plan_id: 'monday', quantity: 1 };
const DESTINATION = { freezer_id: 'chest', compartment_id: null, item_id: 'split', quantity: 1 };

function allowNull({ valid, invalid }) {
  return { valid: [...valid, null], invalid: invalid.filter((value) => value !== null) };
}

function listTextCases(maxLength) {
  const valid = ['ö'.repeat(maxLength), '🫐'.repeat(maxLength / 2), 'a/b\n"c"'];
  return { valid, invalid: ['x'.repeat(maxLength + 1), 1, ['x'], null] };
}

function listNameCases(maxLength) {
  const { valid, invalid } = listTextCases(maxLength);
  return { valid, invalid: [...invalid, ''] };
}

function listRangeCases(maximum) {
  return { valid: [1, maximum], invalid: [0, maximum + 1, 1.5, '1'] };
}

function listEnumCases(values) {
  return { valid: values, invalid: ['unknown', null] };
}

/** Varies one field of `base` at a time. */
function listMapCases(base, fieldCases) {
  const listVariants = (kind) =>
    Object.entries(fieldCases).flatMap(([field, cases]) =>
      cases[kind].map((value) => ({ ...base, [field]: value })),
    );
  return {
    valid: listVariants('valid'),
    invalid: [...listVariants('invalid'), { ...base, unknown: 1 }, {}, 'text'],
  };
}

/** Varies a single element, and puts an invalid one at each index that the rules check. */
function listArrayCases(element, fieldCases, maxLength, checkedLength = maxLength) {
  const { valid, invalid } = listMapCases(element, fieldCases);
  const repeatElement = (length) => Array(length).fill(element);
  return {
    valid: [[], repeatElement(maxLength), ...valid.map((variant) => [variant])],
    invalid: [
      null,
      'text',
      { 0: element },
      repeatElement(maxLength + 1),
      ...invalid.map((variant) => [variant]),
      ...Array.from({ length: checkedLength }, (_, index) => [...repeatElement(index), invalid[0]]),
    ],
  };
}

const ITEM_FIELD_CASES = {
  food_type_id: ID,
  freezer_id: ID,
  compartment_id: allowNull(ID),
  quantity: QUANTITY,
  unit: UNIT,
  unit_price: {
    valid: [0, 0.0665, LIMITS.unitPrice, null],
    invalid: [-1, LIMITS.unitPrice + 1, '1'],
  },
  frozen_on: DATE,
  best_before_override: allowNull(DATE),
  label: allowNull(listTextCases(LIMITS.labelLength)),
  note: allowNull(listTextCases(LIMITS.noteLength)),
};

const FIELD_CASES = {
  freezers: {
    name: listNameCases(LIMITS.locationNameLength),
    sort: { valid: [-1, 19], invalid: [0.5, '0'] },
    compartments: listArrayCases(
      COMPARTMENT,
      { id: ID, name: listNameCases(LIMITS.locationNameLength) },
      LIMITS.compartmentCount,
    ),
  },
  foodTypes: {
    name: listNameCases(LIMITS.foodNameLength),
    storage_months: listRangeCases(LIMITS.storageMonths),
    default_unit: UNIT,
    category: listEnumCases(FOOD_CATEGORIES),
    is_predefined: { valid: [false], invalid: [true] },
    key: { valid: [null], invalid: ['minced-beef'] },
    aliases: { valid: [[]], invalid: [['mince']] },
    artwork_id: { valid: [null], invalid: ['mince'] },
    default_storage_months: { valid: [null], invalid: [4] },
    predefined_name: { valid: [null], invalid: ['Mince'] },
    predefined_unit: { valid: [null], invalid: ['g'] },
  },
  items: { ...ITEM_FIELD_CASES, is_deleted: BOOLEAN, updated_at: TIMESTAMP },
  mealPlans: {
    date: DATE,
    slot: listEnumCases(MEAL_SLOTS),
    title: allowNull(listTextCases(LIMITS.mealTitleLength)),
    lead_hours: listRangeCases(LIMITS.leadHours),
    recipe_id: allowNull(ID),
    recipe_title: allowNull(listTextCases(LIMITS.mealTitleLength)),
    status: listEnumCases(mealPlanSchema.shape.status.options),
    taken_out_at: allowNull(TIMESTAMP),
    lines: listArrayCases(
      buildMealLine(),
      {
        item_id: ID,
        quantity: QUANTITY,
        unit: UNIT,
        food_type_id: ID,
        food_name: listNameCases(LIMITS.foodNameLength),
      },
      LIMITS.mealLineCount,
    ),
  },
  stockRules: { food_type_id: ID, min_quantity: QUANTITY, unit: UNIT },
  itemEvents: {
    type: listEnumCases(itemEventTypeSchema.options),
    item_id: ID,
    item: listMapCases(buildItemFields(), { quantity: QUANTITY }),
    food_name: listNameCases(LIMITS.foodNameLength),
    quantity_delta: {
      valid: [0, -LIMITS.quantity, 0.5],
      invalid: [LIMITS.quantity + 1, '1', null],
    },
    occurred_at: TIMESTAMP,
    is_undone: BOOLEAN,
    meal_plan_id: allowNull(ID),
    destination: allowNull(
      listMapCases(DESTINATION, { freezer_id: ID, item_id: ID, quantity: QUANTITY }),
    ),
    plan_reductions: listArrayCases(REDUCTION, { meal_plan_id: ID, quantity: QUANTITY }, 100, 10),
  },
};

async function filterValues(values, isIncluded) {
  const includedValues = [];
  for (const value of values) if (await isIncluded(value)) includedValues.push(value);
  return includedValues;
}

describe.each(Object.entries(FIELD_CASES))('%s', (name, fieldCases) => {
  function buildNewRecord(client, fields, index = 0) {
    const author = name === 'itemEvents' ? { author_id: client.userId } : {};
    return RECORD_BUILDERS[name]({ id: `new-${index}`, ...author, ...fields });
  }

  describe.each(Object.entries(fieldCases))('%s', (field, { valid, invalid }) => {
    test('accepts valid values', async () => {
      const client = await seedClient('owner');
      const records = valid.map((value, index) =>
        buildNewRecord(client, { [field]: value }, index),
      );

      expect(await isAllowed(client.commitRecords({ [name]: records }))).toBe(true);
    });

    test('refuses invalid values', async () => {
      const client = await seedClient('owner');

      const acceptedValues = await filterValues(invalid, (value) =>
        isAllowed(client.commitRecords({ [name]: [buildNewRecord(client, { [field]: value })] })),
      );

      expect(acceptedValues).toEqual([]);
    });
  });

  test('refuses an unknown field', async () => {
    const client = await seedClient('owner');
    const record = buildNewRecord(client, { unknown: 1 });

    expect(await isAllowed(client.commitRecords({ [name]: [record] }))).toBe(false);
  });

  test('refuses an unknown field in place of a known one', async () => {
    const client = await seedClient('owner');

    const optionalFields = await filterValues(Object.keys(fieldCases), (field) => {
      const { [field]: value, ...record } = buildNewRecord(client, {});
      return isAllowed(client.commitRecords({ [name]: [{ ...record, unknown: value }] }));
    });

    expect(optionalFields).toEqual([]);
  });
});

describe.each([
  ['households', 'name', listNameCases(LIMITS.householdNameLength)],
  ['households', 'currency', { valid: ['EUR'], invalid: ['eur', 'EURO', 978] }],
  ['users', 'display_name', listNameCases(LIMITS.displayNameLength)],
])('%s %s', (name, field, { valid, invalid }) => {
  test('accepts only valid values', async () => {
    const { database, userId, householdPath } = await seedClient('owner');
    const reference = doc(database, name === 'users' ? `users/${userId}` : householdPath);

    const acceptedValues = await filterValues([...valid, ...invalid], (value) =>
      isAllowed(updateDoc(reference, { [field]: value })),
    );

    expect(acceptedValues).toEqual(valid);
  });
});
