import { expect, test } from 'vitest';
import { findDueDate } from './due-date';

const THURSDAY = '2027-01-14';

test.each([
  ['send deck by 12 February', '2027-02-12'],
  ['send deck, due Feb 12th', '2027-02-12'],
  ['send deck by 2027-03-04', '2027-03-04'],
  ['send deck before Monday', '2027-01-18'],
  ['send deck by tomorrow', '2027-01-15'],
  ['send deck by 5 January', '2028-01-05'],
])('%j is due on %s', (text, expectedDate) => {
  expect(findDueDate(text, THURSDAY)).toBe(expectedDate);
});

test.each(['send deck', 'send the notes of 12 February', 'send deck by 3/4', 'name a successor by June'])(
  '%j names no certain due date',
  (text) => {
    expect(findDueDate(text, THURSDAY)).toBeNull();
  },
);
