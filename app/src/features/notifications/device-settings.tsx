import type { NotificationKind } from '@forum/core/features/notifications/local-notification';
import { useState, type ReactElement } from 'react';
import { Group } from '@/ui/group';
import { Stack } from '@/ui/layout';
import { SwitchRow } from '@/ui/switch-row';
import { TimeField } from '@/ui/time-field';
import { useNotificationSettings } from './use-notification-settings';

const SWITCHES: readonly { kind: NotificationKind; label: string; description: string }[] = [
  { kind: 'chat', label: 'Messages', description: 'While Private Forum is open' },
  { kind: 'updates', label: 'Shared updates', description: 'While Private Forum is open' },
  { kind: 'meetings', label: 'Meeting reminders', description: 'A day and an hour before' },
  { kind: 'checkIn', label: 'Daily check-in', description: 'Unless you’ve already checked in' },
];

export function DeviceSettings(): ReactElement {
  const [settings, setSettings] = useNotificationSettings();
  const [isTimeIncomplete, setIsTimeIncomplete] = useState(false);

  function changeCheckInTime(checkInTime: string): void {
    setIsTimeIncomplete(checkInTime === '');
    if (checkInTime !== '') setSettings({ ...settings, checkInTime });
  }

  return (
    <Group>
      {SWITCHES.map(({ kind, ...labels }) => (
        <SwitchRow
          key={kind}
          {...labels}
          value={settings.isEnabled[kind]}
          onChange={(value) => setSettings({ ...settings, isEnabled: { ...settings.isEnabled, [kind]: value } })}
        />
      ))}
      {settings.isEnabled.checkIn && (
        <Stack paddingY="lg">
          <TimeField
            label="Remind me at"
            value={isTimeIncomplete ? '' : settings.checkInTime}
            error={isTimeIncomplete ? 'Enter a time.' : undefined}
            onChange={changeCheckInTime}
          />
        </Stack>
      )}
    </Group>
  );
}
