import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/e2e/support/chromium';
import { VIEWPORTS } from './test/e2e/support/screens';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
