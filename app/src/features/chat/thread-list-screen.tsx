import { listThreadSummaries, UNREAD_TABLES, type ThreadSummary } from '@forum/core/features/chat/unread';
import { useCallback, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useTableQuery } from '@/data/use-table-query';
import { PermissionPrompt } from '@/features/notifications/permission-prompt';
import { Group } from '@/ui/group';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ThreadRow } from './thread-row';
import { useExpiryCutoff } from './use-expiry-cutoff';

export function ThreadListScreen({ selectedPeerId }: { selectedPeerId?: string | null }): ReactElement {
  const sync = useSync();
  const isLaptop = useIsLaptop();
  const expiryCutoff = useExpiryCutoff();
  const query = useCallback(() => listThreadSummaries(sync, expiryCutoff), [sync, expiryCutoff]);
  const threads = useTableQuery(UNREAD_TABLES, query);

  function renderRows(summaries: readonly ThreadSummary[]): ReactElement {
    const rows = summaries.map((summary) => (
      <ThreadRow key={summary.threadId} summary={summary} isSelected={isLaptop && summary.peerId === selectedPeerId} />
    ));
    return isLaptop ? <Stack>{rows}</Stack> : <Group>{rows}</Group>;
  }

  return (
    <Screen title="Chat" back={{ label: 'Home', href: '/' }}>
      {threads ? (
        <>
          {renderRows([threads.forumThread])}
          <Section title="Direct messages">
            {threads.directThreads.length > 0 ? (
              renderRows(threads.directThreads)
            ) : (
              <Text tone="muted">Once others join, you can write to each of them here.</Text>
            )}
          </Section>
          <PermissionPrompt topic="chat" />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
