import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type NotificationSettings,
} from '@forum/core/features/notifications/local-notification';
import { useDeviceValue } from '@/data/use-device-value';

export function useNotificationSettings(): [NotificationSettings, (settings: NotificationSettings) => void] {
  return useDeviceValue('notifications/settings', DEFAULT_NOTIFICATION_SETTINGS);
}
