import { expect, test } from './support/fixtures';

// Every other journey fails on a policy violation or on a request to another host: see `createBrowserErrors`.
test.describe('the content security policy', () => {
  test.beforeEach(async ({ page, browserErrors }) => {
    browserErrors.allowError(/Content Security Policy/);
    await page.goto('/welcome');
  });

  test('blocks an inline script', async ({ page }) => {
    const hasRun = await page.evaluate(() => {
      document.head.append(Object.assign(document.createElement('script'), { text: 'window.hasRun = true' }));
      return 'hasRun' in window;
    });

    expect(hasRun).toBe(false);
  });

  test('blocks a request to another origin', async ({ page, server }) => {
    const canFetch = (url: string) =>
      page.evaluate(
        (target) =>
          fetch(target, { mode: 'no-cors' }).then(
            () => true,
            () => false,
          ),
        url,
      );

    expect(await canFetch('/api/health')).toBe(true);
    // The page is on localhost, so the same server's IP address is another origin.
    expect(await canFetch(`${server.url}/api/health`)).toBe(false);
  });
});
