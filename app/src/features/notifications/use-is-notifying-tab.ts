import { useEffect, useState } from 'react';
import { useDevice } from '@/device/device-context';

/** Returns true in one tab of a browser at a time: the one that has been open longest. */
export function useIsNotifyingTab(): boolean {
  const { tabs, logError } = useDevice();
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const unmounted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    async function holdLock(): Promise<void> {
      setHasLock(true);
      await unmounted;
    }
    tabs.runExclusive('notifying-tab', holdLock, signal).catch((error: unknown) => {
      if (!signal.aborted) logError('Failed to acquire the notification lock', error);
    });
    return () => controller.abort();
  }, [tabs, logError]);

  return hasLock;
}
