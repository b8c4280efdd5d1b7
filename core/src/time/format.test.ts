import { afterEach, expect, test, vi } from 'vitest';
import { formatDate, formatDuration, formatPlainTime, formatRelativeDate, formatTimeRange } from './format';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Denver', 'Pacific/Auckland'])('a plain date does not shift on a device in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(formatDate('2027-03-01')).toBe('Mar 1, 2027');
});

test.each([
  ['2027-01-01', 'Today'],
  ['2027-01-02', 'Tomorrow'],
  ['2026-12-31', 'Yesterday'],
  ['2027-02-12', 'Feb 12'],
  ['2026-02-12', 'Feb 12, 2026'],
])('on 2027-01-01, %s reads "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-01')).toBe(expected);
});

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['23:59', '11:59 pm'],
])('the time %s reads "%s"', (time, expected) => {
  expect(formatPlainTime(time)).toBe(expected);
});

test.each([
  ['2027-01-14T19:00:00Z', '2027-01-14T22:00:00Z', '2:00–5:00 pm'],
  ['2027-01-14T14:00:00Z', '2027-01-14T18:00:00Z', '9:00 am–1:00 pm'],
  ['2027-01-14T14:00:00Z', '2027-01-16T18:00:00Z', '9:00 am – Jan 16, 1:00 pm'],
])('the range %s to %s reads "%s" in New York', (start, end, expected) => {
  expect(formatTimeRange(start, end, 'America/New_York')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [180, '3 h'],
  [195, '3 h 15 min'],
])('%i minutes read "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
