import { getMemberName } from '@forum/core/features/forum/member-name';
import { members, type Member } from '@forum/core/sync/system-tables';
import { memoize } from 'es-toolkit/function/memoize';
import { useMemo } from 'react';
import { useSync } from './sync-context';
import { useForum } from './use-forum';
import { useRows } from './use-rows';

/** Only a former member has no display name. */
export type ActiveMember = Member & { displayName: string };

/** Returns the active members in joining order. */
export function useMembers(): readonly ActiveMember[] {
  return useRows(members, { active: true }) as readonly ActiveMember[];
}

export function useCurrentMember(): ActiveMember {
  const { memberId } = useSync();
  const member = useMembers().find(({ id }) => id === memberId);
  if (!member) throw new Error('useCurrentMember requires an active membership');
  return member;
}

/** Returns a function from a member's id to the name to show, which also tells former members apart. */
export function useMemberName(): (memberId: string) => string {
  const allMembers = useRows(members);
  const { timeZone } = useForum();
  return useMemo(
    () => memoize((memberId: string) => getMemberName(allMembers, memberId, timeZone)),
    [allMembers, timeZone],
  );
}
