import { importLedger } from '@forum/core/features/finance/commands';
import { range } from 'es-toolkit/math';
import { buildExpense } from '../finance/support/entry-builders';
import { expect, test } from './support/fixtures';

test('a long list stays virtualized while another screen covers it', async ({ createForum, openAs }) => {
  const [nora] = await createForum(['Nora Ashdown']);
  const entries = range(400).map((index) => ({
    ...buildExpense(nora.memberId, 1000, [nora.memberId], { description: `Dinner ${index}` }),
    id: nora.sync.generateId(),
  }));
  await nora.sync.execute(importLedger, { guests: [], entries });
  const page = await openAs(nora);
  await page.goto('/finance/entries');

  await page.getByText('Dinner 399').click();
  await expect(page.getByRole('heading', { name: 'Dinner 399' })).toBeVisible();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  expect(await page.getByText(/^Dinner \d+$/).count()).toBeLessThan(60);
  await page.goBack();
  await expect(page.getByText('Dinner 398')).toBeInViewport();
});
