import { expect, it } from 'vitest';
import { getMemberName } from './member-name';

const members = [
  { id: 'ann', active: true, displayName: 'Ann Archer', leftAt: null },
  { id: 'ben', active: false, displayName: null, leftAt: '2027-03-20T12:00:00.000Z' },
  { id: 'cy', active: false, displayName: null, leftAt: '2027-03-10T12:00:00.000Z' },
  { id: 'di', active: false, displayName: null, leftAt: '2027-06-01T02:00:00.000Z' },
];

it('returns the display name of an active member', () => {
  expect(getMemberName(members, 'ann', 'UTC')).toBe('Ann Archer');
});

it("names a former member by the month of leaving in the forum's time zone", () => {
  expect(getMemberName(members, 'di', 'America/Denver')).toBe('Former member (left May 2027)');
});

it('numbers members who left in the same month, in order of leaving', () => {
  expect(getMemberName(members, 'cy', 'UTC')).toBe('Former member 1 (left March 2027)');
  expect(getMemberName(members, 'ben', 'UTC')).toBe('Former member 2 (left March 2027)');
});

it('treats an unknown id as a former member', () => {
  expect(getMemberName(members, 'unknown', 'UTC')).toBe('Former member');
});
