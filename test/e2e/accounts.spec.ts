import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';
import { enterEmailCode } from './support/sign-up';

test.describe('accounts', { tag: '@meetings' }, () => {
  test('a member signs in by email code and unlocks with the password', async ({ page, server, createForum }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await page.goto('/sign-in');
    await page.getByRole('link', { name: 'Send me a code instead' }).click();
    await expect(page.getByRole('heading', { name: 'Sign in with a code' })).toBeVisible();
    await page.getByRole('textbox', { name: 'Email' }).fill(nora.email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await captureScreens(page, 'email-code');
    await enterEmailCode(page, server, nora.email);

    await expect(page).toHaveURL('/unlock');
    await captureScreens(page, 'unlock');
    await page.getByLabel('Password', { exact: true }).fill(nora.password);
    await page.getByRole('button', { name: 'Unlock' }).click();

    await expect(page.getByRole('heading', { name: 'Test Forum' })).toBeVisible();
  });

  test('sign-in can be retried after the server was unreachable', async ({ page, createForum }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await page.goto('/sign-in');
    await page.getByLabel('Email').fill(nora.email);
    await page.getByLabel('Password', { exact: true }).fill(nora.password);
    await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByText('Sign-in unavailable, retry')).toBeVisible();
    await captureScreens(page, 'sign-in');

    await page.unrouteAll();
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(page.getByRole('heading', { name: 'Test Forum' })).toBeVisible();
  });

  test('a guessable password gets an error beside its field, and the form keeps its text', async ({ page }) => {
    await page.goto('/sign-up');
    await page.getByLabel('Your name').fill('Nora Ashdown');
    await page.getByLabel('Email').fill('nora@example.com');
    await page.getByLabel('Password', { exact: true }).fill('password123');
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByLabel('Password', { exact: true })).toHaveAccessibleDescription(/too easy to guess/);
    await expect(page.getByLabel('Your name')).toHaveValue('Nora Ashdown');
    await captureScreens(page, 'sign-up');
  });

  test('Enter moves to the next field', async ({ page }) => {
    await page.goto('/sign-in');
    await page.getByLabel('Email').press('Enter', { delay: 50 });

    await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  });

  test('a changed name reaches the other members', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    const [noraPage, idrisPage] = await Promise.all([openAs(nora), openAs(idris)]);
    await idrisPage.goto('/members');
    await noraPage.goto('/profile');
    await noraPage.getByLabel('Your name').fill('Nora Quillon');
    await noraPage.getByRole('button', { name: 'Save' }).click();

    await expect(idrisPage.getByText('Nora Quillon')).toBeVisible();
  });

  test('signing out lasts across a reload', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await page.getByRole('link', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page).toHaveURL('/welcome');

    await page.goto('/members');

    await expect(page).toHaveURL('/welcome');
  });

  test('signing out warns of unsent work', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await page.routeWebSocket(/./, (socket) => socket.close());
    await page.goto('/profile');
    await expect(page.getByText('Offline.')).toBeVisible();
    await page.getByLabel('Your name').fill('Nora Quillon');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await page.getByRole('link', { name: 'Back to More' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('dialog')).toContainText('1 change has not been sent');
    await captureScreens(page, 'sign-out');
  });
});
