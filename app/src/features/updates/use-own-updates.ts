import { readOwnUpdates, type OwnUpdate } from '@forum/core/features/updates/draft';
import { draftRevisions, sharedUpdates } from '@forum/core/features/updates/tables';
import { useMemo } from 'react';
import { useSync } from '@/data/sync-context';
import { useTableQuery } from '@/data/use-table-query';

const UPDATE_TABLES = [draftRevisions, sharedUpdates];

/** Returns the member's updates among `months`, or `undefined` while they load. Memoize `months`; `null` waits. */
export function useOwnUpdates(months: readonly string[] | null): OwnUpdate[] | undefined {
  const sync = useSync();
  const query = useMemo(() => months && (() => readOwnUpdates(sync, months)), [sync, months]);
  return useTableQuery(UPDATE_TABLES, query);
}
