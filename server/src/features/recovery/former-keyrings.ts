import { randomUUID } from 'node:crypto';
import type { AccountKeys } from '@forum/core/features/accounts/routes';
import { lookUpFormerKeyringRoute, mergeFormerKeyringRoute } from '@forum/core/features/recovery/routes';
import { FieldError } from '@forum/core/http/errors';
import { refuseUnless } from '@forum/core/sync/errors';
import { pick } from 'es-toolkit/object';
import { issueGrant } from '../../accounts/grants';
import { ACCOUNT_CHANGED_MESSAGE, prepareKeyReplacement, type KeyReplacement } from '../../accounts/key-replacement';
import { UNLOCK_FAILURES_PER_USER } from '../../accounts/require-password';
import { hashVerifier, verifyLoginSecret, type User } from '../../accounts/users';
import type { Database } from '../../db/database';
import { defineRouteHandler } from '../../http/route-handler';
import type { ServerContext } from '../../server-context';

// The keys that a vouch or a start over replaced, kept in case their password or recovery code turns up.

const KEPT_COLUMNS = [
  'sealedKeyring',
  'loginSecretHash',
  'passwordWrap',
  'recoverySecretHash',
  'recoveryWrap',
] as const;

type FormerKeyring = Pick<User, (typeof KEPT_COLUMNS)[number]> & { id: string; userId: string };

declare module '../../db/database' {
  interface Tables {
    formerKeyrings: FormerKeyring;
  }
}

export function listFormerKeyrings(db: Database, userId: string): Promise<FormerKeyring[]> {
  return db.kysely.selectFrom('formerKeyrings').selectAll().where('userId', '=', userId).execute();
}

/** Prepares the replacement of keys that `user` has lost, along with every device that held them. */
export async function prepareLostKeyReplacement(
  context: ServerContext,
  user: User,
  deviceId: string,
  keys: AccountKeys,
): Promise<KeyReplacement> {
  const replacement = await prepareKeyReplacement(context, { user, deviceId, keys, otherDevices: 'revoke' });
  return {
    ...replacement,
    async storeKeys(transaction) {
      await replacement.storeKeys(transaction);
      const formerKeyring = { id: randomUUID(), userId: user.id, ...pick(user, KEPT_COLUMNS) };
      await transaction.insertInto('formerKeyrings').values(formerKeyring).execute();
    },
  };
}

/** A wrap is released only against its own secret, so that a false vouch yields nothing to guess at offline. */
const lookUpFormerKeyring = defineRouteHandler(lookUpFormerKeyringRoute, (context, { body, caller }) =>
  context.rateLimiter.limitFailures(UNLOCK_FAILURES_PER_USER, caller.userId, async () => {
    for (const former of await listFormerKeyrings(context.db, caller.userId)) {
      const { id, sealedKeyring, passwordWrap, recoveryWrap } = former;
      if (recoveryWrap && body.recoverySecret && hashVerifier(body.recoverySecret) === former.recoverySecretHash) {
        return { id, sealedKeyring, wrappedBy: 'recovery-code' as const, wrap: recoveryWrap };
      }
      if (await verifyLoginSecret(former, body.loginSecret)) {
        return { id, sealedKeyring, wrappedBy: 'password' as const, wrap: passwordWrap };
      }
    }
    throw new FieldError('secret', 'That is not an earlier password or recovery code of yours.');
  }),
);

const mergeFormerKeyring = defineRouteHandler(mergeFormerKeyringRoute, async (context, { params, body, caller }) => {
  const updatedUser = await context.db.kysely.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ sealedKeyring: body.sealedKeyring })
      .where('id', '=', caller.userId)
      .where('keyVerifierHash', '=', hashVerifier(body.keyVerifier))
      .where('sealedKeyring', '=', body.previousSealedKeyring)
      .returningAll()
      .executeTakeFirst();
    refuseUnless(user, ACCOUNT_CHANGED_MESSAGE);
    await transaction.deleteFrom('formerKeyrings').where('id', '=', params.id).where('userId', '=', user.id).execute();
    return user;
  });
  return issueGrant(context, updatedUser, caller.deviceId);
});

export const formerKeyringRoutes = [lookUpFormerKeyring, mergeFormerKeyring];
