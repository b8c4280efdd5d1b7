import type { Membership } from '../features/accounts/routes';
import {
  createForumFormSchema,
  joinForumFormSchema,
  type CreateForumForm,
  type JoinForumForm,
} from '../features/forum/forms';
import { INVALID_CODE_MESSAGE } from '../features/forum/invite-code';
import { createForumRoute, joinForumRoute, lookUpInviteRoute } from '../features/forum/routes';
import { FieldError } from '../http/errors';
import { createFirstEpoch, createMemberKeyMaterial } from '../keys/epochs';
import type { KeyHolder } from '../keys/forum-trust';
import { deriveInviteKeys, type InviteKeys } from '../keys/invite-keys';
import { RefusalError, refuseUnless } from '../sync/errors';
import { generateId } from '../sync/ids';
import { renewSession } from './renewal';
import type { Session } from './session';
import { requireKeyring } from './session-guards';

async function getKeyHolder(session: Session, { forumId, memberId }: Membership): Promise<KeyHolder> {
  const { keyring } = await requireKeyring(session);
  return { crypto: session.platform.crypto, keyring, forumId, memberId };
}

async function deriveKeysFromForm(session: Session, form: JoinForumForm): Promise<InviteKeys> {
  const { data } = joinForumFormSchema.safeParse(form);
  if (!data) throw new FieldError('code', INVALID_CODE_MESSAGE);
  return deriveInviteKeys(session.platform.crypto, data.code);
}

async function enterForum(session: Session, requestMembership: () => Promise<Membership>): Promise<void> {
  const record = session.getRecord();
  refuseUnless(!record?.membership, 'You already belong to a forum.');
  try {
    const membership = await requestMembership();
    await session.updateRecord((stored) =>
      stored && stored.deviceId === record?.deviceId ? { ...stored, membership } : stored,
    );
  } catch (error) {
    // The server also refuses if an earlier attempt succeeded and its response was lost.
    if (error instanceof RefusalError) await renewSession(session);
    if (!session.getRecord()?.membership) throw error;
  }
}

export async function createForum(session: Session, form: CreateForumForm): Promise<void> {
  const { crypto } = session.platform;
  const values = createForumFormSchema.parse(form);
  const membership = { forumId: generateId(crypto), memberId: generateId(crypto) };
  const body = { ...values, ...membership, ...(await createFirstEpoch(await getKeyHolder(session, membership))) };
  await enterForum(session, () => session.api.call(createForumRoute, { body }));
}

export async function lookUpInvite(session: Session, form: JoinForumForm): Promise<{ forumName: string }> {
  const { lookupToken } = await deriveKeysFromForm(session, form);
  const { forumName } = await session.api.call(lookUpInviteRoute, { body: { lookupToken } });
  return { forumName };
}

export async function joinForum(session: Session, form: JoinForumForm): Promise<void> {
  const { lookupToken, unwrapForumKey } = await deriveKeysFromForm(session, form);
  await enterForum(session, async () => {
    const invite = await session.api.call(lookUpInviteRoute, { body: { lookupToken } });
    const forumKey = await unwrapForumKey(invite, invite.wrappedKey);
    const keyMaterial = await createMemberKeyMaterial(await getKeyHolder(session, invite), forumKey);
    const body = { lookupToken, memberId: invite.memberId, epoch: invite.epoch, ...keyMaterial };
    return session.api.call(joinForumRoute, { body });
  });
}
