import { addAgendaItems } from '@forum/core/features/meetings/agenda/commands';
import { scheduleMeeting } from '@forum/core/features/meetings/commands';
import { getMinutesId, lockMinutes, saveMinutes } from '@forum/core/features/meetings/minutes/commands';
import { meetingMinutes } from '@forum/core/features/meetings/minutes/tables';
import { roleAssignments, ROLES } from '@forum/core/features/meetings/roles/tables';
import { members } from '@forum/core/sync/system-tables';
import { DAY_MS, HOUR_MS } from '@forum/core/time/plain-date';
import type { TestMember } from '../../support/forum';

/** Resolves once each of `testMembers` has everything that any of them sent. */
export async function syncMembers(...testMembers: TestMember[]) {
  await Promise.all(testMembers.map(({ sync }) => sync.waitUntilSynced()));
  await Promise.all(testMembers.map(({ sync }) => sync.waitUntilSynced()));
}

/** Returns the arguments of a four-hour meeting at 18:00 UTC, `dayOffset` days from now. */
export function buildMeeting({ sync }: TestMember, dayOffset = 7) {
  const startTime = (Math.floor(sync.getServerTime() / DAY_MS) + dayOffset) * DAY_MS + 18 * HOUR_MS;
  return {
    id: sync.generateId(),
    title: 'Monthly forum',
    location: 'The Library',
    startsAt: new Date(startTime).toISOString(),
    endsAt: new Date(startTime + 4 * HOUR_MS).toISOString(),
    timeZone: 'America/New_York',
  };
}

export async function createMeeting(member: TestMember, dayOffset?: number) {
  const meeting = buildMeeting(member, dayOffset);
  await member.sync.execute(scheduleMeeting, meeting);
  await member.sync.waitUntilSynced();
  return meeting;
}

export function buildAgendaItem({ sync }: TestMember, title: string) {
  return { id: sync.generateId(), title, instructions: title, durationMinutes: 10, isRound: false, presenterId: null };
}

export async function addAgendaItem(member: TestMember, meetingId: string, title: string) {
  const item = buildAgendaItem(member, title);
  await member.sync.execute(addAgendaItems, { meetingId, items: [item] });
  return item;
}

export function getMinutes({ sync }: TestMember, meetingId: string) {
  return sync.getRow(meetingMinutes, getMinutesId(meetingId));
}

/** Saves `body` over the revision that `member` sees, and returns the new revision's id. */
export async function writeMinutes(member: TestMember, meetingId: string, body: string) {
  const baseRevisionId = (await getMinutes(member, meetingId))?.revisionId ?? null;
  const revisionId = member.sync.generateId();
  await member.sync.execute(saveMinutes, { meetingId, body, revisionId, baseRevisionId });
  return revisionId;
}

/** Locks the minutes of `meetingId` with one action, and returns the action item's id. */
export async function lockWithAction(
  moderator: TestMember,
  meetingId: string,
  action: { text: string; ownerId: string | null; dueDate?: string },
) {
  const id = moderator.sync.generateId();
  const revisionId = await writeMinutes(moderator, meetingId, `Action: ${action.text}`);
  await moderator.sync.execute(lockMinutes, { meetingId, revisionId, actions: [{ id, dueDate: null, ...action }] });
  return id;
}

/** Returns the confirmed holders' names in role order, with `-` for an unassigned role. */
export async function getLineup({ sync }: TestMember, meetingId: string) {
  await sync.waitUntilSynced();
  const names = ROLES.map(async (role) => {
    const [assignment] = await sync.listRows(roleAssignments, { meetingId, role });
    return assignment ? ((await sync.getRow(members, assignment.memberId))?.displayName ?? '?') : '-';
  });
  return (await Promise.all(names)).join('');
}
