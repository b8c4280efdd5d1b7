import type { ServerAction } from '@forum/core/sync/command';
import type { ServerContext, ServerServices } from '../server-context';
import { findActiveMembership } from './memberships';
import type { User } from './users';

const DEFAULT_ADVICE =
  'If this was not you, open Private Forum and go to More, then Devices. For any device that you do not know, choose ' +
  '“This device was stolen”. If you cannot get in, tell your Moderator.';

/** Emails the account's owner in the background: a slow or failing mail service must not fail the action itself. */
export function sendAccountNotice(
  { mailer, logger }: ServerServices,
  { email }: Pick<User, 'email'>,
  subject: string,
  event: string,
  advice = DEFAULT_ADVICE,
): void {
  mailer
    .sendMail({ to: email, subject, text: `${event}\n\n${advice}` })
    .catch((error: unknown) => logger.error({ err: error }, 'Sending an account notice failed'));
}

/** Records `action` in the user's own activity, if they have a forum. */
export async function auditAccountAction(context: ServerContext, userId: string, action: ServerAction): Promise<void> {
  const membership = await findActiveMembership(context.db, userId);
  if (!membership) return;
  const audit = { action, actorId: membership.memberId, isPrivate: true };
  await context.engine.commit(membership.forumId, () => ({ changes: [], audit }));
}
