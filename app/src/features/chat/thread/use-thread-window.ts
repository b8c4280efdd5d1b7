import {
  findInitialRange,
  getNewerRange,
  getOlderRange,
  readThreadWindow,
  THREAD_WINDOW_TABLES,
  UNSENT_RANGE,
  type ThreadRange,
  type ThreadWindow,
} from '@forum/core/features/chat/thread-window';
import { useCallback, useState } from 'react';
import { useSync } from '@/data/sync-context';
import { useTableQuery } from '@/data/use-table-query';
import { useExpiryCutoff } from '../use-expiry-cutoff';

/** Where a window was opened. Paging keeps the anchor, and a jump makes a new one. */
export interface WindowAnchor {
  key: number;
  /** `undefined` for the thread's end. */
  messageId: string | undefined;
}

interface WindowRequest {
  anchor: WindowAnchor;
  /** `undefined` until the anchor is resolved. */
  range?: ThreadRange;
}

interface ThreadWindowState {
  threadWindow: ThreadWindow | undefined;
  /** The anchor of `threadWindow`. */
  anchor: WindowAnchor;
  loadOlder: () => void;
  loadNewer: () => void;
  openWindowAt: (messageId: string | undefined) => void;
}

export function useThreadWindow(threadId: string, initialMessageId: string | undefined): ThreadWindowState {
  const sync = useSync();
  const expiryCutoff = useExpiryCutoff();
  const [request, setRequest] = useState<WindowRequest>({ anchor: { key: 0, messageId: initialMessageId } });

  const query = useCallback(async () => {
    const range = request.range ?? (await findInitialRange(sync, threadId, request.anchor.messageId));
    const threadWindow = await readThreadWindow(sync, threadId, range ?? UNSENT_RANGE, expiryCutoff);
    return { anchor: request.anchor, range, threadWindow };
  }, [sync, threadId, request, expiryCutoff]);
  const result = useTableQuery(THREAD_WINDOW_TABLES, query);
  const isCurrent = result?.anchor.key === request.anchor.key;

  function requestRange(range: ThreadRange | undefined): void {
    if (isCurrent && range) setRequest({ ...request, range });
  }

  // The resolved range is kept, so that arriving messages extend the window instead of moving it.
  if (!request.range) requestRange(result?.range);

  return {
    threadWindow: result?.threadWindow,
    anchor: (result ?? request).anchor,
    loadOlder: () => requestRange(result && getOlderRange(result.threadWindow)),
    loadNewer: () => requestRange(result && getNewerRange(result.threadWindow)),
    openWindowAt: (messageId) => setRequest(({ anchor }) => ({ anchor: { key: anchor.key + 1, messageId } })),
  };
}
