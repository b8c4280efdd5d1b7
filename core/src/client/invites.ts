import { recordInvite } from '../features/forum/commands';
import { inviteFormSchema, type InviteForm } from '../features/forum/forms';
import { generateInviteCode } from '../features/forum/invite-code';
import { deriveInviteKeys } from '../keys/invite-keys';
import { ConnectionRequiredError, RefusalError, refuseUnless } from '../sync/errors';
import type { Session } from './session';

export interface IssuedInvite {
  id: string;
  code: string;
}

export async function issueInvite(session: Session, form: InviteForm = {}): Promise<IssuedInvite> {
  const { crypto } = session.platform;
  const limits = inviteFormSchema.parse(form);
  const connection = session.getForumConnection();
  refuseUnless(connection, 'Join or create a forum first.');
  const { sync, sealer } = connection;
  if (!sync.status.getState().hasSnapshot) throw new ConnectionRequiredError();

  const invite = { id: sync.generateId(), code: generateInviteCode(crypto) };
  const { lookupToken, wrapForumKey } = await deriveInviteKeys(crypto, invite.code);
  const forumKey = sealer.getCurrentForumKey();
  const wrappedKey = await wrapForumKey(forumKey);
  try {
    await sync.execute(recordInvite, { ...invite, ...limits, epoch: forumKey.epoch, lookupToken, wrappedKey });
    return invite;
  } catch (error) {
    const isStaleKey = error instanceof RefusalError && sealer.getCurrentForumKey().epoch > forumKey.epoch;
    if (isStaleKey) return issueInvite(session, form);
    throw error;
  }
}
