import { cancelMeeting } from '@forum/core/features/meetings/commands';
import { createMeeting } from '../meetings/support/meeting-builders';
import { parkItem } from '../parking-lot/support';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('an urgent and important item shows in that quadrant', { tag: '@check11' }, async ({ createForum, openAs }) => {
  const [nora] = await createForum(['Nora Ashdown']);
  const page = await openAs(nora);

  await page.getByRole('button', { name: 'Park a topic for later' }).click();
  await page.getByRole('textbox', { name: 'Topic' }).fill('Replace the CFO');
  await page.getByRole('switch', { name: 'Urgent' }).click();
  await page.getByRole('switch', { name: 'Important' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add to parking lot' }).click();
  await page.getByRole('link', { name: 'Parking lot' }).click();

  const quadrant = page.getByRole('group', { name: 'Urgent, important', exact: true });
  await expect(quadrant.getByRole('link', { name: 'Replace the CFO' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Replace the CFO' })).toHaveCount(1);
  await expectAccessible(page);
});

test.describe('parking lot', { tag: '@parking' }, () => {
  test('an item arrives live, is followed up on Home, and is listed once done', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    const page = await openAs(nora);
    const itemLink = page.getByRole('link', { name: 'Retreat deposit' });
    await page.getByRole('link', { name: 'Parking lot' }).click();
    await expect(page.getByText('Nothing parked yet')).toBeVisible();

    await parkItem(idris, 'Retreat deposit');
    await itemLink.click();
    await page.getByRole('button', { name: 'Assignee' }).click();
    await page.getByRole('radio', { name: 'Nora Ashdown' }).click();
    await page.getByRole('button', { name: 'Due date' }).click();
    await page.getByLabel('Date', { exact: true }).fill('2020-02-12');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Back to Parking lot' }).click();
    await page.getByRole('link', { name: 'Back to Home' }).click();
    await expect(itemLink).toContainText('You · Was due Feb 12');

    await itemLink.click();
    await page.getByRole('radio', { name: 'Done' }).click();
    await page.getByRole('link', { name: 'Back to Parking lot' }).click();
    await page.getByRole('radio', { name: 'List' }).click();
    await expect(page.getByText('No items match')).toBeVisible();
    await page.getByRole('button', { name: 'Status: Active' }).click();
    await page.getByRole('radio', { name: 'Done' }).click();
    await expect(itemLink).toContainText('Done');
    await expectAccessible(page);
  });

  test('one tap puts an item on the next agenda, and cancelling unlinks it', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    const meeting = await createMeeting(nora);
    await parkItem(nora, 'Succession');
    const page = await openAs(idris);
    await page.getByRole('link', { name: 'Parking lot' }).click();
    await page.getByRole('link', { name: 'Succession' }).click();

    await page.getByRole('button', { name: 'Put on the next agenda' }).click();
    await expect(page.getByText('On the agenda of Monthly forum')).toBeVisible();
    await page.getByRole('link', { name: 'Open meeting' }).click();
    await expect(page.getByRole('button', { name: 'Succession' })).toBeVisible();
    await page.getByRole('link', { name: 'Succession' }).click();

    await nora.sync.execute(cancelMeeting, { id: meeting.id });
    await expect(page.getByRole('button', { name: 'Linked meeting' })).toContainText('None');
  });
});
