import { signOutDeviceRoute, type SignedInDevice } from '@forum/core/features/devices/routes';
import { formatRelativeDateTime } from '@forum/core/time/format';
import Laptop from 'lucide-react-native/icons/laptop';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useNow, useTimeZone } from '@/data/use-now';
import { useConfirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Menu } from '@/ui/menu';
import { Pill } from '@/ui/pill';

const COMPUTER_NAME_PATTERN = / on (Windows|macOS|ChromeOS|Linux)$/;

interface DeviceRowProps {
  device: SignedInDevice;
  onSignedOut: (event: { isStolen: boolean }) => Promise<void>;
}

export function DeviceRow({ device, onSignedOut }: DeviceRowProps): ReactElement {
  const { api, session } = useClient();
  const confirm = useConfirm();
  const icon = COMPUTER_NAME_PATTERN.test(device.name) ? Laptop : Smartphone;
  const lastSeen = formatRelativeDateTime(device.lastSeenAt, useNow(), useTimeZone());
  const signOut = useAction(async (event: { isStolen: boolean }) => {
    const isConfirmed = await confirm({
      title: `Sign out ${device.name}?`,
      message: 'It loses access at once, and erases the forum and any unsent work the next time it is online.',
      confirmLabel: event.isStolen ? 'Sign out and continue' : 'Sign out',
      destructive: true,
    });
    if (!isConfirmed) return;
    await api.call(signOutDeviceRoute, { params: { deviceId: device.id } });
    await onSignedOut(event);
  });

  if (device.id === session.getRecord()?.deviceId) {
    return <ListRow icon={icon} title={device.name} subtitle="In use now" trailing={<Pill label="This device" />} />;
  }
  return (
    <ListRow
      icon={icon}
      title={device.name}
      subtitle={device.isUnlocked ? lastSeen : `${lastSeen} · Needs your password`}
      actions={
        <Menu
          label={`Options for ${device.name}`}
          title={device.name}
          items={[
            { label: 'Sign out', icon: LogOut, onPress: () => signOut.run({ isStolen: false }) },
            {
              label: 'This device was stolen',
              icon: ShieldAlert,
              destructive: true,
              onPress: () => signOut.run({ isStolen: true }),
            },
          ]}
        />
      }
    />
  );
}
