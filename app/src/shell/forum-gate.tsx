import { members } from '@forum/core/sync/system-tables';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useClientState } from '@/data/client-context';
import { SyncContext, useSync, useSyncStatus } from '@/data/sync-context';
import { useRow } from '@/data/use-row';
import { useSignOut } from '@/features/accounts/use-sign-out';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';

const BLOCKING_MESSAGES = {
  offline: { title: 'Needs connection', message: 'Your forum opens as soon as this device is back online.' },
  outdated: { title: 'This app is out of date', message: 'Update or reload it to open your forum.' },
};

function FirstSyncScreen(): ReactElement {
  const connection = useSyncStatus((status) => status.connection);
  const signOut = useSignOut();
  return (
    <Stack role="main" grow justify="center">
      {connection === 'offline' || connection === 'outdated' ? (
        <EmptyState
          icon={CloudOff}
          {...BLOCKING_MESSAGES[connection]}
          action={{ label: 'Sign out', variant: 'text', onPress: signOut }}
        />
      ) : (
        <LoadingState label="Opening your forum" />
      )}
    </Stack>
  );
}

function SnapshotGate({ children }: { children: ReactNode }): ReactNode {
  const hasSnapshot = useSyncStatus((status) => status.hasSnapshot);
  const member = useRow(members, useSync().memberId);
  return hasSnapshot && member?.active ? children : <FirstSyncScreen />;
}

/** Provides the sync client, and renders `children` only while the replica holds the forum and an active membership. */
export function ForumGate({ children }: { children: ReactNode }): ReactElement | null {
  const state = useClientState();
  if (state.phase !== 'member') return null;
  return (
    <SyncContext key={state.sync.memberId} value={state.sync}>
      <SnapshotGate>{children}</SnapshotGate>
    </SyncContext>
  );
}
