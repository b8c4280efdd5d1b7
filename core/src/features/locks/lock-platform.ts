import type { Platform, Unsubscribe } from '../../platform';

/** `'inactive'` is on screen without input: in the app switcher, or under a system prompt such as Face ID. */
export type Activity = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getActivity: () => Activity;
  subscribeToActivity: (listener: (activity: Activity) => void) => Unsubscribe;
  /** Milliseconds from an arbitrary origin. It cannot be set, and may stop while the device sleeps. */
  getMonotonicTime: () => number;
}

/** Holds the time at which an unlocked browser tab went to the background, across a reload. A phone holds nothing. */
export interface ReloadStore {
  loadBackgroundTime: () => number | null;
  saveBackgroundTime: (wallMs: number | null) => void;
}

export interface LockPlatform extends Pick<Platform, 'clock' | 'tabs'> {
  lifecycle: Lifecycle;
  reloadStore: ReloadStore;
}
