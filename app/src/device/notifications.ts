import {
  NOTIFICATION_TITLE,
  type LocalNotification,
  type NotificationKind,
  type Reminder,
} from '@forum/core/features/notifications/local-notification';
import type { Notifications, PermissionState } from '@forum/core/features/notifications/notification-platform';
import type { Unsubscribe } from '@forum/core/platform';
import { difference } from 'es-toolkit/array/difference';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationChannelInput,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const ANDROID_CHANNELS: Record<NotificationKind, NotificationChannelInput> = {
  chat: { name: 'Messages', importance: AndroidImportance.HIGH },
  updates: { name: 'Shared updates', importance: AndroidImportance.DEFAULT },
  meetings: { name: 'Meeting reminders', importance: AndroidImportance.HIGH },
  checkIn: { name: 'Daily check-in', importance: AndroidImportance.DEFAULT },
};

/** Idempotent. Android needs a channel before it shows a notification or the permission prompt. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(Object.entries(ANDROID_CHANNELS).map(([id, channel]) => setNotificationChannelAsync(id, channel)));
}

/** Android reports the status "denied" before its first prompt, so `canAskAgain` decides. */
function toPermissionState({ granted, canAskAgain }: NotificationPermissionsStatus): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function scheduleNotification(
  { id, body, path }: LocalNotification,
  trigger: NotificationTriggerInput,
): Promise<string> {
  const content = { title: NOTIFICATION_TITLE, body, data: { path }, sound: true };
  return scheduleNotificationAsync({ identifier: id, content, trigger });
}

function scheduleReminder(reminder: Reminder): Promise<string> {
  const { deliveryTime: date, kind: channelId } = reminder;
  return scheduleNotification(reminder, { type: SchedulableTriggerInputTypes.DATE, date, channelId });
}

/** Cancels first, so that the pending count never exceeds the limit of iOS. */
async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  const pendingIds = (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  const expectedIds = reminders.map(({ id }) => id);
  await Promise.all(difference(pendingIds, expectedIds).map((id) => cancelScheduledNotificationAsync(id)));
  await createChannels();
  await Promise.all(reminders.filter(({ id }) => !pendingIds.includes(id)).map(scheduleReminder));
}

function subscribeToTaps(listener: (path: unknown) => void): Unsubscribe {
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    listener(notification.request.content.data?.path);
  }
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Local notifications only: the app never requests a push token. */
export function createNotifications(): Notifications {
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  return {
    getPermission: async () => toPermissionState(await getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return toPermissionState(await requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    async showNotification(notification) {
      await createChannels();
      await scheduleNotification(notification, { channelId: notification.kind });
    },
    dismissNotification: dismissNotificationAsync,
    replaceReminders,
    async clearAll() {
      clearLastNotificationResponse();
      await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    },
    subscribeToTaps,
  };
}
