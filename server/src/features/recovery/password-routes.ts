import { INVALID_CODE_MESSAGE } from '@forum/core/features/forum/invite-code';
import { passwordChanged, recoveryCodeCreated } from '@forum/core/features/recovery/commands';
import {
  lookUpRecoveryCodeRoute,
  setPasswordRoute,
  setRecoveryCodeRoute,
  type PasswordProof,
} from '@forum/core/features/recovery/routes';
import { FieldError } from '@forum/core/http/errors';
import { refuseUnless } from '@forum/core/sync/errors';
import { auditAccountAction } from '../../accounts/account-audit';
import { sendAccountNotice } from '../../accounts/account-notices';
import { findDevice } from '../../accounts/devices';
import { redeemEmailCode } from '../../accounts/email-codes';
import { issueGrant } from '../../accounts/grants';
import { requirePassword, UNLOCK_FAILURES_PER_USER } from '../../accounts/require-password';
import type { TokenSubject } from '../../accounts/tokens';
import { getUser, hashCredentials, hashVerifier, verifyLoginSecret, type User } from '../../accounts/users';
import type { Database } from '../../db/database';
import type { RateLimit } from '../../http/rate-limiter';
import { defineRouteHandler } from '../../http/route-handler';
import type { ServerServices } from '../../server-context';

const RECOVERY_CODES_PER_USER: RateLimit = { name: 'recovery-codes', maxCount: 10, windowSeconds: 3600 };

/** Refuses unless `keyVerifier` proves the current account key, which is the key that `values` must wrap. */
async function updateWraps(db: Database, userId: string, keyVerifier: string, values: Partial<User>): Promise<User> {
  const user = await db.kysely
    .updateTable('users')
    .set(values)
    .where('id', '=', userId)
    .where('keyVerifierHash', '=', hashVerifier(keyVerifier))
    .returningAll()
    .executeTakeFirst();
  refuseUnless(user, 'Sign in again to continue.');
  return user;
}

function requireRecoveryWrap(services: ServerServices, userId: string, recoverySecret: string): Promise<string> {
  return services.rateLimiter.limitFailures(UNLOCK_FAILURES_PER_USER, userId, async () => {
    const { recoveryWrap, recoverySecretHash } = await getUser(services.db, userId);
    if (recoveryWrap !== null && recoverySecretHash === hashVerifier(recoverySecret)) return recoveryWrap;
    throw new FieldError('code', INVALID_CODE_MESSAGE);
  });
}

async function requireProof(services: ServerServices, userId: string, proof: PasswordProof): Promise<void> {
  if (proof.type === 'password') {
    await requirePassword(services, userId, proof.currentLoginSecret);
  } else if (proof.type === 'recovery-code') {
    await requireRecoveryWrap(services, userId, proof.recoverySecret);
  } else {
    const { email } = await getUser(services.db, userId);
    const isRedeemed = await redeemEmailCode(services, 'new-password', { email, code: proof.code });
    if (!isRedeemed) throw new FieldError('code', INVALID_CODE_MESSAGE);
  }
}

/**
 * An unlocked device can make a recovery code, so only a device that signed in by email code may use one. A retry after
 * a lost response finds its device unlocked, and passes because `newLoginSecret` is already set.
 */
async function requireEmailCodeSignIn(db: Database, caller: TokenSubject, newLoginSecret: string): Promise<void> {
  const device = await findDevice(db, caller.deviceId);
  if (device?.isUnlocked === false) return;
  const isRetry = await verifyLoginSecret(await getUser(db, caller.userId), newLoginSecret);
  refuseUnless(isRetry, 'Sign in again with an email code to use your recovery code.');
}

const setPassword = defineRouteHandler(setPasswordRoute, async (context, { body, caller: { userId, deviceId } }) => {
  await requireProof(context, userId, body.proof);
  if (body.proof.type === 'recovery-code') {
    await requireEmailCodeSignIn(context.db, { userId, deviceId }, body.loginSecret);
  }
  const values = { ...(await hashCredentials(body)), startOverAt: null };
  const user = await updateWraps(context.db, userId, body.keyVerifier, values);
  await sendAccountNotice(context, user, 'Your Private Forum password was changed', 'Your account has a new password.');
  await auditAccountAction(context, userId, passwordChanged);
  return issueGrant(context, user, deviceId);
});

const setRecoveryCode = defineRouteHandler(setRecoveryCodeRoute, async (context, { body, caller: { userId } }) => {
  await context.rateLimiter.consume(RECOVERY_CODES_PER_USER, userId);
  const values = { recoverySecretHash: hashVerifier(body.recoverySecret), recoveryWrap: body.recoveryWrap };
  const user = await updateWraps(context.db, userId, body.keyVerifier, values);
  const event = 'A recovery code was made for your account. Any earlier one no longer works.';
  await sendAccountNotice(context, user, 'New Private Forum recovery code', event);
  await auditAccountAction(context, userId, recoveryCodeCreated);
});

const lookUpRecoveryCode = defineRouteHandler(lookUpRecoveryCodeRoute, async (context, { body, caller }) => ({
  recoveryWrap: await requireRecoveryWrap(context, caller.userId, body.recoverySecret),
}));

export const passwordRoutes = [setPassword, setRecoveryCode, lookUpRecoveryCode];
