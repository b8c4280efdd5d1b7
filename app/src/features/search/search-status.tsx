import type { ReactElement } from 'react';
import { useSyncStatus } from '@/data/sync-context';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { KIND_LABELS } from './kind-labels';
import type { ResultGroup } from './use-search';

function describeProgress(groups: readonly ResultGroup[]): string {
  const resultCount = groups.flatMap(({ results }) => results).length;
  if (groups.some(({ status }) => status === 'scanning')) {
    return resultCount === 0 ? 'Searching…' : 'Searching further back…';
  }
  const hasMore = groups.some(({ status }) => status === 'paused');
  return `${hasMore ? 'More than ' : ''}${resultCount} ${resultCount === 1 ? 'result' : 'results'}`;
}

export function SearchProgress({ groups }: { groups: readonly ResultGroup[] }): ReactElement {
  return (
    <Text role="status" aria-live="polite" variant="small" tone="muted">
      {describeProgress(groups)}
    </Text>
  );
}

export function SearchNotices({ groups }: { groups: readonly ResultGroup[] }): ReactElement {
  const isBackfilling = useSyncStatus((status) => status.isBackfilling);
  const failedLabels = groups.filter(({ status }) => status === 'failed').map(({ kind }) => KIND_LABELS[kind]);
  return (
    <>
      {isBackfilling && <Notice message="Older messages and updates have not all reached this device yet." />}
      {failedLabels.length > 0 && (
        <Notice
          tone="negative"
          title={`Could not search ${failedLabels.join(', ')}`}
          message="Please type your search again."
        />
      )}
    </>
  );
}
