import { getThreadId, parseThreadSegment } from '@forum/core/features/chat/threads';
import { usePathname } from 'expo-router';
import { useSync } from '@/data/sync-context';
import { useLockState } from '@/features/locks/lock-context';

/** Returns the `threadId` that the member is looking at, or `null`: also while the app is locked or in the background. */
export function useVisibleThreadId(): string | null {
  const { memberId } = useSync();
  const isAppVisible = useLockState(({ isAppUnlocked, activity }) => isAppUnlocked && activity === 'active');
  const [, section, segment] = usePathname().split('/');
  if (!isAppVisible || section !== 'chat' || !segment) return null;
  return getThreadId(memberId, parseThreadSegment(segment));
}
