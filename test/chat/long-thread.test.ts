import {
  findInitialRange,
  getNewerRange,
  getOlderRange,
  readThreadWindow,
} from '@forum/core/features/chat/thread-window';
import { FORUM_THREAD_ID } from '@forum/core/features/chat/threads';
import { findUnreadMessages, MAX_UNREAD_COUNT } from '@forum/core/features/chat/unread';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';
import { sendNumberedTexts } from './support';

const server = await startTestServer();
afterAll(() => server.close());

const [{ sync }, sender] = await createTestForum(server, ['Nora', 'Idris']);
const messageIds = await sendNumberedTexts(sender, 580);
await sync.waitUntilSynced();

/** Returns the message ids of each window, from the one around `messageId` until `getNextRange` has no further range. */
async function listWindows(messageId, getNextRange) {
  const windows = [];
  let range = await findInitialRange(sync, FORUM_THREAD_ID, messageId);
  while (range) {
    const threadWindow = await readThreadWindow(sync, FORUM_THREAD_ID, range, Date.now());
    windows.push(threadWindow.entries.map(({ message }) => message.id));
    range = getNextRange(threadWindow);
  }
  return windows;
}

describe.each([
  { direction: 'back from the end', windows: await listWindows(undefined, getOlderRange) },
  { direction: 'forward from a linked message', windows: await listWindows(messageIds[5], getNewerRange) },
])('paging $direction', ({ windows }) => {
  test('reaches every message', () => {
    expect(new Set(windows.flat())).toEqual(new Set(messageIds));
  });

  test('shows consecutive messages', () => {
    for (const ids of windows) expect(messageIds.join()).toContain(ids.join());
  });

  test('never holds the whole thread', () => {
    expect(Math.max(...windows.map((ids) => ids.length))).toBeLessThan(messageIds.length);
  });

  test('changes the message count at each step, which the list needs to keep its position', () => {
    expect(windows.filter((ids, index) => ids.length === windows[index - 1]?.length)).toEqual([]);
  });
});

test('the unread count stops at its limit, and still names the first unread message', async () => {
  expect(await findUnreadMessages(sync, FORUM_THREAD_ID, Date.now())).toMatchObject({
    count: MAX_UNREAD_COUNT,
    firstMessageId: messageIds[0],
  });
});
