import { sendRsvp } from '@forum/core/features/attendance/commands';
import { addReaction, editMessage, markThreadRead } from '@forum/core/features/chat/commands';
import { messages } from '@forum/core/features/chat/tables';
import { cancelMeeting, editMeeting } from '@forum/core/features/meetings/commands';
import { DEFAULT_NOTIFICATION_SETTINGS } from '@forum/core/features/notifications/local-notification';
import { createTaskTrigger } from '@forum/core/features/notifications/notification-queue';
import { startNotifier } from '@forum/core/features/notifications/notifier';
import { saveCheckIn } from '@forum/core/features/wellness/check-ins';
import { mapDimensions } from '@forum/core/features/wellness/scores';
import { updateRow } from '@forum/core/sync/changes';
import { members } from '@forum/core/sync/system-tables';
import { DAY_MS, getPlainDate, HOUR_MS, MINUTE_MS } from '@forum/core/time/plain-date';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { getSyncClient } from '../../dev/headless-forum';
import { executeAndSync, sendText } from '../chat/support';
import { buildMeeting, createMeeting } from '../meetings/support/meeting-builders';
import { createTestForum, createTestPlatform, openTestClient } from '../support/forum';
import { createTestLifecycle } from '../support/lifecycle';
import { startTestServer } from '../support/server';
import { MONTH, writeAndShare } from '../updates/support';

const server = await startTestServer();
afterAll(() => server.close());

let nora;
let idris;

