import type { BrowserContext } from '@playwright/test';

/** Chromium logs these itself: a request that the API refused, and any request or socket while offline. */
const ALWAYS_ALLOWED = [/status of 4\d\d .*\/api\//, /ERR_INTERNET_DISCONNECTED/];

const OWN_URL_PATTERN = /^(blob:|data:|http:\/\/(localhost|127\.0\.0\.1):)/;

export type BrowserErrors = ReturnType<typeof createBrowserErrors>;

/** Collects the console errors, uncaught exceptions and requests to other hosts of one test. */
export function createBrowserErrors() {
  const allowedPatterns = [...ALWAYS_ALLOWED];
  const messages: string[] = [];
  return {
    watchContext(context: BrowserContext) {
      context.on('weberror', (webError) => messages.push(webError.error().stack ?? webError.error().message));
      context.on('request', (request) => {
        if (!OWN_URL_PATTERN.test(request.url())) messages.push(`Request to another host: ${request.url()}`);
      });
      context.on('console', (message) => {
        if (message.type() === 'error') messages.push(`${message.text()} (${message.location().url})`);
      });
    },
    /** Declares an error that the test provokes on purpose. */
    allowError(pattern: RegExp) {
      allowedPatterns.push(pattern);
    },
    listUnexpectedErrors: () => messages.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text))),
  };
}
