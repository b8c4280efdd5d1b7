import { expect, test } from 'vitest';
import { buildTimetable } from './timetable';

const MEETING = { startsAt: '2027-01-14T14:00:00.000Z', endsAt: '2027-01-14T15:00:00.000Z' };
const ITEMS = [
  { position: 7, durationMinutes: 50 },
  { position: 2, durationMinutes: 15 },
];

test('each item starts when the one before it ends', () => {
  expect(buildTimetable(MEETING, ITEMS).slots).toEqual([
    { item: ITEMS[1], startsAt: '2027-01-14T14:00:00.000Z' },
    { item: ITEMS[0], startsAt: '2027-01-14T14:15:00.000Z' },
  ]);
});

test('an agenda longer than its meeting has negative remaining minutes', () => {
  expect(buildTimetable(MEETING, ITEMS)).toMatchObject({ plannedMinutes: 65, remainingMinutes: -5 });
});
