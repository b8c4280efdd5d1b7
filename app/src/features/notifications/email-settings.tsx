import { setEmailPreference } from '@forum/core/features/notifications/commands';
import { emailPreferences, type EmailKind } from '@forum/core/features/notifications/tables';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useRows } from '@/data/use-rows';
import { Group } from '@/ui/group';
import { SwitchRow } from '@/ui/switch-row';

const SWITCHES: readonly { kind: EmailKind; label: string; description: string }[] = [
  { kind: 'unread', label: 'When something is unread', description: 'After four hours, at most once a day' },
  { kind: 'meetings', label: 'The day before a meeting', description: 'In the morning, with only the date' },
];

export function EmailSettings(): ReactElement {
  const preferences = useRows(emailPreferences);
  const execute = useExecute();
  return (
    <Group>
      {SWITCHES.map(({ kind, ...labels }) => (
        <SwitchRow
          key={kind}
          {...labels}
          value={preferences.find((preference) => preference.kind === kind)?.isEnabled ?? true}
          onChange={(isEnabled) => execute(setEmailPreference, { kind, isEnabled })}
        />
      ))}
    </Group>
  );
}
