import { LIMITS } from '@/constants/limits';
import { calculateImportProgress } from '@/lib/transfer/calculateImportProgress';
import { createImportCommands } from '@/lib/transfer/createImportCommands';
import { createImportPlan } from '@/lib/transfer/createImportPlan';
import { buildFoodType, buildFreezer, buildItem } from '@/test/support/builders';
import {
  buildData,
  createId,
  importText,
  previewRow,
  previewText,
} from '@/test/unit/transfer/importHelpers';

const createLines = (count, createLine) =>
  Array.from({ length: count }, (_, index) => createLine(index)).join('\n');
const listStatuses = ({ rows }) => rows.map(({ status }) => status);

async function planText(text, { data = buildData(), selection = [] } = {}) {
  return createImportPlan((await previewText(text, { data })).rows, new Map(selection), data);
}

describe('rows', () => {
  test('lists every row that is not imported, with its line number', async () => {
    const { rows } = await previewText('My list\nName,Amount\n,2\nSoup,1,5\nPizza,lots');

    expect(rows.map(({ lineNumber, problem }) => [lineNumber, problem.code])).toEqual([
      [1, 'notAnItem'],
      [3, 'missingName'],
      [4, 'extraCells'],
      [5, 'invalidAmount'],
    ]);
  });

  test('refuses a name past the length limit instead of shortening it', async () => {
    const { problem } = await previewRow('a'.repeat(LIMITS.foodNameLength + 1));

    expect(problem).toMatchObject({ code: 'outOfRange', field: 'name' });
  });

  test('sets no override for the calculated best-before date', async () => {
    const row = await previewRow('Name,Frozen,Best before\nMinced beef,2026-10-31,2027-02-28');

    expect(row.fields.best_before_override).toBeNull();
  });
});

describe('foods', () => {
  test('prefers a food’s name to another food’s alias', async () => {
    const foodTypes = [
      buildFoodType({ id: 'own', name: 'Lax' }),
      buildFoodType({ aliases: ['lax'] }),
    ];

    expect((await previewRow('LAX', { data: buildData({ foodTypes }) })).fields.food_type_id).toBe(
      'own',
    );
  });

  test('creates one food for several spellings of a new name', async () => {
    const { newFoods } = await planText('Gumbo\ngumbo \nGUMBO');

    expect(newFoods).toMatchObject([{ name: 'Gumbo', storage_months: 3 }]);
  });

  test('joins a name that wraps inside its cell', async () => {
    expect((await previewRow('Name,Qty\n"Aunt Mia’s\ngumbo",1')).food.reference.name).toBe(
      'Aunt Mia’s gumbo',
    );
  });

  test('creates no food for a row that is left out', async () => {
    expect((await planText('Gumbo\nSoup', { selection: [[1, false]] })).newFoods).toEqual([]);
  });
});

describe('locations', () => {
  const TEXT = 'Name,Freezer,Drawer\nSoup,Garage,Door\nPizza,chest,Basket\nPeas,CHEST,top';

  test('creates the missing freezers and compartments for the owner', async () => {
    const { freezers } = await importText(TEXT);

    expect([...freezers.values()]).toMatchObject([
      { name: 'Chest', compartments: [{ name: 'Top' }, { name: 'Basket' }] },
      { name: 'Garage', compartments: [{ name: 'Door' }] },
    ]);
  });

  test('puts a member’s rows in the freezer that the member picked', async () => {
    const data = buildData({
      freezers: [buildFreezer(), buildFreezer({ id: 'cellar', name: 'Cellar', sort: 1 })],
    });
    const freezerChoices = new Map([['garage', 'cellar']]);

    expect(
      (await previewRow(TEXT, { data, isOwner: false, freezerChoices })).fields.freezer_id,
    ).toBe('cellar');
  });

  test('changes no freezer for a member', async () => {
    expect((await importText(TEXT, { isOwner: false })).freezers).toEqual(buildData().freezers);
  });

  test('tells a member that a compartment is left out', async () => {
    expect((await previewRow(TEXT, { isOwner: false })).notices).toContain('unknownCompartment');
  });
});

describe('duplicates', () => {
  test('finds every row of a list that is imported again on a later day', async () => {
    const text = 'Name,Amount,Frozen,Freezer\nGumbo,2,,Garage\nSoup,1,2026-10-03,';
    const data = await importText(text);

    expect(listStatuses(await previewText(text, { data, today: '2027-02-01' }))).toEqual([
      'duplicate',
      'duplicate',
    ]);
  });

  test('matches a stored item to one row only', async () => {
    const data = await importText('soup');

    expect(listStatuses(await previewText('soup\nsoup', { data }))).toEqual(['duplicate', 'new']);
  });

  test('treats another frozen date as another item', async () => {
    const data = await importText('soup 2026-10-03');

    expect(listStatuses(await previewText('soup 2026-10-04', { data }))).toEqual(['new']);
  });

  test.each([
    [[], 0],
    [[[1, true]], 1],
  ])('with the selection %j, imports %i duplicates', async (selection, rowCount) => {
    const data = await importText('soup');

    expect((await planText('soup', { data, selection })).rows).toHaveLength(rowCount);
  });
});

describe('limits', () => {
  test.each([
    ['foodTypeCount', createLines(LIMITS.foodTypeCount, (index) => `Dish no${index}b`)],
    [
      'freezerCount',
      `Name,Freezer\n${createLines(LIMITS.freezerCount, (index) => `Soup,F${index}`)}`,
    ],
    [
      'compartmentCount',
      `Name,Drawer\n${createLines(LIMITS.compartmentCount, (index) => `Soup,D${index}`)}`,
    ],
  ])('reports %s', async (limit, text) => {
    expect((await planText(text)).exceededLimit).toBe(limit);
  });

  test.each([
    ['soup', null],
    ['soup\npizza', 'itemCount'],
  ])('with room for one item, %j exceeds %s', async (text, limit) => {
    const items = Array.from({ length: LIMITS.itemCount - 1 }, () => buildItem({ id: createId() }));

    expect((await planText(text, { data: buildData({ items }) })).exceededLimit).toBe(limit);
  });
});

describe('queue', () => {
  const createCommands = async (rowCount) =>
    createImportCommands(await planText('soup\n'.repeat(rowCount)), createId);

  test('imports 3,000 rows', async () => {
    expect((await importText('soup\n'.repeat(3000))).items.size).toBe(3000);
  });

  test('has no progress without a pending import', () => {
    expect(calculateImportProgress([{ type: 'deleteMeal' }])).toBeNull();
  });

  test('counts the batches that have left the queue, over several imports', async () => {
    const queue = [...(await createCommands(70)).slice(1), ...(await createCommands(70))];

    expect(calculateImportProgress(queue)).toEqual({ syncedRowCount: 30, totalRowCount: 140 });
  });
});
