import type { Invite } from './tables';

export type InviteStatus = 'open' | 'revoked' | 'used' | 'expired';

/** `now` is an instant. */
export function getInviteStatus(
  invite: Pick<Invite, 'revokedAt' | 'useCount' | 'maxUses' | 'expiresAt'>,
  now: string,
): InviteStatus {
  if (invite.revokedAt !== null) return 'revoked';
  if (invite.useCount >= invite.maxUses) return 'used';
  return invite.expiresAt <= now ? 'expired' : 'open';
}
