import { expect, test } from 'vitest';
import { buildPollOptions, createPollFormSchema } from './forms';

const OPTION = { startDate: '2027-03-12', startTime: '14:00', endTime: '18:00' };
const POLL = { title: 'Retreat', location: '', timeZone: 'America/New_York', dayCount: 1 };

test.each([
  [{}, 'startDate', 'This time is already in the poll.'],
  [{ startDate: '2026-03-12' }, 'startDate', 'This time has passed.'],
  [{ startDate: '' }, 'startDate', 'Choose a date.'],
  [{ endTime: '09:00' }, 'endTime', 'End after the start.'],
])('a second option with %j has an error at %s', (values, field, message) => {
  const poll = { ...POLL, options: [OPTION, { ...OPTION, ...values }] };
  const { error } = createPollFormSchema('2027-01-08T12:00:00.000Z').safeParse(poll);
  expect(error.issues[0]).toMatchObject({ path: ['options', 1, field], message });
});

test('an option of several days ends at its local time after a clock change', () => {
  expect(buildPollOptions({ ...POLL, dayCount: 3, options: [OPTION] })).toEqual([
    { startsAt: '2027-03-12T19:00:00.000Z', endsAt: '2027-03-14T22:00:00.000Z' },
  ]);
});

test('options are sorted by start', () => {
  const options = buildPollOptions({ ...POLL, options: [OPTION, { ...OPTION, startDate: '2027-03-05' }] });
  expect(options.map(({ startsAt }) => startsAt.slice(0, 10))).toEqual(['2027-03-05', '2027-03-12']);
});
