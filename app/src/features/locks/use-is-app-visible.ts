import { useLockState } from './lock-context';

/** Returns whether the app is unlocked and in the foreground. */
export function useIsAppVisible(): boolean {
  return useLockState(({ isAppUnlocked, activity }) => isAppUnlocked && activity === 'active');
}
