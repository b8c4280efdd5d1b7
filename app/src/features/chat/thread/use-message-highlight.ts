import type { ThreadWindow } from '@forum/core/features/chat/thread-window';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSync } from '@/data/sync-context';
import { useToast } from '@/ui/toast';
import type { WindowAnchor } from './use-thread-window';

const HIGHLIGHT_DURATION_MS = 2500;

/**
 * Returns the id of the briefly highlighted message, and a function that highlights another. A window's anchor is
 * highlighted when the window opens, or reported as missing.
 */
export function useMessageHighlight(
  anchor: WindowAnchor,
  threadWindow: ThreadWindow | undefined,
): [string | undefined, (messageId: string) => void] {
  const sync = useSync();
  const showToast = useToast();
  const [highlightedId, setHighlightedId] = useState<string>();
  const [openedAnchor, setOpenedAnchor] = useState<WindowAnchor>();
  if (threadWindow && openedAnchor !== anchor) {
    setOpenedAnchor(anchor);
    setHighlightedId(anchor.messageId);
  }

  const reportIfMissing = useEffectEvent((messageId: string) => {
    if (threadWindow?.entries.some(({ message }) => message.id === messageId)) return;
    const { isBackfilling } = sync.status.getState();
    showToast(isBackfilling ? 'That message has not reached this device yet' : 'That message is no longer here');
  });
  useEffect(() => {
    if (openedAnchor?.messageId !== undefined) reportIfMissing(openedAnchor.messageId);
  }, [openedAnchor]);

  useEffect(() => {
    if (highlightedId === undefined) return;
    const timeout = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [highlightedId]);

  return [highlightedId, setHighlightedId];
}
