import type { Account } from '../features/accounts/routes';
import { openKeyring, type Keyring } from '../keys/keyring';
import { ConnectionRequiredError, refuseUnless } from '../sync/errors';
import type { ForumConnection } from './forum-connection';
import type { Session } from './session';

const SIGN_IN_MESSAGE = 'Sign in again to continue.';

export function requireAccount(session: Session): Account {
  const account = session.getRecord()?.account;
  refuseUnless(account, SIGN_IN_MESSAGE);
  return account;
}

export function requireAccountKey(session: Session): string {
  const accountKey = session.getRecord()?.accountKey;
  refuseUnless(accountKey, SIGN_IN_MESSAGE);
  return accountKey;
}

export interface StoredKeyring {
  keyring: Keyring;
  sealedKeyring: string;
}

export async function requireKeyring(session: Session): Promise<StoredKeyring> {
  const sealedKeyring = session.getRecord()?.sealedKeys?.sealedKeyring;
  refuseUnless(sealedKeyring, SIGN_IN_MESSAGE);
  const keyring = await openKeyring(session.platform.crypto, requireAccountKey(session), sealedKeyring);
  return { keyring, sealedKeyring };
}

/** Returns a connection whose replica holds the forum. */
export function requireForumConnection(session: Session): ForumConnection {
  const connection = session.getForumConnection();
  refuseUnless(connection, 'Join or create a forum first.');
  if (!connection.sync.status.getState().hasSnapshot) throw new ConnectionRequiredError();
  return connection;
}
