import type { SyncClient } from '@forum/core/sync/sync-client-types';
import type { AnyTable } from '@forum/core/sync/table';

/** A read that runs before the app's first render, which would otherwise show a placeholder for it. */
export interface PreloadedQuery<Result> {
  loadResult: (sync: SyncClient) => Promise<void>;
  /** Returns `undefined` unless the result was loaded and none of its tables has changed since. */
  getResult: (sync: SyncClient) => Result | undefined;
}

export function definePreloadedQuery<Result>(
  tables: readonly AnyTable[],
  query: (sync: SyncClient) => Promise<Result>,
): PreloadedQuery<Result> {
  const loads = new WeakMap<SyncClient, { result?: Result }>();
  return {
    async loadResult(sync) {
      const load: { result?: Result } = {};
      loads.set(sync, load);
      for (const table of tables) sync.subscribeToTable(table, () => loads.delete(sync));
      load.result = await query(sync);
    },
    getResult: (sync) => loads.get(sync)?.result,
  };
}
