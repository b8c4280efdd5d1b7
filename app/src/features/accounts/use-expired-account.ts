import type { Account } from '@forum/core/features/accounts/routes';
import { useClientState } from '@/data/client-context';

/** Returns the account whose sign-in expired on this device, if any. */
export function useExpiredAccount(): Account | null {
  const state = useClientState();
  return state.phase === 'signed-out' ? state.expiredAccount : null;
}
