import { addReaction, setThreadRetention } from '@forum/core/features/chat/commands';
import { evictExpiredMessages } from '@forum/core/features/chat/offline-expiry';
import { messageReactions, messages } from '@forum/core/features/chat/tables';
import { readThreadWindow, UNSENT_RANGE } from '@forum/core/features/chat/thread-window';
import { FORUM_THREAD_ID } from '@forum/core/features/chat/threads';
import { countUnreadMessages } from '@forum/core/features/chat/unread';
import { mediaItems } from '@forum/core/features/media/tables';
import { DAY_MS, HOUR_MS } from '@forum/core/time/plain-date';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createOfflineNetwork, createTestForum, restartTestMember } from '../support/forum';
import { readStoredFiles, uploadTestMedia } from '../support/media';
import { startTestServer } from '../support/server';
import { executeAndSync, listBodies, queueText, sendText } from './support';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.clock.resetTime());

const setRetention = (member, retentionDays) =>
  executeAndSync(member, setThreadRetention, { recipientId: null, retentionDays });

/** Of the channel's three messages, only the second was sent under a one-day retention. */
async function createForumWithExpiringMessage() {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  await sendText(idris, 'Before');
  await setRetention(nora, 1);
  const messageId = await sendText(idris, 'Expiring', { media: await uploadTestMedia(idris) });
  await executeAndSync(nora, addReaction, { messageId, recipientId: null, emoji: '👍' });
  await setRetention(nora, null);
  await sendText(idris, 'Reply', { replyToId: messageId });
  await nora.sync.waitUntilSynced();
  return nora;
}

async function runErasureAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJob('erase-expired-messages');
}

test('a message is kept until its time', async () => {
  const nora = await createForumWithExpiringMessage();

  await runErasureAfter(23 * HOUR_MS);

  expect(await listBodies(nora)).toEqual(['Before', 'Expiring', 'Reply']);
});

test('an expired message is erased from the devices', async () => {
  const nora = await createForumWithExpiringMessage();

  await runErasureAfter(DAY_MS);

  expect(await listBodies(nora)).toEqual(['Before', 'Reply']);
});

test('an expired message is erased from the database with its reactions and media row', async () => {
  const { sync } = await createForumWithExpiringMessage();
  const countRows = async (tableName) =>
    (await server.db.pool.query(`select from ${tableName} where forum_id = $1`, [sync.forumId])).rowCount;

  await runErasureAfter(DAY_MS);

  expect(await Promise.all(['messages', 'message_reactions', 'media_items'].map(countRows))).toEqual([2, 0, 0]);
});

test('an expired message’s photo is erased from the server’s files', async () => {
  const { sync } = await createForumWithExpiringMessage();
  expect(await readStoredFiles(server, sync.forumId)).not.toEqual([]);

  await runErasureAfter(DAY_MS);
  await server.runJob('erase-unused-blobs');

  expect(await readStoredFiles(server, sync.forumId)).toEqual([]);
});

describe('a device that has not received the erasure', () => {
  const readTomorrow = ({ sync }) =>
    readThreadWindow(sync, FORUM_THREAD_ID, UNSENT_RANGE, Date.now() + DAY_MS + HOUR_MS);

  test('shows neither the expired message nor its quote', async () => {
    const { entries } = await readTomorrow(await createForumWithExpiringMessage());

    expect(entries).toMatchObject([{ message: { body: 'Before' } }, { message: { body: 'Reply' }, quote: undefined }]);
  });

  test('does not count the expired message as unread', async () => {
    const { sync } = await createForumWithExpiringMessage();

    expect(await countUnreadMessages(sync, Date.now() + DAY_MS)).toBe(2);
  });

  test('keeps showing an unsent message', async () => {
    const [nora] = await createTestForum(server, ['Nora']);
    await setRetention(nora, 1);
    const offlineNora = await restartTestMember(server, nora, { network: createOfflineNetwork(server) });

    await queueText(offlineNora, 'Unsent');

    expect((await readTomorrow(offlineNora)).entries).toMatchObject([{ message: { body: 'Unsent' } }]);
  });
});

describe('eviction on a device', () => {
  test('removes an expired message with its reactions and media row from storage', async () => {
    const nora = await createForumWithExpiringMessage();

    await evictExpiredMessages(nora.sync, Date.now() + DAY_MS);

    const { sync } = await restartTestMember(server, nora, { network: createOfflineNetwork(server) });
    const tableRows = await Promise.all([messages, messageReactions, mediaItems].map((table) => sync.listRows(table)));
    expect(tableRows).toMatchObject([[{ body: 'Before' }, { body: 'Reply' }], [], []]);
  });

  test('keeps an unexpired message and returns its expiry time', async () => {
    const { sync } = await createForumWithExpiringMessage();

    const nextExpiryTime = await evictExpiredMessages(sync, Date.now() + 23 * HOUR_MS);

    const [, message] = await sync.listRows(messages);
    expect(message).toMatchObject({ body: 'Expiring', expiresAt: new Date(nextExpiryTime).toISOString() });
  });

  test('is undone at the next connection if the device’s clock was ahead', async () => {
    const nora = await createForumWithExpiringMessage();
    await evictExpiredMessages(nora.sync, Date.now() + DAY_MS);

    const { sync } = await restartTestMember(server, nora);
    await sync.waitUntilSynced();

    const tableRows = await Promise.all([messages, messageReactions, mediaItems].map((table) => sync.listRows(table)));
    expect(tableRows.map((rows) => rows.length)).toEqual([3, 1, 1]);
  });

  test('is not undone if the message has expired on the server too', async () => {
    const nora = await createForumWithExpiringMessage();
    await evictExpiredMessages(nora.sync, Date.now() + DAY_MS);
    server.clock.advanceTime(DAY_MS);

    const restartedNora = await restartTestMember(server, nora);

    expect(await listBodies(restartedNora)).toEqual(['Before', 'Reply']);
  });

  test('does not disturb the server’s later deletion', async () => {
    const nora = await createForumWithExpiringMessage();
    await evictExpiredMessages(nora.sync, Date.now() + DAY_MS);

    await runErasureAfter(DAY_MS);

    expect(await listBodies(nora)).toEqual(['Before', 'Reply']);
  });
});
