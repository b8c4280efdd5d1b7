export type NotificationKind = 'chat' | 'updates' | 'meetings' | 'checkIn';

export interface LocalNotification {
  id: string;
  kind: NotificationKind;
  /** A constant string: a lock screen shows it. */
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

/** Its `id` includes `deliveryTime`, so reminders with equal ids are identical. */
export interface Reminder extends LocalNotification {
  /** Milliseconds since the Unix epoch. */
  deliveryTime: number;
}

/** One device's settings. */
export interface NotificationSettings {
  isEnabled: Record<NotificationKind, boolean>;
  /** A plain time in the device's time zone. */
  checkInTime: string;
}

export const NOTIFICATION_TITLE = 'Private Forum';

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  isEnabled: { chat: true, updates: true, meetings: true, checkIn: false },
  checkInTime: '08:30',
};

export function isNotificationPath(path: unknown): path is string {
  return typeof path === 'string' && /^\/(chat|meetings|updates|wellness)(\/[\w-]+)*$/.test(path);
}
