import { expect, test } from 'vitest';
import { groupMarksByYear, tallyAttendance } from './tally';

const MEETING = { id: 'meeting', startsAt: '2028-01-01T02:00:00.000Z', timeZone: 'America/Denver', status: 'ended' };
const buildMark = (memberId, status) => ({ meetingId: MEETING.id, memberId, status });

test('a meeting counts for the year in its own time zone', () => {
  expect([...groupMarksByYear([buildMark('a', 'late')], [MEETING]).keys()]).toEqual(['2027']);
});

test('a cancelled meeting does not count', () => {
  expect(groupMarksByYear([buildMark('a', 'late')], [{ ...MEETING, status: 'cancelled' }]).size).toBe(0);
});

test('a tally counts the marks of one member by status', () => {
  const marks = [
    buildMark('a', 'present'),
    buildMark('a', 'present'),
    buildMark('a', 'late'),
    buildMark('b', 'absent'),
  ];
  expect(tallyAttendance(marks, 'a')).toEqual({ present: 2, late: 1, absent: 0 });
});
