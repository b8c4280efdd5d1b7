import { randomUUID } from 'node:crypto';
import { messages } from '@forum/core/features/chat/tables';
import { registry } from '@forum/core/registry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { batchAnnouncements, encodeAnnouncement, getAnnouncedDelta } from './announcement';
import { createRemovalEntry, createRowEntry } from './delta';

const forumId = randomUUID();
const previous = { version: 4, commitId: randomUUID() };
const cursor = { version: 5, commitId: randomUUID() };

function createDelta(body = 'sealed') {
  const row = { id: randomUUID(), version: 5, sequence: 1, senderId: randomUUID(), recipientId: randomUUID(), body };
  return { cursor, rows: [createRowEntry(messages, row)], removals: [] };
}

function createAnnouncement(delta) {
  return JSON.parse(encodeAnnouncement(forumId, previous, delta));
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
  expect(createAnnouncement(createDelta('é'.repeat(4000)))).toEqual({ forumId });
});

test('a commit with a removal is announced without its rows', () => {
  const removal = createRemovalEntry(messages, { id: randomUUID(), sequence: 1, partition: 'forum' }, null);
  expect(createAnnouncement({ ...createDelta(), removals: [removal] })).toEqual({ forumId });
});

test('batches keep the order and fit a NOTIFY payload', () => {
  const announcement = fc.integer({ min: 1, max: 3899 }).map((length) => 'é'.repeat(length));
  fc.assert(
    fc.property(fc.array(announcement), (announcements) => {
      const batches = batchAnnouncements(announcements);
      expect(batches.flat()).toEqual(announcements);
      for (const batch of batches) expect(Buffer.byteLength(batch.join())).toBeLessThan(7800);
    }),
    { seed: 1 },
  );
});
