import { logUnexpectedError } from '../../client/background-errors';
import type { Client } from '../../client/client';
import { FieldError } from '../../http/errors';

/** Resolves to whether the password had been changed on another device. Offline, that is `false`. */
async function adoptPasswordChange({ session, renewSession }: Client): Promise<boolean> {
  const getPasswordWrap = (): string | undefined => session.getRecord()?.sealedKeys?.passwordWrap;
  const previousWrap = getPasswordWrap();
  await renewSession().catch(logUnexpectedError(session, 'Failed to renew the session'));
  return getPasswordWrap() !== previousWrap;
}

/** Rejects with `FieldError` unless `password` is the account's. Works offline. */
export async function requireAccountPassword(client: Client, password: string): Promise<void> {
  if (await client.verifyPassword(password)) return;
  if ((await adoptPasswordChange(client)) && (await client.verifyPassword(password))) return;
  throw new FieldError('password', 'That is not your password.');
}
