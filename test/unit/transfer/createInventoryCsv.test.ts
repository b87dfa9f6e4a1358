import fc from 'fast-check';
import Papa from 'papaparse';

import { LIMITS } from '@/constants/limits';
import { addDays } from '@/lib/domain/dates';
import { getItemBestBefore } from '@/lib/domain/expiry';
import { formatLocation } from '@/lib/domain/locations';
import { normalizeName } from '@/lib/domain/normalizeName';
import { UNITS } from '@/lib/domain/records/fields';
import { FOOD_CATEGORIES } from '@/lib/domain/records/foodType';
import { createInventoryCsv } from '@/lib/transfer/createInventoryCsv';
import { buildFoodType, buildFreezer, buildItem } from '@/test/support/builders';
import {
  buildData,
  importText,
  PREDEFINED_FOOD_TYPES,
  previewText,
} from '@/test/unit/transfer/importHelpers';

const exportItem = (overrides, decimalSeparator = '.') =>
  createInventoryCsv(buildData({ items: [buildItem(overrides)] }), decimalSeparator);

test('writes a byte order mark, CRLF, and semicolons with a decimal comma', async () => {
  expect(await exportItem({ quantity: 1.5, unit_price: 89.9 }, ',')).toBe(
    '\ufeffName;Label;Quantity;Unit;Frozen on;Best before;Freezer;Compartment;Unit price;Note;Storage months;Category\r\n' +
      'Minced beef;;1,5;pack;2027-01-10;2027-05-10;Chest;Top;89,9;;4;meat\r\n',
  );
});

test.each(['=SUM(A1)', '+46 70', '-18 °C', '@home', '007', '3/4', '1e5'])(
  'keeps the label %s as text',
  async (label) => {
    expect(Papa.parse(await exportItem({ label }), { header: true }).data[0].Label).toBe(
      `'${label}`,
    );
  },
);

describe('round trip', () => {
  const FRAGMENTS = [...`=+-@'",;|:#0 17.åÖ😀`, 'Total', 'Lax', 'Name', '2 kg', 'n/a'];

  function generateText(maxLength, extraFragments = []) {
    const unit = fc.constantFrom(...FRAGMENTS, ...extraFragments);
    return fc
      .oneof(
        fc.string({ unit, minLength: 1, maxLength: 6 }),
        fc.string({ minLength: 1, maxLength }),
      )
      .map((text) => text.trim())
      .filter((text) => text !== '' && text.length <= maxLength);
  }

  const generateNames = (maxLength) =>
    fc.uniqueArray(generateText(maxLength), {
      minLength: 2,
      maxLength: 2,
      selector: normalizeName,
    });
  const date = fc.integer({ min: 0, max: 5000 }).map((dayCount) => addDays('2018-01-01', dayCount));

  const household = fc.record({
    foodNames: generateNames(LIMITS.foodNameLength),
    freezerNames: generateNames(LIMITS.locationNameLength),
    compartmentNames: generateNames(LIMITS.locationNameLength),
    storage_months: fc.integer({ min: 1, max: LIMITS.storageMonths }),
    category: fc.constantFrom(...FOOD_CATEGORIES),
    items: fc.array(
      fc.record({
        food_type_id: fc.constantFrom('food-0', 'food-1', 'minced-beef'),
        freezer_id: fc.constantFrom('freezer-0', 'freezer-1'),
        compartment_id: fc.constantFrom('compartment-0', 'compartment-1', null),
        quantity: fc
          .oneof(
            fc.integer({ min: 1, max: 9999 }),
            fc.integer({ min: 1, max: LIMITS.quantity * 1000 }),
          )
          .map((thousandths) => thousandths / 1000),
        unit: fc.constantFrom(...UNITS),
        unit_price: fc.option(
          fc.oneof(
            fc.double({ min: 0, max: LIMITS.unitPrice, noNaN: true }),
            fc.integer({ min: 0, max: 99_999 }).map((thousandths) => thousandths / 1000),
          ),
        ),
        frozen_on: date,
        best_before_override: fc.option(date),
        label: fc.option(generateText(LIMITS.labelLength)),
        note: fc.option(generateText(LIMITS.noteLength, ['\n', '\t'])),
      }),
      { minLength: 1, maxLength: 8 },
    ),
  });

  function createSourceData({ foodNames, freezerNames, compartmentNames, items, ...foodFields }) {
    const compartments = compartmentNames.map((name, index) => ({
      id: `compartment-${index}`,
      name,
    }));
    const customFoods = foodNames.map((name, index) =>
      buildFoodType({ id: `food-${index}`, name, ...foodFields }),
    );
    return buildData({
      foodTypes: [...PREDEFINED_FOOD_TYPES, ...customFoods],
      freezers: freezerNames.map((name, index) =>
        buildFreezer({ id: `freezer-${index}`, name, compartments }),
      ),
      items: items.map((fields, index) => buildItem({ id: `item-${index}`, ...fields })),
    });
  }

  /** Replaces each id with the name that it stands for. */
  function describeItems({ items, foodTypes, freezers }) {
    const descriptions = [...items.values()].map((item) => {
      const foodType = foodTypes.get(item.food_type_id);
      const { name, storage_months, category } = foodType;
      const { quantity, unit, unit_price, frozen_on, label, note } = item;
      const location = formatLocation(freezers.get(item.freezer_id), item.compartment_id);
      const bestBefore = getItemBestBefore(item, foodType);
      return JSON.stringify([
        name,
        storage_months,
        category,
        quantity,
        unit,
        unit_price,
        frozen_on,
        bestBefore,
        label,
        note,
        location,
      ]);
    });
    return descriptions.sort();
  }

  const assertProperty = (predicate) =>
    fc.assert(
      fc.asyncProperty(household.map(createSourceData), fc.constantFrom('.', ','), predicate),
      {
        seed: 20270110,
        numRuns: 300,
      },
    );

  test('restores the same items in another household', async () => {
    await assertProperty(async (data, decimalSeparator) => {
      const restoredData = await importText(await createInventoryCsv(data, decimalSeparator));

      expect(describeItems(restoredData)).toEqual(describeItems(data));
    });
  });

  test('finds only duplicates in the same household', async () => {
    await assertProperty(async (data, decimalSeparator) => {
      const { rows } = await previewText(await createInventoryCsv(data, decimalSeparator), {
        data,
      });

      expect(rows.map(({ status }) => status)).toEqual(Array(data.items.size).fill('duplicate'));
    });
  });
});
