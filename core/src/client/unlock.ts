import { unlockFormSchema, type UnlockForm } from '../features/accounts/forms';
import { keyUnlockRoute, passwordUnlockRoute, type LockedGrant } from '../features/accounts/routes';
import { deriveKeyVerifier } from '../keys/keyring';
import { derivePasswordKeys } from '../keys/password-keys';
import { acceptGrant, callSignInRoute } from './grants';
import type { Session } from './session';
import { requireAccount } from './session-guards';

export async function unlockWithPassword(session: Session, form: UnlockForm): Promise<void> {
  const { password } = unlockFormSchema.parse(form);
  const { email } = requireAccount(session);
  const { loginSecret, unwrapAccountKey } = await derivePasswordKeys(session.platform.crypto, email, password);
  const grant = await callSignInRoute(session, passwordUnlockRoute, { body: { loginSecret } });
  await acceptGrant(session, grant, await unwrapAccountKey(grant.passwordWrap));
}

/** Has no effect unless this device holds the key of the account that `lockedGrant` names. */
export async function unlockWithStoredKey(session: Session, lockedGrant: LockedGrant): Promise<void> {
  const record = session.getRecord();
  if (!record?.accountKey || record.account.id !== lockedGrant.account.id) return;
  const keyVerifier = await deriveKeyVerifier(session.platform.crypto, record.accountKey);
  const grant = await session.api.call(keyUnlockRoute, { body: { keyVerifier } }, { token: lockedGrant.token });
  await acceptGrant(session, grant, record.accountKey);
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
