import type { Forum, Member } from '@forum/core/sync/system-tables';
import { useForum } from '@/data/use-forum';
import { useCurrentMember } from '@/data/use-members';

/** Returns the part of a command's context that permission rules read, so that screens apply the same rules. */
export function useViewer(): { actor: Member; forum: Forum } {
  return { actor: useCurrentMember(), forum: useForum() };
}
