import { createKeyStatusStore, type KeyStatus } from '@forum/core/features/forum/forum-sealer';
import { useStore } from 'zustand';
import { useClient, useClientState } from './client-context';

const DISCONNECTED_STORE = createKeyStatusStore();

/** Returns what this device has itself verified about the other members' keys. */
export function useKeyStatus(): KeyStatus {
  const { session } = useClient();
  const connection = useClientState().phase === 'member' ? session.getForumConnection() : null;
  return useStore(connection?.sealer.status ?? DISCONNECTED_STORE);
}
