import {
  keyUnlockRoute,
  passwordUnlockRoute,
  renewSessionRoute,
  signOutRoute,
} from '@forum/core/features/accounts/routes';
import { FieldError } from '@forum/core/http/errors';
import { refuseUnless } from '@forum/core/sync/errors';
import type { RateLimit } from '../http/rate-limiter';
import { defineRouteHandler } from '../http/route-handler';
import { revokeDevice } from './devices';
import { issueGrant } from './grants';
import { getUser, hashKeyVerifier, verifyLoginSecret } from './users';

/** Separate from the limit on signing in, so that a stranger's guesses cannot lock the mailbox's owner out. */
const UNLOCK_FAILURES_PER_USER: RateLimit = { name: 'unlock-failures', maxCount: 10, windowSeconds: 900 };

const unlockWithPassword = defineRouteHandler(passwordUnlockRoute, (context, { body, caller }) =>
  context.rateLimiter.limitFailures(UNLOCK_FAILURES_PER_USER, caller.userId, async () => {
    const user = await getUser(context.db, caller.userId);
    const isValid = await verifyLoginSecret(user, body.loginSecret);
    if (!isValid) throw new FieldError('password', 'That password is not right.');
    return issueGrant(context, user, caller.deviceId);
  }),
);

const unlockWithKey = defineRouteHandler(keyUnlockRoute, async (context, { body, caller }) => {
  const user = await getUser(context.db, caller.userId);
  refuseUnless(hashKeyVerifier(body.keyVerifier) === user.keyVerifierHash, 'Unlock this device with your password.');
  return issueGrant(context, user, caller.deviceId);
});

const renewSession = defineRouteHandler(renewSessionRoute, async (context, { caller }) =>
  issueGrant(context, await getUser(context.db, caller.userId), caller.deviceId),
);

const signOut = defineRouteHandler(signOutRoute, (context, { caller }) => revokeDevice(context, caller.deviceId));

export const sessionRoutes = [unlockWithPassword, unlockWithKey, renewSession, signOut];
