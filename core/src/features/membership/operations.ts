import { deriveLoginSecret } from '../../client/account-keys';
import type { Session } from '../../client/session';
import { requireForumConnection } from '../../client/session-guards';
import * as z from '../../zod';
import { currentPasswordSchema } from '../accounts/forms';
import { recordDeparture } from './commands';
import { closeForumRoute, removeMemberRoute } from './routes';

export const closeForumFormSchema = z.object({ currentPassword: currentPasswordSchema });

function clearMembership(session: Session): Promise<void> {
  return session.updateRecord((stored) => stored && { ...stored, membership: null });
}

/** The replica receives the change over its socket, possibly after this resolves. */
export async function removeMember(session: Session, memberId: string): Promise<void> {
  const body = await requireForumConnection(session).sealer.buildKeyRotation(memberId);
  await session.api.call(removeMemberRoute, { params: { memberId }, body });
}

/** Queued writes are sent first. */
export async function leaveForum(session: Session, { erasesContent = false } = {}): Promise<void> {
  await requireForumConnection(session).sync.execute(recordDeparture, { erasesContent });
  await clearMembership(session);
}

export async function closeForum(session: Session, form: z.input<typeof closeForumFormSchema>): Promise<void> {
  const { currentPassword } = closeForumFormSchema.parse(form);
  const { forumId } = requireForumConnection(session).sync;
  const body = { currentLoginSecret: await deriveLoginSecret(session, currentPassword) };
  await session.api.call(closeForumRoute, { params: { forumId }, body });
  await clearMembership(session);
}
