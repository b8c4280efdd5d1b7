import type { Unsubscribe } from '@forum/core/platform';

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('online', () => listener(true), options);
  window.addEventListener('offline', () => listener(false), options);
  return () => controller.abort();
}