beforeEach(async () => {
  // Midnight in UTC, so that today's check-in reminder lies ahead.
  server.clock.setTime(Math.ceil(Date.now() / DAY_MS) * DAY_MS);
  [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
});

function startTestNotifier({ platform: basePlatform, sync }, { isEnabled = {}, visibleThreadId = null } = {}) {
  const notifications = { showNotification: vi.fn(), dismissNotification: vi.fn(), replaceReminders: vi.fn() };
  const localization = { getTimeZone: () => 'UTC' };
  const platform = {
    ...basePlatform,
    notifications,
    localization,
    lifecycle: createTestLifecycle(),
    logError: vi.fn(),
  };
  const settings = { checkInTime: '08:30', isEnabled: { ...DEFAULT_NOTIFICATION_SETTINGS.isEnabled, ...isEnabled } };
  const controller = new AbortController();
  const { signal } = controller;
  startNotifier({ platform, sync, settings, signal, isThreadVisible: (threadId) => threadId === visibleThreadId });
  // Exceeds the error of the device's estimate of the server's time.
  server.clock.advanceTime(10_000);
  onTestFinished(() => {
    controller.abort();
    expect(platform.logError).not.toHaveBeenCalled();
  });

  /** Waits for the replica and the notifier's queue, then returns the first argument of each call to `mock`. */
  async function listArguments(mock) {
    await sync.waitUntilSynced();
    await new Promise((resolve) => createTaskTrigger(platform, signal, resolve)());
    return mock.mock.calls.map(([argument]) => argument);
  }

  return {
    listShown: () => listArguments(notifications.showNotification),
    listDismissedIds: () => listArguments(notifications.dismissNotification),
    listReminderTimes: async () =>
      (await listArguments(notifications.replaceReminders)).at(-1).map(({ deliveryTime }) => deliveryTime),
  };
}

async function createHistory() {
  await sendText(idris, 'An earlier message');
  await writeAndShare(idris, { topic: 'Succession' });
  server.clock.advanceTime(MINUTE_MS);
}

test('announces a direct message without its text or sender', async () => {
  const notifier = startTestNotifier(nora);

  await sendText(idris, 'The offer came in', { recipientId: nora.memberId });

  expect(await notifier.listShown()).toEqual([
    { id: expect.any(String), kind: 'chat', body: 'You have a new message.', path: `/chat/${idris.memberId}` },
  ]);
});

test('announces a shared update without its text or author', async () => {
  const notifier = startTestNotifier(nora);

  await writeAndShare(idris, { topic: 'Succession' });

  expect(await notifier.listShown()).toMatchObject([
    { body: 'An update was shared with you.', path: `/updates/${MONTH}/${idris.memberId}` },
  ]);
});

test('does not announce a message again after an edit or a reaction', async () => {
  const notifier = startTestNotifier(nora);
  const id = await sendText(idris, 'Dinner at seven');

  await executeAndSync(idris, editMessage, { id, recipientId: null, body: 'Dinner at eight' });
  await executeAndSync(idris, addReaction, { messageId: id, recipientId: null, emoji: '👍' });

  expect(await notifier.listShown()).toHaveLength(1);
});

test('ignores the member’s own writes', async () => {
  const notifier = startTestNotifier(nora);

  await sendText(nora, 'Hello');
  await writeAndShare(nora, { topic: 'Succession' });

  expect(await notifier.listShown()).toEqual([]);
});

test('ignores the visible thread only', async () => {
  const notifier = startTestNotifier(nora, { visibleThreadId: 'forum' });

  await sendText(idris, 'To everyone');
  await sendText(idris, 'To Nora', { recipientId: nora.memberId });

  expect(await notifier.listShown()).toMatchObject([{ path: `/chat/${idris.memberId}` }]);
});

test('ignores the kinds that are disabled', async () => {
  const notifier = startTestNotifier(nora, { isEnabled: { chat: false, updates: false } });

  await sendText(idris, 'Hello');
  await writeAndShare(idris, { topic: 'Succession' });

  expect(await notifier.listShown()).toEqual([]);
});

test('ignores the history of a first sync, on a device whose clock is ten minutes slow', async () => {
  await createHistory();
  const platform = { ...createTestPlatform(server), clock: { now: () => server.clock.now() - 10 * MINUTE_MS } };
  const client = await openTestClient(server, platform);
  await client.signInWithPassword(nora);

  const notifier = startTestNotifier({ platform, sync: getSyncClient(client) });

  expect(await notifier.listShown()).toEqual([]);
});

test('ignores the history of a rebuild', async () => {
  await createHistory();
  const notifier = startTestNotifier(nora);

  const changes = [updateRow(members, nora.memberId, { syncGeneration: 99 })];
  await server.context.engine.commit(nora.sync.forumId, () => ({ changes }));
  await expect.poll(async () => (await nora.sync.getRow(members, nora.memberId))?.syncGeneration).toBe(99);

  expect(await notifier.listShown()).toEqual([]);
});

test('dismisses a thread’s notification once the thread is read', async () => {
  const notifier = startTestNotifier(nora);
  const messageId = await sendText(idris, 'Hello');
  const [notification] = await notifier.listShown();

  const { sequence } = await nora.sync.getRow(messages, messageId);
  await executeAndSync(nora, markThreadRead, { peerId: null, lastReadSequence: sequence });

  expect(await notifier.listDismissedIds()).toEqual([notification.id]);
});

test('moves the reminders with their meeting', async () => {
  const { id } = await createMeeting(idris, 7);
  const notifier = startTestNotifier(nora);

  const movedMeeting = { ...buildMeeting(idris, 9), id };
  await executeAndSync(idris, editMeeting, movedMeeting);

  const startTime = Date.parse(movedMeeting.startsAt);
  expect(await notifier.listReminderTimes()).toEqual([startTime - DAY_MS, startTime - HOUR_MS]);
});

test('removes the reminders of a cancelled meeting', async () => {
  const { id } = await createMeeting(idris);
  const notifier = startTestNotifier(nora);
  expect(await notifier.listReminderTimes()).toHaveLength(2);

  await executeAndSync(idris, cancelMeeting, { id });

  expect(await notifier.listReminderTimes()).toEqual([]);
});

test('removes the reminders of a meeting that the member declines', async () => {
  const { id, startsAt } = await createMeeting(idris);
  const notifier = startTestNotifier(nora);

  await executeAndSync(nora, sendRsvp, { meetingId: id, startsAt, isAttending: false });

  expect(await notifier.listReminderTimes()).toEqual([]);
});

test('removes today’s reminder after a check-in', async () => {
  const notifier = startTestNotifier(nora, { isEnabled: { checkIn: true } });
  const [todayTime] = await notifier.listReminderTimes();

  await saveCheckIn(nora.sync, { date: getPlainDate(todayTime, 'UTC'), scores: mapDimensions(() => 7), note: '' });

  const [nextTime] = await notifier.listReminderTimes();
  expect(nextTime).toBe(todayTime + DAY_MS);
});
