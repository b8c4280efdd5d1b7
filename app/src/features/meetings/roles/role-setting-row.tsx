import { configureRole } from '@forum/core/features/meetings/roles/commands';
import type { RoleSetting } from '@forum/core/features/meetings/roles/tables';
import { useState, type ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useIsModerator } from '@/data/use-forum';
import { useMembers } from '@/data/use-members';
import { ListRow } from '@/ui/list-row';
import { OptionList } from '@/ui/option-list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ROLE_DESCRIPTIONS, ROLE_ICONS, ROLE_LABELS } from './role-labels';

const ROTATING = 'rotating';
const DISABLED = 'disabled';

export function RoleSettingRow({ setting }: { setting: RoleSetting }): ReactElement {
  const { role } = setting;
  const execute = useExecute();
  const isModerator = useIsModerator();
  const [isOpen, setIsOpen] = useState(false);
  const value = setting.isEnabled ? (setting.pinnedMemberId ?? ROTATING) : DISABLED;
  const options = [
    { value: ROTATING, label: 'Rotates' },
    { value: DISABLED, label: 'Switched off' },
    ...useMembers().map(({ id, displayName }) => ({ value: id, label: `Always ${displayName}` })),
  ];

  async function selectValue(nextValue: string): Promise<void> {
    const pinnedMemberId = nextValue === ROTATING || nextValue === DISABLED ? null : nextValue;
    setIsOpen(false);
    await execute(configureRole, { role, isEnabled: nextValue !== DISABLED, pinnedMemberId });
  }

  return (
    <>
      <ListRow
        icon={ROLE_ICONS[role]}
        title={ROLE_LABELS[role]}
        subtitle={options.find((option) => option.value === value)?.label}
        chevron={isModerator}
        onPress={isModerator ? () => setIsOpen(true) : undefined}
      />
      <Sheet title={ROLE_LABELS[role]} visible={isOpen} onClose={() => setIsOpen(false)}>
        <Text tone="muted">{ROLE_DESCRIPTIONS[role]}.</Text>
        <OptionList label={ROLE_LABELS[role]} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}
