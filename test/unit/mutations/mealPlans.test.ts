import { getMealTitle } from '@/lib/domain/getMealTitle';
import { createPlanAgainCommands } from '@/lib/mutations/mealCommands';
import {
  buildItem,
  buildMealLine,
  buildMealPlan,
  buildMealPlanFields,
} from '@/test/support/builders';
import { buildRemoval, createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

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
    runCommand('cancelMeal', { ...MONDAY, removal: null });

    expect(runCommand('planMeal', THURSDAY_PLAN).status).toBe('applied');
  });

  test('rejects reopening Monday once Thursday has taken its food', () => {
    const { runCommand, undoCommand } = createHarness(FULLY_PLANNED);
    const cancellation = runCommand('cancelMeal', { ...MONDAY, removal: null });
    runCommand('planMeal', THURSDAY_PLAN);

    expect(undoCommand(cancellation).rejection).toBe('planExceedsStock');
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
    runCommand('cancelMeal', { ...MONDAY, removal: null });

    expect(runCommand('cookMeal', MONDAY).rejection).toBe('mealNotPlanned');
  });

  test.each(['cookMeal', 'cancelMeal'])(
    'keeps another member’s cooking when %s is undone',
    (type) => {
      const { data, runCommand, undoCommand } = createHarness(PARTLY_PLANNED);
      runCommand('cookMeal', MONDAY);

      undoCommand(runCommand(type, { ...MONDAY, removal: null }));

      expect(data.items.get('beef').quantity).toBe(2);
      expect(data.mealPlans.get('monday').status).toBe('cooked');
    },
  );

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

test('titles an untitled meal with the label of its item', () => {
  const { data, runCommand } = createReducerHarness({
    items: [buildItem({ label: 'Taco mince' })],
  });

  runCommand('planMeal', THURSDAY_PLAN);

  expect(getMealTitle(data.mealPlans.get('thursday'))).toBe('Taco mince');
});

test('rejects a meal with 21 lines', () => {
  const items = Array.from({ length: 21 }, (_, index) => buildItem({ id: `item-${index}` }));
  const lines = items.map(({ id }) => ({ item_id: id, quantity: 1, unit: 'pack' }));

  expect(
    createReducerHarness({ items }).runCommand('planMeal', { ...THURSDAY_PLAN, lines }).rejection,
  ).toBe('mealLineLimit');
});

describe('a thawing meal that uses 1 pack', () => {
  const DISCARD = { ...MONDAY, removal: buildRemoval(1, { reason: 'discarded' }) };

  function createThawingHarness(quantity, otherMealPlans = []) {
    return createReducerHarness({
      items: [buildItem({ quantity })],
      mealPlans: [buildMealPlan({ taken_out_at: 1000 }), ...otherMealPlans],
    });
  }

  test.each(['cancelMeal', 'deleteMeal'])('%s deducts the discarded food', (type) => {
    const { data, runCommand } = createThawingHarness(3);

    runCommand(type, DISCARD);

    expect(data.items.get('beef').quantity).toBe(2);
  });

  test.each(['cancelMeal', 'deleteMeal'])('%s deducts nothing once it is cooked', (type) => {
    const { data, runCommand } = createThawingHarness(3);
    runCommand('cookMeal', MONDAY);

    runCommand(type, DISCARD);

    expect(data.items.get('beef').quantity).toBe(2);
  });

  test('gets its last pack back when the cancellation is undone', () => {
    const { data, runCommand, undoCommand } = createThawingHarness(1);

    undoCommand(runCommand('cancelMeal', DISCARD));

    expect(data.items.get('beef').quantity).toBe(1);
    expect(data.mealPlans.get('monday')).toMatchObject({ status: 'planned', taken_out_at: 1000 });
  });

  test('is planned again as frozen, without restoring the discarded food', () => {
    const { data, runCommand, runCommands } = createThawingHarness(3);
    runCommand('cancelMeal', DISCARD);

    runCommands(createPlanAgainCommands('monday'));

    expect(data.items.get('beef').quantity).toBe(2);
    expect(data.mealPlans.get('monday')).toMatchObject({ status: 'planned', taken_out_at: null });
  });

  test('keeps its line in a shortage, ahead of an earlier frozen meal', () => {
    const sunday = buildMealPlan({ id: 'sunday', date: '2027-01-10' });
    const { data, runCommand } = createThawingHarness(2, [sunday]);

    runCommand('removeItems', buildRemoval(1));

    expect(data.mealPlans.get('monday').lines).toHaveLength(1);
    expect(data.mealPlans.get('sunday').lines).toEqual([]);
  });
});
