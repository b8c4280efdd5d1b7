import { deleteRow, updateRow, type Change } from '../../sync/changes';
import type { CommandContext, Reader } from '../../sync/command';
import { refuseUnless } from '../../sync/errors';
import { isEditable } from '../meetings/schedule';
import { meetings } from '../meetings/tables';
import type { MembershipHandler } from '../membership-changes';
import { canOpenSheet } from './permissions';
import { deepDives, noteRevisions, type ReadableDeepDive } from './tables';

// How deep dives follow the commands of other features.

function buildUnscheduling({ id }: ReadableDeepDive): Change {
  return updateRow(deepDives, id, { meetingId: null, agendaItemId: null });
}

export async function isOnEditableAgenda(read: Reader, { meetingId }: ReadableDeepDive): Promise<boolean> {
  const meeting = meetingId === null ? undefined : await read.getRow(meetings, meetingId);
  return meeting !== undefined && isEditable(meeting);
}

/** Removes the coach, and narrows the sheet's audience to the presenter. */
export async function releaseCoach(read: Reader, deepDiveId: string): Promise<Change[]> {
  const revisions = await read.listRows(noteRevisions, { deepDiveId });
  return [
    updateRow(deepDives, deepDiveId, { coachId: null }),
    ...revisions.map(({ id }) => updateRow(noteRevisions, id, { coachId: null })),
  ];
}

export async function unlinkMeetingDeepDives({ read }: CommandContext, meetingId: string): Promise<Change[]> {
  return (await read.listRows(deepDives, { meetingId })).map(buildUnscheduling);
}

export async function unlinkAgendaItemDeepDive({ read }: CommandContext, agendaItemId: string): Promise<Change[]> {
  return (await read.listRows(deepDives, { agendaItemId })).map(buildUnscheduling);
}

/** Refuses to give a deep dive's agenda item any presenter but that of the deep dive. */
export async function requireDeepDivePresenter(
  { read }: CommandContext,
  agendaItemId: string,
  presenterId: string | null,
): Promise<void> {
  const [deepDive] = await read.listRows(deepDives, { agendaItemId });
  refuseUnless(
    !deepDive || deepDive.presenterId === presenterId,
    'A deep dive keeps the presenter it was planned for.',
  );
}

/** When either of the pair leaves, the sheet stays with the presenter alone, who has it again after rejoining. */
export const releaseLeaverDeepDives: MembershipHandler = async ({ read }, { member, active }) => {
  if (active) return [];
  const changes: Change[] = [];
  for (const deepDive of await read.listRows(deepDives)) {
    if (canOpenSheet(deepDive, member.id)) changes.push(...(await releaseCoach(read, deepDive.id)));
    if (deepDive.presenterId === member.id && (await isOnEditableAgenda(read, deepDive))) {
      changes.push(buildUnscheduling(deepDive));
    }
  }
  return changes;
};

/** A coach's revisions are kept, because they may hold the presenter's text. */
export async function erasePreparationSheets({ read, actor }: CommandContext): Promise<Change[]> {
  const revisions = await read.listRows(noteRevisions, { presenterId: actor.id });
  return revisions.map(({ id }) => deleteRow(noteRevisions, id));
}
