import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths, listUpdateMonths } from './months';

test('addMonths agrees with Date.UTC', () => {
  const property = fc.property(fc.integer({ min: -300, max: 300 }), (monthCount) => {
    expect(addMonths('2027-01', monthCount)).toBe(new Date(Date.UTC(2027, monthCount)).toISOString().slice(0, 7));
  });
  fc.assert(property, { seed: 4 });
});

test('the months run from next month back to the month before creation', () => {
  expect(listUpdateMonths('2026-12-31', '2027-01-08')).toEqual(['2027-02', '2027-01', '2026-12', '2026-11']);
});

test('the current month is listed when the device clock is behind the creation date', () => {
  expect(listUpdateMonths('2027-06-01', '2027-01-08')).toContain('2027-01');
});
