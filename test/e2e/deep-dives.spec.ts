import { writeNote } from '@forum/core/features/deep-dives/sheet';
import { deepDives } from '@forum/core/features/deep-dives/tables';
import { cancelMeeting } from '@forum/core/features/meetings/commands';
import { addNote, createDeepDive, listNoteTexts } from '../deep-dives/support';
import { createMeeting } from '../meetings/support/meeting-builders';
import { parkItem } from '../parking-lot/support';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';

const NAMES = ['Nora Ashdown', 'Priya Castell', 'Idris Okonta'] as const;

test.describe('deep dives', { tag: '@year' }, () => {
  test('a parked topic becomes a deep dive that its presenter and coach prepare', async ({ createForum, openAs }) => {
    const [, priya, idris] = await createForum(NAMES);
    await createMeeting(priya);
    const item = await parkItem(priya, 'Who runs it after me');
    const page = await openAs(priya);
    await page.goto(`/parking-lot/${item.id}`);

    await page.getByRole('link', { name: 'Plan a deep dive' }).click();
    await page.getByRole('button', { name: 'Coach' }).click();
    await page.getByRole('radio', { name: 'Idris Okonta' }).click();
    await page.getByRole('radio', { name: 'Presenter raises it' }).click();
    await expectAccessible(page);
    await captureScreens(page, 'deep-dive-plan');
    await page.getByRole('button', { name: 'Add to the agenda' }).click();

    await expect(page.getByText('Only you and Idris can read this.')).toBeVisible();
    await captureScreens(page, 'deep-dive-empty');
    await page.getByRole('button', { name: 'Add to Feelings' }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Guilty, mostly.');
    await captureScreens(page, 'deep-dive-note');
    await page.getByRole('button', { name: 'Save note' }).click();
    await expect.poll(() => listNoteTexts(idris)).toEqual(['Guilty, mostly.']);

    const [deepDive] = await idris.sync.listRows(deepDives);
    const base = await addNote(idris, deepDive, 'The board wants a name.');
    await page.getByRole('button', { name: 'The board wants a name.' }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill('The board wants a name by June.');
    await writeNote(idris.sync, deepDive, { section: 'background', base }, 'The board wants an outside search.');
    await page.getByRole('button', { name: 'Save note' }).click();
    await expect(page.getByRole('button', { name: 'Edited at the same time' })).toHaveCount(2);
    await expectAccessible(page);
    await captureScreens(page, 'deep-dive-sheet');

    await page.getByRole('link', { name: 'Monthly forum' }).click();
    await expect(page.getByRole('button', { name: 'Deep dive: Who runs it after me' })).toBeVisible();
    await expect(page.getByRole('link', { name: 'Coach: Idris' })).toContainText('Presenter raises it');
    await captureScreens(page, 'deep-dive-meeting');
  });

  test('the sheet outlasts a cancelled meeting, and the Moderator sees it only as coach', async ({
    createForum,
    openAs,
  }) => {
    const [nora, priya, idris] = await createForum(NAMES);
    const deepDive = await createDeepDive(priya, { coachId: idris.memberId });
    await addNote(priya, deepDive, 'My brother expects it.');
    await priya.sync.execute(cancelMeeting, { id: deepDive.meetingId });
    await createMeeting(priya, 35);
    const moderatorPage = await openAs(nora);

    await moderatorPage.goto('/more');
    await moderatorPage.getByRole('link', { name: 'Deep dives' }).click();
    await expect(moderatorPage.getByRole('heading', { name: 'Waiting for a meeting' })).toBeVisible();
    await captureScreens(moderatorPage, 'deep-dive-list');
    await moderatorPage.getByRole('link', { name: 'Succession' }).click();
    await moderatorPage.getByRole('button', { name: 'Choose meeting' }).click();
    await moderatorPage.getByRole('radio', { name: 'Monthly forum' }).click();
    await expect(moderatorPage.getByRole('link', { name: 'Monthly forum' })).toBeVisible();
    await expect(moderatorPage.getByText('Only the presenter and the coach can read')).toBeVisible();
    await expect(moderatorPage.getByText('My brother expects it.')).toBeHidden();

    const presenterPage = await openAs(priya);
    await presenterPage.goto(`/deep-dives/${deepDive.id}`);
    await presenterPage.getByRole('button', { name: 'Change coach' }).click();
    await presenterPage.getByRole('radio', { name: 'Nora Ashdown' }).click();
    await presenterPage.getByRole('button', { name: 'Save coach' }).click();
    await expect(moderatorPage.getByText('My brother expects it.')).toBeVisible();
    expect(await listNoteTexts(idris)).toEqual([]);
  });
});
