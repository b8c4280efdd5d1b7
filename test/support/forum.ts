import { randomBytes } from 'node:crypto';
import { createClient, type Client } from '@forum/core/client/client';
import type { CryptoProvider, Network, Platform } from '@forum/core/platform';
import {
  createHeadlessForum,
  getSyncClient,
  inviteAndJoin,
  signUpUser,
  type HeadlessMember,
  type HeadlessUser,
} from '../../dev/headless-forum';
import { createNodeNetwork, createNodePlatform, lowCostCrypto } from '../../dev/node-platform';
import { createFaultyNetwork } from './faulty-network';
import type { TestServer } from './server';

export const TEST_PASSWORD = 'lantern-orchard-velvet-compass';

export type TestMember = HeadlessMember;

export interface TestDeviceOptions {
  /** Defaults to `lowCostCrypto`. Pass `nodeCrypto` for accounts and invites that the real app can use. */
  crypto?: CryptoProvider;
  /** Defaults to `TEST_PASSWORD`. */
  password?: string;
  /** Replaces parts of each new device, such as its network. */
  overridePlatform?: (platform: Platform) => Partial<Platform>;
}

export interface TestForumOptions extends TestDeviceOptions {
  name?: string;
  timeZone?: string;
}

/** Returns an empty device that shares the server's clock. */
export function createTestPlatform(server: TestServer, options: TestDeviceOptions = {}): Platform {
  const platform = createNodePlatform(server.url, { crypto: options.crypto ?? lowCostCrypto, clock: server.clock });
  return { ...platform, ...options.overridePlatform?.(platform) };
}

export function createOfflineNetwork(server: TestServer): Network {
  const network = createFaultyNetwork(createNodeNetwork(server.url));
  network.setMode('offline');
  return network;
}

/** Opens a client, by default on an empty device. Like every client made here, it closes with the server. */
export async function openTestClient(server: TestServer, platform = createTestPlatform(server)): Promise<Client> {
  const client = await createClient(platform);
  server.addCleanup(client.close);
  return client;
}

/** Returns a signed-in user who has no forum. */
export async function createTestUser(
  server: TestServer,
  displayName: string,
  options?: TestDeviceOptions,
): Promise<HeadlessUser> {
  const email = `member-${randomBytes(6).toString('hex')}@example.com`;
  const form = { displayName, email, password: options?.password ?? TEST_PASSWORD };
  const user = await signUpUser(createTestPlatform(server, options), server.mailbox, form);
  server.addCleanup(user.client.close);
  return user;
}

/** Returns one synced member per name, in joining order. The first is the Moderator. */
export async function createTestForum<const Names extends readonly string[]>(
  server: TestServer,
  displayNames: Names,
  options: TestForumOptions = {},
): Promise<{ -readonly [Index in keyof Names]: TestMember }> {
  const { name = 'Test Forum', timeZone = 'UTC' } = options;
  const users = await Promise.all(displayNames.map((displayName) => createTestUser(server, displayName, options)));
  return (await createHeadlessForum(users, { name, timeZone })) as { -readonly [Index in keyof Names]: TestMember };
}

export async function addTestMember(
  server: TestServer,
  moderator: TestMember,
  displayName: string,
  options?: TestDeviceOptions,
): Promise<TestMember> {
  return inviteAndJoin(moderator, await createTestUser(server, displayName, options));
}

/** Closes the member's client and opens another on the same device. It does not wait for the network. */
export async function restartTestMember(
  server: TestServer,
  member: TestMember,
  overrides: Partial<Platform> = {},
): Promise<TestMember> {
  await member.client.close();
  const client = await openTestClient(server, { ...member.platform, ...overrides });
  return { ...member, client, sync: getSyncClient(client) };
}
