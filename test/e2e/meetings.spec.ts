import { readFile } from 'node:fs/promises';
import { meetings } from '@forum/core/features/meetings/tables';
import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { addAgendaItem, createMeeting } from '../meetings/support/meeting-builders';
import { expect, test } from './support/fixtures';
import { captureScreens, VIEWPORTS } from './support/screens';

const NAMES = ['Nora Ashdown', 'Idris Okonta', 'Mei Halloran', 'Tomas Verhage'] as const;

async function downloadCalendarEvent(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const calendar = ICAL.Component.fromString(await readFile(await (await download).path(), 'utf8'));
  return new ICAL.Event(calendar.getAllSubcomponents('vevent')[0]);
}

test('in four meetings, each of four members is scribe once @check3', async ({ createForum, openAs }) => {
  const [nora] = await createForum(NAMES);
  const page = await openAs(nora, { viewport: VIEWPORTS.laptop });
  const scribeLabels = [];

  for (const title of ['First', 'Second', 'Third', 'Fourth']) {
    await page.getByRole('link', { name: 'Schedule meeting' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await page.getByRole('button', { name: 'Save meeting' }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  }
  for (const title of ['First', 'Second', 'Third', 'Fourth']) {
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    scribeLabels.push(await page.getByRole('button', { name: /^Scribe:/ }).getAttribute('aria-label'));
  }

  expect(scribeLabels.sort()).toEqual(NAMES.map((name) => `Scribe: ${name}`).sort());
});

test('a meeting is scheduled, moved and cancelled, and its calendar entry follows @meetings', async ({
  createForum,
  openAs,
}) => {
  const [nora] = await createForum(['Nora Ashdown']);
  const page = await openAs(nora, { timezoneId: 'America/Los_Angeles' });

  await page.getByRole('link', { name: 'Schedule meeting' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2099-04-16');
  await expect(page.getByLabel('Title')).toHaveValue('April forum');
  await page.getByLabel('Title').fill('Spring retreat');
  await page.getByLabel('Location').fill('Hôtel Lac, Salle 2; Genève');
  await page.getByLabel('End time').fill('09:00');
  await page.getByRole('switch', { name: 'Add to device calendar' }).click();
  await page.getByRole('button', { name: 'Save meeting' }).click();
  await expect(page.getByText('End after the start.')).toBeVisible();
  await captureScreens(page, 'meeting-editor');

  await page.getByLabel('End time').fill('18:00');
  const originalEvent = await downloadCalendarEvent(page, 'Save meeting');
  expect([originalEvent.summary, originalEvent.location]).toEqual(['Forum', 'Hôtel Lac, Salle 2; Genève']);
  await expect(page.getByText('2:00–6:00 pm New York time')).toBeVisible();
  await expect(page.getByText('11:00 am–3:00 pm your time')).toBeVisible();
  await captureScreens(page, 'meeting-empty');

  await page.getByRole('button', { name: 'Meeting options' }).click();
  await page.getByRole('menuitem', { name: 'Edit meeting' }).click();
  await page.getByLabel('Start time').fill('15:00');
  const movedEvent = await downloadCalendarEvent(page, 'Save meeting');
  expect([movedEvent.uid, movedEvent.sequence]).toEqual([originalEvent.uid, originalEvent.sequence + 1]);

  await page.getByRole('button', { name: 'Meeting options' }).click();
  await page.getByRole('menuitem', { name: 'Cancel meeting' }).click();
  await page.getByRole('button', { name: 'Cancel meeting' }).click();
  const cancelledEvent = await downloadCalendarEvent(page, 'Update calendar');
  expect(cancelledEvent.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

test('members build an agenda together, and the Moderator approves it @meetings', async ({ createForum, openAs }) => {
  const [nora, idris] = await createForum(NAMES);
  const meeting = await createMeeting(idris);
  const page = await openAs(nora);

  await page.getByRole('link', { name: 'Monthly forum' }).click();
  await page.getByRole('button', { name: 'Use the standard four-hour agenda' }).click();
  await expect(page.getByText('4 h of 4 h planned')).toBeVisible();
  await page.getByRole('button', { name: 'Approve agenda' }).click();
  await expect(page.getByText('Approved by the Moderator')).toBeVisible();

  await expect.poll(() => idris.sync.getLoadedRows(meetings)).toMatchObject([{ isAgendaApproved: true }]);
  await addAgendaItem(idris, meeting.id, 'Retreat budget');
  await expect(page.getByText('10 min over')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve agenda' })).toBeVisible();

  await page.getByRole('button', { name: 'Deep dive' }).click();
  await captureScreens(page, 'agenda-item');
  await page.getByRole('menuitem', { name: 'Edit item' }).click();
  await page.getByLabel('Length in minutes').fill('50');
  await captureScreens(page, 'agenda-item-form');
  await page.getByRole('button', { name: 'Save item' }).click();
  await page.getByRole('button', { name: 'Add item' }).click();
  await captureScreens(page, 'agenda-templates');
  await page.getByRole('button', { name: 'Add Appreciations' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Fits exactly')).toBeVisible();

  await page.getByRole('button', { name: 'Reorder' }).click();
  await page.getByRole('button', { name: 'Move Appreciations up' }).click();
  await expect(page.getByRole('button', { name: 'Move Retreat budget down' })).toBeDisabled();
  await captureScreens(page, 'agenda-reorder');
});

test('a forum sets its own rotation and templates, and a meeting uses them @meetings', async ({
  createForum,
  openAs,
}) => {
  const [nora] = await createForum(NAMES);
  const meeting = await createMeeting(nora);
  const page = await openAs(nora);

  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('link', { name: 'Role rotation' }).click();
  await page.getByRole('button', { name: /^Treasurer/ }).click();
  await page.getByRole('radio', { name: 'Always Idris Okonta' }).click();
  await expect(page.getByText('Idris Okonta is the Treasurer')).toBeVisible();
  await captureScreens(page, 'rotation');

  await page.getByRole('link', { name: 'Back to More' }).click();
  await page.getByRole('link', { name: 'Exercise templates' }).click();
  await page.getByRole('button', { name: 'New template' }).click();
  await page.getByLabel('Title').fill('Walk in pairs');
  await page.getByRole('button', { name: 'Save template' }).click();
  await expect(page.getByRole('button', { name: 'Walk in pairs' })).toBeVisible();
  await captureScreens(page, 'templates');

  await page.goto(`/meetings/${meeting.id}`);
  await expect(page.getByRole('button', { name: 'Treasurer: Idris Okonta' })).toBeVisible();
  await page.getByRole('button', { name: 'Scribe: Tomas Verhage' }).click();
  await page.getByRole('radio', { name: 'Nora Ashdown' }).click();
  await expect(page.getByRole('button', { name: 'Moderator: Tomas Verhage' })).toBeVisible();
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('button', { name: 'Add Walk in pairs' }).click();
  await page.getByRole('button', { name: 'Write your own' }).click();
  await page.getByLabel('Title').fill('Retreat budget');
  await page.getByRole('button', { name: 'Save item' }).click();
  await expect(page.getByText('30 min of 4 h planned')).toBeVisible();
});

test('an agenda is written and reordered by keyboard @meetings', async ({ createForum, openAs }) => {
  const [nora] = await createForum(['Nora Ashdown']);
  const meeting = await createMeeting(nora);
  for (const title of ['Opening', 'Closing']) await addAgendaItem(nora, meeting.id, title);
  const page = await openAs(nora);
  await page.goto(`/meetings/${meeting.id}`);

  await page.getByRole('button', { name: 'Add item' }).press('Enter');
  await page.getByRole('button', { name: 'Write your own' }).press('Enter');
  await expect(page.getByLabel('Title')).toBeFocused();
  await page.keyboard.type('Walk');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Add item' })).toBeFocused();

  await page.getByRole('button', { name: 'Reorder' }).press('Space');
  await page.getByRole('button', { name: 'Move Walk up' }).press('Enter');
  await expect(page.getByText(/^(Opening|Walk|Closing)$/)).toHaveText(['Opening', 'Walk', 'Closing']);
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^(Opening|Walk|Closing)$/)).toHaveText(['Walk', 'Opening', 'Closing']);
  await expect(page.getByRole('button', { name: 'Move Walk down' })).toBeFocused();
});
