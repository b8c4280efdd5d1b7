import { sendRsvp } from '@forum/core/features/attendance/commands';
import { meetingRsvps } from '@forum/core/features/attendance/tables';
import { cancelMeeting } from '@forum/core/features/meetings/commands';
import { meetings } from '@forum/core/features/meetings/tables';
import {
  answerPoll,
  moveMeetingFromPoll,
  scheduleMeetingFromPoll,
  withdrawPoll,
} from '@forum/core/features/polls/commands';
import { datePolls } from '@forum/core/features/polls/tables';
import { expect, test } from 'vitest';
import { createForum, setNetworkMode } from '../meetings/support/forum-fixture';
import { createMeeting, getLineup, syncMembers } from '../meetings/support/meeting-builders';
import { startPoll } from './support/poll-builders';

async function chooseOption({ sync }, { id: pollId, title, location }, optionIndex) {
  const meeting = { id: sync.generateId(), title, location };
  await sync.execute(scheduleMeetingFromPoll, { pollId, optionIndex, meeting });
  return meeting.id;
}

test('the chosen option creates a meeting', async () => {
  const [a, b] = await createForum();
  const poll = await startPoll(b, { title: 'Retreat' });
  await chooseOption(b, poll, 1);
  await syncMembers(a, b);
  expect(await a.sync.listRows(meetings)).toMatchObject([{ title: 'Retreat', ...poll.options[1] }]);
});

test('a member who answered no to the chosen option gets no role', async () => {
  const [a] = await createForum();
  const poll = await startPoll(a);
  await a.sync.execute(answerPoll, { pollId: poll.id, optionIndex: 0, answer: 'no' });
  expect(await getLineup(a, await chooseOption(a, poll, 0))).toMatch(/^[BCD]{4}$/);
});

test('the chosen option moves the meeting and increments its revision', async () => {
  const [a] = await createForum();
  const { id } = await createMeeting(a);
  const poll = await startPoll(a, { meetingId: id });
  await a.sync.execute(moveMeetingFromPoll, { pollId: poll.id, optionIndex: 0 });
  await syncMembers(a);
  expect(await a.sync.listRows(meetings)).toMatchObject([{ id, revision: 1, ...poll.options[0] }]);
});

test('after a move, a vote replaces the RSVP for the previous date', async () => {
  const [a, b] = await createForum();
  const { id: meetingId, startsAt } = await createMeeting(a);
  await a.sync.execute(sendRsvp, { meetingId, startsAt, isAttending: false });
  const { id: pollId } = await startPoll(a, { meetingId });
  await a.sync.execute(answerPoll, { pollId, optionIndex: 0, answer: 'if_need_be' });
  await a.sync.execute(moveMeetingFromPoll, { pollId, optionIndex: 0 });
  await syncMembers(a, b);
  expect(await b.sync.listRows(meetingRsvps)).toMatchObject([{ memberId: a.memberId, isAttending: true }]);
});

test('starting a poll gives no right to move the meeting of another member', async () => {
  const [a, b] = await createForum();
  const { id: meetingId } = await createMeeting(a);
  await syncMembers(b);
  const { id: pollId } = await startPoll(b, { meetingId });
  await expect(b.sync.execute(moveMeetingFromPoll, { pollId, optionIndex: 0 })).rejects.toThrow('can move it');
});

test('two members who decide the same poll create one meeting', async () => {
  const [a, b] = await createForum();
  const poll = await startPoll(b);
  await syncMembers(a);
  setNetworkMode(b, 'offline');
  await chooseOption(b, poll, 0);
  await chooseOption(a, poll, 1);
  await syncMembers(a);
  setNetworkMode(b, 'online');
  await syncMembers(a, b);
  expect(await b.sync.listRows(meetings)).toMatchObject([poll.options[1]]);
});

test('a withdrawn poll accepts no answer', async () => {
  const [a] = await createForum();
  const { id } = await startPoll(a);
  await a.sync.execute(withdrawPoll, { id });
  await expect(a.sync.execute(answerPoll, { pollId: id, optionIndex: 0, answer: 'yes' })).rejects.toThrow('has closed');
});

test('cancelling a meeting withdraws its poll', async () => {
  const [a] = await createForum();
  const { id } = await createMeeting(a);
  await startPoll(a, { meetingId: id });
  await a.sync.execute(cancelMeeting, { id });
  await syncMembers(a);
  expect(await a.sync.listRows(datePolls)).toMatchObject([{ status: 'withdrawn' }]);
});
