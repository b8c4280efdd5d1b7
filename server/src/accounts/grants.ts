import type { Grant, LockedGrant } from '@forum/core/features/accounts/routes';
import type { ServerServices } from '../server-context';
import { markDeviceUnlocked } from './devices';
import { findActiveMembership } from './memberships';
import { computeSignOutSecret, signToken } from './tokens';
import type { User } from './users';

export async function issueLockedGrant(services: ServerServices, user: User, deviceId: string): Promise<LockedGrant> {
  const token = await signToken(services, { userId: user.id, deviceId });
  const account = { id: user.id, email: user.email, displayName: user.displayName };
  return { token, deviceId, signOutSecret: computeSignOutSecret(services, deviceId), account };
}

/** Unlocks the device. The caller has verified that it holds the password or the account key. */
export async function issueGrant(services: ServerServices, user: User, deviceId: string): Promise<Grant> {
  await markDeviceUnlocked(services, user, deviceId);
  return {
    ...(await issueLockedGrant(services, user, deviceId)),
    passwordWrap: user.passwordWrap,
    sealedKeyring: user.sealedKeyring,
    membership: await findActiveMembership(services.db, user.id),
  };
}
