import type { Page } from '@playwright/test';

export interface Credentials {
  email: string;
  password: string;
}

/** Signs in through the form, and waits for the next screen: Home, or Join for a user who has no forum. */
export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
  await page.getByRole('heading').first().waitFor();
}
