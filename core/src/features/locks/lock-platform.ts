import type { Platform, Unsubscribe } from '../../platform';

/** `'inactive'` is on screen without input: in the app switcher, or under a system prompt such as Face ID. */
export type Activity = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getActivity: () => Activity;
  subscribeToActivity: (listener: (activity: Activity) => void) => Unsubscribe;
  /** In milliseconds; in a browser, since the page began to load. It cannot be set, and may stop during sleep. */
  getMonotonicTime: () => number;
}

/** Holds values of one browser tab across a reload. A phone holds nothing. */
export interface ReloadStore {
  loadValue: (key: string) => string | null;
  /** `null` deletes the value. */
  saveValue: (key: string, value: string | null) => void;
}

export interface LockPlatform extends Pick<Platform, 'clock' | 'tabs'> {
  lifecycle: Lifecycle;
  reloadStore: ReloadStore;
}
