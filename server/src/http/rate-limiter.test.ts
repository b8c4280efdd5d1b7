import { afterAll, expect, it } from 'vitest';
import { createTestForum, createTestUser, openTestClient } from '../../../test/support/forum';
import { startTestServer } from '../../../test/support/server';

const settings = { RATE_LIMIT_MULTIPLIER: '1' };
const server = await startTestServer({ settings });
const secondProcess = await startTestServer({ settings, parts: { db: server.db } });
server.addCleanup(secondProcess.close);
afterAll(server.close);

function repeatAttempt(count: number, attempt: () => Promise<unknown>) {
  return Promise.allSettled(Array.from({ length: count }, attempt));
}

it('refuses even the right password, in every process, after ten wrong ones', async () => {
  const user = await createTestUser(server, 'Ann Archer');
  await repeatAttempt(10, () => user.client.signInWithPassword({ email: user.email, password: 'wrong' }));

  const client = await openTestClient(secondProcess);

  await expect(client.signInWithPassword(user)).rejects.toThrow('Too many tries');
});

it('does not count successful sign-ins', async () => {
  const user = await createTestUser(server, 'Ann Archer');
  await repeatAttempt(10, () => user.client.signInWithPassword(user));

  await expect(user.client.signInWithPassword(user)).resolves.toBeUndefined();
});

it('refuses even a valid invite code after ten guesses', async () => {
  const [ann] = await createTestForum(server, ['Ann Archer']);
  const { client } = await createTestUser(server, 'Ben Baker');
  await repeatAttempt(10, () => client.lookUpInvite({ code: 'ZZZZZZZZ' }));

  await expect(client.joinForum(await ann.client.issueInvite())).rejects.toThrow('Too many tries');
});

it('sends one address at most six emails an hour', async () => {
  const client = await openTestClient(server);

  await repeatAttempt(8, () => client.requestSignInCode({ email: 'flooded@example.com' }));

  expect(server.mailbox.mails.filter(({ to }) => to === 'flooded@example.com')).toHaveLength(6);
});
