import { groupBy } from 'es-toolkit/array/groupBy';
import { applyChange, deleteRow, upsertRow, type Change } from '../../../sync/changes';
import type { CommandContext, Reader } from '../../../sync/command';
import { members } from '../../../sync/system-tables';
import { createRowPredicate, type AnyTable, type RawRow, type ReadableRow, type Where } from '../../../sync/table';
import { meetingRsvps } from '../../attendance/tables';
import { hasStarted, sortByStart } from '../schedule';
import { meetings } from '../tables';
import { rotateRoles, type RoleHolders, type RotationMeeting, type RotationMember } from './rotation';
import { roleAssignments, ROLES, roleSettings, rotationParticipants, type RoleAssignment } from './tables';

type RotationContext = Pick<CommandContext, 'read' | 'now'>;

/** Returns the matching rows of `table` as they will be after `changes`, in creation order. */
async function listRowsAfter<T extends AnyTable>(
  read: Reader,
  table: T,
  changes: readonly Change[],
  where: Where<T> = {},
): Promise<ReadableRow<T>[]> {
  const rowsById = new Map<string, RawRow>((await read.listRows(table, where)).map((row) => [row.id, row]));
  for (const change of changes.filter((candidate) => candidate.table === table)) {
    const row = applyChange(rowsById.get(change.id), change, { version: 0, sequence: 0 });
    if (row) rowsById.set(change.id, row);
    else rowsById.delete(change.id);
  }
  return [...rowsById.values()].filter(createRowPredicate(where)) as ReadableRow<T>[];
}

async function listRotationMembers(read: Reader, changes: readonly Change[]): Promise<RotationMember[]> {
  const participants = await listRowsAfter(read, rotationParticipants, changes);
  return (await listRowsAfter(read, members, changes))
    .filter((member) => member.active)
    .sort((first, second) => Date.parse(first.joinedAt) - Date.parse(second.joinedAt))
    .map(({ id, joinedAt }) => {
      const participant = participants.find(({ memberId }) => memberId === id);
      return { id, isExempt: participant?.isExempt ?? false, enteredAt: participant?.changedAt ?? joinedAt };
    });
}

/** Returns the changes that turn one meeting's `assignments` into `holders`. */
function diffAssignments(meetingId: string, assignments: readonly RoleAssignment[], holders: RoleHolders): Change[] {
  return ROLES.flatMap((role) => {
    const assignment = assignments.find((candidate) => candidate.role === role);
    const memberId = holders[role];
    if (memberId === undefined) return assignment ? [deleteRow(roleAssignments, assignment.id)] : [];
    if (memberId === assignment?.memberId) return [];
    return [upsertRow(roleAssignments, { meetingId, role, memberId, isManual: false })];
  });
}

/**
 * Returns `changes`, followed by the changes that reassign the roles of every meeting that has not started. Every
 * command that changes an input of the rotation returns its changes through this function.
 */
export async function appendRoleReassignments({ read, now }: RotationContext, changes: Change[]): Promise<Change[]> {
  const assignmentsByMeetingId = groupBy(await listRowsAfter(read, roleAssignments, changes), (row) => row.meetingId);
  const listAssignments = (meetingId: string): RoleAssignment[] => assignmentsByMeetingId[meetingId] ?? [];
  const declinedRsvps = await listRowsAfter(read, meetingRsvps, changes, { isAttending: false });

  const rotationMeetings = sortByStart(await listRowsAfter(read, meetings, changes))
    .filter(({ status }) => status !== 'cancelled')
    .map((meeting): RotationMeeting => {
      // A meeting that is created after its start time still needs its roles.
      const isNew = changes.some(({ type, id }) => type === 'insert' && id === meeting.id);
      const isFinal = hasStarted(meeting, now) && !isNew;
      const fixedAssignments = listAssignments(meeting.id).filter(({ isManual }) => isFinal || isManual);
      const fixedHolders = Object.fromEntries(fixedAssignments.map(({ role, memberId }) => [role, memberId]));
      const unavailableMemberIds = declinedRsvps
        .filter(({ meetingId }) => meetingId === meeting.id)
        .map(({ memberId }) => memberId);
      return { id: meeting.id, startsAt: meeting.startsAt, isFinal, fixedHolders, unavailableMemberIds };
    });

  const holdersByMeetingId = rotateRoles({
    members: await listRotationMembers(read, changes),
    meetings: rotationMeetings,
    settings: await listRowsAfter(read, roleSettings, changes),
  });
  const roleChanges = [...holdersByMeetingId].flatMap(([meetingId, holders]) =>
    diffAssignments(meetingId, listAssignments(meetingId), holders),
  );
  return [...changes, ...roleChanges];
}

export async function releaseMeetingRoles({ read }: RotationContext, meetingId: string): Promise<Change[]> {
  const assignments = await read.listRows(roleAssignments, { meetingId });
  return assignments.map(({ id }) => deleteRow(roleAssignments, id));
}
