import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sendMessage } from '@forum/core/features/chat/commands';
import { SYNC_PATH } from '@forum/core/sync/protocol';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { listSharedTexts, writeSharedText } from '../membership/support/members';
import { createTestForum } from '../support/forum';
import { openRawSocket } from '../support/raw-socket';
import { startTestServer } from '../support/server';

const MEBIBYTE = 1024 * 1024;

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

const [otherAuthor, otherReader] = await createTestForum(server, ['Olga Other', 'Omar Other']);

/** Returns the credentials of the only member of a new forum, whose own client is closed. */
async function createCredentials() {
  const [{ client, sync }] = await createTestForum(server, ['Ann Archer']);
  await client.close();
  return { forumId: sync.forumId, token: client.session.getRecord().token };
}

async function expectOtherForumToWork() {
  const text = randomUUID();
  await writeSharedText(otherAuthor, text);
  expect(await listSharedTexts(otherReader)).toContain(text);
}

test('a client that stops reading is disconnected once 16 MiB are unread', async () => {
  const credentials = await createCredentials();
  const sender = await openRawSocket(server.url, credentials);
  const { socket } = await openRawSocket(server.url, credentials);
  const serverSocket = [...server.app.websocketServer.clients].at(-1);
  socket.pause();

  const body = { $sealed: `1.f1.${'A'.repeat(MEBIBYTE / 16)}` };
  let maxUnreadBytes = 0;
  for (let index = 0; index < 1024 && serverSocket.readyState === WebSocket.OPEN; index += 1) {
    maxUnreadBytes = Math.max(maxUnreadBytes, serverSocket.bufferedAmount);
    await sender.sendCommand({ name: sendMessage.name, args: { id: randomUUID(), recipientId: null, body } });
  }

  expect(serverSocket.readyState).not.toBe(WebSocket.OPEN);
  expect(Math.floor(maxUnreadBytes / MEBIBYTE)).toBe(16);
  await expectOtherForumToWork();
});

test.each([
  ['33 unanswered commands', 200, { type: 'command', id: randomUUID(), name: sendMessage.name, args: {} }],
  ['5,001 frames in a second', 5001, { type: 'ping', id: 1, flush: false }],
  ['33 MiB in a second', 33, { type: 'ping', id: 1, flush: false, padding: 'x'.repeat(MEBIBYTE) }],
])('a client that sends %s is disconnected', async (_description, frameCount, frame) => {
  const { socket } = await openRawSocket(server.url, await createCredentials());
  // The server's one-second window never ends, however slow this machine is.
  vi.useFakeTimers({ toFake: ['performance'] });
  const closed = once(socket, 'close');

  for (let index = 0; index < frameCount; index += 1) socket.send(JSON.stringify(frame));

  await expectOtherForumToWork();
  expect(String((await closed)[1])).toBe('Too many frames');
});

test('a client that floods WebSocket pings is disconnected', async () => {
  const { socket } = await openRawSocket(server.url, await createCredentials());
  vi.useFakeTimers({ toFake: ['performance'] });

  for (let index = 0; index < 5001; index += 1) socket.ping();

  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});

test('a large frame before authentication closes the socket', async () => {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SYNC_PATH);
  await once(socket, 'open');

  socket.send(JSON.stringify({ type: 'ping', id: 1, flush: false, padding: 'x'.repeat(4096) }));

  expect(String((await once(socket, 'close'))[1])).toBe('Frame too large');
});
