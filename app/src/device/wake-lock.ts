import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from './device';

let lockCount = 0;

/** Both calls reject on Android while the app has no activity, and then there is no screen to keep awake. */
export const wakeLock: WakeLock = {
  keepScreenAwake() {
    // The library keeps a set of tags, so releasing a shared tag would end another screen's lock.
    const tag = `wake-lock-${++lockCount}`;
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
