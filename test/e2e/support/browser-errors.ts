import type { BrowserContext } from '@playwright/test';

/** Chromium logs these itself: a request that the API refused, and any request or socket while offline. */
const ALWAYS_ALLOWED = [/status of 4\d\d .*\/api\//, /ERR_INTERNET_DISCONNECTED/];

export type BrowserErrors = ReturnType<typeof createBrowserErrors>;

/** Collects the console errors and uncaught exceptions of one test. */
export function createBrowserErrors() {
  const allowedPatterns = [...ALWAYS_ALLOWED];
  const messages: string[] = [];
  return {
    watchContext(context: BrowserContext) {
      context.on('weberror', (webError) => messages.push(webError.error().stack ?? webError.error().message));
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
