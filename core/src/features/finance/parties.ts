import type { Member } from '../../sync/system-tables';
import { getFirstName, getMemberName } from '../forum/member-name';
import { KITTY_ID, type LedgerGuest } from './tables';

type PartyMember = Pick<Member, 'id' | 'active' | 'displayName' | 'joinedAt' | 'leftAt'>;

/** Anyone who can have a balance. */
export interface Party {
  id: string;
  type: 'member' | 'former-member' | 'guest' | 'kitty';
  name: string;
  /** A member's first name if no other party shares it, else `name`. */
  shortName: string;
}

function sortByJoining<Item extends Pick<Member, 'joinedAt'>>(allMembers: readonly Item[]): Item[] {
  return [...allMembers].sort((first, second) => Date.parse(first.joinedAt) - Date.parse(second.joinedAt));
}

/** Returns the party ids in the order that breaks ties: members by `joinedAt`, then guests, then the kitty. */
export function listPartyIds(
  allMembers: readonly Pick<Member, 'id' | 'joinedAt'>[],
  guests: readonly { id: string }[],
): string[] {
  return [...sortByJoining(allMembers), ...guests, { id: KITTY_ID }].map(({ id }) => id);
}

/** Returns the parties in the order of `listPartyIds`. `timeZone` is the forum's. */
export function listParties(
  allMembers: readonly PartyMember[],
  guests: readonly Pick<LedgerGuest, 'id' | 'name'>[],
  timeZone: string,
): Party[] {
  const parties: Omit<Party, 'shortName'>[] = [
    ...sortByJoining(allMembers).map(({ id, active }) => ({
      id,
      type: active ? ('member' as const) : ('former-member' as const),
      name: getMemberName(allMembers, id, timeZone),
    })),
    ...guests.map(({ id, name }) => ({ id, type: 'guest' as const, name })),
    { id: KITTY_ID, type: 'kitty', name: 'Kitty' },
  ];
  return parties.map((party) => {
    const firstName = getFirstName(party.name);
    const isUnique = parties.every((other) => other === party || getFirstName(other.name) !== firstName);
    return { ...party, shortName: party.type === 'member' && isUnique ? firstName : party.name };
  });
}
