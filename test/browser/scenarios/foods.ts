import { readRecords, writeRecords } from '@/dev/seed/households';
import { closePaywall, pressButton } from '@/test/browser/support/interactions';
import type { Scenario } from '@/test/browser/support/Scenario';
import { buildFoodType, buildItem } from '@/test/support/builders';

const seedChangedFoods: Scenario['seed'] = async ({ householdId }) => {
  const foodTypes = await readRecords(householdId, 'foodTypes');
  const changedFoodTypes = foodTypes
    .filter(({ id }) => id === 'apple-pie' || id === 'minced-beef')
    .map((foodType) => ({ ...foodType, storage_months: 2 }));
  const name = 'Anna’s slow-cooked elk casserole with juniper and sour cream';
  await writeRecords(householdId, {
    foodTypes: [...changedFoodTypes, buildFoodType({ id: 'casserole', name, category: 'meals' })],
    items: [buildItem({ food_type_id: 'casserole' })],
  });
};

export const scenarios: Scenario[] = [
  { name: 'list', path: '/foods', seed: seedChangedFoods },
  { name: 'category', path: '/foods', steps: (page) => pressButton(page, 'Poultry') },
  {
    name: 'no-results',
    path: '/foods',
    steps: (page) => page.getByLabel('Search foods').fill('Palt'),
  },
  {
    name: 'reset',
    path: '/foods',
    seed: seedChangedFoods,
    steps: (page) => pressButton(page, 'Reset to defaults'),
  },
  { name: 'read-only', variant: 'readOnly', path: '/foods', steps: closePaywall },
  { name: 'add', path: '/food-types/new' },
  {
    name: 'edit',
    path: '/food-types/minced-beef',
    steps: (page) => pressButton(page, 'Decrease Months it keeps'),
  },
  {
    name: 'delete-refused',
    path: '/food-types/casserole',
    seed: seedChangedFoods,
    steps: (page) => pressButton(page, 'Delete'),
  },
];
