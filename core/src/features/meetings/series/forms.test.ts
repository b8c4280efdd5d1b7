import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../../time/plain-date';
import { toLocalTimes } from '../local-times';
import { buildSeriesMeetings, listSeriesTimes, seriesFormSchema } from './forms';
import { describeRecurrence, RECURRENCES } from './recurrence';

const SERIES = {
  startDate: '2027-03-09',
  startTime: '18:00',
  endTime: '21:00',
  timeZone: 'America/New_York',
  recurrence: 'monthly',
  count: 3,
  skippedDates: [],
  location: '',
  isInCalendar: false,
  isTitleInCalendar: false,
};

const buildMeetings = (values) => buildSeriesMeetings({ ...SERIES, ...values }, () => 'id');
const listDates = (values) => listSeriesTimes({ ...SERIES, ...values }).map(({ startDate }) => startDate);
const getFirstError = (values) => seriesFormSchema.safeParse({ ...SERIES, ...values }).error?.issues[0].message;

test('second Tuesdays at 18:00 in New York follow the clock change', () => {
  const starts = buildMeetings({ count: 2 }).map(({ startsAt }) => startsAt);
  expect(starts).toEqual(['2027-03-09T23:00:00.000Z', '2027-04-13T22:00:00.000Z']);
});

test.each([
  ['monthly', '2027-02-23', ['2027-02-23', '2027-03-23', '2027-04-27']],
  ['monthly_last', '2027-02-23', ['2027-02-23', '2027-03-30', '2027-04-27']],
  ['monthly', '2027-06-29', ['2027-06-29', '2027-07-27', '2027-08-31']],
  ['every_two_weeks', '2027-12-21', ['2027-12-21', '2028-01-04', '2028-01-18']],
])('%s from %s', (recurrence, startDate, expectedDates) => {
  expect(listDates({ recurrence, startDate })).toEqual(expectedDates);
});

test('a skipped date creates no meeting', () => {
  expect(listDates({ skippedDates: ['2027-04-13'] })).toEqual(['2027-03-09', '2027-05-11']);
});

test('a monthly recurrence is described by its weekday', () => {
  expect(describeRecurrence('monthly', '2027-03-09')).toBe('Second Tuesday of each month');
});

test('a time that the clocks skip on a later date is refused with that date', () => {
  expect(getFirstError({ startDate: '2027-02-14', startTime: '02:30' })).toBe('The clocks skip this time on Mar 14.');
});

test('skipping every date is refused', () => {
  expect(getFirstError({ skippedDates: listDates({}) })).toBe('Keep at least one date.');
});

test('every meeting of a series has the weekday and local time of the first', () => {
  const getWeekday = (date) => new Date(date).getUTCDay();
  const seriesArbitrary = fc.record({
    startDate: fc.nat(3650).map((dayOffset) => addDays('2027-01-01', dayOffset)),
    recurrence: fc.constantFrom(...RECURRENCES),
    timeZone: fc.constantFrom('America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe', 'Asia/Kolkata'),
  });
  const property = fc.property(seriesArbitrary, (series) => {
    for (const { startDate, startTime } of buildMeetings({ ...series, count: 12 }).map(toLocalTimes)) {
      expect([getWeekday(startDate), startTime]).toEqual([getWeekday(series.startDate), '18:00']);
    }
  });
  fc.assert(property, { seed: 9, numRuns: 50 });
});
