import { useEffect, useState } from 'react';
import { useDevice } from '@/device/device-context';
import type { UnlockSupport } from '@/device/locks/lock-parts';
import { useLockState } from './lock-context';
import { useIsSharedComputer } from './use-is-shared-computer';

/** `undefined` while loading. It is read again on each return to the app, as from setting a passcode. */
export function useUnlockSupport(): UnlockSupport | undefined {
  const { unlock } = useDevice();
  const isSharedComputer = useIsSharedComputer();
  const activity = useLockState((state) => state.activity);
  const [outcome, setOutcome] = useState<{ support: UnlockSupport } | { error: unknown }>();

  useEffect(() => {
    unlock.getSupport().then(
      (support) => setOutcome({ support }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [unlock, activity]);

  // A passkey would stay behind on the computer, and its owner could use it.
  if (isSharedComputer) return 'password-only';
  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.support;
}
