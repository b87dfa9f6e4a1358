import { createFakeCrashReporter } from '@/test/fakes/createFakeCrashReporter';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { fakeExpoNotifications, tapNotification } from '@/test/fakes/fakeExpoNotifications';

jest.doMock('expo-notifications', () => fakeExpoNotifications);
const { createDeviceReminderScheduler } = require('@/lib/services/createDeviceReminderScheduler');

const fireAt = new Date('2027-01-10T18:00');
const content = { kind: 'takeOut', title: 'Title', body: 'Body', url: '/meals/monday' };

let services;
let scheduler;

beforeEach(async () => {
  services = { storage: createFakeStorage(), crashReporter: createFakeCrashReporter() };
  await createDeviceReminderScheduler(services).clearReminders();
  jest.clearAllMocks();
  scheduler = createDeviceReminderScheduler(services);
});

/** Starts a process, runs `actWhileOpen`, and returns the routes that the process opened. */
async function collectOpenedUrls(actWhileOpen = () => {}) {
  const urls = [];
  const unsubscribe = createDeviceReminderScheduler(services).onOpen((url) => urls.push(url));
  actWhileOpen();
  await new Promise(setImmediate);
  unsubscribe();
  return urls;
}

test('schedules under the given id, on the channel of the kind', async () => {
  await scheduler.scheduleReminder('monday', fireAt, content);

  expect(fakeExpoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'monday', trigger: { type: 'date', date: fireAt, channelId: 'takeOut' } }],
  ]);
});

test('lists a reminder exactly as it was scheduled', async () => {
  await scheduler.scheduleReminder('monday', fireAt, content);

  expect(await scheduler.listScheduledReminders()).toEqual([{ id: 'monday', fireAt, content }]);
});

test('shows a stock alert at once, on its own channel', async () => {
  await scheduler.showNotification({ ...content, kind: 'stockAlert' });

  const [[{ trigger }]] = fakeExpoNotifications.scheduleNotificationAsync.mock.calls;
  expect(trigger).toEqual({ channelId: 'stockAlert' });
});

test('clears scheduled and delivered notifications', async () => {
  await scheduler.scheduleReminder('monday', fireAt, content);

  await scheduler.clearReminders();

  expect(await scheduler.listScheduledReminders()).toEqual([]);
  expect(fakeExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('shows a banner while the app is in the foreground', async () => {
  const [[handler]] = fakeExpoNotifications.setNotificationHandler.mock.calls;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('asks for permission only after the channels exist', async () => {
  let createdChannelCount = 0;
  let channelCountAtPrompt;
  fakeExpoNotifications.setNotificationChannelAsync.mockImplementation(async () => {
    await Promise.resolve();
    createdChannelCount++;
  });
  fakeExpoNotifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = createdChannelCount;
    return { status: 'granted' };
  });

  await createDeviceReminderScheduler(services).requestPermission();

  expect(channelCountAtPrompt).toBe(3);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedStatus) => {
  fakeExpoNotifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await scheduler.getPermissionStatus()).toBe(expectedStatus);
});

test('reports the launching tap once when the listener receives it too', async () => {
  tapNotification('/meals/monday');

  expect(await collectOpenedUrls(() => tapNotification('/meals/monday'))).toEqual([
    '/meals/monday',
  ]);
});

test('ignores a tap that is delivered again to a new process', async () => {
  tapNotification('/meals/monday');
  await collectOpenedUrls();

  tapNotification('/meals/monday');

  expect(await collectOpenedUrls()).toEqual([]);
});

test('reports a tap on a later notification with the same id', async () => {
  tapNotification('/meals/monday', 1000);

  expect(await collectOpenedUrls(() => tapNotification('/meals/monday', 2000))).toHaveLength(2);
});

test('ignores an address outside the app', async () => {
  tapNotification('https://example.com');

  expect(await collectOpenedUrls()).toEqual([]);
});
