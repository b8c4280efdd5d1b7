import type { AnyTable } from '@forum/core/sync/table';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState } from 'react';
import { useSync } from './sync-context';

type QueryOutcome<Result> = { result: Result } | { error: unknown };

/**
 * Runs `query`, again after each change of `tables`, and returns its latest result: `undefined` before the first.
 * Memoize `query` and an array of `tables`. Pass `null` to skip the query. A failure is thrown to the error boundary.
 */
export function useTableQuery<Result>(
  tables: AnyTable | readonly AnyTable[],
  query: (() => Promise<Result>) | null,
): Result | undefined {
  const sync = useSync();
  const [outcome, setOutcome] = useState<QueryOutcome<Result>>();

  useEffect(() => {
    if (!query) return;
    let isCancelled = false;
    let isQueued = false;
    let lastRun = Promise.resolve();

    const runQuery = async (): Promise<void> => {
      isQueued = false;
      const next = await query().then(
        (result) => ({ result }),
        (error: unknown) => ({ error }),
      );
      if (!isCancelled) setOutcome((previous) => (isEqual(previous, next) ? previous : next));
    };
    // All changes that arrive during one run share a single further run.
    const queueRun = (): void => {
      if (isQueued) return;
      isQueued = true;
      lastRun = lastRun.then(runQuery);
    };

    queueRun();
    const subscriptions = [tables].flat().map((table) => sync.subscribeToTable(table, queueRun));
    return () => {
      isCancelled = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [sync, tables, query]);

  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.result;
}
