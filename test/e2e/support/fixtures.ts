import path from 'node:path';
import { test as baseTest, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { runWithLowCostInvites } from '../../../dev/setup-crypto';
import { createTestForum, type TestForumOptions, type TestMember } from '../../support/forum';
import { startTestServer, type TestServer } from '../../support/server';
import { createBrowserErrors, type BrowserErrors } from './browser-errors';
import { signIn, type Credentials } from './sign-in';

export { expect };

export const WEB_BUILD_DIRECTORY = path.resolve(process.env.WEB_BUILD_DIRECTORY || 'app/dist');

interface TestFixtures {
  /** Any other console error or uncaught exception fails the test. */
  browserErrors: BrowserErrors;
  /** Returns one headless member per name. The first is the Moderator. */
  createForum: <const Names extends readonly string[]>(
    displayNames: Names,
    options?: TestForumOptions,
  ) => ReturnType<typeof createTestForum<Names>>;
  /** Returns a blank page in a new browser context: another signed-out device. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Signs `member` in on a new device, and returns its page at Home. */
  openAs: (member: Credentials, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** Shared by the tests of one worker, which run one at a time. Its clock is reset before each. */
  server: TestServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, use) => {
      const server = await startTestServer({ webAppDirectory: WEB_BUILD_DIRECTORY });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async baseURL({ server }, use) {
    server.clock.resetTime();
    // WebAuthn does not accept an IP address.
    await use(server.url.replace('127.0.0.1', 'localhost'));
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  async browserErrors({}, use) {
    const browserErrors = createBrowserErrors();
    await use(browserErrors);
    expect(browserErrors.listUnexpectedErrors(), 'unexpected browser errors').toEqual([]);
  },

  async context({ context, browserErrors }, use) {
    browserErrors.watchContext(context);
    await use(context);
  },

  async createForum({ server, timezoneId }, use) {
    const allMembers: TestMember[] = [];
    await use(async (displayNames, options) => {
      const members = await runWithLowCostInvites((crypto) =>
        createTestForum(server, displayNames, { crypto, timeZone: timezoneId, ...options }),
      );
      allMembers.push(...members);
      return members;
    });
    await Promise.all(allMembers.map(({ client }) => client.close()));
  },

  async openDevice({ browser, browserErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      browserErrors.watchContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async openAs({ openDevice }, use) {
    await use(async (member, options) => {
      const page = await openDevice(options);
      await signIn(page, member);
      return page;
    });
  },
});
