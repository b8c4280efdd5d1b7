import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { getSyncClient } from '../../../dev/headless-forum';
import {
  createOfflineNetwork,
  createTestForum,
  createTestUser,
  openTestClient,
  restartTestMember,
} from '../../../test/support/forum';
import { startTestServer } from '../../../test/support/server';
import { createTabGroup } from '../../../test/support/tab-group';
import { signOutRoute } from '../features/accounts/routes';
import { renameProfile } from '../features/forum/commands';
import { forums, members } from '../sync/system-tables';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = await startTestServer();
const offlineNetwork = createOfflineNetwork(server);
afterEach(server.clock.resetTime);
afterAll(server.close);

async function createMember() {
  const [member] = await createTestForum(server, ['Ann Archer']);
  return member;
}

async function expireWithUnsentWork() {
  const member = await restartTestMember(server, await createMember(), { network: offlineNetwork });
  await member.sync.execute(renameProfile, { displayName: 'Ann Abbot' });
  await member.client.close();
  server.clock.advanceTime(31 * DAY_MS);
  return { ...member, client: await openTestClient(server, member.platform) };
}

describe('without a network', () => {
  it('restores the forum', async () => {
    const { sync } = await restartTestMember(server, await createMember(), { network: offlineNetwork });

    expect(await sync.listRows(forums)).toMatchObject([{ name: 'Test Forum' }]);
  });

  it('verifies the password', async () => {
    const { client, password } = await restartTestMember(server, await createMember(), { network: offlineNetwork });

    expect(await client.verifyPassword(password)).toBe(true);
    expect(await client.verifyPassword('another password')).toBe(false);
  });

  it('signs out and wipes the device', async () => {
    const { client, platform } = await restartTestMember(server, await createMember(), { network: offlineNetwork });

    await client.signOut();

    expect(client.state.getState()).toEqual({ phase: 'signed-out', expiredAccount: null });
    expect(await platform.storage.listKeys('')).toEqual([]);
    expect(await platform.keyStore.getSecret('credentials')).toBeNull();
  });
});

describe('a token', () => {
  it('lasts beyond 30 days if it is renewed', async () => {
    const member = await createMember();
    server.clock.advanceTime(20 * DAY_MS);
    await member.client.renewSession();
    server.clock.advanceTime(20 * DAY_MS);

    const { sync } = await restartTestMember(server, member);

    await expect.poll(() => sync.status.getState().connection).toBe('online');
  });

  it('is renewed without a change of state', async () => {
    const { client } = await createMember();
    const state = client.state.getState();

    await client.renewSession();

    expect(client.state.getState()).toBe(state);
  });

  it("expires by the server's clock even if the device's is behind", async () => {
    const member = await createMember();
    server.clock.advanceTime(31 * DAY_MS);

    const { client } = await restartTestMember(server, member, { clock: Date });

    await expect
      .poll(client.state.getState)
      .toMatchObject({ phase: 'signed-out', expiredAccount: { email: member.email } });
  });
});

describe('after the token expires', () => {
  it('sends the outbox once the same user signs in', async () => {
    const { client, email, password } = await expireWithUnsentWork();

    await client.signInWithPassword({ email, password });

    await getSyncClient(client).waitUntilSynced();
    expect(await getSyncClient(client).listRows(members)).toMatchObject([{ displayName: 'Ann Abbot' }]);
  });

  it('signs in by code without passing through needs-unlock', async () => {
    const { client, email } = await expireWithUnsentWork();
    const phases: string[] = [];
    client.state.subscribe(({ phase }) => phases.push(phase));

    await client.requestSignInCode({ email });
    await client.signInWithCode({ email, code: server.mailbox.getLatestCode(email) });

    expect(phases).toEqual(['member']);
  });

  it('wipes the device when another user signs in', async () => {
    const { client } = await expireWithUnsentWork();
    await client.storage.writeBatch([['device/theme', 'dark']]);

    await client.signInWithPassword(await createTestUser(server, 'Ben Baker'));

    expect(await client.storage.listKeys('')).toEqual(['account/session']);
  });
});

it('wipes a device that the server revokes while it is connected', async () => {
  const { client, platform } = await createMember();

  await client.api.call(signOutRoute, { body: client.session.getRecord() });

  await expect.poll(() => client.state.getState().phase).toBe('signed-out');
  expect(await platform.storage.listKeys('')).toEqual([]);
});

it('starts signed out if the key store outlived the storage', async () => {
  const { client, platform } = await createMember();
  await client.close();
  await platform.storage.clear();

  const reinstalledClient = await openTestClient(server, platform);

  expect(reinstalledClient.state.getState().phase).toBe('signed-out');
  expect(await platform.keyStore.getSecret('credentials')).toBeNull();
});

it('signs out every tab', async () => {
  const member = await createMember();
  const createTab = createTabGroup();
  const firstTab = await restartTestMember(server, member, { tabs: createTab() });
  const secondTab = await openTestClient(server, { ...member.platform, tabs: createTab() });

  await firstTab.client.signOut();

  await expect.poll(() => secondTab.state.getState().phase).toBe('signed-out');
  expect(await member.platform.storage.listKeys('')).toEqual([]);
});
