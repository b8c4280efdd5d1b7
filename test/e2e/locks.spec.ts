import { TOKEN_LIFETIME_MS } from '@forum/core/features/accounts/routes';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import type { Page } from '@playwright/test';
import { createMeeting } from '../meetings/support/meeting-builders';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addAuthenticator, enrollPasskey, stayInBackground, unlockWithPassword } from './support/locks';
import { captureScreens } from './support/screens';
import { signIn } from './support/sign-in';
import { enterEmailCode } from './support/sign-up';

const MINUTE_MS = 60_000;

const getAppLock = (page: Page) => page.getByRole('heading', { name: 'Private Forum is locked' });

/** Returns the keys in localStorage, sessionStorage, the cookies and every IndexedDB store. */
function listStoredKeys(page: Page) {
  return page.evaluate(async () => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [...Object.keys(localStorage), ...Object.keys(sessionStorage), ...(await cookieStore.getAll())];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        keys.push(...(await getResult(database.transaction(storeName).objectStore(storeName).getAllKeys())));
      }
    }
    return keys;
  });
}

test.describe('locks', { tag: '@vault' }, () => {
  test('five minutes in the background hide an open sheet and keep its text', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await createMeeting(nora);
    const page = await openAs(nora);
    await page.getByRole('link', { name: 'Monthly forum' }).click();
    await page.getByRole('button', { name: 'Add item' }).click();
    await page.getByRole('button', { name: 'Write your own' }).click();
    await page.getByLabel('Title').fill('Succession plan');

    await stayInBackground(page, 4 * MINUTE_MS);
    await expect(page.getByLabel('Title')).toBeFocused();
    await stayInBackground(page, 5 * MINUTE_MS);
    await expect(getAppLock(page)).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Succession|Monthly forum|Test Forum|item/);
    await expectAccessible(page);
    await captureScreens(page, 'app-lock');
    await unlockWithPassword(page, nora);

    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Succession plan');
  });

  test('neither setting the clock back nor a reload gets past the lock', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);

    await stayInBackground(page, 6 * MINUTE_MS, 0);
    await expect(getAppLock(page)).toBeVisible();
    await page.reload();

    await expect(getAppLock(page)).toBeVisible();
  });

  test('at start a link opens behind the lock, and only for the right password', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const firstTab = await openAs(nora);
    const page = await firstTab.context().newPage();
    await firstTab.close();

    await page.goto('/members');
    await page.getByLabel('Password', { exact: true }).fill('not-the-password');
    await page.keyboard.press('Enter');
    await expect(page.getByText('That is not your password.')).toBeVisible();
    await expect(page.getByText('Nora Ashdown')).toHaveCount(0);
    await unlockWithPassword(page, nora);

    await expect(page.getByRole('heading', { name: 'Members', level: 1 })).toBeVisible();
  });

  test('the mailbox does not get past the lock, even after the sign-in has expired', async ({
    createForum,
    openAs,
    server,
  }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await stayInBackground(page, 5 * MINUTE_MS);
    await page.getByRole('button', { name: 'Forgot your password?' }).click();
    await expect(page.getByText('An email code alone cannot unlock the app.')).toBeVisible();
    await captureScreens(page, 'lock-forgotten-password');

    await page.clock.setSystemTime(Date.now() + TOKEN_LIFETIME_MS + MINUTE_MS);
    await page.goto('/sign-in-code');
    await page.getByRole('button', { name: 'Send code' }).click();
    await enterEmailCode(page, server, nora.email);

    await expect(getAppLock(page)).toBeVisible();
  });

  test('"Lock now" locks every tab', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const firstTab = await openAs(nora);
    const secondTab = await firstTab.context().newPage();

    await secondTab.goto('/app-lock');
    await secondTab.getByRole('button', { name: 'Lock now' }).click();

    await expect(getAppLock(firstTab)).toBeVisible();
    await expect(getAppLock(secondTab)).toBeVisible();
  });

  test('the lock offers a passkey, which can be removed under More', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await addAuthenticator(page);

    await stayInBackground(page, 5 * MINUTE_MS);
    await page.getByRole('checkbox', { name: 'Use a passkey next time' }).click();
    await captureScreens(page, 'passkey-offer');
    await unlockWithPassword(page, nora);
    await page.getByRole('link', { name: 'More', exact: true }).click();
    await page.getByRole('link', { name: 'App lock' }).click();
    await expect(page.getByText('In use in this browser')).toBeVisible();
    await expectAccessible(page);
    await captureScreens(page, 'lock-settings');
    await page.getByRole('button', { name: 'Remove passkey' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
    await page.getByRole('button', { name: 'Lock now' }).click();

    await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  });

  test('a passkey unlocks only when it has verified the member', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    const authenticator = await enrollPasskey(page, nora);
    const passkeyButton = page.getByRole('button', { name: 'Unlock with passkey' });

    await authenticator.holdPrompts();
    await stayInBackground(page, 5 * MINUTE_MS);
    await authenticator.cancelPrompt();
    await expect(passkeyButton).not.toHaveAttribute('aria-busy', 'true');
    await authenticator.approvePrompts();
    await authenticator.setVerificationFailure(true);
    await passkeyButton.click();
    await expect(page.getByText('This device could not confirm that it’s you')).toBeVisible();
    await captureScreens(page, 'passkey-failure');
    await authenticator.setVerificationFailure(false);
    await passkeyButton.click();

    await expect(page.getByRole('heading', { name: 'Test Forum' })).toBeVisible();
  });

  test('a shared computer stores nothing, and a reload signs out', async ({ createForum, page }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await createMeeting(nora);
    await page.goto('/sign-in');
    await page.getByLabel('Email', { exact: true }).fill(nora.email);
    await page.getByLabel('Password', { exact: true }).fill(nora.password);
    await page.getByRole('checkbox', { name: 'This is a shared computer' }).click();
    await captureScreens(page, 'shared-computer');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByRole('link', { name: 'Monthly forum' }).click();
    await page.getByRole('button', { name: 'Use the standard four-hour agenda' }).click();
    await expect.poll(() => nora.sync.listRows(agendaItems)).not.toEqual([]);

    expect(await listStoredKeys(page)).toEqual([]);
    page.on('dialog', (dialog) => dialog.accept());
    await page.reload();
    await expect(page).toHaveURL('/welcome');
    expect(await listStoredKeys(page)).toEqual([]);

    // The same probe finds an ordinary sign-in.
    await signIn(page, nora);
    expect(await listStoredKeys(page)).toContain('credentials');
  });
});
