import type { Member } from '../../sync/system-tables';
import { DAY_MS } from '../../time/plain-date';
import { getInviteStatus } from './invite-status';
import type { Invite } from './tables';

const JOIN_ANNOUNCEMENT_DURATION_MS = 30 * DAY_MS;

type Viewer = Pick<Member, 'id' | 'joinedAt'>;

/** Returns the members who joined recently, and after `viewer`. */
export function findNewMembers<M extends Viewer>(activeMembers: readonly M[], viewer: Viewer, now: number): M[] {
  return activeMembers.filter(
    ({ joinedAt }) => joinedAt > viewer.joinedAt && now - Date.parse(joinedAt) < JOIN_ANNOUNCEMENT_DURATION_MS,
  );
}

/** Returns the open invites that another member issued after `viewer` joined. */
export function findNewInvites(invites: readonly Invite[], viewer: Viewer, now: number): Invite[] {
  const instant = new Date(now).toISOString();
  return invites.filter(
    (invite) =>
      invite.vouchedMemberId === null &&
      invite.createdBy !== viewer.id &&
      invite.createdAt > viewer.joinedAt &&
      getInviteStatus(invite, instant) === 'open',
  );
}
