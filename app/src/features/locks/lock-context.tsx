import type { ClientState } from '@forum/core/client/client-state';
import { createLocks, type Locks, type LockState } from '@forum/core/features/locks/locks';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useClient } from '@/data/client-context';
import { useDevice } from '@/device/device-context';
import { useRequiredContext } from '@/ui/use-required-context';

const LocksContext = createContext<Locks | null>(null);

function isSignedIn({ phase }: ClientState): boolean {
  return phase === 'no-forum' || phase === 'member';
}

/** Sits above the sign-in screens too, because signing in counts as unlocking the app. */
export function LocksProvider({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const client = useClient();
  const [locks] = useState(() => createLocks(device));

  useEffect(() => locks.startMonitoring(), [locks]);
  useEffect(
    () =>
      client.session.grantCount.subscribe(() => {
        if (!isSignedIn(client.state.getState())) locks.unlockApp();
      }),
    [client, locks],
  );
  useEffect(
    () =>
      client.state.subscribe((state, previousState) => {
        if (isSignedIn(state) === isSignedIn(previousState)) return;
        if (isSignedIn(state)) locks.requestUnlockFromTabs();
        else locks.lockAllTabs();
      }),
    [client, locks],
  );

  return <LocksContext value={locks}>{children}</LocksContext>;
}

export function useLocks(): Locks {
  return useRequiredContext(LocksContext, 'LocksProvider');
}

export function useLockState<Value>(selector: (state: LockState) => Value): Value {
  return useStore(useLocks().state, selector);
}
