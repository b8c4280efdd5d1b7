import type { WakeLock } from './device';

/** Resolves to `null` if the browser lacks the API or denies the request, as it may on a low battery. */
async function requestSentinel(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

export const wakeLock: WakeLock = {
  keepScreenAwake() {
    let request = requestSentinel();
    // A browser releases the lock whenever the page is hidden.
    const renewLock = (): void => {
      if (document.visibilityState === 'visible') request = requestSentinel();
    };
    document.addEventListener('visibilitychange', renewLock);
    return () => {
      document.removeEventListener('visibilitychange', renewLock);
      void request.then((sentinel) => sentinel?.release());
    };
  },
};
