import { recordInvite, type WrappedInvite } from '../features/forum/commands';
import { inviteFormSchema, type InviteForm } from '../features/forum/forms';
import { generateInviteCode } from '../features/forum/invite-code';
import { deriveInviteKeys, type VouchParties } from '../keys/invite-keys';
import { RefusalError } from '../sync/errors';
import type { Session } from './session';
import { requireForumConnection } from './session-guards';

export interface IssuedInvite {
  id: string;
  code: string;
}

/** Makes a code that wraps the current forum key, and has `recordCode` store it. Repeats that if the key rotates. */
export async function issueCode(
  session: Session,
  recordCode: (wrappedInvite: WrappedInvite, code: string) => Promise<void>,
  vouch?: VouchParties,
): Promise<IssuedInvite> {
  const { crypto } = session.platform;
  const { sync, sealer } = requireForumConnection(session);
  const id = sync.generateId();
  const code = generateInviteCode(crypto);
  const { lookupToken, wrapForumKey } = await deriveInviteKeys(crypto, code);
  const forumKey = sealer.getCurrentForumKey();
  const wrappedKey = await wrapForumKey(forumKey, vouch);
  try {
    await recordCode({ id, epoch: forumKey.epoch, lookupToken, wrappedKey }, code);
    return { id, code };
  } catch (error) {
    const isStaleKey = error instanceof RefusalError && sealer.getCurrentForumKey().epoch > forumKey.epoch;
    if (isStaleKey) return issueCode(session, recordCode, vouch);
    throw error;
  }
}

export async function issueInvite(session: Session, form: InviteForm = {}): Promise<IssuedInvite> {
  const limits = inviteFormSchema.parse(form);
  const { sync } = requireForumConnection(session);
  return issueCode(session, (wrappedInvite, code) => sync.execute(recordInvite, { ...wrappedInvite, ...limits, code }));
}
