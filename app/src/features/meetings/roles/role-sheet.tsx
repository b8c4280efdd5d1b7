import { canSwapRole, canTakeRole, resetRoles, swapRole } from '@forum/core/features/meetings/roles/commands';
import { roleAssignments, type RoleAssignment } from '@forum/core/features/meetings/roles/tables';
import { hasStarted, isEditable } from '@forum/core/features/meetings/schedule';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { isModerator } from '@forum/core/sync/guards';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useMemberName } from '@/data/use-members';
import { useRows } from '@/data/use-rows';
import { useAttendees } from '@/features/attendance/use-attendees';
import { Button } from '@/ui/button';
import { OptionList } from '@/ui/option-list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCurrentInstant } from '../use-current-instant';
import { useViewer } from '../use-viewer';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from './role-labels';

interface RoleSheetProps {
  meeting: Meeting;
  assignment: RoleAssignment;
  onClose: () => void;
}

export function RoleSheet({ meeting, assignment, onClose }: RoleSheetProps): ReactElement {
  const { meetingId, role, memberId: holderId } = assignment;
  const execute = useExecute();
  const viewer = useViewer();
  const now = useCurrentInstant();
  const getMemberName = useMemberName();
  const assignments = useRows(roleAssignments, { meetingId });
  const canSwap = isEditable(meeting) && canSwapRole(viewer, holderId);
  const canReset = isModerator(viewer) && !hasStarted(meeting, now) && assignments.some(({ isManual }) => isManual);

  const candidates = useAttendees(meeting).filter(
    ({ isAttending }) => isAttending !== false || hasStarted(meeting, now),
  );
  const options = candidates.flatMap(({ memberId: id, name }) => {
    const otherRole = id === holderId ? undefined : assignments.find(({ memberId }) => memberId === id)?.role;
    if (otherRole && !canTakeRole(viewer, otherRole)) return [];
    return { value: id, label: name, description: otherRole && `Swap for ${ROLE_LABELS[otherRole]}` };
  });

  async function selectHolder(memberId: string): Promise<void> {
    if (memberId === holderId || (await execute(swapRole, { meetingId, role, memberId }))) onClose();
  }

  return (
    <Sheet
      title={ROLE_LABELS[role]}
      onClose={onClose}
      footer={
        canReset ? (
          <Button
            variant="secondary"
            label="Undo this meeting’s swaps"
            onPress={() => execute(resetRoles, { meetingId })}
          />
        ) : undefined
      }
    >
      <Text tone="muted">
        {ROLE_DESCRIPTIONS[role]}.{' '}
        {isEditable(meeting) && 'Whoever holds it, or the Moderator, can hand it on for this meeting.'}
      </Text>
      {canSwap ? (
        <OptionList label="Held by" options={options} value={holderId} onChange={selectHolder} />
      ) : (
        <Text weight="medium">{getMemberName(holderId)}</Text>
      )}
    </Sheet>
  );
}
