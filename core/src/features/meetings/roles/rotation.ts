import { pickBy } from 'es-toolkit/object/pickBy';
import { RoleHistory } from './role-history';
import { ROLES, type Role, type RoleSetting } from './tables';

/** The id of the member who holds each role at one meeting. */
export type RoleHolders = Partial<Record<Role, string>>;

export interface RotationMember {
  id: string;
  /** An exempt member holds a role only by a pin or a manual assignment. */
  isExempt: boolean;
  /** When the member joined, rejoined or stopped being exempt. */
  enteredAt: string;
}

export interface RotationMeeting {
  id: string;
  startsAt: string;
  /** A final meeting is history: its `fixedHolders` count, and nothing is assigned. */
  isFinal: boolean;
  /** Every holder of a final meeting; otherwise the manual assignments. */
  fixedHolders: RoleHolders;
  /** Members who cannot attend. They hold no role, even a pinned or manual one. */
  unavailableMemberIds?: readonly string[];
}

export interface RotationInput {
  /** The active members, in joining order. */
  members: readonly RotationMember[];
  /** The meetings that are not cancelled, in order of start. */
  meetings: readonly RotationMeeting[];
  settings: readonly RoleSetting[];
}

export function getRoleSetting(settings: readonly RoleSetting[], role: Role): RoleSetting {
  return settings.find((setting) => setting.role === role) ?? { role, isEnabled: true, pinnedMemberId: null };
}

/** The sort is stable, so a full tie goes to the first of `candidateIds`. */
function findFairestCandidate(
  candidateIds: readonly string[],
  role: Role,
  holders: RoleHolders,
  history: RoleHistory,
): string | undefined {
  const countRolesAtMeeting = (memberId: string): number =>
    Object.values(holders).filter((holderId) => holderId === memberId).length;
  return [...candidateIds].sort(
    (first, second) =>
      countRolesAtMeeting(first) - countRolesAtMeeting(second) ||
      history.getRecord(first, role).count - history.getRecord(second, role).count ||
      history.getRecord(first, role).lastMeetingIndex - history.getRecord(second, role).lastMeetingIndex ||
      history.getTotalCount(first) - history.getTotalCount(second),
  )[0];
}

/** Returns `initialHolders`, with each vacant role of `roles` given to the fairest of `members`. */
function fillVacantRoles(
  initialHolders: RoleHolders,
  roles: readonly Role[],
  members: readonly RotationMember[],
  history: RoleHistory,
): RoleHolders {
  const candidateIds = members.filter(({ isExempt }) => !isExempt).map(({ id }) => id);
  const holders = { ...initialHolders };
  for (const role of roles) {
    const holderId = holders[role] ?? findFairestCandidate(candidateIds, role, holders, history);
    if (holderId) holders[role] = holderId;
  }
  return holders;
}

function assignMeeting(input: RotationInput, meeting: RotationMeeting, history: RoleHistory): RoleHolders {
  const availableMembers = input.members.filter(({ id }) => !meeting.unavailableMemberIds?.includes(id));
  const settings = ROLES.map((role) => getRoleSetting(input.settings, role)).filter(({ isEnabled }) => isEnabled);
  const roles = settings.map(({ role }) => role);

  // Manual and pinned holders go first, so that the rotation does not give them a second role.
  const preferredHolders: RoleHolders = {};
  for (const { role, pinnedMemberId } of settings) {
    const manualHolder = availableMembers.find(({ id }) => id === meeting.fixedHolders[role]);
    const holder = manualHolder ?? input.members.find(({ id }) => id === pinnedMemberId);
    if (holder) preferredHolders[role] = holder.id;
  }

  // Unavailable members are replaced in a second pass, so that the other holders keep their roles.
  const plannedHolders = fillVacantRoles(preferredHolders, roles, input.members, history);
  const availableHolders = pickBy(plannedHolders, (holderId) => availableMembers.some(({ id }) => id === holderId));
  return fillVacantRoles(availableHolders, roles, availableMembers, history);
}

/** Returns the role holders of every meeting, by meeting id. */
export function rotateRoles(input: RotationInput): Map<string, RoleHolders> {
  const history = new RoleHistory();
  const holdersByMeetingId = new Map<string, RoleHolders>();
  let previousMemberIds: string[] = [];

  input.meetings.forEach((meeting, meetingIndex) => {
    const memberIds = input.members
      .filter(({ isExempt, enteredAt }) => !isExempt && enteredAt <= meeting.startsAt)
      .map(({ id }) => id);
    for (const memberId of memberIds) {
      if (!previousMemberIds.includes(memberId)) history.raiseToLowestCounts(memberId, previousMemberIds);
    }
    previousMemberIds = memberIds;

    const holders = meeting.isFinal ? meeting.fixedHolders : assignMeeting(input, meeting, history);
    for (const role of ROLES) {
      const holderId = holders[role];
      if (holderId) history.recordAssignment(holderId, role, meetingIndex);
    }
    holdersByMeetingId.set(meeting.id, holders);
  });
  return holdersByMeetingId;
}
