import { registerRoute } from 'workbox-routing';
import { DEFERRED_CACHE_REQUEST } from './protocol';

declare const self: ServiceWorkerGlobalScope;

const CACHE_NAME = 'deferred-build-files';

async function cacheMissingFiles(pathnames: readonly string[]): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const pathname of pathnames) {
    if (!(await cache.match(pathname))) await cache.add(pathname);
  }
}

async function deleteOutdatedFiles(pathnames: readonly string[]): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const outdatedRequests = (await cache.keys()).filter(({ url }) => !pathnames.includes(new URL(url).pathname));
  await Promise.all(outdatedRequests.map((request) => cache.delete(request)));
}

/**
 * Caches the build's files at `pathnames` when a tab asks, so that they do not delay the installation. The app does not
 * need them offline, but a tab that outlives a deployment can no longer get them from the server.
 */
export function registerDeferredCache(pathnames: readonly string[]): void {
  self.addEventListener('activate', (event) => event.waitUntil(deleteOutdatedFiles(pathnames)));
  self.addEventListener('message', (event) => {
    if (event.data === DEFERRED_CACHE_REQUEST) event.waitUntil(cacheMissingFiles(pathnames));
  });
  registerRoute(
    ({ url }) => pathnames.includes(url.pathname),
    async ({ request }) => (await caches.match(request, { cacheName: CACHE_NAME })) ?? fetch(request),
  );
}
