import { isNotificationPath } from '@forum/core/features/notifications/local-notification';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSync } from '@/data/sync-context';
import { useDevice } from '@/device/device-context';
import { TAB_DESTINATIONS } from '@/shell/destinations';
import { useNotificationPermission } from './notifications-context';
import { useIsNotifyingTab } from './use-is-notifying-tab';
import { useIsThreadVisible } from './use-is-thread-visible';
import { useNotificationSettings } from './use-notification-settings';

/** The app lock covers every route, so a locked app shows `path` only after the unlock. */
function openNotificationPath(path: unknown): void {
  if (!isNotificationPath(path)) return;
  const isTab = TAB_DESTINATIONS.some(({ href }) => href === path);
  if (isTab && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Follows taps in every tab, and runs the notifier in one. */
export function NotificationTask(): null {
  const device = useDevice();
  const sync = useSync();
  const [settings] = useNotificationSettings();
  const { permission } = useNotificationPermission();
  const isNotifyingTab = useIsNotifyingTab();
  const isThreadVisible = useIsThreadVisible();

  useEffect(() => device.notifications.subscribeToTaps(openNotificationPath), [device]);

  useEffect(() => {
    if (permission !== 'granted' || !isNotifyingTab) return;
    const controller = new AbortController();
    const options = { platform: device, sync, settings, isThreadVisible, signal: controller.signal };
    import('@/shell/deferred-modules')
      .then(({ startNotifier }) => startNotifier(options))
      .catch((error: unknown) => device.logError('Failed to start the notifier', error));
    return () => controller.abort();
  }, [device, sync, settings, permission, isNotifyingTab, isThreadVisible]);

  return null;
}
