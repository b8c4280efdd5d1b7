import { removeMember } from '@forum/core/features/membership/operations';
import { forums } from '@forum/core/sync/system-tables';
import { DAY_MS } from '@forum/core/time/plain-date';
import { afterAll, describe, expect, it } from 'vitest';
import { getSyncClient } from '../../dev/headless-forum';
import { addTestMember, createTestForum, restartTestMember } from '../support/forum';
import { startTestServer } from '../support/server';
import { backUpForum } from './support/backup';
import { copyIdentities, decryptSharedTexts } from './support/database-reader';
import { getSealer, listSharedTexts, queueSharedText, sealText, writeSharedText } from './support/members';

const server = await startTestServer();
afterAll(server.close);

/** Backs a forum up, runs `changeForum`, and restores the backup. Returns the Moderator's restarted device. */
async function createRestoredForum(changeForum) {
  // A held write logs each attempt to seal it.
  const options = { overridePlatform: () => ({ logError: () => undefined }) };
  const [moderator, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker'], options);
  await ben.client.close();
  const restoreBackup = await backUpForum(server.db, moderator.sync.forumId);
  const removedIdentities = await changeForum(moderator, ben);
  await moderator.sync.waitUntilSynced();
  await moderator.client.close();
  await restoreBackup();

  const ann = await restartTestMember(server, moderator);
  await ann.sync.waitUntilSynced();
  const [{ publicKey }] = await copyIdentities(ann);
  return {
    ann,
    ben,
    listLeakedTexts: () => decryptSharedTexts(server, ann.sync.forumId, removedIdentities, [publicKey]),
  };
}

async function removeAndCopyIdentities(moderator, member) {
  const identities = await copyIdentities(member);
  await moderator.sync.waitUntilSynced();
  await removeMember(moderator.client.session, member.memberId);
  return identities;
}

it('a restore that undoes no membership change holds nothing back', async () => {
  const { ann } = await createRestoredForum((moderator) => writeSharedText(moderator, 'Lost'));

  await writeSharedText(ann, 'After');

  expect(getSealer(ann).getCurrentForumKey().epoch).toBe(1);
});

it('a restore to before a removed member joined does not bring their key back into use', async () => {
  const { ann, listLeakedTexts } = await createRestoredForum(async (moderator) =>
    removeAndCopyIdentities(moderator, await addTestMember(server, moderator, 'Cleo Cruz')),
  );

  await writeSharedText(ann, 'After');

  expect(await listLeakedTexts()).toEqual([]);
});

describe('a restore that undoes a removal', () => {
  it('names the member who is back', async () => {
    const { ann, ben } = await createRestoredForum(removeAndCopyIdentities);

    expect(getSealer(ann).status.getState().unapprovedMemberIds).toEqual([ben.memberId]);
  });

  it('seals nothing for the forum', async () => {
    const { ann } = await createRestoredForum(removeAndCopyIdentities);

    await expect(sealText(ann, 'forum', 'Secret')).rejects.toThrow('must be rotated');
  });

  it('still seals nothing after the server ends and reinstates the device’s membership', async () => {
    const { ann } = await createRestoredForum(removeAndCopyIdentities);

    await ann.client.session.updateRecord((record) => ({ ...record, membership: null }));
    await ann.client.renewSession();

    await getSyncClient(ann.client).waitUntilSynced();
    await expect(sealText(ann, 'forum', 'Secret')).rejects.toThrow('must be rotated');
  });

  it('sends held writes under a new key once the member is removed again', async () => {
    const { ann, ben, listLeakedTexts } = await createRestoredForum(removeAndCopyIdentities);
    await queueSharedText(ann, 'Held');

    await removeMember(ann.client.session, ben.memberId);

    expect(await listSharedTexts(ann)).toEqual(['Held']);
    expect(await listLeakedTexts()).toEqual([]);
  });

  it('sends held writes to the member once they are approved', async () => {
    const { ann, ben } = await createRestoredForum(removeAndCopyIdentities);
    await queueSharedText(ann, 'Held');

    await getSealer(ann).approveRestoredMembers();

    await ann.sync.waitUntilSynced();
    expect(await listSharedTexts(await restartTestMember(server, ben))).toEqual(['Held']);
  });
});

it('a second restore on the same day leaves the device able to write', async () => {
  const { ann } = await createRestoredForum((moderator) => writeSharedText(moderator, 'Lost'));
  const restoreBackup = await backUpForum(server.db, ann.sync.forumId);
  await removeAndCopyIdentities(ann, await addTestMember(server, ann, 'Cleo Cruz'));
  await ann.sync.waitUntilSynced();
  await ann.client.close();
  await restoreBackup();

  const restartedAnn = await restartTestMember(server, ann);
  await writeSharedText(restartedAnn, 'After');

  expect(await listSharedTexts(restartedAnn)).toEqual(['After']);
});

it('a device that returns days after a restore does not report it again', async () => {
  const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
  const restoreBackup = await backUpForum(server.db, ann.sync.forumId);
  await writeSharedText(ann, 'Lost');
  await ben.sync.waitUntilSynced();
  await Promise.all([ann.client.close(), ben.client.close()]);
  await restoreBackup();
  async function readRestoredAt(member) {
    const { sync } = await restartTestMember(server, member);
    await sync.waitUntilSynced();
    return sync.getLoadedRows(forums)[0].restoredAt;
  }

  const expectedRestoredAt = await readRestoredAt(ann);
  server.clock.advanceTime(3 * DAY_MS);

  expect(expectedRestoredAt).not.toBeNull();
  expect(await readRestoredAt(ben)).toBe(expectedRestoredAt);
});
