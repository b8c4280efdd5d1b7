import { DAY_MS } from '@forum/core/time/plain-date';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';
import { signUp } from './support/sign-up';

test(
  'a new user joins with a valid code and lands on Home',
  { tag: '@check1' },
  async ({ page, server, createForum }) => {
    const [moderator] = await createForum(['Idris Okonta'], { name: 'Larkfield Forum' });
    const { code } = await moderator.client.issueInvite();

    await signUp(page, server, 'Nora Ashdown');
    await page.getByLabel('Invite code').fill(code);
    await page.getByRole('button', { name: 'Join forum' }).click();

    await expect(page.getByRole('heading', { name: 'Larkfield Forum' })).toBeVisible();
    await expect(page).toHaveURL('/');
    await expect(page.getByRole('link', { name: 'Schedule meeting' })).toBeVisible();
  },
);

test('a code that expired yesterday is not valid', { tag: '@check2' }, async ({ page, server, createForum }) => {
  server.clock.advanceTime(-8 * DAY_MS);
  const [moderator] = await createForum(['Idris Okonta']);
  const { code } = await moderator.client.issueInvite({ validDays: 7 });
  server.clock.resetTime();

  await signUp(page, server, 'Nora Ashdown');
  await page.getByLabel('Invite code').fill(code);
  await page.getByRole('button', { name: 'Join forum' }).click();

  await expect(page.getByText('Code not valid')).toBeVisible();
  await expect(page).toHaveURL('/join');
});

test.describe('forum', { tag: '@meetings' }, () => {
  test('the invite link of a new forum survives a reload and the sign-up', async ({ page, server, openDevice }) => {
    const moderatorPage = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
    await signUp(moderatorPage, server, 'Idris Okonta');
    await moderatorPage.getByRole('link', { name: 'Create a forum' }).click();
    await moderatorPage.getByLabel('Forum name').fill('Larkfield Forum');
    await moderatorPage.getByRole('button', { name: 'Create forum' }).click();
    await moderatorPage.getByRole('link', { name: 'Invite your members' }).click();
    await moderatorPage.getByRole('button', { name: 'New invite code' }).click();
    await captureScreens(moderatorPage, 'new-invite');
    await moderatorPage.getByRole('button', { name: 'Create code' }).click();
    await moderatorPage.getByRole('button', { name: 'Copy link' }).click();
    await expect(moderatorPage.getByText('Copied')).toBeVisible();
    await captureScreens(moderatorPage, 'invite');
    const link = await moderatorPage.evaluate(() => navigator.clipboard.readText());

    await page.goto(link);
    await expect(page.getByText('You have an invitation')).toBeVisible();
    await signUp(page, server, 'Nora Ashdown', page.url());
    await expect(page.getByRole('status').filter({ hasText: 'You are invited to' })).toContainText('Larkfield Forum');
    await expect(page).toHaveURL(link);
    await captureScreens(page, 'join');
    await page.getByRole('button', { name: 'Join forum' }).click();

    await expect(page.getByRole('heading', { name: 'Larkfield Forum' })).toBeVisible();
    await expect(page).toHaveURL('/');
  });

  test('a dismissed announcement stays dismissed, and a later one appears', async ({ createForum, openAs }) => {
    const [moderator, nora] = await createForum(['Idris Okonta', 'Nora Ashdown', 'Mei Halloran']);
    const page = await openAs(nora);
    const joinAnnouncement = page.getByRole('status').filter({ hasText: 'Mei Halloran joined the forum.' });
    await joinAnnouncement.getByRole('button', { name: 'Dismiss' }).click();

    await moderator.client.issueInvite();
    await page.reload();

    await expect(page.getByText('An invite code was issued.')).toBeVisible();
    await expect(joinAnnouncement).toBeHidden();
  });
});
