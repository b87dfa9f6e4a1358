import { LIMITS } from '@/constants/limits';
import { MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';
import {
  isAllowed,
  NEXT_VERSION,
  seedClient,
  setUpRulesEnvironment,
  STORED_VERSION,
} from '@/test/rules/rulesEnvironment';
import {
  buildFoodType,
  buildFreezer,
  buildItem,
  buildItemEvent,
  buildItemFields,
  buildList,
  buildMealLine,
  buildMealPlan,
} from '@/test/support/builders';

setUpRulesEnvironment();

describe('a subscription after the trial', () => {
  test.each([
    { offsetHours: 1, expected: true },
    { offsetHours: -1, expected: false },
  ])('that ends in $offsetHours h allows edits: $expected', async ({ offsetHours, expected }) => {
    const subscriptionExpiresAt = Date.now() + offsetHours * MILLISECONDS_PER_HOUR;
    const client = await seedClient('member', { trialAgeDays: 31, subscriptionExpiresAt });

    expect(await isAllowed(client.commitRecords({ items: [buildItem()] }))).toBe(expected);
  });
});

describe('a commit', () => {
  /** `changes` holds fields by path inside the household. Null leaves the document out. */
  async function isCommitAllowed(changes) {
    const client = await seedClient('member');
    const documents = client.buildCommit({ items: [buildItem()] });
    for (const [relativePath, fields] of Object.entries(changes)) {
      const path = `${client.householdPath}/${relativePath}`;
      if (fields) documents[path] = { ...documents[path], ...fields };
      else delete documents[path];
    }
    return isAllowed(client.writeDocuments(documents));
  }

  function setAllVersions(version) {
    return {
      'items/beef': { version },
      'sync/state': { version },
      'mutationReceipts/next': { version },
    };
  }

  test('is allowed with the next version', async () => {
    expect(await isCommitAllowed(setAllVersions(NEXT_VERSION))).toBe(true);
  });

  test('is allowed with a lost_command in the receipt', async () => {
    expect(await isCommitAllowed({ 'mutationReceipts/next': { lost_command: '{}' } })).toBe(true);
  });

  test.each([
    ['the stored version', setAllVersions(STORED_VERSION)],
    ['a skipped version', setAllVersions(NEXT_VERSION + 1)],
    ['no sync state', { 'sync/state': null, 'mutationReceipts/next': null }],
    ['a record of another version', { 'items/beef': { version: NEXT_VERSION + 1 } }],
    ['a record by another user', { 'items/beef': { updated_by: 'another' } }],
    ['a record with another id', { 'items/beef': { id: 'another' } }],
    ['a decreased updated_at', { 'items/beef': { updated_at: 999 } }],
    ['an unknown field in the sync state', { 'sync/state': { unknown: 1 } }],
    ['a receipt of another version', { 'mutationReceipts/next': { version: STORED_VERSION } }],
    ['a receipt by another user', { 'mutationReceipts/next': { author_id: 'another' } }],
    ['an unknown field in the receipt', { 'mutationReceipts/next': { unknown: 1 } }],
    [
      'an oversized lost_command',
      { 'mutationReceipts/next': { lost_command: 'x'.repeat(20_001) } },
    ],
    ['a document in an unknown collection', { 'notes/first': { text: 'Hello' } }],
  ])('is denied with %s', async (_, changes) => {
    expect(await isCommitAllowed(changes)).toBe(false);
  });

  test('restores a deleted record with an earlier updated_at', async () => {
    const items = [buildItem({ is_deleted: true, updated_at: 5000 })];
    const client = await seedClient('member', { records: { items } });

    expect(await isAllowed(client.commitRecords({ items: [buildItem({ updated_at: 999 })] }))).toBe(
      true,
    );
  });
});

describe('an item event', () => {
  async function isEventAllowed(fields) {
    const client = await seedClient('member');
    return isAllowed(client.commitRecords({ itemEvents: [buildItemEvent(fields)] }));
  }

  test('of another member can be undone', async () => {
    expect(await isEventAllowed({ is_undone: true })).toBe(true);
  });

  test.each([{ author_id: 'another' }, { quantity_delta: -2 }, { type: 'discarded' }])(
    'cannot be undone with %o',
    async (fields) => {
      expect(await isEventAllowed({ is_undone: true, ...fields })).toBe(false);
    },
  );

  test('cannot be created for another author', async () => {
    expect(await isEventAllowed({ id: 'new', author_id: 'another' })).toBe(false);
  });
});

describe('a predefined food', () => {
  const PREDEFINED_FIELDS = {
    is_predefined: true,
    key: 'minced-beef',
    aliases: ['nötfärs'],
    artwork_id: 'mince',
    default_storage_months: 4,
    predefined_name: 'Minced beef',
    predefined_unit: 'pack',
  };

  async function isFoodAllowed(fields) {
    const foodTypes = [buildFoodType(PREDEFINED_FIELDS)];
    const client = await seedClient('member', { records: { foodTypes } });
    return isAllowed(client.commitRecords({ foodTypes: [{ ...foodTypes[0], ...fields }] }));
  }

  test('takes a new name, storage time and unit', async () => {
    expect(await isFoodAllowed({ name: 'Mince', storage_months: 3, default_unit: 'g' })).toBe(true);
  });

  test.each([
    { is_predefined: false },
    { key: 'another' },
    { aliases: [] },
    { artwork_id: 'another' },
    { default_storage_months: 3 },
    { predefined_name: 'Mince' },
    { predefined_unit: 'g' },
    { category: 'fish' },
    { storage_months: 37 },
    { is_deleted: true },
  ])('refuses %o', async (fields) => {
    expect(await isFoodAllowed(fields)).toBe(false);
  });

  test('cannot be created', async () => {
    expect(await isFoodAllowed({ id: 'new' })).toBe(false);
  });

  test('cannot be replaced with a custom food', async () => {
    expect(await isFoodAllowed(buildFoodType())).toBe(false);
  });
});

describe('the largest writes stay within the limits of the rules', () => {
  // These values take the longest path through each check.
  const SUBSCRIBED = { trialAgeDays: 31, subscriptionExpiresAt: 4102444800000 };
  const ITEM_FIELDS = buildItemFields({
    unit_price: 89.9,
    best_before_override: '2027-12-31',
    label: 'L'.repeat(LIMITS.labelLength),
    note: 'N'.repeat(LIMITS.noteLength),
  });

  function buildLargestMeal(id) {
    return buildMealPlan({
      id,
      title: 'T'.repeat(LIMITS.mealTitleLength),
      recipe_id: 'lasagne',
      recipe_title: 'Lasagne',
      taken_out_at: 1000,
      lines: buildList(LIMITS.mealLineCount, (index) =>
        buildMealLine({ item_id: `item-${index}`, food_name: 'Ä'.repeat(LIMITS.foodNameLength) }),
      ),
    });
  }

  function buildLargestEvent(id, authorId) {
    return buildItemEvent({
      id,
      author_id: authorId,
      item: ITEM_FIELDS,
      meal_plan_id: 'monday',
      destination: { freezer_id: 'chest', compartment_id: 'top', item_id: 'split', quantity: 1 },
      plan_reductions: buildList(100, (index) => ({ meal_plan_id: `meal-${index}`, quantity: 1 })),
    });
  }

  test('a meal with 20 lines', async () => {
    const client = await seedClient('member', SUBSCRIBED);

    expect(await isAllowed(client.commitRecords({ mealPlans: [buildLargestMeal('monday')] }))).toBe(
      true,
    );
  });

  test('a freezer with 30 compartments', async () => {
    const client = await seedClient('owner', SUBSCRIBED);
    const compartments = buildList(LIMITS.compartmentCount, (index) => ({
      id: `compartment-${index}`,
      name: 'Å'.repeat(LIMITS.locationNameLength),
    }));

    expect(
      await isAllowed(client.commitRecords({ freezers: [buildFreezer({ compartments })] })),
    ).toBe(true);
  });

  test('a commit of 98 documents', async () => {
    const client = await seedClient('member', SUBSCRIBED);
    const records = {
      foodTypes: buildList(16, (index) => buildFoodType({ id: `food-${index}` })),
      items: buildList(30, (index) => buildItem({ ...ITEM_FIELDS, id: `item-${index}` })),
      itemEvents: buildList(30, (index) => buildLargestEvent(`event-${index}`, client.userId)),
      mealPlans: buildList(20, (index) => buildLargestMeal(`meal-${index}`)),
    };

    expect(await isAllowed(client.commitRecords(records))).toBe(true);
  });
});
