import { findRecentJoins } from '@forum/core/features/forum/announcements';
import { invites, memberCards } from '@forum/core/features/forum/tables';
import { leaveForum } from '@forum/core/features/membership/operations';
import { members } from '@forum/core/sync/system-tables';
import { afterAll, expect, test } from 'vitest';
import { inviteAndJoin } from '../../dev/headless-forum';
import { createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';
import { recoverWithVouch } from './support/members';

const server = await startTestServer();
afterAll(server.close);

const createForum = () => createTestForum(server, ['Ann', 'Ben', 'Cai']);

async function listAnnouncedMemberIds({ sync }) {
  await sync.waitUntilSynced();
  const viewer = await sync.getRow(members, sync.memberId);
  const cards = await sync.listRows(memberCards);
  const joins = findRecentJoins(cards, await sync.listRows(invites), viewer, sync.getServerTime());
  return joins.map(({ memberId }) => memberId);
}

test('a member is told only about the joins after their own', async () => {
  const [, ben, cai] = await createForum();

  expect(await listAnnouncedMemberIds(ben)).toEqual([cai.memberId]);
});

test('a rejoin is announced', async () => {
  const [ann, ben, cai] = await createForum();
  await leaveForum(ben.client.session);

  await inviteAndJoin(ann, ben);

  expect(await listAnnouncedMemberIds(cai)).toEqual([ben.memberId]);
});

test('a vouch is not announced as a join', async () => {
  const [ann, ben, cai] = await createForum();

  await recoverWithVouch(server, ann, ben);

  expect(await listAnnouncedMemberIds(cai)).toEqual([]);
});
