import { buildAccountKeys } from '../../client/account-keys';
import { acceptGrant } from '../../client/grants';
import { issueCode, type IssuedInvite } from '../../client/invites';
import { fetchLatestKeyring } from '../../client/renewal';
import type { Session } from '../../client/session';
import { requireAccount, requireForumConnection } from '../../client/session-guards';
import { unlockWithPassword } from '../../client/unlock';
import { FieldError } from '../../http/errors';
import { createMemberKeyMaterial } from '../../keys/epochs';
import { deriveInviteKeys } from '../../keys/invite-keys';
import { deriveKeyVerifier, generateKeyring, mergeKeyrings, openKeyring, sealKeyring } from '../../keys/keyring';
import { derivePasswordKeys, deriveRecoveryKeys } from '../../keys/password-keys';
import { recordVouch } from './commands';
import {
  formerSecretFormSchema,
  newPasswordFormSchema,
  recoveryCodeSchema,
  vouchFormSchema,
  type CodeAndPasswordForm,
  type FormerSecretForm,
  type NewPasswordForm,
} from './forms';
import {
  lookUpFormerKeyringRoute,
  lookUpVouchRoute,
  mergeFormerKeyringRoute,
  redeemVouchRoute,
  startOverRoute,
} from './routes';

// The ways of recovery for a member who has lost the account key. They continue with a new keyring.

export async function issueVouch(session: Session, memberId: string): Promise<IssuedInvite> {
  const { sync } = requireForumConnection(session);
  const vouch = { memberId, vouchedBy: sync.memberId };
  return issueCode(session, (invite) => sync.execute(recordVouch, { ...invite, vouchedMemberId: memberId }), vouch);
}

async function spendVouch(session: Session, code: string, password: string): Promise<void> {
  const { crypto } = session.platform;
  const keyring = await generateKeyring(crypto);
  const keys = await buildAccountKeys(session, { ...requireAccount(session), password }, keyring);
  const { lookupToken, unwrapForumKey } = await deriveInviteKeys(crypto, code);
  const vouch = await session.api.call(lookUpVouchRoute, { body: { lookupToken } });
  const forumKey = await unwrapForumKey(vouch, vouch.wrappedKey, vouch);
  const holder = { crypto, keyring, forumId: vouch.forumId, memberId: vouch.memberId };
  const body = { lookupToken, keys, ...(await createMemberKeyMaterial(holder, forumKey, vouch.vouchedBy)) };
  await acceptGrant(session, await session.api.call(redeemVouchRoute, { body }), keyring.current.accountKey);
}

export async function redeemVouch(session: Session, form: CodeAndPasswordForm): Promise<void> {
  const { code, password } = vouchFormSchema.parse(form);
  try {
    await spendVouch(session, code, password);
  } catch (error) {
    if (!(error instanceof FieldError && error.field === 'code')) throw error;
    // The server also refuses the code if an earlier attempt succeeded and its response was lost.
    await unlockWithPassword(session, { password }).catch(() => Promise.reject(error));
  }
}

/** Refused while the account has a forum: call `requestStartOverRoute` first. */
export async function startOver(session: Session, form: NewPasswordForm): Promise<void> {
  const { password } = newPasswordFormSchema.parse(form);
  const keyring = await generateKeyring(session.platform.crypto);
  const body = await buildAccountKeys(session, { ...requireAccount(session), password }, keyring);
  await acceptGrant(session, await session.api.call(startOverRoute, { body }), keyring.current.accountKey);
}

/** Reopens what was sealed before a vouch or a start over, given the password or recovery code of that time. */
export async function restoreFormerKeys(session: Session, form: FormerSecretForm): Promise<void> {
  const { crypto } = session.platform;
  const { secret } = formerSecretFormSchema.parse(form);
  const { email } = requireAccount(session);
  const { data: code } = recoveryCodeSchema.safeParse(secret);
  const passwordKeys = await derivePasswordKeys(crypto, email, secret);
  const recoveryKeys = code === undefined ? null : await deriveRecoveryKeys(crypto, email, code);
  const former = await session.api.call(lookUpFormerKeyringRoute, {
    body: { loginSecret: passwordKeys.loginSecret, recoverySecret: recoveryKeys?.recoverySecret ?? null },
  });
  const { unwrapAccountKey } = recoveryKeys && former.wrappedBy === 'recovery-code' ? recoveryKeys : passwordKeys;
  const formerKeyring = await openKeyring(crypto, await unwrapAccountKey(former.wrap), former.sealedKeyring);

  const previous = await fetchLatestKeyring(session);
  const keyring = mergeKeyrings(previous.keyring, formerKeyring);
  const { accountKey } = keyring.current;
  const body = {
    keyVerifier: await deriveKeyVerifier(crypto, accountKey),
    previousSealedKeyring: previous.sealedKeyring,
    sealedKeyring: await sealKeyring(crypto, keyring),
  };
  const grant = await session.api.call(mergeFormerKeyringRoute, { params: { id: former.id }, body });
  await acceptGrant(session, grant, accountKey);
}
