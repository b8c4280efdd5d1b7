import { INVALID_CODE_MESSAGE } from '@forum/core/features/forum/invite-code';
import { getInviteStatus } from '@forum/core/features/forum/invite-status';
import { invites, type Invite } from '@forum/core/features/forum/tables';
import { FieldError } from '@forum/core/http/errors';
import type { CommandContext } from '@forum/core/sync/command';
import { forums, type Forum } from '@forum/core/sync/system-tables';
import type { RateLimit } from '../../http/rate-limiter';
import type { ServerContext } from '../../server-context';
import { findInviteSecret, type InviteSecret } from './invite-secrets';

const GUESSES_PER_USER: RateLimit = { name: 'invite-guesses-per-user', maxCount: 10, windowSeconds: 900 };
const GUESSES_PER_IP: RateLimit = { name: 'invite-guesses-per-ip', maxCount: 50, windowSeconds: 900 };

export function refuseCodeUnless(condition: unknown): asserts condition {
  if (!condition) throw new FieldError('code', INVALID_CODE_MESSAGE);
}

export function requireInviteSecret(
  context: ServerContext,
  lookupToken: string,
  userId: string,
  ip: string,
): Promise<InviteSecret> {
  const { limitFailures } = context.rateLimiter;
  return limitFailures(GUESSES_PER_USER, userId, () =>
    limitFailures(GUESSES_PER_IP, ip, async () => {
      const inviteSecret = await findInviteSecret(context, lookupToken);
      refuseCodeUnless(inviteSecret);
      return inviteSecret;
    }),
  );
}

/** Refuses an invite or vouch that is not open, or that wraps a key which a former member holds. */
export async function requireOpenInvite(
  { read, now }: Pick<CommandContext, 'read' | 'now'>,
  { forumId, inviteId }: InviteSecret,
): Promise<{ forum: Forum; invite: Invite }> {
  const forum = await read.getRow(forums, forumId);
  const invite = await read.getRow(invites, inviteId);
  refuseCodeUnless(forum && invite && getInviteStatus(invite, now) === 'open');
  refuseCodeUnless(invite.epoch === forum.epoch && !forum.keyRotationRequired);
  return { forum, invite };
}
