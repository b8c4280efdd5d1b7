import type { Unsubscribe } from '../../platform';
import type { LockPlatform } from '../locks/lock-platform';
import type { LocalNotification, Reminder } from './local-notification';

/** `'undetermined'` means that the system will still show its prompt. */
export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Notifications {
  /** Never prompts. */
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Opens the app's page in the system settings. `null` in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** Replaces a displayed notification that has the same `id`. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  /** Makes `reminders` the only pending notifications. */
  replaceReminders: (reminders: readonly Reminder[]) => Promise<void>;
  /** Removes every pending and displayed notification. */
  clearAll: () => Promise<void>;
  /** Reports the unvalidated `path` of each tapped notification, including one whose tap started the app. */
  subscribeToTaps: (listener: (path: unknown) => void) => Unsubscribe;
}

export interface NotificationPlatform extends Pick<LockPlatform, 'clock' | 'lifecycle' | 'tabs'> {
  localization: { getTimeZone: () => string };
  logError: (message: string, error: unknown) => void;
  notifications: Notifications;
}
