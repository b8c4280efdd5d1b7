import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MAX_FRAME_BYTES } from '@forum/core/sync/protocol';
import { expect, test, vi } from 'vitest';
import { openRawSocket } from '../support/raw-socket';
import { addNote, getCount, listNoteTexts, startEngineFixture, syncDevices } from './support/engine-fixture';
import { addNotes, incrementCounter } from './support/fixture-feature';

const { url, createForum } = await startEngineFixture();

async function connectMember() {
  const { forumId, devices } = await createForum(3);
  const connection = await openRawSocket(url, { forumId, token: devices[0].memberId });
  return { ...connection, devices };
}

function createNoteArgs(text) {
  return { notes: [{ id: randomUUID(), topic: 'general', isShared: true, text }] };
}

test.each([
  ['text that is not JSON', '{'],
  ['an unknown frame type', '{"type":"shout"}'],
  ['an oversized frame', 'x'.repeat(MAX_FRAME_BYTES + 1)],
])('%s closes that socket and no other', async (_, text) => {
  const { socket, devices } = await connectMember();
  socket.send(text);
  await once(socket, 'close');
  await addNote(devices[0]);
  await syncDevices(devices);

  expect(await listNoteTexts(devices[2])).toHaveLength(1);
});

test('a client that floods commands is disconnected', async () => {
  const { socket } = await connectMember();
  for (let index = 0; index < 200; index += 1) {
    socket.send(JSON.stringify({ type: 'command', id: randomUUID(), name: incrementCounter.name, args: {} }));
  }

  const [, reason] = await once(socket, 'close');
  expect(String(reason)).toBe('Too many frames');
});

test.each([
  ['plaintext', 'Readable', 'Its text was not encrypted.'],
  [
    'an oversized ciphertext',
    { $sealed: `1.f1.${'A'.repeat(2000)}` },
    'Something in it is missing, too long or not valid.',
  ],
  [
    'a ciphertext under a private key',
    { $sealed: `1.a1.${'A'.repeat(40)}` },
    'Its text was encrypted for the wrong readers.',
  ],
])('%s in a sealed argument is refused', async (_, text, expectedRefusal) => {
  const { sendCommand } = await connectMember();

  const reply = await sendCommand({ name: addNotes.name, args: createNoteArgs(text) });
  expect(reply.receipt.refusal).toBe(expectedRefusal);
});

test('a value sealed under another epoch gets no receipt', async () => {
  const { sendCommand } = await connectMember();

  const reply = await sendCommand({ name: addNotes.name, args: createNoteArgs({ $sealed: `1.f7.${'A'.repeat(40)}` }) });
  expect(reply).toEqual({ type: 'retry', reason: 'stale-key' });
});

test('an unknown command gets no receipt', async () => {
  const { sendCommand } = await connectMember();

  expect(await sendCommand({ name: 'note.teleported', args: {} })).toEqual({ type: 'retry', reason: 'outdated' });
});

test('a command sent twice gets its receipt twice and is applied once', async () => {
  const { sendCommand, devices } = await connectMember();
  const command = { id: randomUUID(), name: incrementCounter.name, args: { name: 'total', amount: 1 } };
  await sendCommand(command);
  const reply = await sendCommand(command);
  await syncDevices(devices);

  expect(reply.receipt).toEqual({ commandId: command.id, refusal: null });
  expect(getCount(devices[1])).toBe(1);
});

test("a command with the id of another member's command is refused", async () => {
  const { forumId, devices } = await createForum(2);
  const [first, second] = await Promise.all(
    devices.map(({ memberId }) => openRawSocket(url, { forumId, token: memberId })),
  );
  const command = { id: randomUUID(), name: incrementCounter.name, args: { name: 'total', amount: 1 } };
  await first.sendCommand(command);

  const reply = await second.sendCommand(command);
  expect(reply.receipt.refusal).toBe('It does not fit with what the forum already holds.');
});

test('a command that throws on the server is refused, so that it does not block the outbox', async () => {
  const { sendCommand } = await connectMember();
  vi.spyOn(incrementCounter, 'run').mockRejectedValueOnce(new RangeError('Invalid time value'));

  const reply = await sendCommand({ name: incrementCounter.name, args: { name: 'total', amount: 1 } });
  expect(reply.receipt.refusal).toContain('Something went wrong');
});
