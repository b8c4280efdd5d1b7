import type { Member } from '../../sync/system-tables';

type NamedMember = Pick<Member, 'id' | 'active' | 'displayName' | 'leftAt'>;

const FORMER_MEMBER = 'Former member';

/**
 * Returns a member's display name, or "Former member (left March 2027)". Members who left in the same month are
 * numbered in order of leaving: "Former member 2 (left March 2027)". Pass the forum's `timeZone`, so that everyone
 * sees the same month.
 */
export function getMemberName(allMembers: readonly NamedMember[], memberId: string, timeZone: string): string {
  const member = allMembers.find(({ id }) => id === memberId);
  if (member?.active && member.displayName !== null) return member.displayName;
  if (!member?.leftAt) return FORMER_MEMBER;

  const monthFormat = new Intl.DateTimeFormat('en-US', { month: 'long', year: 'numeric', timeZone });
  const month = monthFormat.format(Date.parse(member.leftAt));
  const departures = allMembers
    .flatMap(({ id, active, leftAt }) => (active || leftAt === null ? [] : [{ id, time: Date.parse(leftAt) }]))
    .filter(({ time }) => monthFormat.format(time) === month)
    .sort((first, second) => first.time - second.time);
  const suffix = departures.length > 1 ? ` ${departures.findIndex(({ id }) => id === memberId) + 1}` : '';
  return `${FORMER_MEMBER}${suffix} (left ${month})`;
}

export function getFirstName(name: string): string {
  return name.replace(/\s.*/, '');
}

/** Returns "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
