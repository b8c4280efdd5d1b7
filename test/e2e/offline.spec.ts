import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { cancelMeeting } from '@forum/core/features/meetings/commands';
import type { Page } from '@playwright/test';
import { addAgendaItem, createMeeting } from '../meetings/support/meeting-builders';
import type { TestMember } from '../support/forum';
import { expect, test } from './support/fixtures';
import { unlockWithPassword } from './support/locks';
import { captureScreens } from './support/screens';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';

const OFFLINE_BAR_TEXT = 'Offline. Changes send when you reconnect.';

async function writeAgendaItem(page: Page, title: string) {
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('button', { name: 'Write your own' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('button', { name: 'Save item' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function listAgendaTitles({ sync }: TestMember) {
  return (await sync.listRows(agendaItems)).map(({ title }) => title).sort();
}

test.use(WITH_SERVICE_WORKER);

test.describe('offline', { tag: '@offline' }, () => {
  test('the app starts with no network, on a route that was never visited', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const meeting = await createMeeting(nora);
    await addAgendaItem(nora, meeting.id, 'Retreat budget');
    await nora.sync.waitUntilSynced();
    const firstTab = await openAs(nora);
    await waitForServiceWorker(firstTab);
    const page = await firstTab.context().newPage();
    await firstTab.close();
    await page.context().setOffline(true);

    await page.goto(`/meetings/${meeting.id}`);
    await unlockWithPassword(page, nora);

    await expect(page.getByRole('heading', { name: 'Monthly forum' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retreat budget' })).toBeVisible();
    await expect(page.getByText(OFFLINE_BAR_TEXT)).toHaveCount(1);
  });

  test('a queued write is pending, survives a reload and is sent once', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await createMeeting(nora);
    const page = await openAs(nora);
    const pendingLabel = page.getByText('Pending', { exact: true }).filter({ visible: true });
    await waitForServiceWorker(page);
    await page.context().setOffline(true);

    await page.getByRole('link', { name: 'Monthly forum' }).click();
    await writeAgendaItem(page, 'Retreat budget');
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retreat budget' })).toBeVisible();
    await expect(pendingLabel).not.toHaveCount(0);
    await captureScreens(page, 'offline-pending');
    await page.context().setOffline(false);

    await expect(pendingLabel).toHaveCount(0);
    await expect(page.getByText(OFFLINE_BAR_TEXT)).toBeHidden();
    await expect.poll(() => listAgendaTitles(nora)).toEqual(['Retreat budget']);
  });

  test('a refused write keeps its text at hand, also after a reload', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const meeting = await createMeeting(nora);
    const page = await openAs(nora);
    await waitForServiceWorker(page);
    await page.context().setOffline(true);
    await page.goto(`/meetings/${meeting.id}`);
    await writeAgendaItem(page, 'Retreat budget');
    await nora.sync.execute(cancelMeeting, { id: meeting.id });
    await nora.sync.waitUntilSynced();

    await page.context().setOffline(false);
    await expect(page.getByText('Not allowed')).toBeVisible();
    await page.reload();

    await expect(page.getByRole('alert').filter({ hasText: 'Not allowed' })).toContainText('Retreat budget');
    await captureScreens(page, 'offline-refused');
  });

  test('two tabs neither lose nor double a write when the leader closes', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const meeting = await createMeeting(nora);
    const leaderTab = await openAs(nora);
    await waitForServiceWorker(leaderTab);
    await leaderTab.context().setOffline(true);
    await leaderTab.goto(`/meetings/${meeting.id}`);
    await expect(leaderTab.getByText(OFFLINE_BAR_TEXT)).toBeVisible();
    const followerTab = await leaderTab.context().newPage();
    await followerTab.goto(`/meetings/${meeting.id}`);

    await Promise.all([writeAgendaItem(leaderTab, 'Budget'), writeAgendaItem(followerTab, 'Charter')]);
    await expect(leaderTab.getByRole('button', { name: 'Charter' })).toBeVisible();
    await leaderTab.close();
    await followerTab.context().setOffline(false);
    await writeAgendaItem(followerTab, 'Retreat');

    await expect.poll(() => listAgendaTitles(nora)).toEqual(['Budget', 'Charter', 'Retreat']);
    await expect(followerTab.getByRole('button', { name: 'Budget' })).toHaveCount(1);
  });
});
