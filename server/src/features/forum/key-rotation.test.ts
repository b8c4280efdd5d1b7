import { rotateForumKey } from '@forum/core/features/forum/commands';
import { MEMBERSHIP_CHANGED_MESSAGE } from '@forum/core/features/forum/key-rotation';
import { invites } from '@forum/core/features/forum/tables';
import { updateRow } from '@forum/core/sync/changes';
import { forums, members } from '@forum/core/sync/system-tables';
import { afterAll, assert, describe, expect, it } from 'vitest';
import { inviteAndJoin } from '../../../../dev/headless-forum';
import { createTestForum, type TestMember } from '../../../../test/support/forum';
import { startTestServer } from '../../../../test/support/server';

const LOCATION = { tableName: 'notes', rowId: 'row-1', columnName: 'text' };

const server = await startTestServer();
afterAll(server.close);

function getSealer({ client }: TestMember) {
  const connection = client.session.getForumConnection();
  assert(connection);
  return connection.sealer;
}

async function endMembership({ client, sync: { forumId, memberId } }: TestMember) {
  await server.context.engine.commit(forumId, ({ now }) => ({
    changes: [
      updateRow(members, memberId, { active: false, displayName: null, leftAt: now }),
      updateRow(forums, forumId, { keyRotationRequired: true }),
    ],
  }));
  await expect.poll(() => client.state.getState().phase).toBe('no-forum');
}

describe('a key rotation', () => {
  it('hands the new key to the other members', async () => {
    const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);

    await ben.sync.execute(rotateForumKey, await getSealer(ben).buildKeyRotation());

    await ann.sync.waitUntilSynced();
    expect(getSealer(ann).getCurrentForumKey()).toEqual({ ...getSealer(ben).getCurrentForumKey(), epoch: 2 });
  });

  it('is refused without a copy for every active member', async () => {
    const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);

    const rotation = await getSealer(ben).buildKeyRotation(ann.memberId);

    await expect(ben.sync.execute(rotateForumKey, rotation)).rejects.toThrow(MEMBERSHIP_CHANGED_MESSAGE);
  });

  it('is refused if another member rotated first', async () => {
    const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
    const rotation = await getSealer(ben).buildKeyRotation();

    await ann.sync.execute(rotateForumKey, await getSealer(ann).buildKeyRotation());

    await expect(ben.sync.execute(rotateForumKey, rotation)).rejects.toThrow(MEMBERSHIP_CHANGED_MESSAGE);
  });

  it('revokes open invites and erases their wrapped keys', async () => {
    const [ann] = await createTestForum(server, ['Ann Archer']);
    const { id } = await ann.client.issueInvite();

    await ann.sync.execute(rotateForumKey, await getSealer(ann).buildKeyRotation());

    expect((await ann.sync.getRow(invites, id))?.revokedAt).toBeTypeOf('string');
    expect(await server.db.kysely.selectFrom('inviteSecrets').selectAll().where('inviteId', '=', id).execute()).toEqual(
      [],
    );
  });
});

describe('after a membership ends', () => {
  it('the device erases the forum and keeps the account', async () => {
    const [, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
    await ben.client.storage.writeBatch([
      ['drafts/minutes', 'text'],
      ['device/theme', 'dark'],
    ]);

    await endMembership(ben);

    expect(await ben.client.storage.listKeys('')).toEqual([
      `account/pin/${ben.sync.forumId}`,
      'account/session',
      'device/theme',
    ]);
  });

  it('the next invite wraps a new key', async () => {
    const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
    await endMembership(ben);

    const { id } = await ann.client.issueInvite();

    expect(await ann.sync.getRow(invites, id)).toMatchObject({ epoch: 2, revokedAt: null });
  });

  it('the user rejoins as the same member', async () => {
    const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
    await endMembership(ben);

    const { sync } = await inviteAndJoin(ann, ben);

    expect(await sync.listRows(members)).toMatchObject([
      { id: ann.memberId },
      { id: ben.memberId, displayName: 'Ben Baker', active: true },
    ]);
  });

  it('a user who rejoins opens what was sealed before they left', async () => {
    const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
    const ciphertext = await getSealer(ann).sealValue(LOCATION, 'forum', 'history');
    await endMembership(ben);

    const rejoinedBen = await inviteAndJoin(ann, ben);

    expect(await getSealer(rejoinedBen).openValue(LOCATION, ciphertext)).toBe('history');
  });
});
