import { setRotationExemption } from '@forum/core/features/meetings/roles/commands';
import { getRoleSetting } from '@forum/core/features/meetings/roles/rotation';
import {
  roleAssignments,
  ROLES,
  roleSettings,
  rotationParticipants,
  type RoleAssignment,
} from '@forum/core/features/meetings/roles/tables';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useIsModerator } from '@/data/use-forum';
import { useMemberName, useMembers, type ActiveMember } from '@/data/use-members';
import { useRows } from '@/data/use-rows';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { ROLE_LABELS } from './role-labels';
import { RoleSettingRow } from './role-setting-row';
import { useTreasurerId } from './use-treasurer-id';

function formatTurnCounts(assignments: readonly RoleAssignment[]): string {
  const parts = ROLES.flatMap((role) => {
    const turnCount = assignments.filter((assignment) => assignment.role === role).length;
    return turnCount > 0 ? [`${ROLE_LABELS[role]}\u00a0${turnCount}`] : [];
  });
  return parts.join(' · ') || 'No turns yet';
}

function ParticipantRow({ member }: { member: ActiveMember }): ReactElement {
  const { id: memberId, displayName } = member;
  const execute = useExecute();
  const isModerator = useIsModerator();
  const isExempt = useRows(rotationParticipants, { memberId, isExempt: true }).length > 0;
  const turnCounts = formatTurnCounts(useRows(roleAssignments, { memberId }));
  if (!isModerator) return <ListRow title={displayName} subtitle={turnCounts} trailing={isExempt && 'Exempt'} />;
  return (
    <SwitchRow
      label={displayName}
      description={isExempt ? 'Exempt' : turnCounts}
      value={!isExempt}
      onChange={(isParticipating) => execute(setRotationExemption, { memberId, isExempt: !isParticipating })}
    />
  );
}

export function RotationScreen(): ReactElement {
  const settings = useRows(roleSettings);
  const members = useMembers();
  const isModerator = useIsModerator();
  const treasurerId = useTreasurerId();
  const getMemberName = useMemberName();
  return (
    <Screen
      title="Role rotation"
      subtitle="Each role goes to whoever has held it least. Changes apply to meetings that have not started, and swaps are kept."
      back={{ label: 'More', href: '/more' }}
    >
      <Section title="Meeting roles" detail={!isModerator && 'Set by the Moderator'}>
        <Group>
          {ROLES.map((role) => (
            <RoleSettingRow key={role} setting={getRoleSetting(settings, role)} />
          ))}
        </Group>
        {treasurerId && (
          <Text variant="small" tone="muted">
            {getMemberName(treasurerId)} is the Treasurer at present.
          </Text>
        )}
      </Section>
      <Section title="In the rotation" detail="Turns held and planned">
        <Group>
          {members.map((member) => (
            <ParticipantRow key={member.id} member={member} />
          ))}
        </Group>
      </Section>
    </Screen>
  );
}
