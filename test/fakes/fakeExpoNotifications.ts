const requests = new Map();
const responseListeners = new Set<(response) => void>();
let lastResponse = null;

/** The part of expo-notifications that the app calls, written from its types. */
export const fakeExpoNotifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async (request) => {
    if (request.trigger.date) requests.set(request.identifier, JSON.parse(JSON.stringify(request)));
  }),
  getAllScheduledNotificationsAsync: async () => [...requests.values()],
  cancelScheduledNotificationAsync: async (identifier) => void requests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => requests.clear(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};

/** Without a listener, this is the tap that launches the app. `date` is the time of delivery. */
export function tapNotification(url: string, date = 1000): void {
  const content = { data: { kind: 'takeOut', url } };
  lastResponse = { notification: { date, request: { identifier: 'monday', content } } };
  responseListeners.forEach((listener) => listener(lastResponse));
}
