import { NON_SCREEN_PATH_PATTERN } from '@forum/core/http/web-app-paths';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { registerDeferredCache } from './deferred-cache';

/** Defined by `bundleServiceWorker`. */
declare const BUILD_FILES: { precacheEntries: PrecacheEntry[]; deferredUrls: string[] };

/** Caches the build's files, and answers every screen's URL with `index.html`. Nothing else is ever cached. */
export function registerBuildCache(): void {
  const { precacheEntries, deferredUrls } = BUILD_FILES;
  if (precacheEntries.length === 0) return;
  precacheAndRoute(precacheEntries);
  registerDeferredCache(deferredUrls);
  registerRoute(
    ({ request, url }) => request.mode === 'navigate' && !NON_SCREEN_PATH_PATTERN.test(url.pathname),
    createHandlerBoundToURL('/index.html'),
  );
}
