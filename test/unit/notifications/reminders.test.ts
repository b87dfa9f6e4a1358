import { addDays } from '@/lib/domain/dates';
import { MAX_REMINDER_COUNT } from '@/lib/notifications/applyReminders';
import { buildItem, buildMealPlan } from '@/test/support/builders';
import { createNotificationHarness } from '@/test/unit/notifications/createNotificationHarness';

let harness;

beforeEach(() => {
  harness = createNotificationHarness();
});

function buildDailyMeals(firstDate, mealCount) {
  const dates = Array.from({ length: mealCount }, (_, index) => addDays(firstDate, index));
  return dates.map((date) => buildMealPlan({ id: date, date }));
}

const mealPlans = [buildMealPlan()];

test('schedules nothing again after a restart', async () => {
  await harness.reconcileRecords({ mealPlans });
  const scheduleReminder = jest.spyOn(harness.scheduler, 'scheduleReminder');

  await harness.reconcileRecords({ mealPlans });

  expect(scheduleReminder).not.toHaveBeenCalled();
  expect(await harness.listScheduledIds()).toEqual(['monday']);
});

test('reschedules when the lead time changes', async () => {
  await harness.reconcileRecords({ mealPlans });

  await harness.reconcileRecords({ mealPlans: [buildMealPlan({ lead_hours: 6 })] });

  expect(await harness.scheduler.listScheduledReminders()).toMatchObject([
    { fireAt: new Date('2027-01-11T12:00') },
  ]);
});

test('rewrites the text when the item moves', async () => {
  await harness.reconcileRecords({ mealPlans });

  await harness.reconcileRecords({ mealPlans, items: [buildItem({ compartment_id: null })] });

  expect((await harness.scheduler.listScheduledReminders())[0].content.body).toMatch(/from Chest$/);
});

test('cancels when the food has been taken out', async () => {
  await harness.reconcileRecords({ mealPlans });

  await harness.reconcileRecords({ mealPlans: [buildMealPlan({ taken_out_at: 1000 })] });

  expect(await harness.listScheduledIds()).toEqual([]);
});

test('cancels when an edit moves the time into the past', async () => {
  await harness.reconcileRecords({ mealPlans });

  await harness.reconcileRecords({ mealPlans: [buildMealPlan({ lead_hours: 48 })] });

  expect(await harness.listScheduledIds()).toEqual([]);
});

test('keeps a due reminder that the system has not delivered yet', async () => {
  await harness.reconcileRecords({ mealPlans });
  harness.services.clock.setTime(new Date('2027-01-10T18:20').getTime());

  await harness.reconcileRecords({ mealPlans });

  expect(await harness.listScheduledIds()).toEqual(['monday']);
});

test('does not repeat a delivered reminder', async () => {
  await harness.reconcileRecords({ mealPlans });
  harness.services.clock.setTime(new Date('2027-01-10T18:20').getTime());
  await harness.scheduler.cancelReminder('monday');

  await harness.reconcileRecords({ mealPlans });

  expect(await harness.listScheduledIds()).toEqual([]);
});

test('keeps the soonest reminders, and stays under the cap while replacing later ones', async () => {
  const options = { isExpirySummaryEnabled: false };
  await harness.reconcileRecords({ mealPlans: buildDailyMeals('2027-02-01', 80) }, options);
  const { scheduleReminder } = harness.scheduler;
  const pendingCounts = [];
  harness.scheduler.scheduleReminder = async (...parameters) => {
    await scheduleReminder(...parameters);
    pendingCounts.push((await harness.listScheduledIds()).length);
  };
  const meals = buildDailyMeals('2027-01-11', 100);

  await harness.reconcileRecords({ mealPlans: [...meals].reverse() }, options);

  const expectedIds = meals.slice(0, MAX_REMINDER_COUNT).map(({ id }) => id);
  expect((await harness.listScheduledIds()).sort()).toEqual(expectedIds);
  expect(Math.max(...pendingCounts)).toBeLessThan(64);
});

test.each(['denied', 'undetermined'])(
  'schedules nothing while permission is %s',
  async (status) => {
    harness.scheduler.setPermissionStatus(status);

    await harness.reconcileRecords({ mealPlans });

    expect(await harness.listScheduledIds()).toEqual([]);
  },
);

test('cancels nothing before the household has loaded', async () => {
  await harness.reconcileRecords({ mealPlans });

  await harness.reconcileRecords({}, { isLoaded: false });

  expect(await harness.listScheduledIds()).toEqual(['monday']);
});

test('reports a scheduler failure instead of rejecting', async () => {
  const error = new Error('The scheduler failed');
  jest.spyOn(harness.scheduler, 'scheduleReminder').mockRejectedValue(error);

  await harness.reconcileRecords({ mealPlans });

  expect(harness.services.crashReporter.errors).toEqual([error]);
});
