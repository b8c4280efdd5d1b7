import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../support/forum';
import type { TestServer } from '../../support/server';

/** Enters the code from the latest mail to `email` on the "Check your email" step. */
export async function enterEmailCode(page: Page, server: TestServer, email: string): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.mailbox.getLatestCode(email));
  await page.getByRole('button', { name: 'Confirm' }).click();
}

/** Opens `startUrl` signed out, creates an account and waits for Join. */
export async function signUp(page: Page, server: TestServer, displayName: string, startUrl = '/'): Promise<void> {
  const email = `${randomUUID()}@example.com`;
  await page.goto(startUrl);
  await page.getByRole('link', { name: 'Create account' }).click();
  await page.getByLabel('Your name').fill(displayName);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterEmailCode(page, server, email);
  await expect(page.getByRole('heading', { name: 'Join your forum' })).toBeVisible();
}
