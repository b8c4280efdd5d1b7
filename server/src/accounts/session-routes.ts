import { timingSafeEqual } from 'node:crypto';
import {
  keyUnlockRoute,
  passwordUnlockRoute,
  renewSessionRoute,
  signOutRoute,
} from '@forum/core/features/accounts/routes';
import { refuseUnless } from '@forum/core/sync/errors';
import { defineRouteHandler } from '../http/route-handler';
import { revokeDevice } from './devices';
import { issueGrant } from './grants';
import { requirePassword } from './require-password';
import { computeSignOutSecret } from './tokens';
import { getUser, hashVerifier } from './users';

const unlockWithPassword = defineRouteHandler(passwordUnlockRoute, async (context, { body, caller }) =>
  issueGrant(context, await requirePassword(context, caller.userId, body.loginSecret, 'password'), caller.deviceId),
);

const unlockWithKey = defineRouteHandler(keyUnlockRoute, async (context, { body, caller }) => {
  const user = await getUser(context.db, caller.userId);
  refuseUnless(hashVerifier(body.keyVerifier) === user.keyVerifierHash, 'Unlock this device with your password.');
  return issueGrant(context, user, caller.deviceId);
});

const renewSession = defineRouteHandler(renewSessionRoute, async (context, { caller }) =>
  issueGrant(context, await getUser(context.db, caller.userId), caller.deviceId),
);

const signOut = defineRouteHandler(signOutRoute, async (context, { body: { deviceId, signOutSecret } }) => {
  const expectedSecret = computeSignOutSecret(context, deviceId);
  const isAuthentic = timingSafeEqual(Buffer.from(signOutSecret), Buffer.from(expectedSecret));
  refuseUnless(isAuthentic, 'That device is no longer signed in.');
  await revokeDevice(context, deviceId);
});

export const sessionRoutes = [unlockWithPassword, unlockWithKey, renewSession, signOut];
