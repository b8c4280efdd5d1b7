import type { AnyTable, Row } from '@forum/core/sync/table';
import { useCallback } from 'react';
import { useSync } from './sync-context';
import { useLoadedRows } from './use-rows';
import { useTableQuery } from './use-table-query';

/** Returns the row with `id` from any table, or `undefined` if there is none or a paged table is still being read. */
export function useRow<T extends AnyTable>(table: T, id: string | null | undefined): Row<T> | undefined {
  const sync = useSync();
  const loadedRows = useLoadedRows(table);
  const readRow = useCallback(async () => (id ? sync.getRow(table, id) : undefined), [sync, table, id]);
  const pagedRow = useTableQuery(table, loadedRows || !id ? null : readRow);

  if (loadedRows) return loadedRows.find((row) => row.id === id);
  return pagedRow?.id === id ? pagedRow : undefined;
}
