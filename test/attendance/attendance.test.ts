import { markAttendance, sendRsvp } from '@forum/core/features/attendance/commands';
import { attendanceMarks, meetingRsvps } from '@forum/core/features/attendance/tables';
import { editMeeting } from '@forum/core/features/meetings/commands';
import { swapRole } from '@forum/core/features/meetings/roles/commands';
import { addMinutes } from '@forum/core/features/meetings/schedule';
import { expect, test } from 'vitest';
import { server } from '../meetings/support/forum-fixture';
import { buildMeeting, createMeeting, getLineup, syncMembers } from '../meetings/support/meeting-builders';
import { createTestForum } from '../support/forum';

/** The meeting's lineup is ABCD, so C is its scribe and E has no role. */
async function createForumWithMeeting(dayOffset = 7) {
  const [a, b, c, d, e] = await createTestForum(server, ['A', 'B', 'C', 'D', 'E']);
  const meeting = await createMeeting(a, dayOffset);
  await syncMembers(b, c, d, e);
  const answerRsvp = async (member, isAttending) => {
    await member.sync.execute(sendRsvp, { meetingId: meeting.id, startsAt: meeting.startsAt, isAttending });
    await syncMembers(member, a);
  };
  const markMember = (actor, { memberId }, status) =>
    actor.sync.execute(markAttendance, { meetingId: meeting.id, marks: [{ memberId, status }] });
  return { a, b, c, e, meeting, answerRsvp, markMember };
}

test('declining hands the role to the next fairest member and changes no other role', async () => {
  const { a, b, meeting, answerRsvp } = await createForumWithMeeting();
  await answerRsvp(b, false);
  expect(await getLineup(a, meeting.id)).toBe('AECD');
});

test('accepting after declining returns the role', async () => {
  const { a, b, meeting, answerRsvp } = await createForumWithMeeting();
  await answerRsvp(b, false);
  await answerRsvp(b, true);
  expect(await getLineup(a, meeting.id)).toBe('ABCD');
});

test('a role cannot be handed to a member who declined', async () => {
  const { a, e, meeting, answerRsvp } = await createForumWithMeeting();
  await answerRsvp(e, false);
  const swap = a.sync.execute(swapRole, { meetingId: meeting.id, role: 'scribe', memberId: e.memberId });
  await expect(swap).rejects.toThrow('cannot attend');
});

test('moving a meeting to another date deletes its RSVPs', async () => {
  const { a, b, meeting, answerRsvp } = await createForumWithMeeting();
  await answerRsvp(b, false);
  await a.sync.execute(editMeeting, { ...buildMeeting(a, 8), id: meeting.id });
  await syncMembers(a, b);
  expect(await b.sync.listRows(meetingRsvps)).toEqual([]);
});

test('moving a meeting within its date keeps its RSVPs', async () => {
  const { a, b, meeting, answerRsvp } = await createForumWithMeeting();
  await answerRsvp(b, false);
  await a.sync.execute(editMeeting, { ...meeting, startsAt: addMinutes(meeting.startsAt, 30) });
  await syncMembers(a, b);
  expect(await b.sync.listRows(meetingRsvps)).toHaveLength(1);
});

test('an RSVP for a previous date of the meeting is refused', async () => {
  const { a, meeting, answerRsvp } = await createForumWithMeeting();
  await a.sync.execute(editMeeting, { ...buildMeeting(a, 8), id: meeting.id });
  await expect(answerRsvp(a, true)).rejects.toThrow('has moved');
});

test('a second mark by the scribe replaces the first', async () => {
  const { c, e, markMember } = await createForumWithMeeting(-2);
  await markMember(c, e, 'absent');
  await markMember(c, e, 'late');
  await syncMembers(c, e);
  expect(await e.sync.listRows(attendanceMarks)).toMatchObject([{ memberId: e.memberId, status: 'late' }]);
});

test('a member without a role cannot mark attendance', async () => {
  const { e, markMember } = await createForumWithMeeting(-2);
  await expect(markMember(e, e, 'present')).rejects.toThrow('Only the scribe');
});

test('attendance cannot be marked before the meeting starts', async () => {
  const { c, e, markMember } = await createForumWithMeeting();
  await expect(markMember(c, e, 'present')).rejects.toThrow('once a meeting has started');
});

test('postponing a meeting clears its attendance marks', async () => {
  const { a, e, meeting, markMember } = await createForumWithMeeting(-2);
  await markMember(a, e, 'absent');
  await a.sync.execute(editMeeting, { ...buildMeeting(a, 7), id: meeting.id });
  await syncMembers(a);
  expect(await a.sync.listRows(attendanceMarks)).toEqual([]);
});

test('correcting the date of a past meeting keeps its attendance marks', async () => {
  const { a, e, meeting, markMember } = await createForumWithMeeting(-2);
  await markMember(a, e, 'absent');
  await a.sync.execute(editMeeting, { ...buildMeeting(a, -3), id: meeting.id });
  await syncMembers(a);
  expect(await a.sync.listRows(attendanceMarks)).toHaveLength(1);
});
