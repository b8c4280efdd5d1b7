import type { SyncClient } from '@forum/core/sync/sync-client-types';
import { createStore, type StoreApi } from 'zustand';
import type { Failure } from '@/data/failure';
import { useSync } from '@/data/sync-context';

interface RequestState {
  /** The message that awaits its reply. */
  pendingMessage: string | null;
  /** The composer's text, without `pendingMessage`. */
  unsentText: string;
  failure: Failure | null;
}

const IDLE_STATE: RequestState = { pendingMessage: null, unsentText: '', failure: null };

const stores = new WeakMap<SyncClient, StoreApi<RequestState>>();

/** The store lasts as long as the membership, because a member can leave the screen and return before the reply. */
export function useRequestStore(): StoreApi<RequestState> {
  const sync = useSync();
  const store = stores.get(sync) ?? createStore(() => IDLE_STATE);
  stores.set(sync, store);
  return store;
}
