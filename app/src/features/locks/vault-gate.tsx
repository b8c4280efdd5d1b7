import { useIsFocused } from 'expo-router';
import { useEffect, useId, type ReactNode } from 'react';
import { useDevice } from '@/device/device-context';
import { useLockState } from './lock-context';
import { VaultLockScreen } from './vault-lock-screen';

function useCaptureBlock(isEnabled: boolean): void {
  const { screenPrivacy, logError } = useDevice();
  const key = useId();
  useEffect(() => {
    if (!isEnabled) return;
    screenPrivacy.blockCapture(key).catch((error: unknown) => logError('Failed to block screen capture', error));
    return () => {
      screenPrivacy.allowCapture(key).catch((error: unknown) => logError('Failed to allow screen capture', error));
    };
  }, [isEnabled, key, screenPrivacy, logError]);
}

/** Mounts `children` only while the vault is unlocked. Every route of the vault is wrapped in it. */
export function VaultGate({ children }: { children: ReactNode }): ReactNode {
  const isAppUnlocked = useLockState((state) => state.isAppUnlocked);
  const isVaultUnlocked = useLockState((state) => state.isVaultUnlocked);
  const isFocused = useIsFocused();
  useCaptureBlock(isFocused);

  if (isVaultUnlocked) return children;
  // The lock screen prompts when it mounts, so it waits until the member is looking at this route.
  return isFocused && isAppUnlocked ? <VaultLockScreen /> : null;
}
