import { expect, test } from 'vitest';
import type { ScheduleEntry } from '../schedule';
import { getTreasurerId } from './treasurer';

function createMeeting(month: string, status: ScheduleEntry['status'] = 'scheduled'): ScheduleEntry {
  return { id: month, startsAt: `2027-${month}-10T14:00:00.000Z`, endsAt: `2027-${month}-10T18:00:00.000Z`, status };
}

const INPUT = {
  members: ['A', 'B', 'C', 'D'].map((id) => ({ id, active: true })),
  meetings: [createMeeting('03'), createMeeting('01'), createMeeting('02')],
  assignments: [
    { meetingId: '01', role: 'treasurer', memberId: 'A' },
    { meetingId: '02', role: 'scribe', memberId: 'D' },
    { meetingId: '02', role: 'treasurer', memberId: 'B' },
    { meetingId: '03', role: 'treasurer', memberId: 'C' },
  ],
  settings: [],
  now: '2027-02-20T00:00:00.000Z',
} as const;

test('the pinned member is the Treasurer', () => {
  const settings = [{ role: 'treasurer', isEnabled: true, pinnedMemberId: 'D' }] as const;
  expect(getTreasurerId({ ...INPUT, settings })).toBe('D');
});

test('without a pin, it is the holder at the latest meeting that has started', () => {
  expect(getTreasurerId(INPUT)).toBe('B');
});

test('before any meeting has started, it is the holder at the next one', () => {
  expect(getTreasurerId({ ...INPUT, now: '2026-12-01T00:00:00.000Z' })).toBe('A');
});

test('a cancelled meeting does not count', () => {
  expect(getTreasurerId({ ...INPUT, meetings: [createMeeting('01'), createMeeting('02', 'cancelled')] })).toBe('A');
});

test('a former member is succeeded by the holder at the next meeting', () => {
  const members = INPUT.members.map(({ id }) => ({ id, active: id !== 'B' }));
  expect(getTreasurerId({ ...INPUT, members })).toBe('C');
});

test('there is no Treasurer while the role is disabled', () => {
  const settings = [{ role: 'treasurer', isEnabled: false, pinnedMemberId: null }] as const;
  expect(getTreasurerId({ ...INPUT, settings })).toBeNull();
});
