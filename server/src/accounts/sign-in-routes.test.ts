import { renewSessionRoute } from '@forum/core/features/accounts/routes';
import { inviteCodes } from '@forum/core/features/forum/tables';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { getSyncClient } from '../../../dev/headless-forum';
import {
  createOfflineNetwork,
  createTestForum,
  createTestPlatform,
  createTestUser,
  openTestClient,
  TEST_PASSWORD,
} from '../../../test/support/forum';
import { startTestServer } from '../../../test/support/server';

const INVALID_CODE_ERROR = { field: 'code', message: 'Code not valid' };

const server = await startTestServer();
const offlineNetwork = createOfflineNetwork(server);
afterEach(server.clock.resetTime);
afterAll(server.close);

async function requestCodeOnNewDevice() {
  const [{ email }] = await createTestForum(server, ['Ann Archer']);
  const client = await openTestClient(server);
  await client.requestSignInCode({ email });
  return { client, email, code: server.mailbox.getLatestCode(email) };
}

describe('sign-up', () => {
  it.each(['password1234', 'qwertyuiop', 'entrepreneurship', 'QuennellAshgrove'])(
    'refuses the guessable password %s',
    async (password) => {
      const client = await openTestClient(server);

      const request = client.requestSignUpCode({ displayName: 'Quennell Ashgrove', email: 'q@example.com', password });

      await expect(request).rejects.toMatchObject({ field: 'password' });
    },
  );

  it('refuses an address that was not proved', async () => {
    const client = await openTestClient(server);
    const form = { displayName: 'Ann', email: 'unproved@example.com', password: TEST_PASSWORD, code: '123456' };

    await expect(client.signUp(form)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('tells only the mailbox that the address has an account', async () => {
    const user = await createTestUser(server, 'Ann Archer');
    const client = await openTestClient(server);

    await client.requestSignUpCode(user);

    expect(server.mailbox.mails.at(-1)?.subject).toBe('You already have a Private Forum account');
  });
});

describe('sign-in by password', () => {
  it('opens private rows on a new device', async () => {
    const [ann] = await createTestForum(server, ['Ann Archer']);
    const invite = await ann.client.issueInvite();
    const client = await openTestClient(server);

    await client.signInWithPassword(ann);

    await getSyncClient(client).waitUntilSynced();
    expect(await getSyncClient(client).listRows(inviteCodes)).toMatchObject([invite]);
  });

  it('ignores the case and surrounding spaces of the address', async () => {
    const { email, password } = await createTestUser(server, 'Ann Archer');
    const client = await openTestClient(server);

    await client.signInWithPassword({ email: ` ${email.toUpperCase()} `, password });

    expect(client.state.getState()).toMatchObject({ phase: 'no-forum', account: { email } });
  });

  it('gives one refusal for a wrong password and an unknown address', async () => {
    const { email } = await createTestUser(server, 'Ann Archer');
    const client = await openTestClient(server);
    const expected = { field: 'password', message: 'That email and password don’t match.' };

    await expect(client.signInWithPassword({ email, password: 'wrong' })).rejects.toMatchObject(expected);
    await expect(client.signInWithPassword({ email: 'nobody@example.com', password: 'wrong' })).rejects.toMatchObject(
      expected,
    );
  });

  it('reports an unreachable server', async () => {
    const client = await openTestClient(server, { ...createTestPlatform(server), network: offlineNetwork });

    const signIn = client.signInWithPassword({ email: 'ann@example.com', password: TEST_PASSWORD });

    await expect(signIn).rejects.toThrow('Sign-in unavailable, retry');
  });
});

describe('sign-in by code', () => {
  it('leaves a new device locked', async () => {
    const { client, ...form } = await requestCodeOnNewDevice();

    await client.signInWithCode(form);

    expect(client.state.getState().phase).toBe('needs-unlock');
    await expect(client.api.call(renewSessionRoute, {})).rejects.toThrow('Unlock this device');
  });

  it('reaches the forum after an unlock by password', async () => {
    const { client, ...form } = await requestCodeOnNewDevice();
    await client.signInWithCode(form);

    await client.unlockWithPassword({ password: TEST_PASSWORD });

    await expect.poll(() => getSyncClient(client).status.getState().hasSnapshot).toBe(true);
  });

  it('refuses an unlock by a wrong password', async () => {
    const { client, ...form } = await requestCodeOnNewDevice();
    await client.signInWithCode(form);

    await expect(client.unlockWithPassword({ password: 'wrong' })).rejects.toMatchObject({ field: 'password' });
  });

  it('accepts a code once', async () => {
    const { client, ...form } = await requestCodeOnNewDevice();
    await client.signInWithCode(form);

    await expect(client.signInWithCode(form)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('refuses a code after ten minutes', async () => {
    const { client, ...form } = await requestCodeOnNewDevice();
    server.clock.advanceTime(10 * 60_000);

    await expect(client.signInWithCode(form)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong codes, the right code is %s', async (wrongCount, expectedStatus) => {
    const { client, email, code } = await requestCodeOnNewDevice();
    const wrongForm = { email, code: code === '000000' ? '000001' : '000000' };
    await Promise.allSettled(Array.from({ length: wrongCount }, () => client.signInWithCode(wrongForm)));

    const [result] = await Promise.allSettled([client.signInWithCode({ email, code })]);

    expect(result.status).toBe(expectedStatus);
  });

  it('stores neither the code nor its address', async () => {
    const { email, code } = await requestCodeOnNewDevice();

    const rows = await server.db.kysely.selectFrom('emailCodes').selectAll().execute();

    expect(rows).not.toHaveLength(0);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });

  it('responds alike to a known and an unknown address', async () => {
    const user = await createTestUser(server, 'Ann Archer');
    const requestCode = async (email: string) => {
      const payload = { email, purpose: 'sign-in' };
      const { statusCode, body } = await server.app.inject({ method: 'POST', url: '/api/email-codes', payload });
      return { statusCode, body };
    };

    expect(await requestCode(user.email)).toEqual({ statusCode: 200, body: '' });
    expect(await requestCode('nobody@example.com')).toEqual({ statusCode: 200, body: '' });
  });
});
