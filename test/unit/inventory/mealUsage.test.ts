import { listAffectedMeals, listUpcomingUses } from '@/lib/domain/inventory/mealUsage';
import { buildItem, buildMealLine, buildMealPlan } from '@/test/support/builders';

describe('listUpcomingUses on 10 January', () => {
  test.each([
    [{ date: '2027-01-09' }, 1],
    [{ date: '2027-01-10' }, 1],
    [{ date: '2027-01-13' }, 1],
    [{ date: '2027-01-14' }, 0],
    [{ date: '2027-01-20', taken_out_at: 1000 }, 1],
    [{ status: 'cancelled' }, 0],
    [{ lines: [buildMealLine({ item_id: 'peas' })] }, 0],
  ])('a meal with %j gives %i uses', (fields, expectedCount) => {
    const uses = listUpcomingUses([buildMealPlan(fields)], 'beef', '2027-01-10');

    expect(uses).toHaveLength(expectedCount);
  });
});

describe('listAffectedMeals', () => {
  const monday = buildMealPlan();
  const thursday = buildMealPlan({ id: 'thursday', date: '2027-01-14' });
  const item = buildItem({ quantity: 3 });

  test('lists none while the rest covers every meal', () => {
    expect(listAffectedMeals([monday, thursday], [{ item, quantity: 1 }])).toEqual([]);
  });

  test('lists the meals by date when the rest falls short', () => {
    const mealPlans = listAffectedMeals([thursday, monday], [{ item, quantity: 2 }]);

    expect(mealPlans).toEqual([monday, thursday]);
  });

  test('omits a cooked meal', () => {
    const cooked = buildMealPlan({ id: 'cooked', status: 'cooked' });

    expect(listAffectedMeals([cooked, monday], [{ item, quantity: 3 }])).toEqual([monday]);
  });

  test('compares decimal quantities without a rounding error', () => {
    const mealPlan = buildMealPlan({ lines: [buildMealLine({ quantity: 0.2 })] });
    const removal = { item: buildItem({ quantity: 0.3 }), quantity: 0.1 };

    expect(listAffectedMeals([mealPlan], [removal])).toEqual([]);
  });
});
