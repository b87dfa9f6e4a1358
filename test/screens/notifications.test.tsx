import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { router } from 'expo-router';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { writeRecords } from '@/dev/seed/households';
import { addDays, getLocalDate } from '@/lib/domain/dates';
import { createDeviceReminderScheduler } from '@/lib/services/createDeviceReminderScheduler';
import { registerBackgroundRefresh } from '@/lib/services/registerBackgroundRefresh';
import { createFakeCrashReporter } from '@/test/fakes/createFakeCrashReporter';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { fakeExpoNotifications, tapNotification } from '@/test/fakes/fakeExpoNotifications';
import { buildItem, buildMealPlan, buildStockRule } from '@/test/support/builders';
import { createDevice } from '@/test/support/createDevice';
import { createTestHousehold } from '@/test/support/createTestHousehold';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp, renderHouseholdApp, resumeApp } from '@/test/support/renderApp';

jest.mock(
  'expo-notifications',
  () => require('@/test/fakes/fakeExpoNotifications').fakeExpoNotifications,
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));

const today = getLocalDate(Date.now());
const item = buildItem({ frozen_on: today });
const mealPlan = buildMealPlan({ title: 'Tacos', date: addDays(today, 3) });
const records = { items: [item], mealPlans: [mealPlan] };

function waitForReminderIds(device, expectedIds) {
  return waitFor(async () => {
    const reminders = await device.reminderScheduler.listScheduledReminders();
    expect(reminders.map(({ id }) => id)).toEqual(expectedIds);
  });
}

async function renderWithPermission(permissionStatus, initialUrl = '/settings') {
  const { owner } = await createTestHousehold({ records });
  const device = await createDevice({ account: owner });
  device.reminderScheduler.setPermissionStatus(permissionStatus);
  await renderApp(device, initialUrl);
  return device;
}

test('a denied permission shows a banner that opens the system settings', async () => {
  const openSettings = jest
    .spyOn(jest.requireMock('expo-linking'), 'openSettings')
    .mockResolvedValue();
  await renderWithPermission('denied');

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('allowing in the system settings removes the banner and schedules the reminder', async () => {
  const device = await renderWithPermission('denied');
  await screen.findByText(/Notifications are turned off/);

  device.reminderScheduler.setPermissionStatus('granted');
  await resumeApp();

  await waitForReminderIds(device, ['monday']);
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
});

test('Allow asks for permission and schedules the reminder', async () => {
  const device = await renderWithPermission('undetermined');

  await pressButton('Allow notifications');

  await waitForReminderIds(device, ['monday']);
});

test('the meal plan offers the permission prompt to a member who has saved no meal', async () => {
  const device = await renderWithPermission('undetermined', '/plan');

  await pressButton('Allow notifications');

  await waitForReminderIds(device, ['monday']);
});

test('only Android offers the exact alarm setting', async () => {
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  await renderWithPermission('granted');
  await screen.findByText('Take-out reminders');

  const rows = screen.queryAllByText('Get reminders on time');

  versionSpy.mockRestore();
  expect(rows).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('turning take-out reminders off cancels them', async () => {
  const device = await renderWithPermission('granted');
  await waitForReminderIds(device, ['monday']);

  await userEvent.press(await screen.findByRole('switch', { name: 'Take-out reminders' }));

  await waitForReminderIds(device, []);
});

test('another member’s take-out raises an alert that opens the shopping list', async () => {
  const { device, householdId } = await renderHouseholdApp({
    records: { ...records, stockRules: [buildStockRule()] },
    initialUrl: '/settings',
  });
  const { shownNotifications, openNotification } = device.reminderScheduler;
  await waitForReminderIds(device, ['monday']);

  await writeRecords(householdId, { items: [{ ...item, quantity: 1 }] });
  await waitFor(() => expect(shownNotifications).toHaveLength(1));
  act(() => openNotification(shownNotifications[0].url));

  expect(screen).toHavePathnameWithParams('/stock?view=shopping');
  expect(router.canDismiss()).toBe(false);
});

describe('a tap over an edited form', () => {
  async function openNotificationOverForm(url) {
    const { device } = await renderHouseholdApp({ records });
    act(() => router.navigate('/meals/new'));
    await fillField('Title (optional)', 'Soup');
    act(() => device.reminderScheduler.openNotification(url));
  }

  test('opens a meal above the form, without a question', async () => {
    await openNotificationOverForm('/meals/monday');
    await screen.findByRole('heading', { name: 'Tacos' });
    expect(screen.queryByText('Discard your changes?')).toBeNull();

    act(() => router.back());

    expect(await screen.findByDisplayValue('Soup')).toBeOnTheScreen();
  });

  test('opens a tab only after the form is discarded', async () => {
    await openNotificationOverForm('/stock?view=shopping');
    await screen.findByText('Discard your changes?');
    expect(screen).toHavePathname('/meals/new');

    await pressButton('Discard');

    expect(await screen.findByText('Nothing to buy')).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });
});

async function launchFromNotification(url) {
  fakeExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  const reminderScheduler = createDeviceReminderScheduler({
    storage: createFakeStorage(),
    crashReporter: createFakeCrashReporter(),
  });
  const { owner } = await createTestHousehold({ records });
  const device = await createDevice({ account: owner, services: { reminderScheduler } });
  await device.restart();
  tapNotification(url);
  await renderApp(device);
}

test('a tap on a reminder opens the meal from a cold start', async () => {
  await launchFromNotification('/meals/monday');

  expect(await screen.findByRole('heading', { name: 'Tacos' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/meals/monday');
});

test('a tap on the summary selects the Expiring filter from a cold start', async () => {
  await launchFromNotification('/?filter=expiring');

  expect(
    await screen.findByRole('button', { name: /^Expiring/, selected: true }),
  ).toBeOnTheScreen();
});

test('signing out during a reconciliation leaves nothing scheduled or stored', async () => {
  const { owner, householdId } = await createTestHousehold({ records });
  const device = await createDevice({ account: owner });
  const { scheduleReminder } = device.reminderScheduler;
  let signOut;
  device.reminderScheduler.scheduleReminder = async (...parameters) => {
    signOut = device.getSession().signOut();
    await new Promise(setImmediate);
    await scheduleReminder(...parameters);
  };
  await renderApp(device);

  await waitFor(() => expect(signOut).toBeDefined());
  await act(() => signOut);

  expect(await device.reminderScheduler.listScheduledReminders()).toEqual([]);
  expect((await device.storage.getAllKeys()).filter((key) => key.includes(householdId))).toEqual(
    [],
  );
});

test('the background task schedules a meal that was planned while the app was closed', async () => {
  const { owner, householdId } = await createTestHousehold({ records: { items: [item] } });
  const device = await createDevice({ account: owner });
  device.setConnected(false);
  await writeRecords(householdId, { mealPlans: [mealPlan] });
  await device.restart();
  device.setConnected(true);
  registerBackgroundRefresh(device.getServices(), device.getSession());
  const [[taskName, runTask]] = defineTask.mock.calls;

  expect(await runTask()).toBe('success');

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
  expect(await device.reminderScheduler.listScheduledReminders()).toMatchObject([{ id: 'monday' }]);
});
