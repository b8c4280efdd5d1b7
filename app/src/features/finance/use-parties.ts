import { listParties, type Party } from '@forum/core/features/finance/parties';
import { ledgerGuests } from '@forum/core/features/finance/tables';
import { members } from '@forum/core/sync/system-tables';
import { useMemo } from 'react';
import { useForum } from '@/data/use-forum';
import { useRows } from '@/data/use-rows';

export interface Parties {
  /** Members in joining order, then guests, then the kitty. */
  parties: readonly Party[];
  partyIds: readonly string[];
  getName: (partyId: string) => string;
  getShortName: (partyId: string) => string;
}

export function useParties(): Parties {
  const allMembers = useRows(members);
  const guests = useRows(ledgerGuests);
  const { timeZone } = useForum();
  return useMemo(() => {
    const parties = listParties(allMembers, guests, timeZone);
    const partiesById = new Map(parties.map((party) => [party.id, party]));
    return {
      parties,
      partyIds: [...partiesById.keys()],
      getName: (partyId) => partiesById.get(partyId)?.name ?? 'Unknown',
      getShortName: (partyId) => partiesById.get(partyId)?.shortName ?? 'Unknown',
    };
  }, [allMembers, guests, timeZone]);
}
