import { useCallback, useEffect, useRef, useState } from 'react';
import { useSync } from '@/data/sync-context';
import { useDevice } from '@/device/device-context';
import { useVisibleThreadId } from '@/features/chat/use-visible-thread-id';

const CHANNEL = 'visible-thread';

interface VisibleThread {
  tabId: string;
  threadId: string | null;
}

/** Returns a stable function that tells whether any tab shows a thread. */
export function useIsThreadVisible(): (threadId: string) => boolean {
  const { tabs } = useDevice();
  const [ownTabId] = useState(useSync().generateId);
  const ownThreadId = useVisibleThreadId();
  const threadIdsByTabId = useRef(new Map<string, string | null>());

  useEffect(
    () =>
      tabs.subscribe(CHANNEL, (message) => {
        const { tabId, threadId } = message as VisibleThread;
        threadIdsByTabId.current.set(tabId, threadId);
      }),
    [tabs],
  );

  useEffect(() => {
    function publishThreadId(threadId: string | null): void {
      threadIdsByTabId.current.set(ownTabId, threadId);
      tabs.broadcast(CHANNEL, { tabId: ownTabId, threadId } satisfies VisibleThread);
    }
    publishThreadId(ownThreadId);
    return () => publishThreadId(null);
  }, [tabs, ownTabId, ownThreadId]);

  return useCallback((threadId) => [...threadIdsByTabId.current.values()].includes(threadId), []);
}
