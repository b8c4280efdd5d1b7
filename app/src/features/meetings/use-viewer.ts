import type { Viewer } from '@forum/core/sync/guards';
import { useForum } from '@/data/use-forum';
import { useCurrentMember } from '@/data/use-members';

/** Returns the part of a command's context that permission rules read, so that screens apply the same rules. */
export function useViewer(): Viewer {
  return { actor: useCurrentMember(), forum: useForum() };
}
