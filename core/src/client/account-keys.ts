import type { Account, AccountKeys, PasswordCredentials } from '../features/accounts/routes';
import { FieldError, SignInUnavailableError } from '../http/errors';
import { deriveKeyVerifier, sealKeyring, type Keyring } from '../keys/keyring';
import { derivePasswordKeys } from '../keys/password-keys';
import type { Session } from './session';
import { requireAccount } from './session-guards';

type NewPassword = Pick<Account, 'email' | 'displayName'> & { password: string };

export async function refuseGuessablePassword({ password, email, displayName }: NewPassword): Promise<void> {
  // In a browser this import is a download.
  const { isGuessablePassword } = await import('../features/accounts/password-strength').catch((cause: unknown) => {
    throw new SignInUnavailableError({ cause });
  });
  if (isGuessablePassword(password, [email, displayName])) {
    throw new FieldError('password', 'This password is too easy to guess. Try four unrelated words.');
  }
}

/** Returns what proves `password` to the server for the signed-in account. */
export async function deriveLoginSecret(session: Session, password: string): Promise<string> {
  return (await derivePasswordKeys(session.platform.crypto, requireAccount(session).email, password)).loginSecret;
}

/** Wraps `accountKey` under a new password. Rejects with `FieldError` if that password is guessable. */
export async function buildPasswordCredentials(
  { platform: { crypto } }: Session,
  newPassword: NewPassword,
  accountKey: string,
): Promise<PasswordCredentials> {
  await refuseGuessablePassword(newPassword);
  const { loginSecret, wrapAccountKey } = await derivePasswordKeys(crypto, newPassword.email, newPassword.password);
  return {
    loginSecret,
    keyVerifier: await deriveKeyVerifier(crypto, accountKey),
    passwordWrap: await wrapAccountKey(accountKey),
  };
}

/** Returns what the server stores of a new keyring and its password. */
export async function buildAccountKeys(
  session: Session,
  newPassword: NewPassword,
  keyring: Keyring,
): Promise<AccountKeys> {
  const credentials = await buildPasswordCredentials(session, newPassword, keyring.current.accountKey);
  return { ...credentials, sealedKeyring: await sealKeyring(session.platform.crypto, keyring) };
}
