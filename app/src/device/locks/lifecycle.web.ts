import type { Activity, Lifecycle } from '@forum/core/features/locks/lock-platform';

function getActivity(): Activity {
  return document.visibilityState === 'visible' ? 'active' : 'background';
}

export const lifecycle: Lifecycle = {
  getActivity,
  subscribeToActivity(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    document.addEventListener('visibilitychange', () => listener(getActivity()), options);
    // Safari does not report every reload or navigation as a change of visibility.
    window.addEventListener('pagehide', () => listener('background'), options);
    window.addEventListener('pageshow', () => listener(getActivity()), options);
    return () => controller.abort();
  },
  getMonotonicTime: () => performance.now(),
};
