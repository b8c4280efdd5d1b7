import { useState, type ReactElement, type ReactNode } from 'react';
import { Concealable } from '@/ui/concealable';
import { OverlaysHiddenContext } from '@/ui/overlay';
import { AppLockScreen } from './app-lock-screen';
import { useLockState } from './lock-context';

/** Mounts `children` at the first unlock. A later lock only conceals them, so that typed text is kept. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useLockState((state) => !state.isAppUnlocked);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);
  return (
    <>
      <OverlaysHiddenContext value={isLocked}>
        <Concealable concealed={isLocked}>{hasBeenUnlocked && children}</Concealable>
      </OverlaysHiddenContext>
      {isLocked && <AppLockScreen />}
    </>
  );
}
