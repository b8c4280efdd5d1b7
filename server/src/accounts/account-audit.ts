import type { ServerAction } from '@forum/core/sync/command';
import type { ServerContext } from '../server-context';
import { findActiveMembership } from './memberships';

/** Records `action` in the user's own activity, if they have a forum. */
export async function auditAccountAction(context: ServerContext, userId: string, action: ServerAction): Promise<void> {
  const membership = await findActiveMembership(context.db, userId);
  if (!membership) return;
  const audit = { action, actorId: membership.memberId, isPrivate: true };
  await context.engine.commit(membership.forumId, () => ({ changes: [], audit }));
}
