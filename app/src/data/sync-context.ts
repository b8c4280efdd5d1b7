import type { SyncClient, SyncStatus } from '@forum/core/sync/sync-client-types';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '@/ui/use-required-context';

/** Provided by the member layout. */
export const SyncContext = createContext<SyncClient | null>(null);

export function useSync(): SyncClient {
  return useRequiredContext(SyncContext, 'SyncContext');
}

/** Returns the sync status, or the part of it that `selector` picks. */
export function useSyncStatus(): SyncStatus;
export function useSyncStatus<Selection>(selector: (status: SyncStatus) => Selection): Selection;
export function useSyncStatus(selector = (status: SyncStatus): unknown => status): unknown {
  return useStore(useSync().status, selector);
}
