import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform';
import { hasTimedOut, LOCK_TIMEOUT_MS, type ClockReading } from './background-timeout';
import type { Activity, LockPlatform } from './lock-platform';
import { loadHandover, saveHandover } from './reload-handover';

const LOCK_CHANNEL = 'app-lock';

type TabMessage = { type: 'lock' } | { type: 'request-unlock' | 'grant-unlock'; requestTime: number };

export interface LockState {
  activity: Activity;
  isAppUnlocked: boolean;
  /** Never true while the app is locked. */
  isVaultUnlocked: boolean;
  /** Whether the member asked for this lock, which an automatic face scan should not undo. */
  isManuallyLocked: boolean;
}

/** The app lock and the vault lock of one tab or phone process. Callers verify the member before they unlock. */
export interface Locks {
  state: Pick<StoreApi<LockState>, 'getState' | 'getInitialState' | 'subscribe'>;
  unlockApp: () => void;
  unlockVault: () => void;
  /** Unlocks the app if another tab is unlocked: opening a second tab is not a new start. */
  requestUnlockFromTabs: () => void;
  /** Locks the app and the vault in every tab. */
  lockAllTabs: () => void;
  /** Follows the app's activity and the other tabs. */
  startMonitoring: () => Unsubscribe;
}

export function createLocks({ clock, lifecycle, reloadStore, tabs }: LockPlatform): Locks {
  let backgroundStart = loadHandover(reloadStore, readClocks());
  let unlockRequest: ClockReading | undefined;
  let lockTimer: ReturnType<typeof setTimeout> | undefined;
  const state = createStore<LockState>(() => ({
    activity: lifecycle.getActivity(),
    isAppUnlocked: backgroundStart !== null && !hasTimedOut(backgroundStart, readClocks()),
    isVaultUnlocked: false,
    isManuallyLocked: false,
  }));

  function sendToTabs(message: TabMessage): void {
    tabs.broadcast(LOCK_CHANNEL, message);
  }

  function readClocks(): ClockReading {
    return { wallMs: clock.now(), monotonicMs: lifecycle.getMonotonicTime() };
  }

  function lockThisTab(): void {
    saveHandover(reloadStore, null, readClocks());
    state.setState({ isAppUnlocked: false, isVaultUnlocked: false });
  }

  function lockManually(): void {
    state.setState({ isManuallyLocked: true });
    lockThisTab();
  }

  function lockIfTimedOut(): void {
    if (backgroundStart && hasTimedOut(backgroundStart, readClocks())) lockThisTab();
  }

  /** The timer releases decrypted media on time where it runs. A suspended app relies on `lockIfTimedOut` instead. */
  function setBackgroundStart(start: ClockReading | null): void {
    backgroundStart = start;
    saveHandover(reloadStore, state.getState().isAppUnlocked ? start : null, readClocks());
    clearTimeout(lockTimer);
    if (start) lockTimer = setTimeout(lockThisTab, start.monotonicMs + LOCK_TIMEOUT_MS - lifecycle.getMonotonicTime());
  }

  function handleActivity(activity: Activity): void {
    lockIfTimedOut();
    if (activity === 'background') setBackgroundStart(backgroundStart ?? readClocks());
    if (activity === 'active') setBackgroundStart(null);
    state.setState({ activity });
  }

  function unlockApp(): void {
    state.setState({ isAppUnlocked: true, isManuallyLocked: false });
    // Android's passcode screen and a sign-in in another tab both unlock an app that is in the background.
    if (backgroundStart) setBackgroundStart(readClocks());
  }

  function requestUnlockFromTabs(): void {
    unlockRequest = readClocks();
    sendToTabs({ type: 'request-unlock', requestTime: unlockRequest.wallMs });
  }

  function handleTabMessage(message: TabMessage): void {
    lockIfTimedOut();
    if (message.type === 'lock') {
      lockManually();
    } else if (message.type === 'request-unlock') {
      if (state.getState().isAppUnlocked) sendToTabs({ ...message, type: 'grant-unlock' });
    } else if (message.requestTime === unlockRequest?.wallMs && !hasTimedOut(unlockRequest, readClocks())) {
      unlockApp();
    }
  }

  function startMonitoring(): Unsubscribe {
    const unsubscribeFromActivity = lifecycle.subscribeToActivity(handleActivity);
    const unsubscribeFromTabs = tabs.subscribe(LOCK_CHANNEL, (message) => handleTabMessage(message as TabMessage));
    handleActivity(lifecycle.getActivity());
    if (!state.getState().isAppUnlocked) requestUnlockFromTabs();
    return () => {
      unsubscribeFromActivity();
      unsubscribeFromTabs();
      clearTimeout(lockTimer);
    };
  }

  return {
    state,
    startMonitoring,
    requestUnlockFromTabs,
    unlockApp,
    unlockVault: () => state.setState(({ isAppUnlocked }) => ({ isVaultUnlocked: isAppUnlocked })),
    lockAllTabs() {
      lockManually();
      sendToTabs({ type: 'lock' });
    },
  };
}
