import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from './device';

/** A tag of its own, so that releasing it leaves the locks of other modules in place. */
const TAG = 'forum-wake-lock';

/** Both calls reject on Android while the app has no activity, and then there is no screen to keep awake. */
export const wakeLock: WakeLock = {
  keepScreenAwake() {
    activateKeepAwakeAsync(TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(TAG).catch(() => undefined);
  },
};
