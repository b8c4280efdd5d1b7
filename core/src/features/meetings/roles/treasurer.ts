import type { CommandContext } from '../../../sync/command';
import { members, type Member } from '../../../sync/system-tables';
import { hasStarted, sortByStart, type ScheduleEntry } from '../schedule';
import { meetings } from '../tables';
import { getRoleSetting } from './rotation';
import { roleAssignments, roleSettings, type RoleAssignment, type RoleSetting } from './tables';

interface TreasurerInput {
  members: readonly Pick<Member, 'id' | 'active'>[];
  meetings: readonly ScheduleEntry[];
  assignments: readonly Pick<RoleAssignment, 'meetingId' | 'role' | 'memberId'>[];
  settings: readonly RoleSetting[];
  now: string;
}

/**
 * Returns the forum's Treasurer: the pinned member, else the holder at the latest meeting that has started, else the
 * holder at the next meeting. Former members are skipped. Returns `null` if there is none or the role is disabled.
 */
export function getTreasurerId(input: TreasurerInput): string | null {
  const { isEnabled, pinnedMemberId } = getRoleSetting(input.settings, 'treasurer');
  if (!isEnabled) return null;

  const schedule = sortByStart(input.meetings).filter(({ status }) => status !== 'cancelled');
  const latestMeeting = schedule.filter((meeting) => hasStarted(meeting, input.now)).at(-1);
  const nextMeeting = schedule.find((meeting) => !hasStarted(meeting, input.now));
  const findHolderId = (meeting: ScheduleEntry | undefined): string | undefined =>
    input.assignments.find(({ meetingId, role }) => meetingId === meeting?.id && role === 'treasurer')?.memberId;

  const candidateIds = [pinnedMemberId, findHolderId(latestMeeting), findHolderId(nextMeeting)];
  return candidateIds.find((memberId) => input.members.some(({ id, active }) => active && id === memberId)) ?? null;
}

/** `getTreasurerId` for commands. */
export async function readTreasurerId({ read, now }: Pick<CommandContext, 'read' | 'now'>): Promise<string | null> {
  return getTreasurerId({
    members: await read.listRows(members),
    meetings: await read.listRows(meetings),
    assignments: await read.listRows(roleAssignments, { role: 'treasurer' }),
    settings: await read.listRows(roleSettings),
    now,
  });
}
