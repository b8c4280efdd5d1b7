import { listDevicesRoute } from '@forum/core/features/devices/routes';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { QueryContent } from '@/data/query-content';
import { useRouteQuery } from '@/data/use-route-query';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { DeviceRow } from './device-row';
import { StolenDeviceSheet } from './stolen-device-sheet';

export function DevicesScreen(): ReactElement {
  const query = useRouteQuery(listDevicesRoute);
  const [isSecuring, setIsSecuring] = useState(false);

  function handleSignedOut({ isStolen }: { isStolen: boolean }): Promise<void> {
    setIsSecuring(isStolen);
    return query.refresh();
  }

  function closeSheet(): void {
    setIsSecuring(false);
    void query.refresh();
  }

  return (
    <Screen
      title="Devices"
      subtitle="Where you are signed in, and when each was last used. We email you about every new sign-in."
      back={{ label: 'More', href: '/more' }}
    >
      <QueryContent query={query}>
        {(devices) => (
          <>
            <Group>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} onSignedOut={handleSignedOut} />
              ))}
            </Group>
            <Group>
              <ListRow
                icon={ShieldAlert}
                title="Stolen device not listed?"
                subtitle="Secure your account all the same."
                chevron
                onPress={() => setIsSecuring(true)}
              />
            </Group>
          </>
        )}
      </QueryContent>
      {isSecuring && <StolenDeviceSheet onClose={closeSheet} />}
    </Screen>
  );
}
