import { randomUUID } from 'node:crypto';
import { renameProfile } from '@forum/core/features/forum/commands';
import { createForumRoute } from '@forum/core/features/forum/routes';
import { RefusalError } from '@forum/core/sync/errors';
import { members } from '@forum/core/sync/system-tables';
import { afterAll, expect, it } from 'vitest';
import { getSyncClient } from '../../../../dev/headless-forum';
import { createTestForum, createTestUser, openTestClient } from '../../../../test/support/forum';
import { startTestServer } from '../../../../test/support/server';

const FORM = { name: 'Harbour Forum', timeZone: 'Europe/Berlin' };

const server = await startTestServer();
afterAll(server.close);

it('gives one forum to a user who creates on two devices at the same time', async () => {
  const user = await createTestUser(server, 'Ann Archer');
  const secondClient = await openTestClient(server);
  await secondClient.signInWithPassword(user);

  await Promise.all([user.client.createForum(FORM), secondClient.createForum(FORM)]);

  expect(getSyncClient(secondClient).forumId).toBe(getSyncClient(user.client).forumId);
});

it("refuses an existing forum's id", async () => {
  const [ann] = await createTestForum(server, ['Ann Archer']);
  const { client } = await createTestUser(server, 'Ben Baker');
  const ciphertext = `1.f1.${'A'.repeat(40)}`;
  const body = {
    ...FORM,
    forumId: ann.sync.forumId,
    memberId: randomUUID(),
    sealedRoster: ciphertext,
    sealedKey: ciphertext,
  };

  await expect(client.api.call(createForumRoute, { body })).rejects.toThrow(RefusalError);

  await ann.sync.waitUntilSynced();
  expect(await ann.sync.listRows(members)).toHaveLength(1);
});

it("copies a member's new name to their account", async () => {
  const [{ client, sync }] = await createTestForum(server, ['Ann Archer']);

  await sync.execute(renameProfile, { displayName: 'Ann Abbot' });
  await sync.waitUntilSynced();
  await client.renewSession();

  expect(client.state.getState()).toMatchObject({ account: { displayName: 'Ann Abbot' } });
});
