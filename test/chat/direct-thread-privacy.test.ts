import { randomUUID } from 'node:crypto';
import { addReaction, setThreadRetention } from '@forum/core/features/chat/commands';
import { afterAll, describe, expect, test } from 'vitest';
import { openWithAllKeys } from '../membership/support/database-reader';
import { createTestForum } from '../support/forum';
import { uploadTestMedia } from '../support/media';
import { openRawSocket } from '../support/raw-socket';
import { startTestServer } from '../support/server';
import { executeAndSync, sendText } from './support';

const server = await startTestServer();
afterAll(() => server.close());

function recordReceivedFrames({ network }) {
  const receivedFrames = [];
  function openSocket(url, handlers) {
    function onMessage(text) {
      receivedFrames.push(text);
      handlers.onMessage(text);
    }
    return network.openSocket(url, { ...handlers, onMessage });
  }
  return { network: { ...network, openSocket, receivedFrames } };
}

// The third member is the Moderator, who has the most rights.
const members = await createTestForum(server, ['Nora', 'Idris', 'Mei'], { overridePlatform: recordReceivedFrames });
const [thirdMember, sender, recipient] = members;
const { forumId } = sender.sync;
const recipientId = recipient.memberId;
const media = { ...(await uploadTestMedia(sender)), recipientId };
await executeAndSync(sender, setThreadRetention, { recipientId, retentionDays: 7 });
const messageId = await sendText(sender, 'Between us', { recipientId, media });
await executeAndSync(recipient, addReaction, { messageId, recipientId: sender.memberId, emoji: '👍' });

const selectOnlyRow = (tableName) => server.db.kysely.selectFrom(tableName).selectAll().executeTakeFirstOrThrow();

describe.each([
  { tableName: 'messages', columnName: 'body', plaintext: 'Between us' },
  { tableName: 'message_reactions', columnName: 'emoji', plaintext: '👍' },
  { tableName: 'media_items', columnName: 'fileKey', plaintext: media.fileKey },
])('$tableName of a direct thread, read from the database', ({ tableName, columnName, plaintext }) => {
  async function openStoredValue(member) {
    const row = await selectOnlyRow(tableName);
    return openWithAllKeys(member, members, { tableName, row, columnName });
  }

  test('open with the recipient’s keys', async () => {
    expect(await openStoredValue(recipient)).toEqual([plaintext]);
  });

  test('open with none of a third member’s keys', async () => {
    expect(await openStoredValue(thirdMember)).toEqual([]);
  });
});

test('no row or audit event of a direct thread is sent to a third member', async () => {
  const traces = [messageId, media.id, 'retentionDays', 'message.sent', 'thread.retention_set'];
  async function listReceivedTraces({ sync, platform }) {
    await sync.waitUntilSynced();
    return traces.filter((trace) => platform.network.receivedFrames.join().includes(trace));
  }

  expect(await listReceivedTraces(sender)).toEqual(traces);
  expect(await listReceivedTraces(thirdMember)).toEqual([]);
});

test.each([
  ['message.edited', 'It is no longer there.'],
  ['message.deleted', null],
  ['message.reaction_added', 'It is no longer there.'],
  ['message.reaction_removed', 'It is no longer there.'],
])('the server answers a third member’s %s as it does for a missing message', async (name, expectedRefusal) => {
  const { token } = thirdMember.client.session.getRecord();
  const { sendCommand } = await openRawSocket(server.url, { forumId, token });
  const ciphertext = { $sealed: (await selectOnlyRow('messages')).body };
  async function getRefusal(id) {
    const args = { id, messageId: id, recipientId, body: ciphertext, emoji: ciphertext };
    return (await sendCommand({ name, args })).receipt.refusal;
  }

  expect(await getRefusal(messageId)).toBe(expectedRefusal);
  expect(await getRefusal(randomUUID())).toBe(expectedRefusal);
  expect((await selectOnlyRow('messages')).id).toBe(messageId);
});
