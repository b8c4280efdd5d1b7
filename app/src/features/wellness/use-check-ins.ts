import { readCheckIns, type CheckIn } from '@forum/core/features/wellness/check-ins';
import { checkIns } from '@forum/core/features/wellness/tables';
import { useCallback } from 'react';
import { useSync } from '@/data/sync-context';
import { useTableQuery } from '@/data/use-table-query';

/** Returns the member's check-ins of the `dayCount` days up to `endDate`, oldest first, or `undefined` while loading. */
export function useCheckIns(endDate: string, dayCount: number): CheckIn[] | undefined {
  const sync = useSync();
  const query = useCallback(() => readCheckIns(sync, endDate, dayCount), [sync, endDate, dayCount]);
  return useTableQuery(checkIns, query);
}
