import { startMeeting } from '@forum/core/features/meeting-mode/commands';
import { getRemainingSeconds } from '@forum/core/features/meeting-mode/countdown';
import { pauseTimer, startTurn } from '@forum/core/features/meeting-mode/timer-commands';
import { editMeeting } from '@forum/core/features/meetings/commands';
import { meetings } from '@forum/core/features/meetings/tables';
import { HOUR_MS, MINUTE_MS } from '@forum/core/time/plain-date';
import { expect, test } from 'vitest';
import { createForum, setNetworkMode } from '../meetings/support/forum-fixture';
import { buildMeeting, createMeeting, lockWithAction, syncMembers } from '../meetings/support/meeting-builders';
import {
  buildTimerArgs,
  createCurrentMeeting,
  endMeetingNow,
  getServerInstant,
  getTimer,
  startMeetingNow,
  startTurnNow,
} from './support/timer-builders';

const TURN = { agendaItemId: null, speakerIds: [], speakerIndex: 0, durationSeconds: 600 };

/** A is the meeting's moderator, B its timekeeper and C its scribe. `getInstant` counts from a start one hour ago. */
async function createRunningMeeting() {
  const [a, b, c] = await createForum();
  const { id: meetingId } = await createCurrentMeeting(a);
  const startTime = Date.parse(getServerInstant(a, -HOUR_MS));
  const getInstant = (offsetMs) => new Date(startTime + offsetMs).toISOString();
  await a.sync.execute(startMeeting, { meetingId, issuedAt: getInstant(0), turn: TURN });
  await syncMembers(a, b, c);
  const pressNext = (member, turnIndex, offsetMs) =>
    member.sync.execute(startTurn, { meetingId, turnIndex, issuedAt: getInstant(offsetMs), turn: TURN });
  return { a, b, c, meetingId, getInstant, pressNext };
}

async function getStatus({ sync }, meetingId) {
  await sync.waitUntilSynced();
  return (await sync.getRow(meetings, meetingId)).status;
}

test('starting puts the meeting in progress for everyone', async () => {
  const { c, meetingId } = await createRunningMeeting();
  expect(await getStatus(c, meetingId)).toBe('in_progress');
});

test('the moderator of a meeting can start it without being the Moderator', async () => {
  const [a, b] = await createForum();
  await createMeeting(a, 7);
  const { id } = await createMeeting(a, 14);
  await syncMembers(b);
  await startMeetingNow(b, id);
  expect(await getStatus(b, id)).toBe('in_progress');
});

test('the timekeeper cannot start a meeting', async () => {
  const [, b] = await createForum();
  const { id } = await createCurrentMeeting(b);
  await expect(startMeetingNow(b, id)).rejects.toThrow('can start or end it');
});

test('the scribe cannot control the timer', async () => {
  const { c, meetingId } = await createRunningMeeting();
  await expect(startTurnNow(c, meetingId)).rejects.toThrow('can run the timer');
});

test('two members who press Next on the same turn advance it once', async () => {
  const { a, b, meetingId, pressNext } = await createRunningMeeting();
  await Promise.all([pressNext(a, 0, MINUTE_MS), pressNext(b, 0, MINUTE_MS)]);
  await syncMembers(a, b);
  expect((await getTimer(b, meetingId)).turnIndex).toBe(1);
});

test.each([
  { delayMs: 500, expectedTurnIndex: 1 },
  { delayMs: 5000, expectedTurnIndex: 2 },
])(
  'a press $delayMs ms after the synced press of another member leads to turn $expectedTurnIndex',
  async ({ delayMs, expectedTurnIndex }) => {
    const { a, b, meetingId, pressNext } = await createRunningMeeting();
    await pressNext(a, 0, MINUTE_MS);
    await syncMembers(a, b);
    await pressNext(b, 1, MINUTE_MS + delayMs);
    await syncMembers(a, b);
    expect((await getTimer(a, meetingId)).turnIndex).toBe(expectedTurnIndex);
  },
);

test('commands that sync late keep the times at which they were issued', async () => {
  const { a, b, meetingId, getInstant, pressNext } = await createRunningMeeting();
  setNetworkMode(b, 'offline');
  await pressNext(b, 0, MINUTE_MS);
  await b.sync.execute(pauseTimer, { meetingId, turnIndex: 1, issuedAt: getInstant(4 * MINUTE_MS) });
  setNetworkMode(b, 'online');
  await syncMembers(a, b);
  expect(getRemainingSeconds(await getTimer(a, meetingId), a.sync.getServerTime())).toBe(7 * 60);
});

test('timer commands that arrive after the minutes are locked are not refused', async () => {
  const { a, b, meetingId } = await createRunningMeeting();
  setNetworkMode(b, 'offline');
  await startTurnNow(b, meetingId);
  await b.sync.execute(pauseTimer, await buildTimerArgs(b, meetingId));
  await lockWithAction(a, meetingId, { text: 'book the room', ownerId: null });
  setNetworkMode(b, 'online');
  await syncMembers(b);
  expect(b.sync.status.getState().refusedCommands).toEqual([]);
});

test('returning to a completed item reopens it and completes the one that was left', async () => {
  const { a, meetingId } = await createRunningMeeting();
  const [firstId, secondId] = [a.sync.generateId(), a.sync.generateId()];
  for (const agendaItemId of [firstId, secondId, firstId]) await startTurnNow(a, meetingId, { agendaItemId });
  await syncMembers(a);
  expect((await getTimer(a, meetingId)).completedItemIds).toEqual([secondId]);
});

test('ending a meeting after its scheduled start marks it as ended', async () => {
  const { a, meetingId } = await createRunningMeeting();
  await endMeetingNow(a, meetingId);
  expect(await getStatus(a, meetingId)).toBe('ended');
});

test('ending a meeting before its scheduled start makes it scheduled again', async () => {
  const [a] = await createForum();
  const { id } = await createMeeting(a);
  await startMeetingNow(a, id);
  await endMeetingNow(a, id);
  expect(await getStatus(a, id)).toBe('scheduled');
});

test('moving an ended meeting into the future makes it scheduled again', async () => {
  const { a, meetingId } = await createRunningMeeting();
  await endMeetingNow(a, meetingId);
  await a.sync.execute(editMeeting, { ...buildMeeting(a), id: meetingId });
  expect(await getStatus(a, meetingId)).toBe('scheduled');
});

test('moving a meeting in progress to a later date makes it scheduled again', async () => {
  const { a, meetingId } = await createRunningMeeting();
  await a.sync.execute(editMeeting, { ...buildMeeting(a), id: meetingId });
  expect(await getStatus(a, meetingId)).toBe('scheduled');
});

test('editing the location of a meeting that began early keeps it in progress', async () => {
  const [a] = await createForum();
  const meeting = await createMeeting(a, 1);
  await startMeetingNow(a, meeting.id);
  await a.sync.execute(editMeeting, { ...meeting, location: 'The Boathouse' });
  expect(await getStatus(a, meeting.id)).toBe('in_progress');
});
