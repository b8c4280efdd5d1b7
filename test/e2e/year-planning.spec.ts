import { readFile } from 'node:fs/promises';
import { scheduleSeries } from '@forum/core/features/meetings/series/commands';
import { meetings } from '@forum/core/features/meetings/tables';
import { answerPoll } from '@forum/core/features/polls/commands';
import { datePolls } from '@forum/core/features/polls/tables';
import ICAL from 'ical.js';
import { buildMeeting, createMeeting } from '../meetings/support/meeting-builders';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens, VIEWPORTS } from './support/screens';

const NAMES = ['Nora Ashdown', 'Idris Okonta', 'Mei Halloran', 'Tomas Verhage', 'Priya Castell'] as const;

test('a date poll creates the meeting @year', async ({ createForum, openAs }) => {
  const [nora, idris, mei] = await createForum(NAMES);
  const page = await openAs(nora);

  await page.goto('/meetings');
  await page.getByRole('link', { name: 'Find a date' }).click();
  await page.getByLabel('Date 1').fill('2099-03-10');
  await expect(page.getByLabel('Title')).toHaveValue('March forum');
  await page.getByLabel('Title').fill('Dinner with partners');
  await page.getByLabel('Date 2').fill('2099-03-12');
  await page.getByRole('button', { name: 'Add another time' }).click();
  await captureScreens(page, 'poll-form');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Start poll' }).click();

  for (const [{ sync }, answers] of [
    [idris, ['no', 'yes', 'no']],
    [mei, ['yes', 'if_need_be', 'yes']],
  ] as const) {
    await expect.poll(() => sync.listRows(datePolls)).toHaveLength(1);
    const [{ id: pollId }] = await sync.listRows(datePolls);
    for (const [optionIndex, answer] of answers.entries())
      await sync.execute(answerPoll, { pollId, optionIndex, answer });
  }
  const option = page.getByRole('group', { name: 'March 12' });
  await option.getByRole('radio', { name: 'Yes' }).click();
  await expect(option).toContainText('2 yes · You, Idris');
  await expect(option).toContainText('1 if need be · Mei');
  await expect(option).toContainText('Best');
  await captureScreens(page, 'poll');
  await expectAccessible(page);

  await option.getByRole('button', { name: 'Choose this time' }).click();
  await page.getByRole('button', { name: 'Schedule it' }).click();
  await expect(page.getByRole('button', { name: '3 of 5 coming' })).toBeVisible();
  await expect(page.getByText('Thursday, March 12, 2099 · 2:00–6:00 pm')).toBeVisible();
});

test('a series becomes twelve meetings in one calendar file, across clock changes @year', async ({
  createForum,
  openAs,
}) => {
  const [nora] = await createForum(['Nora Ashdown', 'Idris Okonta']);
  const page = await openAs(nora);

  await page.goto('/meetings');
  await page.getByRole('link', { name: 'Plan a year' }).click();
  await page.getByLabel('First meeting').fill('2099-02-10');
  await expect(page.getByText('Second Tuesday of each month')).toBeVisible();
  await captureScreens(page, 'series-form');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Schedule 12 meetings' }).click();
  await expect(page.getByRole('link', { name: /forum.*You are/ })).toHaveCount(12);
  await captureScreens(page, 'series-list');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add all to calendar' }).click();
  const calendar = ICAL.Component.fromString(await readFile(await (await download).path(), 'utf8'));
  const starts = calendar.getAllSubcomponents('vevent').map((event) => String(event.getFirstPropertyValue('dtstart')));
  expect(starts).toHaveLength(12);
  expect(starts.slice(0, 2)).toEqual(['2099-02-10T19:00:00Z', '2099-03-10T18:00:00Z']);
});

test('declining hands on my role, and a poll then moves the meeting @year', async ({ createForum, openAs }) => {
  const [nora, idris] = await createForum(NAMES);
  await createMeeting(idris);
  const page = await openAs(idris);

  await page.getByRole('link', { name: 'Monthly forum' }).click();
  await page.getByRole('radio', { name: 'I can’t make it' }).click();
  await expect(page.getByText('Priya Castell takes over as Timekeeper')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Timekeeper: Priya Castell' })).toBeVisible();
  await captureScreens(page, 'rsvp');

  await page.getByRole('button', { name: 'Meeting options' }).click();
  await page.getByRole('menuitem', { name: 'Poll for a new date' }).click();
  await page.getByLabel('Date 2').fill('2099-03-12');
  await page.getByRole('button', { name: 'Start poll' }).click();
  await page.getByRole('group', { name: 'March 12, 2099' }).getByRole('button', { name: 'Choose this time' }).click();
  await page.getByRole('button', { name: 'Move meeting' }).click();

  await expect(page.getByRole('button', { name: 'Timekeeper: Idris Okonta' })).toBeVisible();
  await expect
    .poll(() => nora.sync.listRows(meetings))
    .toMatchObject([{ startsAt: expect.stringMatching(/^2099-03-12/) }]);
});

test('selecting a meeting on a laptop keeps the list at its scroll position @meetings', async ({
  createForum,
  openAs,
}) => {
  const [nora] = await createForum(['Nora Ashdown']);
  const series = Array.from({ length: 20 }, (_, index) => ({
    ...buildMeeting(nora, index + 1),
    title: `Day ${index + 1}`,
  }));
  await nora.sync.execute(scheduleSeries, { meetings: series });
  const page = await openAs(nora, { viewport: VIEWPORTS.laptop });

  await page.getByRole('link', { name: 'Meetings', exact: true }).click();
  const lastRow = page.getByRole('button', { name: 'Day 20' });
  await lastRow.click();

  await expect(page.getByRole('heading', { name: 'Day 20' })).toBeVisible();
  await expect(lastRow).toBeInViewport();
});
