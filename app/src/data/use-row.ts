import type { AnyTable, Row } from '@forum/core/sync/table';
import { useCallback } from 'react';
import { useSync } from './sync-context';
import { useLoadedRows } from './use-rows';
import { useTableQuery } from './use-table-query';

/** Like `useRow`, but distinguishes a missing row from one that is still being read from a paged table. */
export function useRowState<T extends AnyTable>(
  table: T,
  id: string | null | undefined,
): { row: Row<T> | undefined; isLoading: boolean } {
  const sync = useSync();
  const loadedRows = useLoadedRows(table);
  const readRow = useCallback(
    async () => ({ id, row: id ? await sync.getRow(table, id) : undefined }),
    [sync, table, id],
  );
  const result = useTableQuery(table, loadedRows || !id ? null : readRow);

  if (loadedRows || !id) return { row: loadedRows?.find((row) => row.id === id), isLoading: false };
  return result?.id === id ? { row: result.row, isLoading: false } : { row: undefined, isLoading: true };
}

/** Returns the row with `id` from any table, or `undefined` if the member has no such row. */
export function useRow<T extends AnyTable>(table: T, id: string | null | undefined): Row<T> | undefined {
  return useRowState(table, id).row;
}
