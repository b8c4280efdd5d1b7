import { normalizeName } from '../../meetings/minutes/mentions';
import type { Party } from '../parties';

/** Returns a person's name without the suffix that Splitwise gives to someone who left the group. */
export function stripRemovedSuffix(name: string): string {
  return name.replace(/\s\(removed\)$/i, '').trim();
}

/** Returns `name` in a form that ignores case, accents, spacing and the "(removed)" suffix. */
export function normalizePersonName(name: string): string {
  return normalizeName(stripRemovedSuffix(name));
}

/** Whether one name abbreviates the other, as "ann" and "ann a." do "ann archer". */
function isAbbreviation(name: string, otherName: string): boolean {
  const [shorter, longer] = name.length < otherName.length ? [name, otherName] : [otherName, name];
  return longer.startsWith(/ .\.?$/.test(shorter) ? shorter.replace(/\.$/, '') : `${shorter} `);
}

function findMatchingPartyId(person: string, parties: readonly Party[]): string | undefined {
  const name = normalizePersonName(person);
  const exactMatches = parties.filter((party) => normalizePersonName(party.name) === name);
  const looseMatches = parties.filter((party) => isAbbreviation(normalizePersonName(party.name), name));
  const matches = exactMatches.length > 0 ? exactMatches : looseMatches;
  return matches.length === 1 ? matches[0]?.id : undefined;
}

/** Returns a party id for each of `people` whose name fits exactly one party that fits nobody else. */
export function suggestPartyIds(people: readonly string[], parties: readonly Party[]): (string | undefined)[] {
  const candidates = parties.filter(({ type }) => type === 'member' || type === 'guest');
  const partyIds = people.map((person) => findMatchingPartyId(person, candidates));
  return partyIds.map((id) => (partyIds.indexOf(id) === partyIds.lastIndexOf(id) ? id : undefined));
}
