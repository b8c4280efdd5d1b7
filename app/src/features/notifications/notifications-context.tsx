import type { PermissionState } from '@forum/core/features/notifications/notification-platform';
import { clearNotifications } from '@forum/core/features/notifications/notification-queue';
import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useClientState } from '@/data/client-context';
import { useDevice } from '@/device/device-context';
import { useRequiredContext } from '@/ui/use-required-context';

const PERMISSION_CHANNEL = 'notification-permission';

interface NotificationPermission {
  /** `undefined` until the device has answered. */
  permission: PermissionState | undefined;
  /** Shows the system's prompt. Call it from a press: browsers require a user gesture. */
  requestPermission: () => Promise<void>;
}

const PermissionContext = createContext<NotificationPermission | null>(null);

/** Tracks the permission, and clears the device's notifications whenever it has no signed-in member. */
export function NotificationsProvider({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const isMember = useClientState().phase === 'member';
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    if (!isMember) clearNotifications(device);
  }, [device, isMember]);

  useEffect(() => {
    function refreshPermission(): void {
      device.notifications.getPermission().then(setPermission, (error: unknown) => {
        device.logError('Failed to read the notification permission', error);
        setPermission('unavailable');
      });
    }
    refreshPermission();
    const subscriptions = [
      device.lifecycle.subscribeToActivity(refreshPermission),
      device.tabs.subscribe(PERMISSION_CHANNEL, refreshPermission),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [device]);

  const value = useMemo(() => {
    async function requestPermission(): Promise<void> {
      try {
        setPermission(await device.notifications.requestPermission());
        device.tabs.broadcast(PERMISSION_CHANNEL, null);
      } catch (error) {
        device.logError('Failed to request the notification permission', error);
      }
    }
    return { permission, requestPermission };
  }, [device, permission]);

  return <PermissionContext value={value}>{children}</PermissionContext>;
}

export function useNotificationPermission(): NotificationPermission {
  return useRequiredContext(PermissionContext, 'NotificationsProvider');
}
