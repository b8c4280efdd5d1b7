import { addReaction, deleteMessage, editMessage, removeReaction } from '@forum/core/features/chat/commands';
import { messageReactions, messages } from '@forum/core/features/chat/tables';
import { mediaItems } from '@forum/core/features/media/tables';
import { leaveForum } from '@forum/core/features/membership/operations';
import { afterAll, expect, test } from 'vitest';
import { createTestForum } from '../support/forum';
import { uploadTestMedia } from '../support/media';
import { startTestServer } from '../support/server';
import { executeAndSync, listBodies, listSyncedRows, sendText } from './support';

const server = await startTestServer();
afterAll(() => server.close());

const createForum = () => createTestForum(server, ['Nora', 'Idris']);
const sendReaction = (member, messageId, emoji) =>
  executeAndSync(member, addReaction, { messageId, recipientId: null, emoji });

test('an edit replaces the text and is marked', async () => {
  const [nora, idris] = await createForum();
  const id = await sendText(idris, 'At tow', { recipientId: nora.memberId });

  await executeAndSync(idris, editMessage, { id, recipientId: nora.memberId, body: 'At two' });

  expect(await listSyncedRows(nora, messages)).toMatchObject([{ body: 'At two', editedAt: expect.any(String) }]);
});

test('not even the Moderator edits another member’s message', async () => {
  const [moderator, idris] = await createForum();
  const id = await sendText(idris, 'Mine');

  await expect(executeAndSync(moderator, editMessage, { id, recipientId: null, body: 'Hers' })).rejects.toThrow(
    'Only its sender',
  );
});

test('a direct message cannot be edited under the forum key', async () => {
  const [nora, idris] = await createForum();
  const id = await sendText(idris, 'Private', { recipientId: nora.memberId });

  await expect(executeAndSync(idris, editMessage, { id, recipientId: null, body: 'Shared' })).rejects.toThrow(
    'another conversation',
  );
});

test('a direct message cannot carry a photo under the forum key', async () => {
  const [nora, idris] = await createForum();
  const media = await uploadTestMedia(idris);

  await expect(sendText(idris, '', { recipientId: nora.memberId, media })).rejects.toThrow('meant for someone else');
});

test('a member cannot delete another member’s message', async () => {
  const [nora, idris] = await createForum();
  const id = await sendText(nora, 'Mine');

  await expect(executeAndSync(idris, deleteMessage, { id })).rejects.toThrow('only your own');
});

test('the Moderator deletes any message in the forum channel', async () => {
  const [moderator, idris] = await createForum();
  const id = await sendText(idris, 'Wrong chat');

  await executeAndSync(moderator, deleteMessage, { id });

  expect(await listBodies(idris)).toEqual([]);
});

test('the Moderator cannot delete a direct message that they received', async () => {
  const [moderator, idris] = await createForum();
  const id = await sendText(idris, 'Mine', { recipientId: moderator.memberId });

  await expect(executeAndSync(moderator, deleteMessage, { id })).rejects.toThrow('only your own');
});

test('deleting a message deletes its reactions and its photo', async () => {
  const [nora, idris] = await createForum();
  const id = await sendText(idris, 'The lake', { media: await uploadTestMedia(idris) });
  await sendReaction(nora, id, '❤️');

  await executeAndSync(idris, deleteMessage, { id });

  for (const table of [messages, messageReactions, mediaItems]) expect(await listSyncedRows(nora, table)).toEqual([]);
});

test('a member’s second reaction replaces their first', async () => {
  const [nora, idris] = await createForum();
  const id = await sendText(idris, 'News');
  await sendReaction(nora, id, '👍');

  await sendReaction(nora, id, '😮');

  expect(await listSyncedRows(idris, messageReactions)).toMatchObject([{ emoji: '😮' }]);
  expect(await listSyncedRows(idris, messages)).toMatchObject([{ reactorIds: [nora.memberId] }]);
});

test('removing a reaction leaves the others', async () => {
  const [nora, idris] = await createForum();
  const id = await sendText(idris, 'News');
  await Promise.all([sendReaction(nora, id, '👍'), sendReaction(idris, id, '🙏')]);

  await executeAndSync(nora, removeReaction, { messageId: id });

  expect(await listSyncedRows(idris, messageReactions)).toMatchObject([{ emoji: '🙏' }]);
  expect(await listSyncedRows(idris, messages)).toMatchObject([{ reactorIds: [idris.memberId] }]);
});

test('a member who leaves with erasure removes their messages and reactions', async () => {
  const [nora, idris] = await createForum();
  await sendReaction(idris, await sendText(nora, 'Stays'), '👍');
  await sendReaction(nora, await sendText(idris, 'Erased'), '👍');
  await sendText(idris, 'Also erased', { recipientId: nora.memberId });

  await leaveForum(idris.client.session, { erasesContent: true });

  expect(await listSyncedRows(nora, messages)).toMatchObject([{ body: 'Stays', reactorIds: [] }]);
  expect(await listSyncedRows(nora, messageReactions)).toEqual([]);
});
