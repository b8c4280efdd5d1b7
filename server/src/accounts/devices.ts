import { randomUUID } from 'node:crypto';
import { refuseUnless } from '@forum/core/sync/errors';
import type { Database } from '../db/database';
import { getInstant, type ServerContext, type ServerServices } from '../server-context';
import type { User } from './users';

/** One sign-in. */
interface Device {
  id: string;
  /** `null` once the account is deleted. */
  userId: string | null;
  name: string;
  /** Whether the device has proved the password or the account key. */
  isUnlocked: boolean;
  createdAt: string;
  lastSeenAt: string;
  /** Set when a key replacement voids its tokens. Unlike a revocation, this does not wipe the device. */
  expiredAt: string | null;
  revokedAt: string | null;
}

declare module '../db/database' {
  interface Tables {
    devices: Device;
  }
}

export function findDevice(db: Database, deviceId: string): Promise<Device | undefined> {
  return db.kysely.selectFrom('devices').selectAll().where('id', '=', deviceId).executeTakeFirst();
}

/** Returns the id of a new, locked device. */
export async function createDevice({ db, clock }: ServerServices, userId: string, name: string): Promise<string> {
  const now = getInstant(clock);
  const device = { id: randomUUID(), userId, name, isUnlocked: false, createdAt: now, lastSeenAt: now };
  await db.kysely.insertInto('devices').values(device).execute();
  return device.id;
}

/** Refuses if the account's keys were replaced after `user` was read, so that a racing request cannot undo a lock. */
export async function markDeviceUnlocked({ db, clock }: ServerServices, user: User, deviceId: string): Promise<void> {
  const unchangedUser = db.kysely
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.id)
    .where('keyVerifierHash', '=', user.keyVerifierHash)
    .forShare();
  const { numUpdatedRows } = await db.kysely
    .updateTable('devices')
    .set({ isUnlocked: true, lastSeenAt: getInstant(clock) })
    .where('id', '=', deviceId)
    .where(({ exists }) => exists(unchangedUser))
    .executeTakeFirstOrThrow();
  refuseUnless(numUpdatedRows === 1n, 'Sign in again to continue.');
}

/** Ends the device's access at once, open sockets included. */
export async function revokeDevice({ db, clock, engine }: ServerContext, deviceId: string): Promise<void> {
  await db.kysely.updateTable('devices').set('revokedAt', getInstant(clock)).where('id', '=', deviceId).execute();
  await engine.disconnectDevice(deviceId);
}
