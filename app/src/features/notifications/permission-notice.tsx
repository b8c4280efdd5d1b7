import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useRunWithErrorToast } from '@/data/use-action';
import { useDevice } from '@/device/device-context';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useNotificationPermission } from './notifications-context';

/** Says why this device shows no notifications, and what to do about it. */
export function PermissionNotice(): ReactElement | null {
  const { openSettings } = useDevice().notifications;
  const { permission, requestPermission } = useNotificationPermission();
  const runWithErrorToast = useRunWithErrorToast();

  if (permission === 'undetermined') {
    return (
      <Notice
        icon={Bell}
        title="Notifications are off"
        message="Hear about messages, shared updates and meetings, or set a daily check-in reminder."
      >
        <Row paddingY="xs">
          <Button compact label="Turn on notifications" onPress={requestPermission} />
        </Row>
      </Notice>
    );
  }
  if (permission === 'denied') {
    const message = `Allow them for Private Forum in ${openSettings ? 'Settings' : 'your browser’s site settings'}.`;
    return (
      <Notice icon={BellOff} tone="warning" title="Notifications are blocked" message={message}>
        {openSettings && (
          <Row paddingY="xs">
            <Button variant="secondary" compact label="Open Settings" onPress={() => runWithErrorToast(openSettings)} />
          </Row>
        )}
      </Notice>
    );
  }
  if (permission === 'unavailable') {
    return <Notice icon={BellOff} title="Notifications aren’t available here" message="Emails still reach you." />;
  }
  return null;
}
