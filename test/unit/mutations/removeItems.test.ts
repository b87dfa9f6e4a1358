import { buildFreezer, buildItem, buildMealLine, buildMealPlan } from '@/test/support/builders';
import { buildRemoval, createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

describe('removeItems', () => {
  test('adds up two take-outs', () => {
    const { data, runCommand } = createReducerHarness({ items: [buildItem({ quantity: 5 })] });

    runCommand('removeItems', buildRemoval(1));
    runCommand('removeItems', buildRemoval(1));

    expect(data.items.get('beef').quantity).toBe(3);
  });

  test('leaves no residue after three take-outs of 0.3 from 0.9 kg', () => {
    const { data, runCommand } = createReducerHarness({
      items: [buildItem({ quantity: 0.9, unit: 'kg' })],
    });

    for (const quantity of [0.3, 0.3, 0.3])
      runCommand('removeItems', buildRemoval(quantity, { unit: 'kg' }));

    expect(data.items.size).toBe(0);
  });

  test('records the applied delta when more is taken than is left', () => {
    const { runCommand } = createReducerHarness({ items: [buildItem({ quantity: 2 })] });

    expect(runCommand('removeItems', buildRemoval(5)).changes.itemEvents[0].quantity_delta).toBe(
      -2,
    );
  });

  test('reduces the latest meal first', () => {
    const { data, runCommand } = createReducerHarness({
      items: [buildItem({ quantity: 2 })],
      mealPlans: [
        buildMealPlan({ id: 'thursday', date: '2027-01-14' }),
        buildMealPlan({ id: 'monday' }),
      ],
    });

    runCommand('removeItems', buildRemoval(1));

    expect(data.mealPlans.get('monday').lines).toHaveLength(1);
    expect(data.mealPlans.get('thursday').lines).toHaveLength(0);
  });

  test('rejects a take-out of an item that is gone', () => {
    expect(createReducerHarness().runCommand('removeItems', buildRemoval(1)).rejection).toBe(
      'itemNotFound',
    );
  });

  test('accepts deleting an item that is gone', () => {
    const result = createReducerHarness().runCommand(
      'removeItems',
      buildRemoval(null, { reason: 'deleted' }),
    );

    expect(result).toMatchObject({ status: 'applied', changes: {} });
  });
});

describe('undoItemEvents', () => {
  test('acts once', () => {
    const { data, runCommand, undoCommand } = createReducerHarness({
      items: [buildItem({ quantity: 2 })],
    });
    const takeOut = runCommand('removeItems', buildRemoval(1));

    undoCommand(takeOut);
    undoCommand(takeOut);

    expect(data.items.get('beef').quantity).toBe(2);
  });

  test('restores a removed item with its fields', () => {
    const { data, runCommand, undoCommand } = createReducerHarness({
      items: [buildItem({ note: 'Tacos' })],
    });

    undoCommand(runCommand('removeItems', buildRemoval(null)));

    expect(data.items.get('beef')).toMatchObject({ quantity: 2, note: 'Tacos' });
  });

  test('gives a meal its line back', () => {
    const { data, runCommand, undoCommand } = createReducerHarness({
      items: [buildItem()],
      mealPlans: [buildMealPlan()],
    });

    undoCommand(runCommand('removeItems', buildRemoval(null)));

    expect(data.mealPlans.get('monday').lines).toEqual([buildMealLine()]);
  });

  test('restores into another freezer when its own has been deleted', () => {
    const { data, runCommand, undoCommand } = createReducerHarness({
      freezers: [buildFreezer(), buildFreezer({ id: 'kitchen', name: 'Kitchen' })],
      items: [buildItem()],
    });
    const takeOut = runCommand('removeItems', buildRemoval(null));
    runCommand('deleteFreezer', { freezer_id: 'chest' });

    undoCommand(takeOut);

    expect(data.items.get('beef').freezer_id).toBe('kitchen');
  });

  test('recreates a food that has been deleted', () => {
    const { data, runCommand, undoCommand } = createReducerHarness({ items: [buildItem()] });
    const takeOut = runCommand('removeItems', buildRemoval(null));
    runCommand('deleteFoodType', { food_type_id: 'minced-beef' });

    undoCommand(takeOut);

    expect(data.foodTypes.get('minced-beef').name).toBe('Minced beef');
  });
});
