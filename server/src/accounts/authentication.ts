import type { Membership } from '@forum/core/features/accounts/routes';
import type { Access } from '@forum/core/http/route';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { HttpError } from '../http/http-error';
import type { ServerServices } from '../server-context';
import type { DeviceDisconnection, SocketAuthentication } from '../sync/engine-types';
import { findDevice } from './devices';
import { findActiveMembership } from './memberships';
import { verifyToken, type TokenSubject } from './tokens';

/** What a handler learns about its caller at each access level. */
export interface Callers {
  public: null;
  locked: TokenSubject;
  user: TokenSubject;
  member: TokenSubject & Membership;
}

type Authentication = (TokenSubject & { isUnlocked: boolean }) | Exclude<SocketAuthentication, TokenSubject>;

/**
 * `'device-revoked'` makes a device wipe itself, so only a recorded revocation returns it. A token that is unknown
 * after a change of secret or a database restore counts as expired, and the device keeps its unsent work.
 */
async function authenticateToken(services: ServerServices, token: string): Promise<Authentication> {
  const subject = await verifyToken(services, token);
  const device = subject && (await findDevice(services.db, subject.deviceId));
  if (!subject || !device) return { failure: 'token-expired' };
  if (device.revokedAt !== null || device.userId !== subject.userId) return { failure: 'device-revoked' };
  if (subject.isExpired || device.expiredAt) return { failure: 'token-expired' };
  return { userId: subject.userId, deviceId: device.id, isUnlocked: device.isUnlocked };
}

export async function authenticateSocket(services: ServerServices, token: string): Promise<SocketAuthentication> {
  const authentication = await authenticateToken(services, token);
  return 'failure' in authentication || authentication.isUnlocked ? authentication : { failure: 'token-expired' };
}

/** Returns those of `deviceIds` that were revoked or had their tokens voided. */
export async function findDisconnections(db: Database, deviceIds: string[]): Promise<DeviceDisconnection[]> {
  const query = sql<DeviceDisconnection>`
    select id as device_id, case when revoked_at is null then 'token-expired' else 'device-revoked' end as reason
    from devices where id = any(${deviceIds}) and (revoked_at is not null or expired_at is not null)`;
  return (await query.execute(db.kysely)).rows;
}

/** Rejects with `HttpError` unless the bearer token in `authorizationHeader` grants `access`. */
export async function authorizeRequest(
  services: ServerServices,
  access: Access,
  authorizationHeader = '',
): Promise<Callers[Access]> {
  if (access === 'public') return null;

  const authentication = await authenticateToken(services, authorizationHeader.replace(/^Bearer /i, ''));
  if ('failure' in authentication) {
    throw new HttpError(401, { message: 'Sign in again to continue.', accessEndReason: authentication.failure });
  }
  const { isUnlocked, ...subject } = authentication;
  if (access === 'locked') return subject;

  if (!isUnlocked) throw new HttpError(403, { message: 'Unlock this device to continue.' });
  if (access === 'user') return subject;

  const membership = await findActiveMembership(services.db, subject.userId);
  if (!membership) {
    throw new HttpError(403, { message: 'You are no longer in this forum.', accessEndReason: 'membership-ended' });
  }
  return { ...subject, ...membership };
}
