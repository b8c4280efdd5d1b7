import { updateRow, upsertRow, type Change } from '../../sync/changes';
import type { Reader } from '../../sync/command';
import type { MembershipHandler } from '../membership-changes';
import { actionItems } from './actions/tables';
import { agendaItems } from './agenda/tables';
import { meetingMinutes } from './minutes/tables';
import { appendRoleReassignments } from './roles/reassignment';
import { roleSettings, rotationParticipants } from './roles/tables';
import { isEditable } from './schedule';
import { meetings } from './tables';

async function releaseResponsibilities(read: Reader, memberId: string): Promise<Change[]> {
  const pinnedRoles = await read.listRows(roleSettings, { pinnedMemberId: memberId });
  const heldMinutes = await read.listRows(meetingMinutes, { penHolderId: memberId });
  const openActionItems = await read.listRows(actionItems, { ownerId: memberId, doneAt: null });
  const editableMeetingIds = (await read.listRows(meetings)).filter(isEditable).map(({ id }) => id);
  const presentations = await read.listRows(agendaItems, { presenterId: memberId });
  const plannedPresentations = presentations.filter(({ meetingId }) => editableMeetingIds.includes(meetingId));
  return [
    ...pinnedRoles.map(({ id }) => updateRow(roleSettings, id, { pinnedMemberId: null })),
    ...heldMinutes.map(({ id }) => updateRow(meetingMinutes, id, { penHolderId: null })),
    ...openActionItems.map(({ id }) => updateRow(actionItems, id, { ownerId: null })),
    ...plannedPresentations.map(({ id }) => updateRow(agendaItems, id, { presenterId: null })),
  ];
}

/** A member who joins enters the rotation. One who leaves gives up everything that is still to be done. */
export const updateMeetingsForMembership: MembershipHandler = async (context, { member, active }) => {
  const changes = active
    ? [upsertRow(rotationParticipants, { memberId: member.id, isExempt: false, changedAt: context.now })]
    : await releaseResponsibilities(context.read, member.id);
  return appendRoleReassignments(context, changes);
};
