import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { runWithLowCostInvites } from '../../dev/setup-crypto';
import { writeServiceWorker } from '../../scripts/service-worker-bundle';
import { createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';
import { expect, test, WEB_BUILD_DIRECTORY } from './support/fixtures';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';
import { signIn } from './support/sign-in';

/** Simulates a deployment: `index.html` gains a marker, and the previous build's chunk of screens is gone. */
async function deployNewBuild(buildDirectory: string) {
  const indexPath = path.join(buildDirectory, 'index.html');
  await writeFile(indexPath, (await readFile(indexPath, 'utf8')).replace('<body>', '<body data-build="new">'));
  const filePaths = await readdir(buildDirectory, { recursive: true });
  const chunkPath = filePaths.find((filePath) => /deferred-modules-\w+\.js$/.test(filePath));
  await rm(path.join(buildDirectory, chunkPath));
  await writeServiceWorker(buildDirectory);
}

/** Returns the pathnames in the caches whose name contains `nameFragment`. */
function listCachedPaths(page: Page, nameFragment = '') {
  return page.evaluate(async (fragment) => {
    const cacheNames = (await caches.keys()).filter((name) => name.includes(fragment));
    const requests = await Promise.all(cacheNames.map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => decodeURIComponent(new URL(url).pathname));
  }, nameFragment);
}

test.use(WITH_SERVICE_WORKER);

test.describe('service worker', { tag: '@offline' }, () => {
  test('Chromium finds the web app installable', async ({ page }) => {
    await page.goto('/welcome');
    const session = await page.context().newCDPSession(page);

    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

    // Every test runs in a private window, where Chromium installs nothing.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    expect(await session.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      manifest: { name: 'Private Forum' },
    });
  });

  test('only the build’s files are cached, and the password dictionaries last', async ({ createForum, page }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await page.clock.install();
    await signIn(page, nora);
    await waitForServiceWorker(page);
    await page.evaluate(() => fetch('/api/openapi.json'));

    await page.clock.fastForward('00:20');

    await expect.poll(async () => (await listCachedPaths(page, 'deferred')).join()).toContain('password-strength');
    expect((await listCachedPaths(page, 'precache')).join()).not.toContain('password-strength');
    const cachedPaths = await listCachedPaths(page);
    expect(cachedPaths.filter((cachedPath) => !existsSync(path.join(WEB_BUILD_DIRECTORY, cachedPath)))).toEqual([]);
  });

  test('an update waits until no other tab runs the older build', async ({ openAs }, testInfo) => {
    const webAppDirectory = testInfo.outputPath('build');
    await cp(WEB_BUILD_DIRECTORY, webAppDirectory, { recursive: true });
    const server = await startTestServer({ webAppDirectory });
    try {
      const [nora] = await runWithLowCostInvites((crypto) => createTestForum(server, ['Nora Ashdown'], { crypto }));
      const olderTab = await openAs(nora, { baseURL: server.url });
      await waitForServiceWorker(olderTab);
      await deployNewBuild(webAppDirectory);

      const newerTab = await olderTab.context().newPage();
      await newerTab.goto('/');
      const hasWaitingUpdate = async () => (await navigator.serviceWorker.ready).waiting !== null;
      await expect.poll(() => newerTab.evaluate(hasWaitingUpdate)).toBe(true);
      await newerTab.reload();
      await olderTab.getByRole('link', { name: 'More', exact: true }).click();
      await olderTab.getByRole('link', { name: 'Profile' }).click();
      await expect(olderTab.getByRole('heading', { name: 'Profile' })).toBeVisible();
      await olderTab.close();
      await newerTab.reload({ waitUntil: 'commit' });

      await expect(newerTab.locator('body')).toHaveAttribute('data-build', 'new');
      await expect(newerTab.getByRole('heading', { name: 'Test Forum' })).toBeVisible();
      await newerTab.close();
    } finally {
      await server.close();
    }
  });
});
