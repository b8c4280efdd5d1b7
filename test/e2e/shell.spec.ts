import { cancelMeeting } from '@forum/core/features/meetings/commands';
import { createMeeting } from '../meetings/support/meeting-builders';
import { expect, test } from './support/fixtures';
import { captureScreens, VIEWPORTS } from './support/screens';

test.describe('shell', { tag: '@meetings' }, () => {
  test('a deep link survives sign-in', async ({ page, createForum }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await page.goto('/members');
    await page.getByRole('link', { name: 'Sign in' }).click();
    await page.getByLabel('Email').fill(nora.email);
    await page.getByLabel('Password').fill(nora.password);
    await page.getByLabel('Password').press('Enter');

    await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  });

  test('the sidebar moves between tabs and pushed screens', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora, { viewport: VIEWPORTS.laptop });

    for (const [name, url] of [
      ['Members', '/members'],
      ['More', '/more'],
      ['Home', '/'],
    ] as const) {
      await page.getByRole('navigation').getByRole('link', { name }).click();
      await expect(page).toHaveTitle(`${name} · Private Forum`);
      await expect(page).toHaveURL(url);
      await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
    }
  });

  test('leaving a form asks before discarding its text', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await page.goto('/profile');
    await page.getByLabel('Your name').fill('Nora Quillon');
    await page.getByRole('link', { name: 'Back to More' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();

    await expect(page).toHaveURL('/more');
  });

  test('the browser’s back button does not discard a form’s text unasked', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await page.getByRole('link', { name: 'More' }).click();
    await page.getByRole('link', { name: 'Profile' }).click();
    await page.getByLabel('Your name').fill('Nora Quillon');
    // `page.goBack` would wait for a navigation that the app cancels.
    await page.evaluate(() => history.back());
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByLabel('Your name')).toHaveValue('Nora Quillon');
    await expect(page).toHaveURL('/profile');

    await page.evaluate(() => history.back());
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  });

  test('a refused queued change keeps its text until it is dismissed', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const meeting = await createMeeting(nora);
    const page = await openAs(nora);
    let isOnline = false;
    await page.routeWebSocket(/./, (socket) => (isOnline ? socket.connectToServer() : socket.close()));
    await page.goto(`/meetings/${meeting.id}/edit`);
    await page.getByLabel('Title').fill('Spring retreat');
    await page.getByRole('button', { name: 'Save meeting' }).click();
    await expect(page).not.toHaveURL(/edit$/);
    await nora.sync.execute(cancelMeeting, { id: meeting.id });
    await nora.sync.waitUntilSynced();

    isOnline = true;
    const notice = page.getByRole('alert').filter({ hasText: 'Not allowed' });
    await expect(notice).toContainText('Spring retreat');
    await captureScreens(page, 'refused');
    await notice.getByRole('button', { name: 'Dismiss' }).click();

    await expect(notice).toBeHidden();
  });

  test('a select works by keyboard', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await page.goto('/audit');
    await page.getByRole('button', { name: 'Member: All members' }).press('Enter');
    await expect(page.getByRole('radio', { name: 'All members' })).toBeFocused();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Space');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Member: Nora Ashdown' })).toBeFocused();
  });

  test('the focus moves to the heading of each screen after the first', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    const getHeading = (name) => page.getByRole('heading', { name, level: 1 });
    await page.goto('/more');
    await expect(getHeading('More')).not.toBeFocused();

    await page.getByRole('link', { name: 'Members' }).press('Enter');
    await expect(getHeading('Members')).toBeFocused();

    await page.getByRole('link', { name: 'Back to More' }).click();
    await expect(getHeading('More')).toBeFocused();
    await expect(getHeading('More')).toHaveCSS('outline-style', 'none');
  });

  test('Escape closes only the topmost sheet', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await page.goto('/invites');
    await page.getByRole('button', { name: 'New invite code' }).click();
    await page.getByRole('button', { name: 'Expires after' }).click();
    await expect(page.getByRole('dialog')).toHaveAccessibleName('Expires after');
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toHaveAccessibleName('New invite code');
    await expect(page.getByRole('button', { name: 'Expires after' })).toBeFocused();
  });

  test('an unknown address offers the way Home', async ({ page }) => {
    await page.goto('/no-such-page');
    await page.getByRole('link', { name: 'Go to Home' }).click();

    await expect(page).toHaveURL('/welcome');
  });
});
