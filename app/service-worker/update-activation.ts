import { ACTIVATION_REQUEST } from './protocol';

declare const self: ServiceWorkerGlobalScope;

async function activateIfSingleTab(): Promise<void> {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (tabs.length === 1) await self.skipWaiting();
}

/** Activation deletes the previous build's files, so an update waits while another tab may still load them. */
export function registerUpdateActivation(): void {
  self.addEventListener('message', (event) => {
    if (event.data === ACTIVATION_REQUEST) event.waitUntil(activateIfSingleTab());
  });
}
