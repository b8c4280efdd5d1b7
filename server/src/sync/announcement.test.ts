import { randomUUID } from 'node:crypto';
import { messages } from '@forum/core/features/chat/tables';
import { registry } from '@forum/core/registry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeAnnouncement, getAnnouncedDelta, parseAnnouncement } from './announcement';
import { createRemovalEntry, createRowEntry } from './delta';

const forumId = randomUUID();
const previous = { version: 4, commitId: randomUUID() };
const cursor = { version: 5, commitId: randomUUID() };

function createDelta(body = 'sealed') {
  const row = { id: randomUUID(), version: 5, sequence: 1, senderId: randomUUID(), recipientId: randomUUID(), body };
  return { cursor, rows: [createRowEntry(messages, row)], removals: [] };
}

function createAnnouncement(delta) {
  return parseAnnouncement(encodeAnnouncement(forumId, previous, delta));
}

test('a process at the previous commit receives the rows with their audiences', () => {
  const delta = createDelta();
  expect(getAnnouncedDelta(createAnnouncement(delta), previous, registry)).toEqual(delta);
});

test('a process at another commit gets no delta', () => {
  const head = { version: 3, commitId: randomUUID() };
  expect(getAnnouncedDelta(createAnnouncement(createDelta()), head, registry)).toBeUndefined();
});

test('a commit larger than a NOTIFY payload is announced without its rows', () => {
  expect(createAnnouncement(createDelta('é'.repeat(4000)))).toEqual({ header: { forumId }, encodedRows: [] });
});

test('a commit with a removal is announced without its rows', () => {
  const removal = createRemovalEntry(messages, { id: randomUUID(), sequence: 1, partition: 'forum' }, null);
  expect(createAnnouncement({ ...createDelta(), removals: [removal] })).toEqual({
    header: { forumId },
    encodedRows: [],
  });
});

test('a row arrives unchanged whatever separators its text holds', () => {
  const text = fc.string({ unit: fc.constantFrom('\t', '\n', '\\', '"', 'é', 'a') });
  fc.assert(
    fc.property(text, (body) => {
      const delta = createDelta(body);
      const [firstLine] = encodeAnnouncement(forumId, previous, delta).split('\n');
      expect(getAnnouncedDelta(parseAnnouncement(firstLine), previous, registry)).toEqual(delta);
    }),
    { seed: 1 },
  );
});
