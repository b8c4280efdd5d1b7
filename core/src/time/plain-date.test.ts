import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addDays, countDaysBetween, getPlainDate, getPlainTime } from './plain-date';

test.each([
  ['2027-02-01T01:30:00Z', 'America/Los_Angeles', '2027-01-31', '17:30'],
  ['2027-03-28T22:30:00Z', 'Europe/Berlin', '2027-03-29', '00:30'],
])('%s in %s is %s at %s', (instant, timeZone, date, time) => {
  expect([getPlainDate(instant, timeZone), getPlainTime(instant, timeZone)]).toEqual([date, time]);
});

test('the hour 24 of Hermes on Android is read as 00', () => {
  const formatGetter = vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => '24:30');
  onTestFinished(() => formatGetter.mockRestore());

  expect(getPlainTime('2027-03-29T00:30:00Z', 'UTC')).toBe('00:30');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-29', addDays('2027-03-29', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
