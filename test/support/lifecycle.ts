import type { Activity } from '@forum/core/features/locks/lock-platform';
import { createStore } from 'zustand/vanilla';

/** A `Lifecycle` whose activity and monotonic clock a test controls. */
export function createTestLifecycle(initialActivity: Activity = 'active') {
  const activity = createStore<Activity>(() => initialActivity);
  let offsetMs = 0;
  return {
    getActivity: activity.getState,
    subscribeToActivity: activity.subscribe,
    getMonotonicTime: () => performance.now() + offsetMs,
    setActivity: (nextActivity: Activity) => activity.setState(nextActivity),
    advanceMonotonicTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}
