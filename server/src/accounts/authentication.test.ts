import type { Client } from '@forum/core/client/client';
import { keyUnlockRoute } from '@forum/core/features/accounts/routes';
import { afterAll, afterEach, expect, it } from 'vitest';
import { createTestForum, createTestUser, openTestClient } from '../../../test/support/forum';
import { startTestServer } from '../../../test/support/server';
import { createServerSecret } from '../server-secret';
import { authenticateSocket, authorizeRequest } from './authentication';

const server = await startTestServer();
afterEach(server.clock.resetTime);
afterAll(server.close);

const getToken = (client: Client) => client.session.getRecord()?.token ?? '';

async function createLockedClient() {
  const [{ email }] = await createTestForum(server, ['Ann Archer']);
  const client = await openTestClient(server);
  await client.requestSignInCode({ email });
  await client.signInWithCode({ email, code: server.mailbox.getLatestCode(email) });
  return client;
}

it("gives a member route the caller's forum and member ids", async () => {
  const [{ client, sync }] = await createTestForum(server, ['Ann Archer']);

  const caller = await authorizeRequest(server.context, 'member', `Bearer ${getToken(client)}`);

  expect(caller).toMatchObject({ forumId: sync.forumId, memberId: sync.memberId });
});

it('refuses a member route to a user without a forum', async () => {
  const { client } = await createTestUser(server, 'Ann Archer');

  await expect(authorizeRequest(server.context, 'member', `Bearer ${getToken(client)}`)).rejects.toMatchObject({
    statusCode: 403,
  });
});

it.each(['user', 'member'] as const)('refuses a %s route to a locked device', async (access) => {
  const token = getToken(await createLockedClient());

  await expect(authorizeRequest(server.context, access, `Bearer ${token}`)).rejects.toMatchObject({ statusCode: 403 });
});

it('refuses a socket to a locked device', async () => {
  const token = getToken(await createLockedClient());

  expect(await authenticateSocket(server.context, token)).toHaveProperty('failure');
});

it('refuses to unlock with a wrong key verifier', async () => {
  const client = await createLockedClient();

  await expect(client.api.call(keyUnlockRoute, { body: { keyVerifier: 'A'.repeat(43) } })).rejects.toThrow(
    'with your password',
  );
});

it('treats a token signed with an earlier server secret as expired', async () => {
  const { client } = await createTestUser(server, 'Ann Archer');
  const services = { ...server.context, secret: await createServerSecret('another secret') };

  expect(await authenticateSocket(services, getToken(client))).toEqual({ failure: 'token-expired' });
});

it('reports a revocation even after the token has expired', async () => {
  const { client } = await createTestUser(server, 'Ann Archer');
  const token = getToken(client);
  await client.signOut();
  server.clock.advanceTime(31 * 24 * 60 * 60 * 1000);

  expect(await authenticateSocket(server.context, token)).toEqual({ failure: 'device-revoked' });
});
