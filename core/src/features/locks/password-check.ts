import type { Client } from '../../client/client';
import { FieldError } from '../../http/errors';

/** Rejects with `FieldError` unless `password` is the account's. Works offline. */
export async function requireAccountPassword(client: Client, password: string): Promise<void> {
  if (!(await client.verifyPassword(password))) throw new FieldError('password', 'That is not your password.');
}
