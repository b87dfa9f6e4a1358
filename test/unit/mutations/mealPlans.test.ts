import {
  buildItem,
  buildMealLine,
  buildMealPlan,
  buildMealPlanFields,
} from '@/test/support/builders';
import { createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

const MONDAY = { meal_plan_id: 'monday' };
const THURSDAY_PLAN = {
  id: 'thursday',
  fields: buildMealPlanFields({ date: '2027-01-14' }),
  lines: [{ item_id: 'beef', quantity: 1, unit: 'pack' }],
};

function createHarness({ stockQuantity, plannedQuantity }) {
  return createReducerHarness({
    items: [buildItem({ quantity: stockQuantity })],
    mealPlans: [buildMealPlan({ lines: [buildMealLine({ quantity: plannedQuantity })] })],
  });
}

function buildLineEdit(previous_quantity, quantity) {
  return {
    ...MONDAY,
    edit: { previous: {}, next: {} },
    line_edits: [{ item_id: 'beef', unit: 'pack', previous_quantity, quantity }],
  };
}

describe('with 2 packs, both planned for Monday', () => {
  const FULLY_PLANNED = { stockQuantity: 2, plannedQuantity: 2 };

  test('rejects planning 1 for Thursday', () => {
    expect(createHarness(FULLY_PLANNED).runCommand('planMeal', THURSDAY_PLAN).rejection).toBe(
      'planExceedsStock',
    );
  });

  test('accepts saving Monday again', () => {
    expect(createHarness(FULLY_PLANNED).runCommand('editMeal', buildLineEdit(2, 2)).status).toBe(
      'applied',
    );
  });

  test('accepts Thursday after Monday is cancelled', () => {
    const { runCommand } = createHarness(FULLY_PLANNED);
    runCommand('cancelMeal', MONDAY);

    expect(runCommand('planMeal', THURSDAY_PLAN).status).toBe('applied');
  });

  test('rejects reopening Monday once Thursday has taken its food', () => {
    const { runCommand } = createHarness(FULLY_PLANNED);
    runCommand('cancelMeal', MONDAY);
    runCommand('planMeal', THURSDAY_PLAN);

    expect(runCommand('reopenMeal', MONDAY).rejection).toBe('planExceedsStock');
  });
});

describe('with 1 of 3 packs planned', () => {
  const PARTLY_PLANNED = { stockQuantity: 3, plannedQuantity: 1 };

  test('deducts once when two members mark the meal cooked', () => {
    const { data, runCommand } = createHarness(PARTLY_PLANNED);

    runCommand('cookMeal', MONDAY);
    runCommand('cookMeal', MONDAY);

    expect(data.items.get('beef').quantity).toBe(2);
  });

  test('deducts nothing for thawing', () => {
    const { runCommand } = createHarness(PARTLY_PLANNED);

    expect(
      runCommand('setMealThawing', { ...MONDAY, is_thawing: true }).changes.items,
    ).toBeUndefined();
  });

  test('rejects cooking a cancelled meal', () => {
    const { runCommand } = createHarness(PARTLY_PLANNED);
    runCommand('cancelMeal', MONDAY);

    expect(runCommand('cookMeal', MONDAY).rejection).toBe('mealNotPlanned');
  });

  test('returns an earlier edit of a line that another device changed', () => {
    const lineEdit = buildLineEdit(2, 3);

    expect(
      createHarness(PARTLY_PLANNED).runCommand('editMeal', lineEdit, 500).lostCommand.arguments,
    ).toEqual(lineEdit);
  });
});

test('deletes an item that cooking uses up', () => {
  const { data, runCommand } = createHarness({ stockQuantity: 1, plannedQuantity: 1 });

  runCommand('cookMeal', MONDAY);

  expect(data.items.size).toBe(0);
});

test('restores the stock and the plan when cooking is undone', () => {
  const { data, runCommand, undoCommand } = createHarness({ stockQuantity: 1, plannedQuantity: 1 });

  undoCommand(runCommand('cookMeal', MONDAY));

  expect(data.items.get('beef').quantity).toBe(1);
  expect(data.mealPlans.get('monday')).toMatchObject({
    status: 'planned',
    lines: [{ quantity: 1 }],
  });
});

test('rejects a meal with 21 lines', () => {
  const items = Array.from({ length: 21 }, (_, index) => buildItem({ id: `item-${index}` }));
  const lines = items.map(({ id }) => ({ item_id: id, quantity: 1, unit: 'pack' }));

  expect(
    createReducerHarness({ items }).runCommand('planMeal', { ...THURSDAY_PLAN, lines }).rejection,
  ).toBe('mealLineLimit');
});
