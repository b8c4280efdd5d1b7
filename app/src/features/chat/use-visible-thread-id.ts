import { getThreadId, parseThreadSegment } from '@forum/core/features/chat/threads';
import { usePathname } from 'expo-router';
import { useSync } from '@/data/sync-context';
import { useIsAppVisible } from '@/features/locks/use-is-app-visible';

/** Returns the `threadId` that the member is looking at, or `null`: also while the app is locked or in the background. */
export function useVisibleThreadId(): string | null {
  const { memberId } = useSync();
  const isAppVisible = useIsAppVisible();
  const [, section, segment] = usePathname().split('/');
  if (!isAppVisible || section !== 'chat' || !segment) return null;
  return getThreadId(memberId, parseThreadSegment(segment));
}
