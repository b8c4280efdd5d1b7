import { isEqualWith } from 'es-toolkit/predicate/isEqualWith';
import type { Account } from '../features/accounts/routes';
import type { SyncClient } from '../sync/sync-client-types';

export type ClientState =
  /** `expiredAccount` is set if a sign-in expired. The device then keeps that account's unsent work. */
  | { phase: 'signed-out'; expiredAccount: Account | null }
  /** Signed in by email code on a device that does not hold the account key. */
  | { phase: 'needs-unlock'; account: Account }
  | { phase: 'no-forum'; account: Account }
  /** On a new device, `sync` has no rows until `sync.status` reports `hasSnapshot`. */
  | { phase: 'member'; account: Account; sync: SyncClient };

/** Compares `sync` by identity and everything else by value. */
export function isSameState(first: ClientState, second: ClientState): boolean {
  return isEqualWith(first, second, (firstValue, secondValue, key) =>
    key === 'sync' ? firstValue === secondValue : undefined,
  );
}
