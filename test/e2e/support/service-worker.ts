import type { Page } from '@playwright/test';

/**
 * Options for `openAs` or `test.use`. Service workers are blocked by default, because each new browser context would
 * download the whole build. A journey needs one to load a page or a new route offline, or to stream a video.
 */
export const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' } as const;

/** Waits until the service worker has cached the build and controls `page`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });
}
