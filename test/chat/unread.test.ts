import { deleteMessage, markThreadRead } from '@forum/core/features/chat/commands';
import { readMarkers } from '@forum/core/features/chat/tables';
import { getThreadId } from '@forum/core/features/chat/threads';
import { findUnreadMessages, listThreadSummaries } from '@forum/core/features/chat/unread';
import { leaveForum } from '@forum/core/features/membership/operations';
import { afterAll, expect, test } from 'vitest';
import { getSyncClient } from '../../dev/headless-forum';
import { signInWithPassword } from '../membership/support/members';
import { addTestMember, createOfflineNetwork, createTestForum, restartTestMember } from '../support/forum';
import { startTestServer } from '../support/server';
import { countUnread, executeAndSync, listBodies, listSyncedRows, sendText } from './support';

const server = await startTestServer();
afterAll(() => server.close());

async function readThread(member, peerId) {
  await member.sync.waitUntilSynced();
  const { lastSequence } = await findUnreadMessages(member.sync, getThreadId(member.memberId, peerId), Date.now());
  await executeAndSync(member, markThreadRead, { peerId, lastReadSequence: lastSequence });
}

async function createForumWithMessage() {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  await sendText(idris, 'To all');
  return [nora, idris];
}

test('a member’s own messages are not unread', async () => {
  const [nora, idris] = await createForumWithMessage();

  expect([await countUnread(nora), await countUnread(idris)]).toEqual([1, 0]);
});

test('reading one thread leaves the others unread', async () => {
  const [nora, idris] = await createForumWithMessage();
  await sendText(idris, 'To Nora', { recipientId: nora.memberId });

  await readThread(nora, null);

  expect(await listThreadSummaries(nora.sync, Date.now())).toMatchObject({
    forumThread: { unreadCount: 0 },
    directThreads: [{ unreadCount: 1 }],
  });
});

test('a thread whose last read message is deleted shows the message before it', async () => {
  const [nora, idris] = await createForumWithMessage();
  const id = await sendText(idris, 'Withdrawn');
  await readThread(nora, null);

  await executeAndSync(nora, deleteMessage, { id });

  const { forumThread } = await listThreadSummaries(nora.sync, Date.now());
  expect(forumThread.lastMessage).toMatchObject({ body: 'To all' });
});

test('a thread read on one device is read on the member’s other device', async () => {
  const [nora] = await createForumWithMessage();
  const otherDevice = { sync: getSyncClient((await signInWithPassword(server, nora)).client) };
  expect(await countUnread(otherDevice)).toBe(1);

  await readThread(nora, null);

  expect(await countUnread(otherDevice)).toBe(0);
});

test('a read marker reaches no other member', async () => {
  const [nora, idris] = await createForumWithMessage();

  await readThread(nora, null);

  expect(await listSyncedRows(idris, readMarkers)).toEqual([]);
});

test('an outdated read marker makes nothing unread again', async () => {
  const [nora] = await createForumWithMessage();
  await readThread(nora, null);

  await executeAndSync(nora, markThreadRead, { peerId: null, lastReadSequence: 1 });

  expect(await countUnread(nora)).toBe(0);
});

test('read markers queued behind the head of the outbox coalesce', async () => {
  const [nora] = await createForumWithMessage();
  const { sync } = await restartTestMember(server, nora, { network: createOfflineNetwork(server) });

  for (const lastReadSequence of [1, 2, 3, 4]) await sync.execute(markThreadRead, { peerId: null, lastReadSequence });

  expect(sync.status.getState().pendingCount).toBe(2);
});

test('a new member has the channel’s history, none of it unread', async () => {
  const [nora] = await createForumWithMessage();

  const mei = await addTestMember(server, nora, 'Mei');

  expect(await listBodies(mei)).toEqual(['To all']);
  expect(await countUnread(mei)).toBe(0);
});

test('the thread of a sender who left with a message unread opens, and its count clears', async () => {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  await sendText(idris, 'Goodbye', { recipientId: nora.memberId });
  await leaveForum(idris.client.session);
  expect(await countUnread(nora)).toBe(1);

  await readThread(nora, idris.memberId);

  const { directThreads } = await listThreadSummaries(nora.sync, Date.now());
  expect(directThreads).toMatchObject([{ lastMessage: { body: 'Goodbye' }, unreadCount: 0 }]);
});
