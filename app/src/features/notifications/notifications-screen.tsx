import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '@/data/client-context';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { DeviceSettings } from './device-settings';
import { EmailSettings } from './email-settings';
import { useNotificationPermission } from './notifications-context';
import { PermissionNotice } from './permission-notice';

export function NotificationsScreen(): ReactElement {
  const isGranted = useNotificationPermission().permission === 'granted';
  const account = useAccount();
  return (
    <Screen title="Notifications" subtitle="They never show names or content." back={{ label: 'More', href: '/more' }}>
      <Section title="On this device">
        {isGranted ? <DeviceSettings /> : <PermissionNotice />}
        {isGranted && Platform.OS === 'web' && (
          <Text variant="small" tone="muted">
            In a browser, reminders need an open tab too.
          </Text>
        )}
      </Section>
      <Section title="By email">
        <EmailSettings />
        <Text variant="small" tone="muted">
          Sent to {account?.email}, even when the app is closed.
        </Text>
      </Section>
    </Screen>
  );
}
