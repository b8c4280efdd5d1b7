import { countUnreadMessages, UNREAD_TABLES } from '@forum/core/features/chat/unread';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, type ReactElement } from 'react';
import { definePreloadedQuery } from '@/data/preloaded-query';
import { useSync } from '@/data/sync-context';
import { useTableQuery } from '@/data/use-table-query';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { formatUnreadCount } from './chat-labels';
import { useExpiryCutoff } from './use-expiry-cutoff';

export const unreadCountQuery = definePreloadedQuery(UNREAD_TABLES, (sync) =>
  countUnreadMessages(sync, sync.getServerTime()),
);

function useUnreadCount(): number {
  const sync = useSync();
  const expiryCutoff = useExpiryCutoff();
  const query = useCallback(() => countUnreadMessages(sync, expiryCutoff), [sync, expiryCutoff]);
  return useTableQuery(UNREAD_TABLES, query) ?? unreadCountQuery.getResult(sync) ?? 0;
}

export function UnreadBadge(): ReactElement {
  return <Badge count={useUnreadCount()} />;
}

export function ChatButton(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      label={unreadCount === 0 ? 'No unread messages' : formatUnreadCount(unreadCount)}
      icon={MessageCircle}
      variant="surface"
      href="/chat"
      badge={<Badge count={unreadCount} />}
    />
  );
}
