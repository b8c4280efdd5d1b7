import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { addMonths, getMonth } from '@forum/core/features/updates/months';
import { sharedUpdates } from '@forum/core/features/updates/tables';
import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import type { Page } from '@playwright/test';
import { writeAndShare, writeDraft } from '../updates/support';
import { getMiddayTimeZone } from '../wellness/support';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens, VIEWPORTS } from './support/screens';
import { signIn } from './support/sign-in';

const timezoneId = getMiddayTimeZone();
const month = getMonth(getPlainDate(Date.now(), timezoneId));
const previousMonth = addMonths(month, -1);
test.use({ timezoneId });

async function selectMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'Update options' }).click();
  await page.getByRole('menuitem', { name }).click();
}

test.describe('monthly updates', { tag: '@updates' }, () => {
  test('an update is drafted, shared, edited, unshared and deleted', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    const listReceivedUpdates = () => idris.sync.listRows(sharedUpdates);
    const page = await openAs(nora);
    const peak = page.getByRole('textbox', { name: 'Peak' });
    await page.goto('/updates');

    await page.getByRole('slider', { name: 'Business rating' }).fill('7');
    await peak.fill('Signed the contract');
    await page.getByRole('button', { name: 'Add a big rock' }).click();
    await page.keyboard.type('Hire a CFO\nPlan');
    await page.getByRole('button', { name: 'Choose words' }).click();
    await page.getByRole('checkbox', { name: 'Proud' }).click();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByText('Draft saved')).toBeVisible();
    await page.reload();
    await expect(peak).toHaveValue('Signed the contract');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Continue to Family' }).click();
    await expect(page.getByRole('slider', { name: 'Family rating' })).toBeInViewport();
    await page.getByRole('radio', { name: 'Business' }).click();

    await page.getByRole('button', { name: 'Share', exact: true }).click();
    await expect(page.getByRole('dialog')).toContainText('including members who join later');
    await page.getByRole('button', { name: 'Share with the forum' }).click();
    const business = { rating: 7, peak: 'Signed the contract', bigRocks: ['Hire a CFO', 'Plan'], feelings: ['Proud'] };
    await expect.poll(listReceivedUpdates).toMatchObject([{ content: { sections: { business } }, editedAt: null }]);

    await peak.fill('Signed two contracts');
    await page.getByRole('button', { name: 'Save changes' }).click();
    await page.getByRole('button', { name: 'Save for the forum' }).click();
    await expect(page.getByText(/Shared .* · edited/)).toBeVisible();

    await selectMenuItem(page, 'Unshare');
    await page.getByRole('button', { name: 'Unshare' }).click();
    await expect.poll(listReceivedUpdates).toEqual([]);
    await expect(peak).toHaveValue('Signed two contracts');

    await selectMenuItem(page, 'Delete update');
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(peak).toHaveValue('');
  });

  test('text changed on two devices is shown twice and can be kept whole', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    const peak = page.getByRole('textbox', { name: 'Peak' });
    let isConnected = false;
    await page.routeWebSocket(/./, (socket) => (isConnected ? socket.connectToServer() : socket.close()));
    await page.goto('/updates');

    await peak.fill('From the phone');
    const laptopEditor = await writeDraft(
      nora,
      { 'business.peak': 'From the laptop', 'business.valley': 'Merged' },
      month,
    );
    await expect(page.getByText('Draft saved')).toBeVisible();
    isConnected = true;
    await page.reload();

    await expect(page.getByRole('textbox', { name: 'Valley' })).toHaveValue('Merged');
    await expect(page.getByRole('button', { name: /^Keep version/ })).toHaveCount(2);
    await expectAccessible(page);
    await captureScreens(page, 'update-conflict');
    await page.getByRole('button', { name: 'Keep both' }).click();
    const values = { 'business.peak': 'From the laptop\n\nFrom the phone' };
    await expect.poll(() => laptopEditor.state.getState()).toMatchObject({ values, conflicts: [] });
  });

  test('the previous big rocks are reviewed, and the timeline shows the result', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await writeDraft(
      nora,
      { 'family.rating': 6, 'family.rock1': 'Call Dad', 'family.rock2': 'Plan a trip' },
      previousMonth,
    );
    const page = await openAs(nora, { viewport: VIEWPORTS.laptop });
    const firstRock = page.getByRole('textbox', { name: 'Big rock 1' });
    await page.getByRole('link', { name: 'Updates' }).click();

    await page.getByRole('group', { name: 'Call Dad' }).getByRole('checkbox', { name: 'Done' }).click();
    await page.getByRole('group', { name: 'Plan a trip' }).getByRole('checkbox', { name: 'Carry on' }).click();
    await expect(firstRock).toHaveValue('Plan a trip');
    await expectAccessible(page);

    await page.getByRole('link', { name: 'My timeline' }).click();
    await expect(page.getByText('Carried on')).toBeVisible();
    await expect(
      page.getByRole('img', { name: `Family ratings: ${formatDate(previousMonth, 'month')} 6` }),
    ).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('link', { name: formatDate(previousMonth, 'monthYear') }).click();
    await expect(firstRock).toHaveValue('Call Dad');

    await page.getByRole('button', { name: /^Month/ }).click();
    await page.getByRole('radio', { name: formatDate(month, 'monthYear') }).click();
    await expect(firstRock).toHaveValue('Plan a trip');
  });

  test('an update is read by another member until it is unshared', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    const authorEditor = await writeAndShare(idris, { 'family.valley': 'My father’s diagnosis' }, month);
    const page = await openAs(nora);
    await page.goto('/updates');
    await page.getByRole('link', { name: 'Forum · 1 shared' }).click();
    await expect(page.getByText('1 of 2')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('link', { name: 'Idris Okonta' }).click();
    await expect(page.getByRole('article')).toContainText('My father’s diagnosis');
    await expect(page.getByRole('button', { name: 'Park it' })).toBeHidden();
    await expectAccessible(page);

    await authorEditor.unshareUpdate();
    await expect(page.getByText('No update to read')).toBeVisible();
  });

  test('a valley is parked after a preview that can be edited', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await writeAndShare(nora, { 'family.valley': 'My father’s diagnosis' }, month);
    const page = await openAs(nora);
    await page.goto(`/updates/${month}/${nora.memberId}`);

    await page.getByRole('button', { name: 'Park it: Family valley' }).click();
    const topic = page.getByRole('dialog').getByRole('textbox', { name: 'Topic' });
    await expect(topic).toHaveValue('My father’s diagnosis');
    await topic.fill('Caring for a parent');
    await page.getByRole('button', { name: 'Add to parking lot' }).click();

    await expect.poll(() => nora.sync.listRows(parkingItems)).toMatchObject([{ text: 'Caring for a parent' }]);
  });

  test('the month changes only while the editor is out of view', async ({ createForum, openDevice }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openDevice({ timezoneId: 'UTC' });
    const monthButton = page.getByRole('button', { name: /^Month/ });
    await page.clock.install({ time: '2027-01-31T23:58:00Z' });
    await signIn(page, nora);
    await page.getByRole('link', { name: 'Updates' }).click();
    await page.getByRole('textbox', { name: 'Peak' }).fill('Written late');

    await page.clock.fastForward('03:00');
    await expect(page.getByText('Draft saved')).toBeVisible();
    await expect(monthButton).toHaveText('January 2027');

    await page.getByRole('link', { name: 'Home' }).click();
    await page.getByRole('link', { name: 'Updates' }).click();
    await expect(monthButton).toHaveText('February 2027');
  });

  test('printing shows markup in an update as text', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await writeDraft(nora, { 'business.peak': '<b>Margins</b> & more' }, month);
    const page = await openAs(nora);
    await page.addInitScript(() => {
      window.print = () => void (window.top.printedText = document.body.textContent);
    });
    await page.goto('/updates');
    await expect(page.getByText('Draft saved')).toBeVisible();

    await selectMenuItem(page, 'Print');

    await expect.poll(() => page.evaluate(() => window.printedText)).toContain('<b>Margins</b> & more');
  });
});
