import { sharedUpdates, type SharedUpdate } from '@forum/core/features/updates/tables';
import { useCallback } from 'react';
import { useSync } from '@/data/sync-context';
import { useTableQuery } from '@/data/use-table-query';

/** Returns the updates shared for `month`, or `undefined` while they load. It reads no other month. */
export function useSharedUpdates(month: string): readonly SharedUpdate[] | undefined {
  const sync = useSync();
  const query = useCallback(
    async () => ({ month, rows: await sync.listRows(sharedUpdates, { month }) }),
    [sync, month],
  );
  const result = useTableQuery(sharedUpdates, query);
  return result?.month === month ? result.rows : undefined;
}
