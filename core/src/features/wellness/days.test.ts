import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../time/plain-date';
import { isDayClosed, isDayOpen, listDates } from './days';

test('listDates returns dayCount distinct ascending dates that end with endDate', () => {
  fc.assert(
    fc.property(fc.nat(3650), fc.integer({ min: 1, max: 90 }), (dayOffset, dayCount) => {
      const endDate = addDays('2027-01-01', dayOffset);
      const dates = listDates(endDate, dayCount);

      expect(dates).toEqual([...new Set(dates)].sort());
      expect([dates.length, dates[0], dates.at(-1)]).toEqual([dayCount, addDays(endDate, 1 - dayCount), endDate]);
    }),
    { seed: 4 },
  );
});

test.each([
  ['UTC', '2027-01-14', '2027-01-17T00:00:00Z'],
  ['America/Los_Angeles', '2027-01-14', '2027-01-17T08:00:00Z'],
  ['Asia/Kathmandu', '2027-01-14', '2027-01-16T18:15:00Z'],
  // Daylight saving time starts within the 48 hours.
  ['Europe/Berlin', '2027-03-26', '2027-03-28T23:00:00Z'],
])('in %s, %s closes at %s', (timeZone, date, closesAt) => {
  expect(isDayClosed(date, Date.parse(closesAt) - 1, timeZone)).toBe(false);
  expect(isDayClosed(date, closesAt, timeZone)).toBe(true);
});

test('a day opens when it begins in the easternmost time zone', () => {
  expect(isDayOpen('2027-01-15', '2027-01-14T09:59:59Z', 'America/Chicago')).toBe(false);
  expect(isDayOpen('2027-01-15', '2027-01-14T10:00:00Z', 'America/Chicago')).toBe(true);
});
