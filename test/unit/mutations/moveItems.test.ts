import { buildFreezer, buildItem, buildMealLine, buildMealPlan } from '@/test/support/builders';
import { createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

function createHarness(records = {}) {
  return createReducerHarness({
    freezers: [buildFreezer(), buildFreezer({ id: 'kitchen', name: 'Kitchen' })],
    items: [buildItem({ quantity: 4 })],
    ...records,
  });
}

function buildMove(quantity) {
  return {
    destination: { freezer_id: 'kitchen', compartment_id: null },
    amounts: [{ item_id: 'beef', quantity, unit: 'pack' }],
  };
}

function listStock(data) {
  return [...data.items.values()].map((item) => [item.freezer_id, item.quantity]);
}

test('moves a whole item', () => {
  const { data, runCommand } = createHarness();

  runCommand('moveItems', buildMove(null));

  expect(listStock(data)).toEqual([['kitchen', 4]]);
});

test('splits off the part that is moved', () => {
  const { data, runCommand } = createHarness();

  runCommand('moveItems', buildMove(1));

  expect(listStock(data)).toEqual([
    ['chest', 3],
    ['kitchen', 1],
  ]);
});

test('keeps the whole planned quantity across a split', () => {
  const mealPlans = [buildMealPlan({ lines: [buildMealLine({ quantity: 4 })] })];
  const { data, runCommand } = createHarness({ mealPlans });

  runCommand('moveItems', buildMove(1));

  expect(data.mealPlans.get('monday').lines.map((line) => line.quantity)).toEqual([3, 1]);
});

test.each([null, 1])('undoes a move of quantity %s', (quantity) => {
  const { data, runCommand, undoCommand } = createHarness();

  undoCommand(runCommand('moveItems', buildMove(quantity)));

  expect(listStock(data)).toEqual([['chest', 4]]);
});
