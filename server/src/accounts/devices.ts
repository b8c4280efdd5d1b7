import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import { getInstant, type ServerContext, type ServerServices } from '../server-context';

/** One sign-in. */
interface Device {
  id: string;
  /** `null` once the account is deleted. */
  userId: string | null;
  /** Whether the device has proved the password or the account key. */
  isUnlocked: boolean;
  createdAt: string;
  lastSeenAt: string;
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
export async function createDevice({ db, clock }: ServerServices, userId: string): Promise<string> {
  const now = getInstant(clock);
  const device = { id: randomUUID(), userId, isUnlocked: false, createdAt: now, lastSeenAt: now };
  await db.kysely.insertInto('devices').values(device).execute();
  return device.id;
}

export async function markDeviceUnlocked({ db, clock }: ServerServices, deviceId: string): Promise<void> {
  const values = { isUnlocked: true, lastSeenAt: getInstant(clock) };
  await db.kysely.updateTable('devices').set(values).where('id', '=', deviceId).execute();
}

/** Ends the device's access at once, open sockets included. */
export async function revokeDevice({ db, clock, engine }: ServerContext, deviceId: string): Promise<void> {
  await db.kysely.updateTable('devices').set('revokedAt', getInstant(clock)).where('id', '=', deviceId).execute();
  await engine.disconnectDevice(deviceId);
}
