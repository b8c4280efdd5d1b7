import type { NamedMember } from '@forum/core/features/meetings/minutes/mentions';
import { useMembers } from '@/data/use-members';

/** Returns the members who can be mentioned. */
export function useNamedMembers(): NamedMember[] {
  return useMembers().map(({ id, displayName }) => ({ id, name: displayName }));
}
