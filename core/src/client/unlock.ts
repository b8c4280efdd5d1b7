import { unlockFormSchema, type UnlockForm } from '../features/accounts/forms';
import { keyUnlockRoute, passwordUnlockRoute, type LockedGrant } from '../features/accounts/routes';
import { deriveKeyVerifier } from '../keys/keyring';
import { derivePasswordKeys } from '../keys/password-keys';
import { acceptGrant, buildSessionRecord, callSignInRoute } from './grants';
import type { Session } from './session';
import { requireAccount } from './session-guards';

export async function unlockWithPassword(session: Session, form: UnlockForm): Promise<void> {
  const { password } = unlockFormSchema.parse(form);
  const { email } = requireAccount(session);
  const { loginSecret, unwrapAccountKey } = await derivePasswordKeys(session.platform.crypto, email, password);
  const grant = await callSignInRoute(session, passwordUnlockRoute, { body: { loginSecret } });
  await acceptGrant(session, grant, await unwrapAccountKey(grant.passwordWrap));
}

/**
 * Has no effect unless this device holds the key of the account that `lockedGrant` names. Only the mailbox was proved,
 * which is often open on the same device, so `grantCount` and with it the app lock stay as they are.
 */
export async function unlockWithStoredKey(session: Session, lockedGrant: LockedGrant): Promise<void> {
  const record = session.getRecord();
  if (!record?.accountKey || record.account.id !== lockedGrant.account.id) return;
  const keyVerifier = await deriveKeyVerifier(session.platform.crypto, record.accountKey);
  const grant = await session.api.call(keyUnlockRoute, { body: { keyVerifier } }, { token: lockedGrant.token });
  const unlockedRecord = await buildSessionRecord(session, grant, record.accountKey);
  await session.updateRecord(() => unlockedRecord);
}

/** Checks `password` against the wrapped account key stored on this device. It makes no request. */
export async function verifyPassword(session: Session, password: string): Promise<boolean> {
  const record = session.getRecord();
  if (!record?.sealedKeys || !unlockFormSchema.safeParse({ password }).success) return false;
  const { unwrapAccountKey } = await derivePasswordKeys(session.platform.crypto, record.account.email, password);
  return unwrapAccountKey(record.sealedKeys.passwordWrap).then(
    (accountKey) => accountKey === record.accountKey,
    () => false,
  );
}
