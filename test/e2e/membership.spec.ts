import { readFile } from 'node:fs/promises';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { saveCheckIn } from '@forum/core/features/wellness/check-ins';
import { mapDimensions } from '@forum/core/features/wellness/scores';
import type { Page } from '@playwright/test';
import { buildExpense } from '../finance/support/entry-builders';
import { backUpForum } from '../membership/support/backup';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';

async function chooseMemberOption(page: Page, memberName: string, option: string) {
  await page.getByRole('button', { name: `Options for ${memberName}` }).click();
  await page.getByRole('menuitem', { name: option }).click();
}

async function removeMember(page: Page, memberName: string) {
  await chooseMemberOption(page, memberName, 'Remove from forum');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('Only you so far')).toBeVisible();
}

const expectJoinScreen = (page: Page) => expect(page.getByRole('heading', { name: 'Join your forum' })).toBeVisible();

test.describe('membership', { tag: '@membership' }, () => {
  test('a removed member loses access at once, and can rejoin', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Achebe', 'Idris Okafor']);
    const [noraPage, idrisPage] = await Promise.all([openAs(nora), openAs(idris)]);
    await noraPage.goto('/members');
    await expect(noraPage.getByText('Idris Okafor')).toBeVisible();
    await captureScreens(noraPage, 'members');

    await removeMember(noraPage, 'Idris Okafor');

    await expect(idrisPage.getByText('You are no longer in the forum')).toBeVisible();
    await expectJoinScreen(idrisPage);
    await noraPage.goto('/audit');
    await expect(noraPage.getByText(/Former member \(left/).first()).toBeVisible();
    await expect(noraPage.getByText('Idris Okafor')).toHaveCount(0);

    await idrisPage.getByLabel('Invite code').fill((await nora.client.issueInvite()).code);
    await idrisPage.getByRole('button', { name: 'Join forum' }).click();
    await expect(idrisPage.getByRole('heading', { name: 'Test Forum' })).toBeVisible();
  });

  test('Home tells the Moderator when a restore undoes a removal', async ({ server, createForum, openAs }) => {
    const [nora] = await createForum(['Nora Achebe', 'Idris Okafor']);
    const restoreBackup = await backUpForum(server.db, nora.sync.forumId);
    const page = await openAs(nora);
    await page.goto('/members');
    await removeMember(page, 'Idris Okafor');

    await restoreBackup();

    await page.goto('/');
    await expect(page.getByText(/This undid .* for Idris Okafor/)).toBeVisible();
    await captureScreens(page, 'restore-notice');
    await page.getByRole('link', { name: 'Check the members' }).click();
    await removeMember(page, 'Idris Okafor');
    await page.goBack();
    await expect(page.getByText('anyone who joined needs a new code')).toBeVisible();
  });

  test('a leaver is told their balance, downloads their data and leaves', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Achebe', 'Idris Okafor']);
    await saveEntry(nora.sync, buildExpense(nora.memberId, 9000, [nora.memberId, idris.memberId]));
    await saveCheckIn(idris.sync, { date: '2026-03-01', scores: mapDimensions(() => 7), note: 'Café with Dad' });
    const page = await openAs(idris);

    await page.goto('/leave');
    await expect(page.getByText(/You owe Nora Achebe .*45\.00/)).toBeVisible();
    await expectAccessible(page);
    await captureScreens(page, 'leave');

    await page.getByRole('link', { name: 'Download what I wrote first' }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download what I wrote' }).click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain('Café with Dad');
    await captureScreens(page, 'my-data');

    await page.goBack();
    await page.getByRole('switch', { name: 'Erase my updates' }).click();
    await page.getByRole('button', { name: 'Leave forum' }).click();
    await page.getByRole('button', { name: 'Erase and leave' }).click();
    await expectJoinScreen(page);
    await captureScreens(page, 'join');
  });

  test('the Moderator renames the forum, and hands over before leaving', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Achebe', 'Idris Okafor']);
    const page = await openAs(nora);

    await page.goto('/forum-settings');
    await page.getByLabel('Forum name').fill('Harbour Forum');
    await captureScreens(page, 'forum-settings');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Saved')).toBeVisible();

    await page.goto('/leave');
    await page.getByRole('link', { name: 'Choose a member' }).click();
    await chooseMemberOption(page, 'Idris Okafor', 'Make Moderator');
    await page.getByRole('button', { name: 'Hand over' }).click();
    await expect(page.getByText('Idris Okafor is now the Moderator')).toBeVisible();

    await page.goBack();
    await page.getByRole('button', { name: 'Leave forum' }).click();
    await expect(page.getByText('Leave Harbour Forum?')).toBeVisible();
    await page.getByRole('button', { name: 'Leave', exact: true }).click();
    await expectJoinScreen(page);
  });

  test('the last member closes the forum and deletes their account', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Achebe']);
    const page = await openAs(nora);

    await page.goto('/leave');
    await page.getByLabel('Password', { exact: true }).fill(nora.password);
    await captureScreens(page, 'close-forum');
    await page.getByRole('button', { name: 'Close forum' }).click();
    await page.getByRole('button', { name: 'Erase forum' }).click();
    await expectJoinScreen(page);

    await page.getByRole('button', { name: 'Delete my account' }).click();
    await page.getByLabel('Password', { exact: true }).fill(nora.password);
    await page.getByRole('button', { name: 'Delete for good' }).click();
    await expect(page).toHaveURL('/welcome');
  });
});
