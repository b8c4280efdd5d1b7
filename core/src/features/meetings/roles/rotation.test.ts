import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rotateRoles, type RotationInput, type RotationMeeting, type RotationMember } from './rotation';
import { ROLES } from './tables';

const MEMBER_IDS = 'ABCDEFGHIJKLMNOPQRST'.split('');
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 80 };
const memberCounts = fc.integer({ min: 2, max: 20 });
const meetingCounts = fc.integer({ min: 1, max: 120 });

const getInstant = (monthIndex: number) => new Date(Date.UTC(2027, monthIndex, 1)).toISOString();

function createMembers(count: number, overrides: Record<string, Partial<RotationMember>> = {}) {
  return MEMBER_IDS.slice(0, count).map((id) => ({ id, isExempt: false, enteredAt: getInstant(-1), ...overrides[id] }));
}

function createMeetings(count: number, overrides: Record<number, Partial<RotationMeeting>> = {}) {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    startsAt: getInstant(index),
    isFinal: false,
    fixedHolders: {},
    ...overrides[index],
  }));
}

/** Returns one string per meeting: the holders' ids in role order, with `-` for an unassigned role. */
function listLineups(input: Omit<RotationInput, 'settings'> & Partial<RotationInput>) {
  const holdersByMeetingId = rotateRoles({ settings: [], ...input });
  return [...holdersByMeetingId.values()].map((holders) => ROLES.map((role) => holders[role] ?? '-').join(''));
}

/** Returns the difference between the most and the fewest occurrences of any member in `holderIds`. */
function getCountSpread(holderIds: readonly string[], members: readonly RotationMember[]) {
  const counts = members.map(({ id }) => holderIds.filter((holderId) => holderId === id).length);
  return Math.max(...counts) - Math.min(...counts);
}

describe('fairness', () => {
  test('five members take each role once in five meetings', () => {
    const lineups = listLineups({ members: createMembers(5), meetings: createMeetings(5) });
    expect(lineups).toEqual(['ABCD', 'EABC', 'DEAB', 'CDEA', 'BCDE']);
  });

  test('2 to 20 members stay within one turn of each other in every role', () => {
    const property = fc.property(memberCounts, meetingCounts, (memberCount, meetingCount) => {
      const members = createMembers(memberCount);
      const lineups = listLineups({ members, meetings: createMeetings(meetingCount) });
      for (const roleIndex of ROLES.keys()) {
        const holderIds = lineups.map((lineup) => lineup.charAt(roleIndex));
        expect(getCountSpread(holderIds, members)).toBeLessThanOrEqual(1);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('nobody takes another role at a meeting until everyone has as many', () => {
    const property = fc.property(memberCounts, meetingCounts, (memberCount, meetingCount) => {
      const members = createMembers(memberCount);
      for (const lineup of listLineups({ members, meetings: createMeetings(meetingCount) })) {
        expect(lineup).not.toContain('-');
        expect(getCountSpread(lineup.split(''), members)).toBeLessThanOrEqual(1);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a newcomer takes a fair share of each role, with no backlog of turns', () => {
    const history = [
      ...rotateRoles({ members: createMembers(4), meetings: createMeetings(20), settings: [] }).values(),
    ];
    const finalMeetings = history.map((fixedHolders) => ({ isFinal: true, fixedHolders }));
    const members = createMembers(5, { E: { enteredAt: getInstant(20) } });

    const lineups = listLineups({ members, meetings: createMeetings(25, finalMeetings) }).slice(20);

    expect(lineups.filter((lineup) => lineup.startsWith('E'))).toHaveLength(1);
  });
});

describe('fixed holders', () => {
  test('a final meeting keeps its holders, even former members', () => {
    const meetings = createMeetings(1, { 0: { isFinal: true, fixedHolders: { scribe: 'Z' } } });
    expect(listLineups({ members: createMembers(4), meetings })).toEqual(['--Z-']);
  });

  test('a manual holder gets no second role', () => {
    const meetings = createMeetings(1, { 0: { fixedHolders: { treasurer: 'A' } } });
    expect(listLineups({ members: createMembers(5), meetings })).toEqual(['BCDA']);
  });

  test('the manual role of a former member returns to the rotation', () => {
    const meetings = createMeetings(1, { 0: { fixedHolders: { scribe: 'Z' } } });
    expect(listLineups({ members: createMembers(4), meetings })).toEqual(['ABCD']);
  });
});

describe('settings and availability', () => {
  const PINNED_TREASURER = { role: 'treasurer', isEnabled: true, pinnedMemberId: 'A' } as const;

  test('a disabled role is not assigned', () => {
    const settings = [{ role: 'timekeeper', isEnabled: false, pinnedMemberId: null }] as const;
    expect(listLineups({ members: createMembers(4), meetings: createMeetings(1), settings })).toEqual(['A-BC']);
  });

  test('a pinned member holds that role and no other', () => {
    const input = { members: createMembers(4), meetings: createMeetings(3), settings: [PINNED_TREASURER] };
    expect(listLineups(input).map((lineup) => lineup.indexOf('A'))).toEqual([3, 3, 3]);
  });

  test('an exempt member holds no role', () => {
    const members = createMembers(5, { B: { isExempt: true } });
    expect(listLineups({ members, meetings: createMeetings(5) }).join('')).not.toContain('B');
  });

  test('an unavailable member is replaced for that meeting only', () => {
    const meetings = createMeetings(2, { 0: { unavailableMemberIds: ['A'] } });
    const lineups = listLineups({ members: createMembers(5), meetings, settings: [PINNED_TREASURER] });
    expect(lineups.map((lineup) => lineup.indexOf('A'))).toEqual([-1, 3]);
  });

  test('roles stay unassigned when nobody is available', () => {
    const meetings = createMeetings(1, { 0: { unavailableMemberIds: ['A', 'B'] } });
    expect(listLineups({ members: createMembers(2), meetings })).toEqual(['----']);
  });
});
