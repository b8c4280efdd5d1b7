import { getFirstName } from '@forum/core/features/forum/member-name';
import { useSync } from '@/data/sync-context';
import { useMemberName, useMembers } from '@/data/use-members';

/** Returns a function from a member's id to "You", their first name if it is unique, or else their full name. */
export function useShortName(): (memberId: string) => string {
  const sync = useSync();
  const members = useMembers();
  const getMemberName = useMemberName();
  return (memberId) => {
    if (memberId === sync.memberId) return 'You';
    const name = getMemberName(memberId);
    const matches = members.filter(({ displayName }) => getFirstName(displayName) === getFirstName(name));
    return matches.length === 1 ? getFirstName(name) : name;
  };
}
