import { expect, test } from 'vitest';
import type { ScheduleEntry } from '../schedule';
import { isOverdue, listCarriedItems, sortByDueDate } from './follow-up';

function createMeeting(month: string, status: ScheduleEntry['status']): ScheduleEntry {
  return { id: month, startsAt: `2027-${month}-10T14:00:00.000Z`, endsAt: `2027-${month}-10T18:00:00.000Z`, status };
}

const MEETINGS = [
  createMeeting('01', 'minutes_locked'),
  createMeeting('02', 'cancelled'),
  createMeeting('03', 'scheduled'),
  createMeeting('04', 'scheduled'),
];
const OPEN_ITEM = { dueDate: null, doneAt: null };

test('an open item is carried only to the next meeting that is not cancelled', () => {
  const itemCounts = MEETINGS.map(
    ({ id }) => listCarriedItems([OPEN_ITEM], MEETINGS, id, '2027-01-20T00:00:00.000Z').length,
  );
  expect(itemCounts).toEqual([0, 0, 1, 0]);
});

test('a completed item is carried only if it was completed during the meeting', () => {
  const doneBefore = { dueDate: null, doneAt: '2027-03-01T00:00:00.000Z' };
  const doneDuring = { dueDate: null, doneAt: '2027-03-10T14:30:00.000Z' };
  expect(listCarriedItems([doneBefore, doneDuring], MEETINGS, '03', '2027-03-10T15:00:00.000Z')).toEqual([doneDuring]);
});

test('an item completed a moment ago stays carried before the meeting', () => {
  const item = { dueDate: null, doneAt: '2027-03-01T09:00:00.000Z' };
  expect(listCarriedItems([item], MEETINGS, '03', '2027-03-01T09:01:00.000Z')).toEqual([item]);
});

test('an item is overdue from the day after its due date', () => {
  const item = { dueDate: '2027-02-12', doneAt: null };
  expect([isOverdue(item, '2027-02-12'), isOverdue(item, '2027-02-13')]).toEqual([false, true]);
});

test('items without a due date sort last', () => {
  const items = [null, '2027-03-01', '2027-02-12'].map((dueDate) => ({ dueDate, doneAt: null }));
  expect(sortByDueDate(items).map(({ dueDate }) => dueDate)).toEqual(['2027-02-12', '2027-03-01', null]);
});
