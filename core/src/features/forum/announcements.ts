import type { Member } from '../../sync/system-tables';
import { DAY_MS } from '../../time/plain-date';
import { getInviteStatus } from './invite-status';
import { getVouchCardId, type Invite, type MemberCard } from './tables';

const JOIN_ANNOUNCEMENT_DURATION_MS = 30 * DAY_MS;

type Viewer = Pick<Member, 'id' | 'joinedAt'>;

/** Returns the card of each recent join after that of `viewer`. A rejoin adds a card but keeps its `joinedAt`. */
export function findRecentJoins(
  cards: readonly MemberCard[],
  invites: readonly Invite[],
  viewer: Viewer,
  now: number,
): MemberCard[] {
  const vouchCardIds = invites
    .filter(({ vouchedMemberId }) => vouchedMemberId !== null)
    .map(({ id }) => getVouchCardId(id));
  return cards.filter(
    (card) =>
      !vouchCardIds.includes(card.id) &&
      card.memberId !== viewer.id &&
      card.createdAt > viewer.joinedAt &&
      now - Date.parse(card.createdAt) < JOIN_ANNOUNCEMENT_DURATION_MS,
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
