import * as expoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = createNotifications();

beforeEach(() => jest.clearAllMocks());

function buildReminder(id) {
  return { id, kind: 'meetings', body: 'You have a meeting tomorrow.', path: '/meetings/1', deliveryTime: 1000 };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedState) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notifications.getPermission()).toBe(expectedState);
});

test.each([
  ['refused', { granted: false, canAskAgain: false }, 'denied'],
  ['dismissed', { granted: false, canAskAgain: true }, 'undetermined'],
])('a %s prompt resolves with its state', async (_, status, expectedState) => {
  expoNotifications.requestPermissionsAsync.mockResolvedValue(status);

  expect(await notifications.requestPermission()).toBe(expectedState);
});

test('changes only the reminders that differ from the pending ones', async () => {
  expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'kept' },
    { identifier: 'old' },
  ]);

  await notifications.replaceReminders([buildReminder('kept'), buildReminder('new')]);

  expect(expoNotifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['old']]);
  expect(expoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'new', trigger: { type: 'date', date: 1000, channelId: 'meetings' } }],
  ]);
});

test('creates a channel per kind, on Android only', async () => {
  await notifications.showNotification(buildReminder('first'));

  const channelIds = expoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['chat', 'updates', 'meetings', 'checkIn'] : []);
});

test('reports and consumes the tap that started the app', () => {
  const request = { content: { data: { path: '/chat/forum' } } };
  expoNotifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/chat/forum']]);
  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
