import { expect, test } from 'vitest';
import { findNextMeeting, getEffectiveStatus } from './schedule';

const JANUARY = { id: 'january', startsAt: '2027-01-14T14:00:00.000Z', endsAt: '2027-01-14T18:00:00.000Z' };
const FEBRUARY = { id: 'february', startsAt: '2027-02-11T14:00:00.000Z', endsAt: '2027-02-11T18:00:00.000Z' };

function findNextId(januaryStatus, now) {
  const meetings = [
    { ...JANUARY, status: januaryStatus },
    { ...FEBRUARY, status: 'scheduled' },
  ];
  return findNextMeeting(meetings, now).id;
}

test('a meeting in progress stays next while it overruns', () => {
  expect(findNextId('in_progress', '2027-01-14T19:00:00.000Z')).toBe('january');
});

test('a meeting that nobody ended is past twelve hours after its scheduled end', () => {
  expect(findNextId('in_progress', '2027-01-15T06:00:00.000Z')).toBe('february');
});

test('a meeting that ended early is past', () => {
  expect(findNextId('ended', '2027-01-14T17:00:00.000Z')).toBe('february');
});

test('a meeting that was held without meeting mode ends twelve hours after its scheduled end', () => {
  expect(getEffectiveStatus({ ...JANUARY, status: 'scheduled' }, '2027-01-15T06:00:00.000Z')).toBe('ended');
});
