import type { NotificationPlatform } from './notification-platform';

/** Tasks run one at a time, so none that began before a sign-out can finish after its clearing. */
function enqueueTask(platform: NotificationPlatform, task: () => Promise<void>): void {
  platform.tabs
    .runExclusive('notification-queue', task)
    .catch((error: unknown) => platform.logError('Failed to update notifications', error));
}

/** Returns a function that enqueues `task` unless it is already waiting. After `signal` aborts, `task` is skipped. */
export function createTaskTrigger(
  platform: NotificationPlatform,
  signal: AbortSignal,
  task: () => Promise<void>,
): () => void {
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    enqueueTask(platform, async () => {
      isQueued = false;
      try {
        if (!signal.aborted) await task();
      } catch (error) {
        // A sign-out closes the replica under a running task.
        if (!signal.aborted) throw error;
      }
    });
  };
}

export function clearNotifications(platform: NotificationPlatform): void {
  enqueueTask(platform, () => platform.notifications.clearAll());
}
