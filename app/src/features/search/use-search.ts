import { isMessageExpired } from '@forum/core/features/chat/threads';
import { KindSearch, type KindSearchState } from '@forum/core/features/search/kind-search';
import { SEARCH_KINDS, type SearchKind } from '@forum/core/features/search/kinds';
import { parseQuery } from '@forum/core/features/search/matching';
import { startTransition, useEffect, useState } from 'react';
import { useSync, useSyncStatus } from '@/data/sync-context';
import { useDevice } from '@/device/device-context';
import { useExpiryCutoff } from '@/features/chat/use-expiry-cutoff';

const DEBOUNCE_DELAY_MS = 150;

export interface ResultGroup extends KindSearchState {
  kind: SearchKind;
  loadMore?: () => void;
}

type GroupsByKind = Partial<Record<SearchKind, ResultGroup & { query: string }>>;

/** Returns one group per kind, which fills as the scan proceeds, or no group if `query` has no term. */
export function useSearch(query: string): ResultGroup[] {
  const sync = useSync();
  const { logError } = useDevice();
  const isBackfilling = useSyncStatus((status) => status.isBackfilling);
  const expiryCutoff = useExpiryCutoff();
  const [groups, setGroups] = useState<GroupsByKind>({});

  // `isBackfilling` is a dependency so that the search runs again once the older rows have arrived.
  useEffect(() => {
    const terms = parseQuery(query);
    if (terms.length === 0) return;
    const searches = SEARCH_KINDS.map((kind) => {
      function handleChange(state: KindSearchState): void {
        const group = { ...state, kind, query, loadMore: () => search.loadMore() };
        // A transition renders in slices, so that new results never delay typing.
        startTransition(() => setGroups((previous) => ({ ...previous, [kind]: group })));
      }
      const search = new KindSearch({
        sync,
        kind,
        terms,
        onChange: handleChange,
        onError: (error) => logError('Search failed', error),
      });
      return search;
    });
    const timeout = setTimeout(() => searches.forEach((search) => search.start()), DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      searches.forEach((search) => search.stop());
      setGroups({});
    };
  }, [sync, query, isBackfilling, logError]);

  if (parseQuery(query).length === 0) return [];
  return SEARCH_KINDS.map((kind) => {
    const group = groups[kind];
    if (group?.query !== query) return { kind, results: [], status: 'scanning' };
    const results = group.results.filter(({ message }) => !message || !isMessageExpired(message, expiryCutoff));
    return { ...group, results };
  });
}
