import { parseDateTime } from '@internationalized/date';
import { expect, test } from 'vitest';
import { addMonthsByWeekday, suggestLocalTimes, toInstant, toLocalTimes, toMeetingTimes } from './local-times';

const NEW_YORK = 'America/New_York';
const MARCH = { startDate: '2027-03-09', startTime: '18:00', endDate: null, endTime: '22:00', timeZone: NEW_YORK };
const RETREAT = { ...MARCH, startDate: '2027-03-13', endDate: '2027-03-15', endTime: '12:00' };

test('second Tuesdays at 18:00 in New York keep their local time across the clock change', () => {
  const dates = [0, 1].map((monthCount) => addMonthsByWeekday('2027-03-09', monthCount));
  expect(dates.map((date) => toInstant(date, '18:00', NEW_YORK))).toEqual([
    '2027-03-09T23:00:00.000Z',
    '2027-04-13T22:00:00.000Z',
  ]);
});

test.each([
  ['2027-03-14', NEW_YORK],
  ['2027-11-07', NEW_YORK],
  ['2027-03-28', 'Europe/Berlin'],
  ['2027-10-31', 'Europe/Berlin'],
  ['2027-04-03', 'America/Santiago'],
  ['2027-09-05', 'America/Santiago'],
  ['2027-04-04', 'Australia/Lord_Howe'],
  ['2027-10-03', 'Australia/Lord_Howe'],
  ['2027-01-01', 'Pacific/Kiritimati'],
  ['2027-12-31', 'Asia/Kathmandu'],
])('toInstant agrees with @internationalized/date throughout %s in %s', (date, timeZone) => {
  const dateTimes = Array.from({ length: 96 }, (_, index) => parseDateTime(date).add({ minutes: 15 * index }));

  expect(dateTimes.map((dateTime) => toInstant(date, dateTime.toString().slice(11, 16), timeZone))).toEqual(
    dateTimes.map((dateTime) => dateTime.toDate(timeZone).toISOString()),
  );
});

test('a fifth weekday is followed by the fourth of the next month', () => {
  expect(addMonthsByWeekday('2027-03-30', 1)).toBe('2027-04-27');
});

test.each([MARCH, RETREAT])('local times from $startDate survive a round trip', (localTimes) => {
  expect(toLocalTimes(toMeetingTimes(localTimes))).toEqual(localTimes);
});

test('the first meeting is suggested a week from today', () => {
  expect(suggestLocalTimes([], '2027-03-01', NEW_YORK)).toMatchObject({ startDate: '2027-03-08', timeZone: NEW_YORK });
});

test('a later meeting is suggested a month after the last one-day meeting', () => {
  const meetings = [MARCH, RETREAT].map((times) => ({
    ...toMeetingTimes(times),
    id: '',
    status: 'scheduled' as const,
  }));
  expect(suggestLocalTimes(meetings, '2027-03-01', NEW_YORK)).toEqual({ ...MARCH, startDate: '2027-04-13' });
});
