import {
  NOTIFICATION_TITLE,
  type LocalNotification,
  type Reminder,
} from '@forum/core/features/notifications/local-notification';
import type { Notifications, PermissionState } from '@forum/core/features/notifications/notification-platform';
import { MINUTE_MS } from '@forum/core/time/plain-date';
import { partition } from 'es-toolkit/array/partition';
import { NOTIFICATION_TAP } from '../../service-worker/protocol';

/** Reminders poll the wall clock, because a timeout does not advance while the computer sleeps. */
const POLL_INTERVAL_MS = 30_000;
const MAX_REMINDER_DELAY_MS = 30 * MINUTE_MS;

/** Absent in an insecure context, in Safari's Lockdown Mode and in some private windows. */
const container = navigator.serviceWorker as ServiceWorkerContainer | undefined;

function getPermissionState(): PermissionState {
  // Safari on iOS has the API only in an installed web app.
  if (!('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createNotifications(): Notifications {
  const tapListeners = new Set<(path: unknown) => void>();
  const pageNotifications = new Map<string, Notification>();
  let pendingReminders: readonly Reminder[] = [];
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function reportTap(path: unknown): void {
    for (const listener of tapListeners) listener(path);
  }

  /** Chrome on Android shows only a service worker's notifications. The constructor serves a page that has no worker. */
  async function showNotification({ id, body, path }: LocalNotification): Promise<void> {
    const options = { tag: id, renotify: true, body, icon: '/icon-192.png', data: path };
    const registration = await container?.getRegistration();
    if (registration?.active) return registration.showNotification(NOTIFICATION_TITLE, options);

    const notification = new Notification(NOTIFICATION_TITLE, options);
    pageNotifications.set(id, notification);
    notification.addEventListener('click', () => {
      notification.close();
      window.focus();
      reportTap(path);
    });
  }

  async function listNotifications(): Promise<Notification[]> {
    if (getPermissionState() !== 'granted') return [];
    const registration = await container?.getRegistration();
    return [...pageNotifications.values(), ...((await registration?.getNotifications()) ?? [])];
  }

  function showDueReminders(): void {
    const now = Date.now();
    const [dueReminders, futureReminders] = partition(pendingReminders, ({ deliveryTime }) => deliveryTime <= now);
    pendingReminders = futureReminders;
    for (const reminder of dueReminders) {
      if (now - reminder.deliveryTime > MAX_REMINDER_DELAY_MS) continue;
      showNotification(reminder).catch((error: unknown) => console.error('Failed to show a reminder', error));
    }
  }

  container?.addEventListener('message', ({ data }: MessageEvent<{ type?: string; path?: unknown }>) => {
    if (data.type === NOTIFICATION_TAP) reportTap(data.path);
  });

  return {
    getPermission: () => Promise.resolve(getPermissionState()),
    async requestPermission() {
      await Notification.requestPermission();
      return getPermissionState();
    },
    openSettings: null,
    showNotification,
    async dismissNotification(id) {
      for (const notification of await listNotifications()) if (notification.tag === id) notification.close();
    },
    replaceReminders(reminders) {
      // `reminders` omits those that fell due since the last poll.
      showDueReminders();
      pendingReminders = reminders;
      pollTimer ??= setInterval(showDueReminders, POLL_INTERVAL_MS);
      return Promise.resolve();
    },
    async clearAll() {
      pendingReminders = [];
      for (const notification of await listNotifications()) notification.close();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
