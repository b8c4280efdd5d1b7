import { createRowPredicate, type AnyTable, type Row, type Where } from '@forum/core/sync/table';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { suspendUntilSettled } from './suspend-until-settled';
import { useSync } from './sync-context';

/** Returns the previous `value` for as long as the new one is shallowly equal to it. */
export function useStableValue<Value>(value: Value): Value {
  return useShallow((current: Value) => current)(value);
}

/** Returns all rows of an eager or lazy table, suspending until it is loaded. Returns `undefined` for a paged table. */
export function useLoadedRows<T extends AnyTable>(table: T): readonly Row<T>[] | undefined {
  const sync = useSync();
  const subscribe = useCallback((listener: () => void) => sync.subscribeToTable(table, listener), [sync, table]);
  if (table.loading === 'lazy' && !sync.getLoadedRows(table)) suspendUntilSettled(sync.loadTable(table));
  return useSyncExternalStore(subscribe, () => sync.getLoadedRows(table));
}

/** Returns the matching rows in creation order. The array keeps its identity until one of them changes. */
export function useRows<T extends AnyTable>(table: T, where?: Where<T>): readonly Row<T>[] {
  const rows = useLoadedRows(table);
  if (!rows) throw new Error(`useRows cannot read the paged table "${table.name}": call usePagedRows`);
  const stableWhere = useStableValue(where);
  return useStableValue(
    useMemo(() => (stableWhere ? rows.filter(createRowPredicate(stableWhere)) : rows), [rows, stableWhere]),
  );
}
