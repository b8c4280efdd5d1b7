import { NON_SCREEN_PATH_PATTERN } from '@forum/core/http/web-app-paths';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

/** Caches `buildFiles` at install time, and answers every screen's URL with `index.html`. Nothing else is cached. */
export function registerBuildCache(buildFiles: (PrecacheEntry | string)[]): void {
  if (buildFiles.length === 0) return;
  precacheAndRoute(buildFiles);
  registerRoute(
    ({ request, url }) => request.mode === 'navigate' && !NON_SCREEN_PATH_PATTERN.test(url.pathname),
    createHandlerBoundToURL('/index.html'),
  );
}
