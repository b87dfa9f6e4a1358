import { readRecords } from '@/dev/seed/households';
import { buildItem, buildMealPlan } from '@/test/support/builders';
import { renderHouseholdApp } from '@/test/support/renderApp';

export const TUESDAY_MORNING = Date.parse('2027-01-05T10:00');
export const beef = buildItem({ frozen_on: '2027-01-05' });
export const tacos = buildMealPlan({ id: 'tacos', title: 'Tacos', date: '2027-01-06' });

export async function renderMeals(initialUrl, records = {}, options = {}) {
  const app = await renderHouseholdApp({
    initialUrl,
    time: TUESDAY_MORNING,
    records: { items: [beef], mealPlans: [tacos], ...records },
    ...options,
  });
  async function readSynchronizedRecords(collectionName) {
    await app.device.synchronize();
    return readRecords(app.householdId, collectionName);
  }
  return { ...app, readSynchronizedRecords };
}
