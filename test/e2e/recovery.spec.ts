import type { Page } from '@playwright/test';
import type { TestServer } from '../support/server';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';
import { enterEmailCode } from './support/sign-up';

const NEW_PASSWORD = 'glacier-trumpet-saffron-pebble';
const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

const expectHome = (page: Page) => expect(page.getByRole('heading', { name: 'Test Forum' })).toBeVisible();
const readShownCode = (page: Page) => page.getByText(/^[2-9A-Z]{4}-[2-9A-Z]{4}/).innerText();

async function openRecoveryOption(page: Page, server: TestServer, email: string, option: string) {
  await page.goto('/sign-in-code');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterEmailCode(page, server, email);
  await page.getByRole('link', { name: 'I forgot my password' }).click();
  await expect(page.getByRole('heading', { name: 'Get back in' })).toBeVisible();
  await captureScreens(page, 'recovery-options');
  await page.getByRole('link', { name: option }).click();
}

async function submitNewPassword(page: Page, buttonName: string, password = NEW_PASSWORD) {
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByRole('button', { name: buttonName }).click();
}

test.describe('recovery', { tag: '@membership' }, () => {
  test('a signed-in device sets a forgotten password, then changes it', async ({ server, createForum, openAs }) => {
    const [nora] = await createForum(['Nora Achebe']);
    const page = await openAs(nora);
    await page.goto('/recovery');

    await page.getByRole('button', { name: 'I forgot my password' }).click();
    await expect(page.getByText('We sent a code')).toBeVisible();
    await page.getByRole('textbox', { name: 'Code' }).fill(server.mailbox.getLatestCode(nora.email));
    await submitNewPassword(page, 'Save password');
    await expect(page.getByText('Password changed')).toBeVisible();

    await page.getByRole('button', { name: 'Change password' }).click();
    await page.getByLabel('Current password').fill(NEW_PASSWORD);
    await submitNewPassword(page, 'Save password', `${NEW_PASSWORD}-two`);
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await nora.client.renewSession();
    expect(await nora.client.verifyPassword(`${NEW_PASSWORD}-two`)).toBe(true);
  });

  test('a recovery code, offered on Home, unlocks a new device', async ({ server, createForum, openAs, page }) => {
    const [nora] = await createForum(['Nora Achebe']);
    const lostPage = await openAs(nora);
    await expect(lostPage.getByText('If you lose your phone')).toBeVisible();
    await captureScreens(lostPage, 'recovery-prompt');
    await lostPage.getByRole('link', { name: 'Set up recovery' }).click();
    await captureScreens(lostPage, 'recovery');
    await lostPage.getByRole('button', { name: 'Make a recovery code' }).click();
    const code = await readShownCode(lostPage);
    await captureScreens(lostPage, 'recovery-code');
    await lostPage.getByRole('button', { name: 'I have saved it' }).click();
    await expect(lostPage.getByRole('button', { name: 'Replace my code' })).toBeVisible();
    await expectAccessible(lostPage);

    await openRecoveryOption(page, server, nora.email, 'Use my recovery code');
    await page.getByRole('textbox', { name: 'Recovery code' }).fill(code.toLowerCase());
    await submitNewPassword(page, 'Set password and unlock');

    await expectHome(page);
  });

  test('a vouch lets a member back in, and is announced', async ({ server, createForum, openAs, page }) => {
    const [nora, idris] = await createForum(['Nora Achebe', 'Idris Okafor']);
    const noraPage = await openAs(nora);
    await openRecoveryOption(page, server, idris.email, 'Ask a member to vouch for me');
    await expect(page.getByText('Your private history stays closed')).toBeVisible();
    await expectAccessible(page);
    await captureScreens(page, 'vouch-unlock');

    await noraPage.goto('/members');
    await noraPage.getByRole('button', { name: 'Options for Idris Okafor' }).click();
    await noraPage.getByRole('menuitem', { name: 'Vouch for them' }).click();
    await noraPage.getByRole('button', { name: 'Show the code' }).click();
    await page.getByLabel('Vouch code').fill(await readShownCode(noraPage));
    await captureScreens(noraPage, 'vouch-code');
    await submitNewPassword(page, 'Set password and unlock');

    await expect(noraPage.getByText('Idris Okafor is back in')).toBeVisible();
    await expect(page.getByText('Nora Achebe vouched for you')).toBeVisible();

    await page.getByRole('link', { name: 'Set up recovery' }).click();
    await page.getByRole('button', { name: 'I found my old password' }).click();
    await page.getByLabel('Old password or recovery code').fill(idris.password);
    await page.getByRole('button', { name: 'Reopen', exact: true }).click();
    await expect(page.getByText('Your private history is back')).toBeVisible();
  });

  test('starting over waits seven days, and can be cancelled', async ({ server, createForum, openAs, page }) => {
    const [, idris] = await createForum(['Nora Achebe', 'Idris Okafor']);
    async function requestStartOver() {
      await page.getByRole('button', { name: 'Ask to start over' }).click();
      await page.getByRole('button', { name: 'Give notice' }).click();
      await expect(page.getByText('You leave the forum on')).toBeVisible();
    }
    await openRecoveryOption(page, server, idris.email, 'Start over');
    await captureScreens(page, 'start-over');
    await requestStartOver();

    const signedInPage = await openAs(idris);
    await expect(signedInPage.getByText('You leave the forum on')).toBeVisible();
    await captureScreens(signedInPage, 'start-over-notice');
    await signedInPage.getByRole('button', { name: 'Cancel the request' }).click();
    await expect(signedInPage.getByText('You leave the forum on')).toBeHidden();

    await page.reload();
    await requestStartOver();
    server.clock.advanceTime(EIGHT_DAYS_MS);
    await server.runJob('end-start-over-notice-periods');
    await page.reload();
    await submitNewPassword(page, 'Start over');

    await expect(page.getByRole('heading', { name: 'Join your forum' })).toBeVisible();
  });

  test('a stolen device is wiped, and the account gets new keys', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Achebe']);
    const [page, stolenPage] = await Promise.all([openAs(nora), openAs(nora, { userAgent: 'iPhone Safari' })]);
    await page.goto('/devices');
    await expect(page.getByText('This device')).toBeVisible();
    await expectAccessible(page);
    await captureScreens(page, 'devices');

    await page.getByRole('button', { name: 'Options for Safari on iPhone' }).click();
    await page.getByRole('menuitem', { name: 'This device was stolen' }).click();
    await page.getByRole('button', { name: 'Sign out and continue' }).click();
    await expect(stolenPage).toHaveURL('/welcome');

    await page.getByLabel('Current password').fill(nora.password);
    await captureScreens(page, 'stolen-device');
    await submitNewPassword(page, 'Secure my account');
    await expect(page.getByText('Your account is secured')).toBeVisible();
    await expect(page.getByText('Needs your password')).toBeVisible();
  });
});
