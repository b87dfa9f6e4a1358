import { createFormatter } from '@/lib/domain/createFormatter';
import { createNewItemValues } from '@/lib/itemForm/initialValues';
import {
  buildFoodType,
  buildFreezer,
  buildHouseholdData,
  buildStockRule,
} from '@/test/support/builders';

const kitchen = buildFreezer({ id: 'kitchen', sort: 1, compartments: [] });

function createValues(routeParams, { records = {}, lastLocation = null } = {}) {
  return createNewItemValues(routeParams, {
    data: buildHouseholdData({ freezers: [buildFreezer(), kitchen], ...records }),
    lastLocation,
    frozenOn: '2027-01-10',
    formatter: createFormatter('sv-SE', 'SEK'),
    createId: () => 'new-id',
  });
}

test('fills the form from valid parameters', () => {
  const params = { foodTypeId: 'minced-beef', quantity: '1.5', unit: 'kg', unitPrice: '12.5' };

  expect(createValues(params)).toMatchObject({
    food: { id: 'minced-beef' },
    quantity: '1,5',
    unit: 'kg',
    price: { initialUnitPrice: 12.5 },
  });
});

test('ignores invalid parameters', () => {
  const params = { foodTypeId: 'unknown', quantity: '-1', unit: 'lb', label: ['a', 'b'] };

  expect(createValues(params)).toEqual(createValues({}));
});

test.each(['älgfärs', 'ÄLGFÄRS ', 'Älgfärs'.normalize('NFD')])(
  'resolves the name %j to the existing food',
  (foodName) => {
    const records = { foodTypes: [buildFoodType({ id: 'elk', name: 'Älgfärs' })] };

    expect(createValues({ foodName }, { records }).food.id).toBe('elk');
  },
);

test('creates a food with 3 storage months from an unknown name', () => {
  expect(createValues({ foodName: 'Palt' }).food).toMatchObject({
    name: 'Palt',
    storage_months: 3,
  });
});

test('starts with the unit of the food’s stock rule', () => {
  const records = { stockRules: [buildStockRule({ unit: 'kg' })] };

  expect(createValues({ foodTypeId: 'minced-beef' }, { records }).unit).toBe('kg');
});

test('prefers the requested freezer to the last location', () => {
  const lastLocation = { freezer_id: 'chest', compartment_id: 'top' };

  expect(createValues({ freezerId: 'kitchen' }, { lastLocation }).location).toEqual({
    freezer_id: 'kitchen',
    compartment_id: null,
  });
});

test('uses the first freezer when the last one has been deleted', () => {
  const lastLocation = { freezer_id: 'deleted', compartment_id: 'basket' };

  expect(createValues({}, { lastLocation }).location.freezer_id).toBe('chest');
});
