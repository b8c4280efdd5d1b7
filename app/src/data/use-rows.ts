import { matchesWhere, type AnyTable, type Row, type Where } from '@forum/core/sync/table';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSync } from './sync-context';

/**
 * The table loads that a render has suspended on. React resumes such a render only if it calls `use` again, while
 * calling `use` on any other resolved promise would suspend for no reason.
 */
const suspendedLoads = new WeakSet<Promise<void>>();

/** Returns the previous `value` for as long as the new one is shallowly equal to it. */
export function useStableValue<Value>(value: Value): Value {
  return useShallow((current: Value) => current)(value);
}

/** Returns all rows of an eager or lazy table, suspending until it is loaded. Returns `undefined` for a paged table. */
export function useLoadedRows<T extends AnyTable>(table: T): readonly Row<T>[] | undefined {
  const sync = useSync();
  const subscribe = useCallback((listener: () => void) => sync.subscribeToTable(table, listener), [sync, table]);
  if (table.loading === 'lazy') {
    const load = sync.loadTable(table);
    if (!sync.getLoadedRows(table)) suspendedLoads.add(load);
    if (suspendedLoads.has(load)) use(load);
  }
  return useSyncExternalStore(subscribe, () => sync.getLoadedRows(table));
}

/** Returns the matching rows in creation order. The array keeps its identity until one of them changes. */
export function useRows<T extends AnyTable>(table: T, where?: Where<T>): readonly Row<T>[] {
  const rows = useLoadedRows(table);
  if (!rows) throw new Error(`useRows cannot read the paged table "${table.name}": call usePagedRows`);
  const stableWhere = useStableValue(where);
  return useStableValue(
    useMemo(() => (stableWhere ? rows.filter((row) => matchesWhere(row, stableWhere)) : rows), [rows, stableWhere]),
  );
}
