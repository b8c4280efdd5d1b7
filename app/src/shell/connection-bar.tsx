import type { SyncStatus } from '@forum/core/sync/sync-client-types';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useSyncStatus } from '@/data/sync-context';
import { IconText } from '@/ui/icon-text';
import { Row, Stack } from '@/ui/layout';

const PROBLEMS = {
  offline: { icon: WifiOff, message: 'Offline. Changes send when you reconnect.' },
  outdated: { icon: CircleAlert, message: 'This app is out of date. Update or reload it to send your changes.' },
  storage: { icon: CircleAlert, message: 'This device is full. Free up some space to stay up to date.' },
};

function getProblem({ connection, hasStorageFailure }: SyncStatus): keyof typeof PROBLEMS | null {
  if (hasStorageFailure) return 'storage';
  return connection === 'offline' || connection === 'outdated' ? connection : null;
}

export function ConnectionBar(): ReactElement {
  const problem = useSyncStatus(getProblem);
  return (
    <Stack role="status" aria-live="polite">
      {problem && (
        <Row justify="center" paddingX="xl" paddingY="xs" background="accentSoft">
          <IconText icon={PROBLEMS[problem].icon} tone="warning">
            {PROBLEMS[problem].message}
          </IconText>
        </Row>
      )}
    </Stack>
  );
}
