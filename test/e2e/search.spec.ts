import { deleteMessage } from '@forum/core/features/chat/commands';
import { sendText } from '../chat/support';
import { createMeeting, lockWithAction } from '../meetings/support/meeting-builders';
import { parkItem } from '../parking-lot/support';
import { writeAndShare } from '../updates/support';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens, VIEWPORTS } from './support/screens';

test.describe('search', { tag: '@year' }, () => {
  test('one query finds every kind of text, and each result opens at its match', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    const meeting = await createMeeting(nora);
    const actionId = await lockWithAction(nora, meeting.id, {
      text: 'book the hotel in Genève',
      ownerId: idris.memberId,
    });
    await writeAndShare(
      idris,
      { 'business.peak': 'A good month.\n'.repeat(40), 'personal.peak': 'We opened the GENEVE office.' },
      '2020-03',
    );
    const item = await parkItem(idris, 'Should we move to Genève?');
    const messageId = await sendText(idris, 'Genève 的晚餐 is at eight.');
    const page = await openAs(nora, { viewport: VIEWPORTS.laptop });

    await page.getByRole('link', { name: 'Search' }).click();
    await expect(page.getByRole('searchbox')).toBeFocused();
    await captureScreens(page, 'search-empty');
    await page.getByRole('searchbox').fill('geneve');
    await expect(page.getByText('5 results')).toBeVisible();
    await expect(page).toHaveURL('/search');
    await expectAccessible(page);
    await captureScreens(page, 'search-results');

    const expectedPaths = [
      [/^Action: book/, `/meetings/${meeting.id}?match=line-0`],
      [/^book the hotel/, `/meetings/${meeting.id}?match=${actionId}`],
      [/We opened/, `/updates/2020-03/${idris.memberId}?match=personal`],
      [/^Should we move/, `/parking-lot/${item.id}`],
      [/is at eight/, `/chat/forum?message=${messageId}`],
    ] as const;
    for (const [name, expectedPath] of expectedPaths) {
      await page.getByRole('link', { name }).click();
      await expect(page).toHaveURL(expectedPath);
      await expect(page.getByRole('searchbox')).toBeHidden();
      await expect(
        page
          .getByText(/gen[eè]ve/i)
          .filter({ visible: true })
          .first(),
      ).toBeInViewport();
      await page.goBack();
    }

    await page.getByRole('searchbox').fill('晚餐');
    await expect(page.getByText('1 result', { exact: true })).toBeVisible();
    await idris.sync.execute(deleteMessage, { id: messageId });
    await expect(page.getByText('Nothing found')).toBeVisible();
  });

  test('offline, a phone pages through the results of one kind', async ({ createForum, openAs, browserErrors }) => {
    browserErrors.allowError(/ERR_INTERNET_DISCONNECTED/);
    const [nora] = await createForum(['Nora Ashdown']);
    for (let number = 1; number <= 22; number++) await sendText(nora, `Retreat idea ${number}.`);
    const page = await openAs(nora);
    await page.goto('/more');
    await page.getByRole('link', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill('"idea 1."');
    await expect(page.getByText('1 result', { exact: true })).toBeVisible();

    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('retreat');
    await expect(page.getByRole('link', { name: 'idea' })).toHaveText([/idea 22/, /idea 21/, /idea 20/]);
    await page.getByRole('button', { name: 'See all in Chat' }).click();
    await captureScreens(page, 'search-chat');
    await page.getByRole('button', { name: 'Show older' }).click();

    await expect(page.getByText('22 results')).toBeVisible();
    await expect(page.getByRole('link', { name: 'idea 1.' })).toBeVisible();
  });
});
