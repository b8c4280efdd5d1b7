import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Vouch } from '../../keys/forum-trust';
import { DAY_MS } from '../../time/plain-date';
import type { Invite } from '../forum/tables';

export const VOUCH_LIFETIME_MINUTES = 15;
const ANNOUNCEMENT_DURATION_MS = 30 * DAY_MS;

/** The Moderator vouches for any other member, and any other member vouches for the Moderator. */
export function canVouch({ moderatorId }: { moderatorId: string }, voucherId: string, memberId: string): boolean {
  return voucherId !== memberId && (voucherId === moderatorId || memberId === moderatorId);
}

/**
 * Returns the vouches to announce. `verifiedVouches` come from the device's pin, so the server cannot hide one.
 * `invites` add the recent ones from before the device's first sync.
 */
export function listVouchAnnouncements(
  verifiedVouches: readonly Vouch[],
  invites: readonly Invite[],
  now: number,
): (Vouch & { id: string })[] {
  const recentVouches = invites.flatMap(({ vouchedMemberId, useCount, createdBy, createdAt, epoch }) =>
    vouchedMemberId !== null && useCount > 0 && now - Date.parse(createdAt) < ANNOUNCEMENT_DURATION_MS
      ? [{ memberId: vouchedMemberId, vouchedBy: createdBy, epoch }]
      : [],
  );
  const vouches = [...verifiedVouches, ...recentVouches];
  return uniqBy(
    vouches.map((vouch) => ({ ...vouch, id: `${vouch.memberId}/${vouch.epoch}` })),
    ({ id }) => id,
  );
}
