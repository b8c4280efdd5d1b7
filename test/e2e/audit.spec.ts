import { renameProfile } from '@forum/core/features/forum/commands';
import { formatInviteCode } from '@forum/core/features/forum/invite-code';
import { createMeeting } from '../meetings/support/meeting-builders';
import { expect, test } from './support/fixtures';

test('a revoked code appears in the audit trail', { tag: '@check12' }, async ({ createForum, openAs }) => {
  const [moderator] = await createForum(['Idris Okonta']);
  const { code } = await moderator.client.issueInvite();
  const page = await openAs(moderator);
  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('link', { name: 'Invite codes' }).click();
  await page.getByRole('button', { name: formatInviteCode(code) }).click();
  await page.getByRole('button', { name: 'Revoke code' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();

  await page.getByRole('link', { name: 'Back to More' }).click();
  await page.getByRole('link', { name: 'Audit trail' }).click();

  await expect(page.getByText('Idris Okonta revoked an invite code')).toBeVisible();
  await expect(page.getByText(/^Code revoked · \w+, \d+:\d\d [ap]m$/)).toBeVisible();
});

test.describe('audit trail', { tag: '@meetings' }, () => {
  test('filters by member and kind', async ({ createForum, openAs }) => {
    const [moderator, nora] = await createForum(['Idris Okonta', 'Nora Ashdown', 'Mei Halloran']);
    await nora.sync.execute(renameProfile, { displayName: 'Nora Quillon' });
    const page = await openAs(moderator);
    await page.goto('/audit');
    await expect(page.getByText('Nora Quillon changed their name')).toBeVisible();

    await page.getByRole('button', { name: 'Member: All members' }).click();
    await page.getByRole('radio', { name: 'Nora Quillon' }).click();
    await page.getByRole('button', { name: 'Kind: All kinds' }).click();
    await page.getByRole('radio', { name: 'Membership' }).click();

    await expect(page.getByRole('main').getByText(/joined the forum|changed their name/)).toHaveText([
      'Nora Quillon joined the forum',
    ]);
  });

  test('names the meeting that an event is about', async ({ createForum, openAs }) => {
    const [moderator] = await createForum(['Idris Okonta']);
    const { title } = await createMeeting(moderator);
    const page = await openAs(moderator);
    await page.goto('/audit');

    await expect(page.getByRole('main')).toContainText(`Idris Okonta scheduled a meeting${title}`);
  });

  test('scrolls back to the first event', async ({ createForum, openAs }) => {
    const [moderator] = await createForum(['Idris Okonta']);
    for (let index = 0; index < 120; index++)
      await moderator.sync.execute(renameProfile, { displayName: `Idris ${index}` });
    await moderator.sync.waitUntilSynced();
    const page = await openAs(moderator);
    await page.goto('/audit');
    await page.getByText('changed their name').first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(page.getByText('created the forum')).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [100] });
  });

  test('is closed to a member who is not the Moderator', async ({ createForum, openAs }) => {
    const [, nora] = await createForum(['Idris Okonta', 'Nora Ashdown']);
    const page = await openAs(nora);
    await page.goto('/audit');

    await expect(page.getByText('Only the Moderator can open this page.')).toBeVisible();
  });
});
