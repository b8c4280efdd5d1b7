import { addDays, getPlainDate } from '@forum/core/time/plain-date';
import type { Page } from '@playwright/test';
import { getMiddayTimeZone, submitCheckIn } from '../wellness/support';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const timezoneId = getMiddayTimeZone();
const today = getPlainDate(Date.now(), timezoneId);
test.use({ timezoneId });

function getTodayRow(page: Page) {
  return page.getByRole('button', { name: /^Today: / });
}

async function saveAndOpenHistory(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

test('a second check-in today replaces the first', { tag: '@check4' }, async ({ createForum, openAs }) => {
  const [nora] = await createForum(['Nora Ashdown']);
  const page = await openAs(nora);
  await expect(page.getByRole('heading', { name: 'How are you today, Nora?' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Start check-in' }).click();

  await page.getByRole('slider', { name: 'Business' }).fill('8');
  await page.getByRole('slider', { name: 'Family' }).press('ArrowRight');
  await page.getByRole('textbox', { name: 'Note' }).fill('Short on sleep.');
  await expect(page.getByText('Only you · 15/500')).toBeVisible();
  await expectAccessible(page);
  await saveAndOpenHistory(page);
  await expect(getTodayRow(page)).toHaveAccessibleName(/Business 8, Family 6, Health 5, Emotional 5/);

  await page.getByRole('link', { name: 'Back to Wellness' }).click();
  await page.getByRole('slider', { name: 'Business' }).fill('3');
  const wheel = await page
    .getByRole('img', { name: /^Wellness wheel/ })
    .locator('svg')
    .boundingBox();
  await page.mouse.move(wheel.x + wheel.width / 2, wheel.y + wheel.height * 0.7);
  await page.mouse.down();
  await page.mouse.move(wheel.x + wheel.width / 2, wheel.y + wheel.height * 1.1, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('slider', { name: 'Emotional' })).toHaveValue('10');
  await saveAndOpenHistory(page);

  await expect(getTodayRow(page)).toHaveCount(1);
  await expect(getTodayRow(page)).toHaveAccessibleName(/Business 3, Family 6, Health 5, Emotional 10/);
  await expect(getTodayRow(page)).toContainText('Short on sleep.');
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Checked in for today' })).toBeVisible();
  await expectAccessible(page);
});

test(
  'two of five check-ins are not enough, and a third shows the average',
  { tag: '@check5' },
  async ({ createForum, openAs }) => {
    const [nora, idris, mei, tomas] = await createForum(['Nora', 'Idris', 'Mei', 'Tomas', 'Priya']);
    await submitCheckIn(idris, today, 8);
    await submitCheckIn(mei, today, 9);
    const page = await openAs(nora);
    await page.getByRole('link', { name: 'Start check-in' }).click();
    await page.getByRole('link', { name: 'History' }).click();
    await page.getByRole('link', { name: 'Group trends' }).click();

    await expect(page.getByText(/^Today\s*Not enough check-ins$/)).toBeVisible();
    await expectAccessible(page);

    await submitCheckIn(tomas, today, 4);
    await page.getByRole('button', { name: 'Refresh' }).click();
    await expect(getTodayRow(page)).toHaveAccessibleName(/Business 7, Family 7/);

    await expect(page.getByRole('img', { name: /^Line chart/ }).locator('circle')).toHaveCount(6);
    await page.context().setOffline(true);
    await page.getByRole('link', { name: 'Back to History' }).click();
    await page.getByRole('link', { name: 'Group trends' }).click();
    await expect(page.getByText('Showing the last figures you saw')).toBeVisible();
    await expect(getTodayRow(page)).toHaveAccessibleName(/Business 7, Family 7/);
  },
);

test('a member explores their history and deletes an entry', { tag: '@wellness' }, async ({ createForum, openAs }) => {
  const [nora] = await createForum(['Nora']);
  for (const ageDays of [41, 40, 21, 20, 6, 5, 2, 0]) await submitCheckIn(nora, addDays(today, -ageDays), 6);
  await submitCheckIn(nora, addDays(today, -3), 2, 'A hard board meeting.');
  const page = await openAs(nora);
  await page.getByRole('link', { name: 'See your history' }).click();
  const dayRows = page.getByRole('button', { name: /: Business \d/ });
  const chart = page.getByRole('img', { name: /^Line chart/ });
  /** A dimension has one visible line per run of consecutive days. */
  const countVisibleLines = () =>
    chart
      .locator('path[stroke^="#"]')
      .evaluateAll((paths: SVGPathElement[]) => paths.filter((path) => path.getTotalLength() > 0).length);

  await expect.poll(countVisibleLines).toBe(12);
  await page.getByRole('checkbox', { name: 'Health' }).click();
  for (const { period, rowCount, lineCount } of [
    { period: '90 days', rowCount: 9, lineCount: 4 },
    { period: '30 days', rowCount: 7, lineCount: 3 },
    { period: '7 days', rowCount: 5, lineCount: 2 },
  ]) {
    await page.getByRole('radio', { name: period }).click();
    await expect(dayRows).toHaveCount(rowCount);
    await expect.poll(countVisibleLines).toBe(lineCount);
  }
  await expectAccessible(page);

  await chart.click();
  await expect(page.getByRole('dialog').getByText('A hard board meeting.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Your scores: Business 2/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete check-in' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(dayRows).toHaveCount(4);
  await expect.poll(countVisibleLines).toBe(1);
});

test('the chart library loads only with a chart', { tag: '@wellness' }, async ({ createForum, openAs }) => {
  const [nora] = await createForum(['Nora']);
  const page = await openAs(nora);
  const hasChartLibrary = () =>
    page.evaluate(async () => {
      const scripts = performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js'));
      const sources = await Promise.all(scripts.map(async ({ name }) => (await fetch(name)).text()));
      return sources.some((source) => source.includes('getLineSegmentsForMissingValues'));
    });

  await page.getByRole('link', { name: 'Start check-in' }).click();
  await expect(page.getByRole('slider')).toHaveCount(6);
  expect(await hasChartLibrary()).toBe(false);

  await saveAndOpenHistory(page);
  await expect.poll(hasChartLibrary).toBe(true);
});
