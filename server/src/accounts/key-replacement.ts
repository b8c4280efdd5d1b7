import type { AccountKeys, Grant } from '@forum/core/features/accounts/routes';
import { refuseUnless } from '@forum/core/sync/errors';
import type { Transaction } from 'kysely';
import type { Tables } from '../db/database';
import { getInstant, type ServerContext } from '../server-context';
import { issueGrant } from './grants';
import { hashCredentials, type User } from './users';

export const ACCOUNT_CHANGED_MESSAGE = 'Your account has just changed on another device. Try again.';

interface KeyReplacementOptions {
  /** As last read. The replacement is refused if the keyring has changed since. */
  user: User;
  deviceId: string;
  keys: AccountKeys;
  /** `'expire'` makes them sign in again and keeps their unsent work. `'revoke'` wipes them. */
  otherDevices: 'expire' | 'revoke';
}

export interface KeyReplacement {
  /** Stores the new keys, voids the recovery code and ends the other devices' access. */
  storeKeys: (transaction: Transaction<Tables>) => Promise<void>;
  /** Call after the commit. Closes the other devices' sockets and unlocks the caller's. */
  completeReplacement: () => Promise<Grant>;
}

/** Splits the work around a commit, so that a forum's key rows can change in the same transaction. */
export async function prepareKeyReplacement(
  context: ServerContext,
  { user, deviceId, keys, otherDevices }: KeyReplacementOptions,
): Promise<KeyReplacement> {
  const userValues = {
    ...(await hashCredentials(keys)),
    sealedKeyring: keys.sealedKeyring,
    recoverySecretHash: null,
    recoveryWrap: null,
    startOverAt: null,
  };
  let affectedDevices: { id: string }[] = [];

  return {
    async storeKeys(transaction) {
      const { numUpdatedRows } = await transaction
        .updateTable('users')
        .set(userValues)
        .where('id', '=', user.id)
        .where('sealedKeyring', '=', user.sealedKeyring)
        .executeTakeFirstOrThrow();
      refuseUnless(numUpdatedRows === 1n, ACCOUNT_CHANGED_MESSAGE);
      const now = getInstant(context.clock);
      affectedDevices = await transaction
        .updateTable('devices')
        .set(otherDevices === 'expire' ? { isUnlocked: false, expiredAt: now } : { revokedAt: now })
        .where('userId', '=', user.id)
        .where('id', '!=', deviceId)
        .where('revokedAt', 'is', null)
        .returning('id')
        .execute();
    },
    async completeReplacement() {
      const reason = otherDevices === 'expire' ? 'token-expired' : 'device-revoked';
      for (const { id } of affectedDevices) await context.engine.disconnectDevice(id, reason);
      return issueGrant(context, { ...user, ...userValues }, deviceId);
    },
  };
}
