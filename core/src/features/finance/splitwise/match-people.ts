import * as z from '../../../zod';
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

/** One value per person in the file: a party id, `null` for a new guest, or `''` while undecided. */
export const importFormSchema = z.object({
  partyIds: z.array(z.string().min(1, 'Choose who this is.').nullable()).superRefine((partyIds, context) => {
    partyIds.forEach((partyId, index) => {
      if (!partyId || partyIds.indexOf(partyId) === index) return;
      context.addIssue({ code: 'custom', path: [index], message: 'Someone above is already matched to this member.' });
    });
  }),
});

/** Matches each person whose name fits exactly one party that fits nobody else. Others who left become guests. */
export function suggestMatches(people: readonly string[], parties: readonly Party[]): (string | null)[] {
  const partyIds = people.map((person) => findMatchingPartyId(person, parties));
  return people.map((person, index) => {
    const partyId = partyIds[index];
    if (partyId !== undefined && partyIds.indexOf(partyId) === partyIds.lastIndexOf(partyId)) return partyId;
    return stripRemovedSuffix(person) === person ? '' : null;
  });
}
